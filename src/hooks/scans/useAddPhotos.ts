import { toUserError } from '@/core/errors';
import type { Task } from '@/core/task';
import type { ImportFailure } from '@/printing/importFiles';
import { MAX_JOB_IMAGE_COUNT } from '@/printing/limits';
import { UNREADABLE_FILE_MESSAGE } from '@/printing/messages';
import type { IncomingFile } from '@/services/FileStorage';
import { useServices } from '@/services/ServicesContext';
import { useDialogs } from '../useDialogs';
import { usePickPhotos } from '../usePickPhotos';
import { useRunTask } from '../useRunTask';
import { useShowImportFailures } from '../useShowImportFailures';
import type { ScanSession } from './useScanSession';

/** Adds photos from the library as pages. Neither a bad photo nor Cancel removes the others. */
export function useAddPhotos(session: ScanSession): () => void {
  const { fileStorage } = useServices();
  const { runAction } = useDialogs();
  const showFailures = useShowImportFailures();
  const pickPhotos = usePickPhotos();
  const runTask = useRunTask();

  async function storePhotos(
    files: IncomingFile[],
    task: Task,
  ): Promise<{ storedCount: number; failures: ImportFailure[] }> {
    const failures: ImportFailure[] = [];
    let storedCount = 0;
    for (const [index, file] of files.entries()) {
      if (task.signal.aborted) {
        await fileStorage.discardFile(file);
        continue;
      }
      const label = `Adding photo ${index + 1} of ${files.length}`;
      task.reportProgress({ label, fraction: index / files.length });
      try {
        await session.storePhoto(file);
        storedCount += 1;
      } catch (error) {
        failures.push({ name: file.name, error: toUserError(error, UNREADABLE_FILE_MESSAGE) });
      }
    }
    return { storedCount, failures };
  }

  return () =>
    runAction('The photos could not be added', async () => {
      const files = await pickPhotos(Math.min(session.remainingPageCount, MAX_JOB_IMAGE_COUNT));
      if (files.length === 0) return;
      const { storedCount, failures } = await runTask('Adding photos', task =>
        storePhotos(files, task),
      );
      await showFailures(failures, files.length);
      session.showStoredPhotos(storedCount);
    });
}
