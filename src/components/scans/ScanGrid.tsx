import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScanActions } from '@/hooks/scans/useScanActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalDate } from '@/hooks/useLocalDate';
import type { ScanDoc } from '@/scanning/scanDoc';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { TileGrid } from '../common/TileGrid';
import { ScanCard } from './ScanCard';

/** A default title fits on one line. */
const CARD_WIDTH = 180;

export function ScanGrid({ scans }: { scans: ScanDoc[] }): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { openMenu } = useScanActions();
  // "Today" becomes "Yesterday" at midnight.
  useLocalDate();
  return (
    <TileGrid
      items={scans}
      preferredTileWidth={CARD_WIDTH}
      bottomPadding={insets.bottom + FLOATING_BUTTON_CLEARANCE}
      renderTile={(scan, _, width) => (
        <ScanCard
          scan={scan}
          width={width}
          onOpen={() => navigation.navigate('ScanDocument', { scanId: scan.id })}
          onOpenMenu={() => openMenu(scan)}
        />
      )}
    />
  );
}
