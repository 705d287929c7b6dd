import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { DialogFrame } from './DialogFrame';

export interface SheetAction<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

export interface ActionSheetOptions<Value> {
  title: string;
  message?: string;
  actions: readonly SheetAction<Value>[];
}

type ActionSheetProps<Value> = ActionSheetOptions<Value> & {
  onClose: (value: Value | undefined) => void;
};

export function ActionSheet<Value>({
  title,
  message,
  actions,
  onClose,
}: ActionSheetProps<Value>): ReactElement {
  const dismissSheet = (): void => onClose(undefined);
  return (
    <DialogFrame label={title} onDismiss={dismissSheet} isSheet>
      <View className="gap-1 p-4">
        <AppText role="heading" variant="headline" numberOfLines={2}>
          {title}
        </AppText>
        {message ? <AppText tone="muted">{message}</AppText> : null}
      </View>
      {actions.map(({ value, ...row }) => (
        <View key={row.label}>
          <Divider />
          <ListRow {...row} onPress={() => onClose(value)} />
        </View>
      ))}
      <Button label="Cancel" variant="secondary" onPress={dismissSheet} className="m-4 mt-2" />
    </DialogFrame>
  );
}
