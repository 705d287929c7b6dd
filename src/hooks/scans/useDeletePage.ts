import Trash from 'lucide-react-native/icons/trash';
import { formatPageName, type ScanDoc } from '@/scanning/scanDoc';
import { useDialogs } from '../useDialogs';
import { useStores } from '../useStores';

/** Asks first, then deletes the page. */
export function useDeletePage(scan: ScanDoc): (pageIndex: number) => void {
  const { scans } = useStores();
  const { confirmAction, runAction } = useDialogs();
  return pageIndex =>
    runAction('The page could not be deleted', async () => {
      const isConfirmed = await confirmAction({
        icon: Trash,
        title: `Delete ${formatPageName(scan.kind, pageIndex).toLowerCase()}?`,
        message:
          scan.pages.length === 1
            ? 'It is the only page, so the scan will be deleted too.'
            : 'This cannot be undone.',
        confirmLabel: 'Delete page',
        isDestructive: true,
      });
      if (isConfirmed) await scans.getState().deletePage(scan.id, scan.pages[pageIndex].id);
    });
}
