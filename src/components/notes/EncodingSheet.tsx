import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { listEncodingChoices } from '@/notes/encodings';
import type { UnknownEncodingError } from '@/notes/importText';
import { AppText } from '../common/AppText';
import { CompactTextView } from '../common/CompactTextView';
import { Divider } from '../common/Divider';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';
import { DialogFrame } from '../overlay/DialogFrame';

interface EncodingSheetProps {
  error: UnknownEncodingError;
  onClose: (encoding: string | undefined) => void;
}

/** Shows the file in each encoding, so that the user picks by sight and not by name. */
export function EncodingSheet({ error, onClose }: EncodingSheetProps): ReactElement {
  const choices = useMemo(() => listEncodingChoices(error.bytes), [error]);
  const dismissSheet = (): void => onClose(undefined);
  return (
    <DialogFrame label={error.message} onDismiss={dismissSheet} isSheet>
      <CompactTextView className="flex-row items-start gap-2 pb-4 pl-4 pr-2 pt-1.5">
        <View className="flex-1 gap-1 pt-2.5">
          <AppText role="heading" variant="headline">
            {error.message}
          </AppText>
          <AppText tone="muted">{error.hint}</AppText>
        </View>
        <TextButton label="Cancel" onPress={dismissSheet} />
      </CompactTextView>
      {choices.map(({ label, name, sample }) => (
        <View key={label}>
          <Divider />
          <Touchable
            aria-label={name}
            accessibilityHint={sample}
            onPress={() => onClose(label)}
            className="gap-0.5 px-4 py-2.5"
          >
            <AppText variant="footnote" tone="accent" className="font-semibold">
              {name}
            </AppText>
            <AppText numberOfLines={1} className="text-left">
              {sample}
            </AppText>
          </Touchable>
        </View>
      ))}
    </DialogFrame>
  );
}
