/** The background that goes behind each tone. */
export const TINT_CLASSES = {
  muted: 'bg-control',
  accent: 'bg-accent-tint',
  cyan: 'bg-cyan-tint',
  magenta: 'bg-magenta-tint',
  yellow: 'bg-yellow-tint',
  success: 'bg-success-tint',
  error: 'bg-error-tint',
};

export type TintedTone = keyof typeof TINT_CLASSES;
