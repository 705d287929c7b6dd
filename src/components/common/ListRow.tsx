import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
}

export function ListRow({
  label,
  onPress,
  icon,
  isDestructive = false,
  isDisabled = false,
  hasChevron = false,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2"
    >
      {icon && <Icon icon={icon} tone={isDestructive ? 'error' : 'accent'} />}
      <AppText tone={isDestructive ? 'error' : 'foreground'} className="flex-1 font-medium">
        {label}
      </AppText>
      {hasChevron && <Icon icon={ChevronRight} tone="muted" size={18} />}
    </Touchable>
  );
}
