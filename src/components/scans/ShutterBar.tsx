import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/core/text';
import { useFinishScan } from '@/hooks/scans/useFinishScan';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScanDoc } from '@/scanning/scanDoc';
import { AppText } from '../common/AppText';
import { StoredImage } from '../common/StoredImage';
import { Touchable } from '../common/Touchable';

interface ShutterBarProps {
  /** Undefined hides the last page and Done. */
  scan: ScanDoc | undefined;
  canCapture: boolean;
  isBusy: boolean;
  onCapture: () => void;
}

export function ShutterBar({ scan, canCapture, isBusy, onCapture }: ShutterBarProps): ReactElement {
  const finishScan = useFinishScan();
  return (
    <View className="flex-row items-center py-1">
      <View className="flex-1 items-start pl-1">
        {scan && <LastPageButton scan={scan} isDisabled={isBusy} />}
      </View>
      <Touchable
        aria-label="Take photo"
        aria-busy={isBusy}
        disabled={isBusy || !canCapture}
        onPress={onCapture}
        className="h-[76px] w-[76px] rounded-full border-4 border-white p-1"
      >
        <View className="flex-1 rounded-full bg-white" />
      </Touchable>
      <View className="flex-1 items-end">
        {scan && (
          <Touchable
            aria-label="Done"
            disabled={isBusy}
            onPress={() => finishScan(scan.id, 'print')}
            className="min-h-11 justify-center rounded-full bg-accent-fill px-5"
          >
            <AppText tone="white" className="font-semibold">
              Done
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

function LastPageButton({
  scan,
  isDisabled,
}: {
  scan: ScanDoc;
  isDisabled: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const pageIndex = scan.pages.length - 1;
  const countLabel = `${formatCount(scan.pages.length, 'page')} scanned`;
  useAnnouncement(countLabel);
  return (
    <Touchable
      aria-label={`${countLabel}. Edit the last page`}
      disabled={isDisabled}
      onPress={() => navigation.navigate('ScanEdit', { scanId: scan.id, pageIndex })}
    >
      <StoredImage
        path={scan.pages[pageIndex].thumbnailUri}
        className="h-14 w-11 rounded-md bg-control"
      />
      <View className="absolute -top-2 left-8 min-h-[22px] min-w-[22px] flex-row items-center justify-center rounded-full bg-accent-fill px-1.5">
        <AppText
          variant="caption"
          tone="white"

          className="font-bold"
        >
          {scan.pages.length}
        </AppText>
      </View>
    </Touchable>
  );
}
