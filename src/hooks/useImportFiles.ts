import type { Asset } from '@/printing/asset';
import { importFiles, type ImportRequest } from '@/printing/importFiles';
import { useServices } from '@/services/ServicesContext';
import { useRunTask } from './useRunTask';
import { useShowImportFailures } from './useShowImportFailures';

/** Imports with progress and cancel. Resolves the good files, and tells the user of the others. */
export function useImportFiles(): (request: ImportRequest) => Promise<Asset[]> {
  const services = useServices();
  const runTask = useRunTask();
  const showFailures = useShowImportFailures();

  return async request => {
    if (request.files.length === 0) return [];
    const title = request.origin === 'library' ? 'Opening your photos' : 'Opening your files';
    const { assets, failures } = await runTask(title, task => importFiles(services, request, task));
    void showFailures(failures, request.files.length);
    return assets;
  };
}
