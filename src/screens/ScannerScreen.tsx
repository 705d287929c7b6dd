import type { ReactElement } from 'react';
import { DarkScreen } from '@/components/common/DarkScreen';
import { Scanner } from '@/components/scans/Scanner';
import type { ScreenProps } from '@/navigation/routes';

export function ScannerScreen({ route }: ScreenProps<'Scanner'>): ReactElement {
  return (
    <DarkScreen>
      <Scanner params={route.params} />
    </DarkScreen>
  );
}
