import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDialogs } from '@/hooks/useDialogs';
import { useStores } from '@/hooks/useStores';
import { ListRow } from '../common/ListRow';
import { useShowToast } from '../overlay/ToastProvider';

export function ClearHistoryRow(): ReactElement {
  const { jobs, clearHistory } = useStore(useStores().history);
  const { confirmAction, runAction } = useDialogs();
  const showToast = useShowToast();

  async function confirmAndClear(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: Trash2,
      title: 'Clear history?',
      message:
        'Past prints and Platen’s copies of their files are removed. Your scans and notes stay.',
      confirmLabel: 'Clear history',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await clearHistory();
    showToast({ message: 'History cleared', isSuccess: true });
  }

  return (
    <ListRow
      icon={Trash2}
      label="Clear history"
      isDestructive
      isDisabled={jobs.length === 0}
      onPress={() => runAction('History could not be cleared', confirmAndClear)}
    />
  );
}
