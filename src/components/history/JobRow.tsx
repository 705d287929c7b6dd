import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { PrintJob } from '@/printing/printJob';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { StoredImage } from '../common/StoredImage';
import { Touchable } from '../common/Touchable';
import { STATUS_LABELS } from './jobLabels';
import { StatusBadge } from './StatusBadge';

interface JobRowProps {
  job: PrintJob;
  detailLines: string[];
  onPress: () => void;
}

export function JobRow({ job, detailLines, onPress }: JobRowProps): ReactElement {
  const { isNarrow, hasLargeText } = useWindowLayout();
  const lines = job.assets.length === 0 ? [...detailLines, 'Scan deleted'] : detailLines;
  const spokenParts = [job.title, STATUS_LABELS[job.status], ...lines, job.errorMessage];
  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityHint="Opens the preview to print again"
      onPress={onPress}
      className={`flex-row gap-3 px-3.5 py-3 ${isNarrow ? 'items-start' : 'items-center'}`}
    >
      <View className="h-12 w-[38px] items-center justify-center overflow-hidden rounded-md border border-border bg-control">
        {job.thumbnailUri ? (
          <StoredImage path={job.thumbnailUri} className="h-full w-full" />
        ) : (
          <Icon icon={FileText} tone="muted" size={18} />
        )}
      </View>
      <View className="flex-1">
        <AppText numberOfLines={hasLargeText ? 2 : 1} className="font-semibold">
          {job.title}
        </AppText>
        {lines.map(line => (
          <AppText key={line} variant="footnote" tone="muted">
            {line}
          </AppText>
        ))}
        {job.errorMessage ? (
          <AppText variant="footnote" tone="error">
            {job.errorMessage}
          </AppText>
        ) : null}
        {isNarrow && (
          <View className="mt-1.5 flex-row">
            <StatusBadge status={job.status} />
          </View>
        )}
      </View>
      {!isNarrow && <StatusBadge status={job.status} />}
    </Touchable>
  );
}
