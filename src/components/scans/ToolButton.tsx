import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { HapticTouchable } from '../common/HapticTouchable';
import { Icon } from '../common/Icon';

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function ToolButton({
  icon,
  label,
  onPress,
  isOn,
  isDisabled,
}: ToolButtonProps): ReactElement {
  const isSwitch = isOn !== undefined;
  return (
    <HapticTouchable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      className="min-w-14 grow items-center gap-0.5 px-0.5 py-1"
    >
      <View
        className={`h-8 w-12 items-center justify-center rounded-full ${isOn ? 'bg-accent-tint' : 'bg-transparent'}`}
      >
        <Icon icon={icon} tone={isOn ? 'accent' : 'foreground'} size={21} />
      </View>
      <AppText variant="caption" tone={isOn ? 'accent' : 'muted'} className="font-medium">
        {label}
      </AppText>
    </HapticTouchable>
  );
}
