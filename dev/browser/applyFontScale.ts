import { Dimensions } from 'react-native';
import { TYPE_SCALE } from '@/theme/tokens';

/** Stands in for the phone's text size setting, which react-native-web always reports as 1. */
export function applyFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const rules = Object.entries(TYPE_SCALE).map(
    ([name, { fontSize, lineHeight }]) =>
      `#root .text-${name} { font-size: ${fontSize * fontScale}px; line-height: ${lineHeight * fontScale}px; }`,
  );
  document.head.appendChild(document.createElement('style')).textContent = rules.join('\n');
}
