import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AppText } from '../common/AppText';
import { TextField } from '../common/TextField';

interface NoteTitleFieldProps {
  title: string;
  /** Shown while `title` is empty. */
  defaultTitle: string;
  onChange: (title: string) => void;
  onSubmit: () => void;
}

export function NoteTitleField({
  title,
  defaultTitle,
  onChange,
  onSubmit,
}: NoteTitleFieldProps): ReactElement {
  const { isShort, hasLargeText } = useWindowLayout();
  const maxLineCount = isShort || hasLargeText ? 2 : 4;
  const placeholder = defaultTitle || 'Title';
  return (
    <View>
      {/* Sets the height of the field. As the placeholder it keeps to one line, with an ellipsis. */}
      <AppText
        aria-hidden
        variant="heading"
        tone="muted"
        numberOfLines={title ? maxLineCount : 1}
        className={`py-[7px] ${title ? 'opacity-0' : 'opacity-100'}`}
      >
        {title || placeholder}
      </AppText>
      <TextField
        aria-label="Title"
        accessibilityHint={title ? undefined : defaultTitle}
        value={title}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        multiline
        submitBehavior="submit"
        returnKeyType="next"
        textAlignVertical="top"
        disableFullscreenUI
        className="absolute inset-0 px-0 py-[7px] text-heading font-bold tracking-tight"
      />
    </View>
  );
}
