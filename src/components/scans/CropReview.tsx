import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCropReview } from '@/hooks/scans/useCropReview';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScanDestination } from '@/navigation/routes';
import { formatPageName, type ScanDoc } from '@/scanning/scanDoc';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { ButtonRow } from '../common/ButtonRow';
import { TileGrid } from '../common/TileGrid';
import { ReviewTile } from './ReviewTile';
import { StraightenRow } from './StraightenRow';

interface CropReviewProps {
  scan: ScanDoc;
  destination: ScanDestination;
}

export function CropReview({ scan, destination }: CropReviewProps): ReactElement {
  const navigation = useAppNavigation();
  const review = useCropReview(scan, destination);
  return (
    <>
      <TileGrid
        items={review.items}
        header={
          <View className="gap-3">
            <AppText tone="muted">Tap a page to adjust its outline.</AppText>
            {scan.kind === 'document' && <StraightenRow />}
          </View>
        }
        renderTile={(item, _, width) => (
          <ReviewTile
            item={item}
            name={formatPageName(scan.kind, item.pageIndex)}
            width={width}
            onPress={() =>
              navigation.push('ScanEdit', { scanId: scan.id, pageIndex: item.pageIndex })
            }
          />
        )}
      />
      <BottomBar isRaised>
        <ButtonRow
          secondary={
            review.hasUnreviewedPages
              ? { label: 'Don’t crop', onPress: review.keepWholePhotos }
              : undefined
          }
          primary={{
            label: review.hasUnreviewedPages ? 'Crop all' : 'Continue',
            isBusy: review.isDetecting,
            onPress: review.acceptCrops,
          }}
        />
      </BottomBar>
    </>
  );
}
