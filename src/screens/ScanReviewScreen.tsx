import type { ReactElement } from 'react';
import { BackButton } from '@/components/common/BackButton';
import { DarkScreen } from '@/components/common/DarkScreen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { CropReview } from '@/components/scans/CropReview';
import { useRequiredScan } from '@/hooks/scans/useScan';
import type { ScreenProps } from '@/navigation/routes';

export function ScanReviewScreen({ route }: ScreenProps<'ScanReview'>): ReactElement {
  const scan = useRequiredScan(route.params.scanId);
  return (
    <DarkScreen>
      <ScreenHeader title="Check the edges" left={<BackButton />} />
      {scan && <CropReview scan={scan} destination={route.params.destination} />}
    </DarkScreen>
  );
}
