import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '@/theme/ThemeScope';
import { useMaxFontScale } from './CompactTextView';

type TextFieldProps = ComponentPropsWithRef<typeof TextInput> & { 'aria-label': string };

/** A themed `TextInput` without a frame. The caller sets the text size and the padding. */
export function TextField({ className = '', ...inputProps }: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      className={`text-foreground ${className}`}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={useMaxFontScale()}
      {...inputProps}
    />
  );
}
