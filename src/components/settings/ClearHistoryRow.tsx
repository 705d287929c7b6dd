import Trash from 'lucide-react-native/icons/trash';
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
      icon: Trash,
      title: 'Clear history?',
      message:
        'This removes your past prints and Platen’s copies of their files. Your scans and notes are kept.',
      confirmLabel: 'Clear history',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await clearHistory();
    showToast({ message: 'History cleared', isSuccess: true });
  }

  return (
    <ListRow
      icon={Trash}
      label="Clear history"
      isDestructive
      isDisabled={jobs.length === 0}
      onPress={() => runAction('History could not be cleared', confirmAndClear)}
    />
  );
}
