import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { getRemainingPageCount, type ScanDoc } from '@/scanning/scanDoc';
import type { ButtonProps } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface ScanButtonRowProps {
  scan: ScanDoc;
  onAddPage: () => void;
  primary: ButtonProps;
}

/** A screen's main button, and Add page while the scan has room for one. */
export function ScanButtonRow({ scan, onAddPage, primary }: ScanButtonRowProps): ReactElement {
  const canAddPage = getRemainingPageCount(scan.kind, scan.pages.length) > 0;
  const label = scan.kind === 'idCard' ? 'Scan back' : 'Add page';
  return (
    <ButtonRow
      primary={primary}
      secondary={canAddPage ? { label, icon: Plus, onPress: onAddPage } : undefined}
    />
  );
}
