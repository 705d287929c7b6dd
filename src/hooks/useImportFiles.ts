import FileX from 'lucide-react-native/icons/file-x';
import { formatCount } from '@/core/text';
import type { Asset } from '@/printing/asset';
import { importFiles, type ImportFailure, type ImportRequest } from '@/printing/importFiles';
import { useServices } from '@/services/ServicesContext';
import { useDialogs } from './useDialogs';
import { useRunTask } from './useRunTask';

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

/** Imports with progress and cancel. Resolves the good files, and tells the user of the others. */
export function useImportFiles(): (request: ImportRequest) => Promise<Asset[]> {
  const services = useServices();
  const runTask = useRunTask();
  const { showMessage } = useDialogs();

  return async request => {
    if (request.files.length === 0) return [];
    const title = request.origin === 'library' ? 'Opening your photos' : 'Opening your files';
    const { assets, failures } = await runTask(title, task => importFiles(services, request, task));
    if (failures.length > 0) {
      services.haptics.playEffect('error');
      void showMessage({
        icon: FileX,
        tone: 'error',
        ...describeFailures(failures, request.files.length),
      });
    }
    return assets;
  };
}
