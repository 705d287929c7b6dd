import { useEffect, useEffectEvent, useState } from 'react';
import { useShowToast } from '@/components/overlay/ToastProvider';
import { createId } from '@/core/ids';
import type { RootStackParams } from '@/navigation/routes';
import { getRemainingPageCount, type ScanDoc, type ScanKind } from '@/scanning/scanDoc';
import type { IncomingFile } from '@/services/FileStorage';
import { useAppNavigation } from '../useAppNavigation';
import { useStores } from '../useStores';
import { useScan } from './useScan';

/** The scan that the Scanner adds to, and its modes. */
export interface ScanSession {
  scanId: string;
  scan: ScanDoc | undefined;
  kind: ScanKind;
  setKind: (kind: ScanKind) => void;
  isBatch: boolean;
  toggleBatch: () => void;
  isRetake: boolean;
  /** The index that the next photo takes. */
  pageIndex: number;
  remainingPageCount: number;
  storePhoto: (file: IncomingFile) => Promise<void>;
  /** Moves on after `photoCount` photos were stored from `pageIndex` onwards. */
  showStoredPhotos: (photoCount: number) => void;
}

export function useScanSession(params: RootStackParams['Scanner']): ScanSession {
  const navigation = useAppNavigation();
  const { scans } = useStores();
  const [isNewScan] = useState(params === undefined);
  const [scanId] = useState(() => params?.scanId ?? createId());
  const scan = useScan(scanId);
  const [chosenKind, setKind] = useState<ScanKind>(scan?.kind ?? 'document');
  const [isBatchChosen, setIsBatchChosen] = useState(false);

  const kind = scan?.kind ?? chosenKind;
  const retakenPage =
    params?.retakeIndex === undefined ? undefined : scan?.pages[params.retakeIndex];
  const pageIndex = params?.retakeIndex ?? scan?.pages.length ?? 0;
  const isBatch = isBatchChosen && kind === 'document';
  useSavedToast(isNewScan && scan !== undefined);

  const storePhoto = async (file: IncomingFile): Promise<void> => {
    const { addPage, detectQuad, retakePage } = scans.getState();
    if (retakenPage) return retakePage(scanId, retakenPage.id, file);
    const page = await addPage(scanId, kind, file);
    if (isBatch) void detectQuad(page);
  };

  const showStoredPhotos = (photoCount: number): void => {
    // The user can close the Scanner while a photo is being stored.
    if (photoCount === 0 || isBatch || !navigation.isFocused()) return;
    if (retakenPage) navigation.popTo('ScanEdit', { scanId, pageIndex });
    else navigation.push('ScanEdit', { scanId, pageIndex });
  };

  return {
    scanId,
    scan,
    kind,
    setKind,
    isBatch,
    toggleBatch: () => setIsBatchChosen(!isBatch),
    isRetake: retakenPage !== undefined,
    pageIndex,
    remainingPageCount: retakenPage ? 1 : getRemainingPageCount(kind, pageIndex),
    storePhoto,
    showStoredPhotos,
  };
}

/** Tells a user who backs out of a new scan where its pages are. */
function useSavedToast(hasNewScan: boolean): void {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const handleRemove = useEffectEvent((actionType: string) => {
    if (!hasNewScan || actionType === 'RESET') return;
    showToast({ message: 'Saved to Your scans', isSuccess: true });
  });
  useEffect(
    () => navigation.addListener('beforeRemove', ({ data }) => handleRemove(data.action.type)),
    [navigation],
  );
}
