import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getRemainingPageCount, type ScanDoc } from '@/scanning/scanDoc';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';

/** On a narrower screen the icon would make the label wrap. */
const MIN_WIDTH_FOR_ICON = 350;

interface ScanBottomBarProps {
  scan: ScanDoc;
  onAddPage: () => void;
  /** The screen's main button. */
  children: ReactNode;
}

export function ScanBottomBar({ scan, onAddPage, children }: ScanBottomBarProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;
  return (
    <BottomBar>
      <View className="flex-row gap-3">
        {getRemainingPageCount(scan.kind, scan.pages.length) > 0 && (
          <Button
            label={scan.kind === 'idCard' ? 'Scan back' : 'Add page'}
            icon={hasRoomForIcon ? Plus : undefined}
            variant="secondary"
            onPress={onAddPage}
            className="flex-1"
          />
        )}
        {children}
      </View>
    </BottomBar>
  );
}
