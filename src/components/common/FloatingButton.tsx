import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '@/theme/tokens';
import { AppText } from './AppText';
import { CompactTextView } from './CompactTextView';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding, above the safe area, that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute right-4 min-h-[52px] flex-row items-center gap-2 rounded-full bg-accent-fill px-5"
      style={{ ...SHADOWS.floating, bottom: insets.bottom + 16 }}
    >
      <Icon icon={icon} tone="white" />
      <CompactTextView>
        <AppText variant="headline" tone="white">
          {label}
        </AppText>
      </CompactTextView>
    </Touchable>
  );
}
