import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { BackButton } from '@/components/common/BackButton';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScanPageGrid } from '@/components/scans/ScanPageGrid';
import { ScanBottomBar } from '@/components/scans/ScanBottomBar';
import { useRequiredScan } from '@/hooks/scans/useScan';
import { useScanActions } from '@/hooks/scans/useScanActions';
import type { ScreenProps } from '@/navigation/routes';

export function ScanDocumentScreen({
  navigation,
  route,
}: ScreenProps<'ScanDocument'>): ReactElement {
  const scan = useRequiredScan(route.params.scanId);
  const actions = useScanActions();
  if (!scan) return <Screen>{null}</Screen>;

  return (
    <Screen>
      <ScreenHeader
        title={scan.title}
        left={<BackButton />}
        right={
          <>
            <IconButton
              icon={Share}
              label="Share as PDF"
              size={22}
              onPress={() => actions.shareScan(scan)}
            />
            <IconButton icon={Ellipsis} label="More" onPress={() => actions.openMenu(scan)} />
          </>
        }
      />
      <ScanPageGrid scan={scan} />
      <ScanBottomBar
        scan={scan}
        onAddPage={() => navigation.navigate('Scanner', { scanId: scan.id })}
      >
        <Button
          label="Print"
          icon={Printer}
          onPress={() => actions.printScan(scan)}
          className="flex-1"
        />
      </ScanBottomBar>
    </Screen>
  );
}
