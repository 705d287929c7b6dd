import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { toUserError } from '@/core/errors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';
import { TextField } from '../common/TextField';

interface PageRangeFieldProps {
  /** Throws a UserError for a range that it cannot read. */
  onApply: (rangeText: string) => void;
}

export function PageRangeField({ onApply }: PageRangeFieldProps): ReactElement {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);

  function applyRange(): void {
    try {
      onApply(text);
      Keyboard.dismiss();
    } catch (error) {
      setErrorMessage(toUserError(error, 'This range could not be applied').message);
    }
  }

  return (
    <View className="gap-1.5">
      <View
        className={`flex-row items-center gap-3 rounded-button border bg-card pl-3.5 pr-1.5 ${errorMessage ? 'border-error' : 'border-border'}`}
      >
        <AppText className="font-medium">Range</AppText>
        <TextField
          aria-label="Page range"
          placeholder="Such as 3-5, 8"
          value={text}
          onChangeText={nextText => {
            setText(nextText);
            setErrorMessage(undefined);
          }}
          onSubmitEditing={applyRange}
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
          returnKeyType="done"
          autoCorrect={false}
          className="min-h-12 min-w-0 flex-1 p-0 text-body"
        />
        <TextButton label="Apply" isDisabled={text.trim() === ''} onPress={applyRange} />
      </View>
      {errorMessage ? (
        <AppText variant="footnote" tone="error" className="px-1">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}
