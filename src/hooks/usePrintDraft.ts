import Layers from 'lucide-react-native/icons/layers';
import PrinterX from 'lucide-react-native/icons/printer-x';
import { useShowToast } from '@/components/overlay/ToastProvider';
import { canPrint } from '@/billing/allowance';
import { formatCount } from '@/core/text';
import { CONFIRMATION_SHEET_COUNT } from '@/printing/limits';
import { RENDER_FAILED_MESSAGE } from '@/printing/messages';
import type { SheetLayout } from '@/printing/sheetLayout';
import { assertLayoutIsPrintable } from '@/printing/writeLayoutFile';
import { useServices } from '@/services/ServicesContext';
import { getAllowance } from '@/store/getAllowance';
import { printDraft, type PrintOutcome } from '@/store/printDraft';
import { useAppNavigation } from './useAppNavigation';
import { useDialogs } from './useDialogs';
import { useRunTask } from './useRunTask';
import { useStores } from './useStores';

/** Returns the Print button's handler. `layout` is the one that the preview shows. */
export function usePrintDraft(draftId: string): (layout: SheetLayout) => void {
  const services = useServices();
  const stores = useStores();
  const navigation = useAppNavigation();
  const runTask = useRunTask();
  const showToast = useShowToast();
  const { confirmAction, runAction, showMessage } = useDialogs();

  function confirmSheetCount(sheetCount: number): Promise<boolean> {
    return confirmAction({
      icon: Layers,
      title: `Print ${formatCount(sheetCount, 'sheet')}?`,
      message: 'This is a large job. Check that the printer has enough paper and ink.',
      confirmLabel: 'Print',
    });
  }

  async function showOutcome(outcome: PrintOutcome, sheetCount: number): Promise<void> {
    switch (outcome.status) {
      case 'limitReached':
        return navigation.navigate('Paywall');
      case 'completed':
        services.haptics.playEffect('success');
        showToast({
          message: `Sent ${formatCount(sheetCount, 'sheet')} to print`,
          isSuccess: true,
        });
        // A share can have opened another screen while the dialog was up.
        if (navigation.isFocused()) navigation.goBack();
        return;
      case 'cancelled':
        return showToast({ message: 'Printing cancelled' });
      case 'failed':
        services.haptics.playEffect('error');
        return showMessage({
          icon: PrinterX,
          tone: 'error',
          title: 'Printing failed',
          message: outcome.message,
        });
    }
  }

  return layout =>
    runAction(RENDER_FAILED_MESSAGE, async () => {
      const { sheetCount } = layout;
      assertLayoutIsPrintable(layout);
      const needsConfirmation =
        sheetCount > CONFIRMATION_SHEET_COUNT && canPrint(getAllowance(stores, services.clock));
      if (needsConfirmation && !(await confirmSheetCount(sheetCount))) return;
      await showOutcome(await printDraft(services, stores, draftId, runTask), sheetCount);
    });
}
