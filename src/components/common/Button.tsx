import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useTheme } from '@/theme/ThemeScope';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent-fill', tone: 'white' },
  secondary: { className: 'bg-secondary-fill', tone: 'foreground' },
  destructive: { className: 'bg-error-tint', tone: 'error' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const heightClass = useWindowLayout().isCompact ? 'min-h-12' : 'min-h-[52px]';
  const { tone, className: variantClass } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-button px-3 py-2 ${heightClass} ${variantClass} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <AppText variant="headline" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
