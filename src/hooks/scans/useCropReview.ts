import { useEffect, useState } from 'react';
import type { ScanDestination } from '@/navigation/routes';
import type { Quad } from '@/scanning/pageEdit';
import { getPageEdit, listUnreviewedPages, type ScanDoc, type ScanPage } from '@/scanning/scanDoc';
import { useDialogs } from '../useDialogs';
import { useRunTask } from '../useRunTask';
import { useStores } from '../useStores';
import { SAVE_FAILED_MESSAGE } from './useEditorExits';
import { useFinishScan } from './useFinishScan';
import { useStraightenDefault } from './useStraightenDefault';

export interface ReviewItem {
  id: string;
  page: ScanPage;
  pageIndex: number;
  /** Undefined while the page is being detected. */
  quad: Quad | undefined;
}

export interface CropReview {
  items: ReviewItem[];
  hasUnreviewedPages: boolean;
  isDetecting: boolean;
  acceptCrops: () => void;
  keepWholePhotos: () => void;
}

/** Detects the pages whose crop the user has not seen, so that they can be accepted together. */
export function useCropReview(scan: ScanDoc, destination: ScanDestination): CropReview {
  const { scans } = useStores();
  const { runAction } = useDialogs();
  const runTask = useRunTask();
  const finishScan = useFinishScan();
  const { isStraightened } = useStraightenDefault(scan.kind);
  const [detectedQuads, setDetectedQuads] = useState<Partial<Record<string, Quad>>>({});
  // A page that the user adjusts from here stays in the grid.
  const [initialPageIds] = useState(() => listUnreviewedPages(scan).map(page => page.id));

  const unreviewedPages = listUnreviewedPages(scan);
  const pendingPage = unreviewedPages.find(page => !detectedQuads[page.id]);
  useEffect(() => {
    if (!pendingPage) return;
    void scans
      .getState()
      .detectQuad(pendingPage)
      .then(quad => setDetectedQuads(current => ({ ...current, [pendingPage.id]: quad })));
  }, [pendingPage, scans]);

  const saveQuads = (quads: typeof detectedQuads): void =>
    runAction(SAVE_FAILED_MESSAGE, async () => {
      const updates = unreviewedPages.map(page => {
        const quad = quads[page.id];
        const crop = quad && { quad, perspectiveCorrection: isStraightened };
        return { page, edit: { ...getPageEdit(page), ...crop }, isCropReviewed: true };
      });
      await runTask('Saving your pages', task =>
        scans.getState().savePageUpdates(scan.id, updates, task),
      );
      finishScan(scan.id, destination);
    });

  return {
    items: scan.pages
      .map((page, pageIndex) => {
        const quad = page.isCropReviewed ? page.quad : detectedQuads[page.id];
        return { id: page.id, page, pageIndex, quad };
      })
      .filter(({ page }) => !page.isCropReviewed || initialPageIds.includes(page.id)),
    hasUnreviewedPages: unreviewedPages.length > 0,
    isDetecting: pendingPage !== undefined,
    acceptCrops: () => saveQuads(detectedQuads),
    keepWholePhotos: () => saveQuads({}),
  };
}
