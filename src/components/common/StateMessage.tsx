import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import type { TintedTone } from './tints';

export interface StateMessageProps {
  icon?: LucideIcon;
  title: string;
  message?: string;
  tone?: TintedTone;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty, error or denied state inside a card or dialog. `StateView` fills a screen with one. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'muted',
  children,
}: StateMessageProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View className={`w-full items-center self-center ${hasLargeText ? 'max-w-md' : 'max-w-xs'}`}>
      {/* Large text needs the icon's space to keep the buttons in view. */}
      {icon && !hasLargeText && (
        <View className="mb-4">
          <IconBadge icon={icon} tone={tone} size="large" />
        </View>
      )}
      <AppText role="heading" variant="headline" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" className="mt-1.5 text-center">
          {message}
        </AppText>
      ) : null}
      {children ? <View className="mt-5 min-w-48 gap-3">{children}</View> : null}
    </View>
  );
}
