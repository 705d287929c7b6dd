import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TINT_CLASSES } from './tints';

interface NoticeProps {
  message: string;
  tone?: 'accent' | 'yellow' | 'error';
  /** A `TextButton` or an `IconButton`. */
  action?: ReactNode;
}

/** An inline message, announced to screen readers when it appears. */
export function Notice({ message, tone = 'accent', action }: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View
      className={`flex-row flex-wrap items-center gap-x-2.5 rounded-button pl-3.5 pr-2 ${TINT_CLASSES[tone]}`}
    >
      <Icon icon={tone === 'error' ? CircleAlert : Info} tone={tone} size={18} />
      <AppText variant="footnote" tone={tone} className="grow basis-32 py-3 font-medium">
        {message}
      </AppText>
      {action && <View className="ml-auto">{action}</View>}
    </View>
  );
}
