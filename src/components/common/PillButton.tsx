import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TINT_CLASSES, type TintedTone } from './tints';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: TintedTone;
  /** Replaces the tint, for a pill on a gray surface. */
  isOnCard?: boolean;
}

export function PillButton({
  label,
  onPress,
  icon,
  tone = 'accent',
  isOnCard = false,
}: PillButtonProps): ReactElement {
  const backgroundClass = isOnCard ? 'bg-card' : TINT_CLASSES[tone];
  return (
    <Touchable aria-label={label} onPress={onPress} className="min-h-11 shrink justify-center">
      <View className={`flex-row items-center gap-1.5 rounded-3xl px-3 py-1.5 ${backgroundClass}`}>
        {icon && <Icon icon={icon} tone={tone} size={15} />}
        <AppText variant="footnote" tone={tone} className="shrink font-semibold">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
