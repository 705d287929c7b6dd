// The only definition of the design tokens. tailwind.config.ts turns them into classes.

const LIGHT_COLORS = {
  background: '#f4f4f5',
  card: '#ffffff',
  control: '#ececef',
  'secondary-fill': '#e6e6ea',
  segment: '#ffffff',
  preview: '#e4e4e8',
  border: '#e4e4e7',
  foreground: '#09090b',
  muted: '#52525b',
  accent: '#2554e0',
  'accent-tint': '#e8edfc',
  'accent-fill': '#2554e0',
  cyan: '#0b7490',
  'cyan-tint': '#dcf3f8',
  magenta: '#be1867',
  'magenta-tint': '#fce4ef',
  yellow: '#92600a',
  'yellow-tint': '#fdf0cd',
  success: '#147538',
  'success-tint': '#e1f5e7',
  error: '#c81e1e',
  'error-tint': '#fde7e7',
  white: '#ffffff',
  black: '#000000',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#161618',
  card: '#242427',
  control: '#333337',
  'secondary-fill': '#333337',
  segment: '#55555b',
  preview: '#0e0e10',
  border: '#37373b',
  foreground: '#ffffff',
  muted: '#a9a9b2',
  accent: '#8fabff',
  'accent-tint': '#232c4a',
  'accent-fill': '#3563ee',
  cyan: '#5fd3ec',
  'cyan-tint': '#14343c',
  magenta: '#f78bbb',
  'magenta-tint': '#421c2f',
  yellow: '#f5c451',
  'yellow-tint': '#3d3114',
  success: '#5fd68a',
  'success-tint': '#173523',
  error: '#ff8c8c',
  'error-tint': '#431d1d',
};

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const TYPE_SCALE = {
  caption: { fontSize: 11, lineHeight: 14 },
  footnote: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 20 },
  headline: { fontSize: 17, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 26 },
  heading: { fontSize: 24, lineHeight: 30 },
  display: { fontSize: 30, lineHeight: 36 },
};

/** How far text follows the system font scale. `compact` is for text that cannot scroll away. */
export const MAX_FONT_SCALES = { content: 2, compact: 1.3 };

export const RADII = { card: 16, button: 14, control: 10 };

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  segment: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
  paper: { boxShadow: '0 3px 10px rgba(0, 0, 0, 0.16)' },
  floating: { boxShadow: '0 6px 18px rgba(0, 0, 0, 0.24)' },
};

export const ANIMATION_DURATION_MS = 200;

/** The widest column of text or rows on a tablet. */
export const READABLE_WIDTH = 680;
