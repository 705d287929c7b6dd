import nativewindPreset from 'nativewind/preset';
import { COLORS, RADII, READABLE_WIDTH, TYPE_SCALE } from './src/theme/tokens';

function mapTokens<Token>(
  tokens: Record<string, Token>,
  toCss: (token: Token, name: string) => unknown,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, token]) => [name, toCss(token, name)]),
  );
}

export default {
  content: ['./src/**/*.{ts,tsx}', '!./src/__tests__/**'],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    // ThemeScope sets the variables.
    colors: {
      transparent: 'transparent',
      ...mapTokens(COLORS.light, (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
    fontSize: mapTokens(TYPE_SCALE, step => [`${step.fontSize}px`, `${step.lineHeight}px`]),
    extend: {
      borderRadius: mapTokens(RADII, radius => `${radius}px`),
      maxWidth: { readable: `${READABLE_WIDTH}px` },
    },
  },
};
