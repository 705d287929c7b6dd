import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import type { TintedTone } from './tints';

export interface StateMessageProps {
  icon: LucideIcon;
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
  return (
    <View className="w-full max-w-sm items-center self-center">
      <IconBadge icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="headline" className="mt-4 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" className="mt-1.5 text-center">
          {message}
        </AppText>
      ) : null}
      {children ? <View className="mt-5 min-w-44 gap-3">{children}</View> : null}
    </View>
  );
}
