import { COLORS, type ColorName } from '@/theme/tokens';

/** WCAG 2.2 level AA for text of any size. */
const MIN_CONTRAST_RATIO = 4.5;

/** The backgrounds on which the screens draw each text colour. */
const BACKGROUNDS: Partial<Record<ColorName, ColorName[]>> = {
  foreground: [
    'background',
    'card',
    'control',
    'segment',
    'preview',
    'secondary-fill',
    'accent-tint',
  ],
  muted: ['background', 'card', 'control', 'preview', 'accent-tint'],
  accent: ['background', 'card', 'accent-tint', 'error-tint'],
  cyan: ['cyan-tint'],
  magenta: ['magenta-tint'],
  yellow: ['card', 'yellow-tint'],
  success: ['success-tint'],
  error: ['background', 'card', 'error-tint'],
  white: ['accent-fill'],
  background: ['foreground'],
};

function getRelativeLuminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = Object.entries(BACKGROUNDS).flatMap(([text, backgrounds]) =>
  backgrounds.map(background => [text as ColorName, background] as const),
);

describe.each(['light', 'dark'] as const)('in the %s theme', scheme => {
  it.each(COLOR_PAIRS)('%s text has enough contrast on %s', (text, background) => {
    const colors = COLORS[scheme];
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
