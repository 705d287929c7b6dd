import { ID_CARD_PRINT_OPTIONS } from '@/scanning/idCard';
import { createScanAssets } from '@/scanning/scanAssets';
import type { DraftSeed } from '@/store/draftsStore';
import { useRunTask } from '../useRunTask';
import { useStores } from '../useStores';

/** Renders the scan's full-size pages behind a progress dialog, and describes them as a job. */
export function usePrepareScan(): (scanId: string) => Promise<DraftSeed> {
  const { scans } = useStores();
  const runTask = useRunTask();
  return async scanId => {
    const scan = await runTask('Preparing your scan', task =>
      scans.getState().renderPages(scanId, task),
    );
    return {
      title: scan.title,
      sourceType: 'scan',
      assets: createScanAssets(scan),
      options: scan.kind === 'idCard' ? ID_CARD_PRINT_OPTIONS : undefined,
    };
  };
}
