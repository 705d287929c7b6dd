import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PrintJob } from '@/printing/printJob';
import { AppText } from '../common/AppText';
import { TINT_CLASSES, type TintedTone } from '../common/tints';
import { STATUS_LABELS } from './jobLabels';

const STATUS_TONES: Record<PrintJob['status'], TintedTone> = {
  draft: 'muted',
  rendering: 'muted',
  sent: 'accent',
  completed: 'success',
  cancelled: 'muted',
  failed: 'error',
};

export function StatusBadge({ status }: Pick<PrintJob, 'status'>): ReactElement {
  const tone = STATUS_TONES[status];
  return (
    <View className={`rounded-full px-2 py-1 ${TINT_CLASSES[tone]}`}>
      <AppText variant="caption" tone={tone} className="font-semibold uppercase">
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}
