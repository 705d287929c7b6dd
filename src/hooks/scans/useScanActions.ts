import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { formatCount } from '@/core/text';
import { RENDER_FAILED_MESSAGE } from '@/printing/messages';
import { createDefaultOptions } from '@/printing/printOptions';
import { MAX_SCAN_TITLE_LENGTH, type ScanDoc } from '@/scanning/scanDoc';
import { useServices } from '@/services/ServicesContext';
import { useDialogs } from '../useDialogs';
import { useOpenPreview } from '../useOpenPreview';
import { useSharePdf } from '../useSharePdf';
import { useStores } from '../useStores';
import { usePrepareScan } from './usePrepareScan';

const MENU_ACTIONS = [
  { value: 'printScan', label: 'Print', icon: Printer },
  { value: 'shareScan', label: 'Share as PDF', icon: Share },
  { value: 'renameScan', label: 'Rename', icon: Pencil },
  { value: 'deleteScan', label: 'Delete', icon: Trash, isDestructive: true },
] as const;

type ScanAction = (typeof MENU_ACTIONS)[number]['value'] | 'openMenu';

/** The actions on a whole scan. Each shows its own dialogs and errors. */
export function useScanActions(): Record<ScanAction, (scan: ScanDoc) => void> {
  const { locale } = useServices();
  const { scans, settings } = useStores();
  const { chooseAction, confirmAction, promptText, runAction } = useDialogs();
  const prepareScan = usePrepareScan();
  const openPreview = useOpenPreview();
  const sharePdf = useSharePdf();

  const printScan = (scan: ScanDoc): void =>
    runAction(RENDER_FAILED_MESSAGE, async () => openPreview(await prepareScan(scan.id)));

  const shareScan = (scan: ScanDoc): void =>
    runAction(RENDER_FAILED_MESSAGE, async () => {
      const { title, assets, options } = await prepareScan(scan.id);
      const { paper } = settings.getState().settings.defaultOptions;
      // The other defaults, such as 2 per sheet or black & white, are meant for the printer.
      const shareOptions = { ...createDefaultOptions(locale), paper, ...options };
      await sharePdf({ title, assets, options: shareOptions, pageChoices: [] });
    });

  const renameScan = (scan: ScanDoc): void =>
    runAction('The scan could not be renamed', async () => {
      const title = await promptText({
        title: 'Rename scan',
        fieldLabel: 'Name',
        initialValue: scan.title,
        maxLength: MAX_SCAN_TITLE_LENGTH,
      });
      if (title) await scans.getState().renameScan(scan.id, title);
    });

  const deleteScan = (scan: ScanDoc): void =>
    runAction('The scan could not be deleted', async () => {
      const isConfirmed = await confirmAction({
        icon: Trash,
        title: 'Delete this scan?',
        message: `“${scan.title}” and its ${formatCount(scan.pages.length, 'page')} will be removed from this device. This cannot be undone.`,
        confirmLabel: 'Delete scan',
        isDestructive: true,
      });
      if (isConfirmed) await scans.getState().deleteScan(scan.id);
    });

  const actions = { printScan, shareScan, renameScan, deleteScan };
  const openMenu = (scan: ScanDoc): void =>
    void chooseAction({ title: scan.title, actions: MENU_ACTIONS }).then(
      action => action && actions[action](scan),
    );
  return { ...actions, openMenu };
}
