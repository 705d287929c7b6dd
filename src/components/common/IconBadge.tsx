import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TINT_CLASSES, type TintedTone } from './tints';

const SIZES = {
  small: { className: 'h-8 w-8 rounded-control', iconSize: 17 },
  medium: { className: 'h-11 w-11 rounded-xl', iconSize: 22 },
  large: { className: 'h-16 w-16 rounded-full', iconSize: 28 },
};

interface IconBadgeProps {
  icon: LucideIcon;
  tone: TintedTone;
  size?: keyof typeof SIZES;
}

/** An icon on its tint. */
export function IconBadge({ icon, tone, size = 'medium' }: IconBadgeProps): ReactElement {
  return (
    <View className={`items-center justify-center ${SIZES[size].className} ${TINT_CLASSES[tone]}`}>
      <Icon icon={icon} tone={tone} size={SIZES[size].iconSize} />
    </View>
  );
}
