import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScanSession } from '@/hooks/scans/useScanSession';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ScanKind } from '@/scanning/scanDoc';
import { AppText } from '../common/AppText';
import { SegmentedControl, type Segment } from '../common/SegmentedControl';
import { ToolButton } from './ToolButton';

const KIND_SEGMENTS: Segment<ScanKind>[] = [
  { value: 'document', label: 'Document' },
  { value: 'idCard', label: 'ID card' },
];

interface ScanModeBarProps {
  session: ScanSession;
  isBusy: boolean;
  onAddPhotos: () => void;
}

/** The kind of scan, which its first page fixes, between Photos and the Batch switch. */
export function ScanModeBar({ session, isBusy, onAddPhotos }: ScanModeBarProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const kindControl = session.scan ? (
    <AppText variant="footnote" tone="muted" numberOfLines={1} className="text-center font-medium">
      {session.scan.title}
    </AppText>
  ) : (
    <SegmentedControl
      label="What to scan"
      segments={KIND_SEGMENTS}
      value={session.kind}
      onChange={session.setKind}
    />
  );
  return (
    <View>
      {hasLargeText && kindControl}
      <View className="flex-row items-center justify-between gap-2">
        <View className="min-w-14">
          <ToolButton
            icon={Images}
            label="Photos"
            isDisabled={isBusy || session.remainingPageCount <= 0}
            onPress={onAddPhotos}
          />
        </View>
        {!hasLargeText && <View className="max-w-52 flex-1">{kindControl}</View>}
        <View className="min-w-14">
          <ToolButton
            icon={Layers}
            label="Batch"
            isOn={session.isBatch}
            isDisabled={isBusy || session.isRetake || session.kind === 'idCard'}
            onPress={session.toggleBatch}
          />
        </View>
      </View>
    </View>
  );
}
