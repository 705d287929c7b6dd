import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { BackButton } from '@/components/common/BackButton';
import { BottomBar } from '@/components/common/BottomBar';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScanButtonRow } from '@/components/scans/ScanButtonRow';
import { ScanPageGrid } from '@/components/scans/ScanPageGrid';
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
            <IconButton icon={Share} label="Share as PDF" onPress={() => actions.shareScan(scan)} />
            <IconButton icon={Ellipsis} label="More" onPress={() => actions.openMenu(scan)} />
          </>
        }
      />
      <ScanPageGrid scan={scan} />
      <BottomBar isRaised>
        <ScanButtonRow
          scan={scan}
          onAddPage={() => navigation.navigate('Scanner', { scanId: scan.id })}
          primary={{ label: 'Print', icon: Printer, onPress: () => actions.printScan(scan) }}
        />
      </BottomBar>
    </Screen>
  );
}
