import FileX from 'lucide-react-native/icons/file-x';
import { formatCount } from '@/core/text';
import type { ImportFailure } from '@/printing/importFiles';
import { useServices } from '@/services/ServicesContext';
import { useDialogs } from './useDialogs';

function describeFailures(
  failures: ImportFailure[],
  fileCount: number,
): { title: string; message?: string } {
  if (fileCount === 1) return { title: failures[0].error.message, message: failures[0].error.hint };
  return {
    title: `${formatCount(failures.length, 'file')} could not be added`,
    message: failures.map(({ name, error }) => `${name}: ${error.message}`).join('\n\n'),
  };
}

/** Tells the user which of `fileCount` files failed and why. Resolves when the dialog closes. */
export function useShowImportFailures(): (
  failures: ImportFailure[],
  fileCount: number,
) => Promise<void> {
  const { haptics } = useServices();
  const { showMessage } = useDialogs();
  return async (failures, fileCount) => {
    if (failures.length === 0) return;
    haptics.playEffect('error');
    await showMessage({ icon: FileX, tone: 'error', ...describeFailures(failures, fileCount) });
  };
}
