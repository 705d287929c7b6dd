import { discardFiles } from '@/core/fileCleanup';
import { exportPdf } from '@/printing/exportPdf';
import type { PrintContent } from '@/printing/printJob';
import { useServices } from '@/services/ServicesContext';
import { useRunTask } from './useRunTask';

/** Builds one copy of `content` and opens the share sheet. It uses no free print. */
export function useSharePdf(): (content: PrintContent) => Promise<void> {
  const services = useServices();
  const runTask = useRunTask();
  return async content => {
    const { path, fileName } = await runTask('Creating the PDF', task =>
      exportPdf(services, content, task),
    );
    try {
      await services.shareSheet.sharePdf(path, fileName);
    } finally {
      await discardFiles(services.fileStorage, [path]);
    }
  };
}
