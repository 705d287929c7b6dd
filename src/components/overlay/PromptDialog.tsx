import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import { TextField } from '../common/TextField';
import { DialogFrame } from './DialogFrame';

export interface PromptDialogOptions {
  title: string;
  fieldLabel: string;
  initialValue: string;
  maxLength: number;
}

type PromptDialogProps = PromptDialogOptions & { onClose: (text: string | undefined) => void };

/** Asks for one line of text. Closes with the trimmed text, which is never empty. */
export function PromptDialog({
  title,
  fieldLabel,
  initialValue,
  maxLength,
  onClose,
}: PromptDialogProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const trimmedText = text.trim();
  const dismissDialog = (): void => onClose(undefined);
  const submitText = (): void => {
    if (trimmedText) onClose(trimmedText);
  };
  return (
    <DialogFrame label={title} onDismiss={dismissDialog}>
      <View className="gap-4 p-5">
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <View className="gap-1.5">
          <AppText variant="footnote" tone="muted">
            {fieldLabel}
          </AppText>
          <TextField
            aria-label={fieldLabel}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitText}
            maxLength={maxLength}
            returnKeyType="done"
            autoFocus
            selectTextOnFocus
            className="min-h-12 rounded-control bg-control px-3 py-0 text-headline"
          />
        </View>
        <ButtonRow
          secondary={{ label: 'Cancel', onPress: dismissDialog }}
          primary={{ label: 'Save', isDisabled: !trimmedText, onPress: submitText }}
        />
      </View>
    </DialogFrame>
  );
}
