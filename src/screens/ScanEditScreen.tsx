import type { ReactElement } from 'react';
import { DarkScreen } from '@/components/common/DarkScreen';
import { ScanEditor } from '@/components/scans/ScanEditor';
import { useRequiredScan } from '@/hooks/scans/useScan';
import type { ScreenProps } from '@/navigation/routes';

export function ScanEditScreen({ navigation, route }: ScreenProps<'ScanEdit'>): ReactElement {
  const scan = useRequiredScan(route.params.scanId);
  return (
    <DarkScreen>
      {scan && (
        <ScanEditor
          scan={scan}
          // Deleting the last page leaves the route's index past the end.
          pageIndex={Math.min(route.params.pageIndex, scan.pages.length - 1)}
          onPageChange={pageIndex => navigation.setParams({ pageIndex })}
        />
      )}
    </DarkScreen>
  );
}
