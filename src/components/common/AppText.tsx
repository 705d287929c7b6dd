import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useMaxFontScale } from './CompactTextView';

const VARIANT_CLASSES = {
  caption: 'text-caption',
  footnote: 'text-footnote',
  body: 'text-body',
  headline: 'text-headline font-semibold',
  title: 'text-title font-semibold',
  heading: 'text-heading font-bold tracking-tight',
  display: 'text-display font-bold tracking-tight',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  accent: 'text-accent',
  cyan: 'text-cyan',
  magenta: 'text-magenta',
  yellow: 'text-yellow',
  success: 'text-success',
  error: 'text-error',
  white: 'text-white',
};

/** A colour for text and icons. */
export type Tone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'foreground',
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={useMaxFontScale()}
      {...textProps}
    />
  );
}
