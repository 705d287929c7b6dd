import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../common/Button';
import { StateMessage, type StateMessageProps } from '../common/StateMessage';
import { DialogFrame } from './DialogFrame';

export interface MessageDialogOptions extends Omit<StateMessageProps, 'children'> {
  confirmLabel: string;
  /** Without it the dialog has one button. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

type MessageDialogProps = MessageDialogOptions & { onClose: (isConfirmed: boolean) => void };

export function MessageDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
  ...content
}: MessageDialogProps): ReactElement {
  return (
    <DialogFrame label={content.title} onDismiss={() => onClose(false)}>
      <View className="gap-5 p-5 pt-6">
        <StateMessage tone={isDestructive ? 'error' : 'accent'} {...content} />
        <View className="gap-2">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onClose(true)}
          />
          {cancelLabel ? (
            <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
          ) : null}
        </View>
      </View>
    </DialogFrame>
  );
}
