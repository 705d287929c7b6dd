import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/core/text';
import { usePageActions } from '@/hooks/scans/usePageActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { listUnreviewedPages, type ScanDoc } from '@/scanning/scanDoc';
import { useServices } from '@/services/ServicesContext';
import { AppText } from '../common/AppText';
import { CompactTextView } from '../common/CompactTextView';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { TextButton } from '../common/TextButton';
import { TileGrid } from '../common/TileGrid';
import { PageCard } from './PageCard';
import { describeScan } from './ScanCard';

/** A saved scan's pages, to edit, reorder and delete. */
export function ScanPageGrid({ scan }: { scan: ScanDoc }): ReactElement {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const actions = usePageActions(scan);
  const [isReorderChosen, setIsReorderChosen] = useState(false);
  const canReorder = scan.pages.length > 1;
  const isReordering = canReorder && isReorderChosen;
  const unreviewedCount = listUnreviewedPages(scan).length;

  const openReview = (): void =>
    navigation.navigate('ScanReview', { scanId: scan.id, destination: 'scans' });

  const header = (
    <View className="gap-2">
      <CompactTextView className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText tone="muted">{describeScan(clock, scan)}</AppText>
        {canReorder && (
          <PillButton
            icon={isReordering ? Check : ArrowLeftRight}
            label={isReordering ? 'Finish reordering' : 'Reorder'}
            onPress={() => setIsReorderChosen(!isReordering)}
          />
        )}
      </CompactTextView>
      {unreviewedCount > 0 && (
        <Notice
          message={`${formatCount(unreviewedCount, 'page is', 'pages are')} not cropped yet`}
          action={<TextButton label="Review" onPress={openReview} />}
        />
      )}
    </View>
  );
  return (
    <TileGrid
      items={scan.pages}
      header={header}
      renderTile={(_, pageIndex, width) => (
        <PageCard
          scan={scan}
          pageIndex={pageIndex}
          width={width}
          isReordering={isReordering}
          actions={actions}
        />
      )}
    />
  );
}
