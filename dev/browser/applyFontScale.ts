import { Dimensions } from 'react-native';
import { MAX_FONT_SCALES, TYPE_SCALE } from '@/theme/tokens';

function createTextRules(scopeSelector: string, scale: number): string[] {
  return Object.entries(TYPE_SCALE).map(
    ([name, { fontSize, lineHeight }]) =>
      `${scopeSelector} .text-${name} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px; }`,
  );
}

/**
 * Stands in for the phone's text size setting. react-native-web always reports a font scale of 1 and
 * ignores `maxFontSizeMultiplier`.
 */
export function applyFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const { content, compact } = MAX_FONT_SCALES;
  const rules = [
    ...createTextRules('#root', Math.min(fontScale, content)),
    ...createTextRules('#root [data-testid=compact-text]', Math.min(fontScale, compact)),
  ];
  document.head.appendChild(document.createElement('style')).textContent = rules.join('\n');
}
