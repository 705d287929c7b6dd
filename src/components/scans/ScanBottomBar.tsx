import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getRemainingPageCount, type ScanDoc } from '@/scanning/scanDoc';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';

interface ScanBottomBarProps {
  scan: ScanDoc;
  onAddPage: () => void;
  /** The screen's main button. */
  children: ReactNode;
  className?: string;
}

export function ScanBottomBar({
  scan,
  onAddPage,
  children,
  className,
}: ScanBottomBarProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <BottomBar className={className}>
      <View className="flex-row gap-3">
        {getRemainingPageCount(scan.kind, scan.pages.length) > 0 && (
          <Button
            label={scan.kind === 'idCard' ? 'Scan back' : 'Add page'}
            icon={hasLargeText ? undefined : Plus}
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
