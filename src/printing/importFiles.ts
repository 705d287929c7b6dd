import type { ImportSource } from '@/core/cachedFile';
import type { UserError } from '@/core/errors';
import { discardFiles } from '@/core/fileCleanup';
import { createId } from '@/core/ids';
import { createFilePath } from '@/core/paths';
import { TaskCancelledError, throwIfCancelled, yieldToUi, type Task } from '@/core/task';
import type { Services } from '@/services/Services';
import { listAssetFiles, type Asset } from './asset';
import { normalizeImage } from './imageImport/normalizeImage';
import { MAX_JOB_IMAGE_COUNT } from './limits';
import { createTooManyImagesError, createUnsupportedImageError, toImportError } from './messages';
import { importPdf } from './pdfImport/importPdf';
import { withReceivedFile } from './receiveFile';

export type ImportServices = Pick<
  Services,
  'clock' | 'fileStorage' | 'fontProvider' | 'imageResizer' | 'locale' | 'skia'
>;

interface ImportContext {
  origin: 'library' | 'browser' | 'share';
  /** The assets that the job already has. */
  jobAssets: Asset[];
}

export interface ImportRequest extends ImportContext {
  files: ImportSource[];
}

export interface ImportFailure {
  name: string;
  error: UserError;
}

export interface ImportResult {
  assets: Asset[];
  failures: ImportFailure[];
}

/**
 * Imports the files in order. A bad file becomes a failure and does not stop the others. Cancel
 * rejects with TaskCancelledError and leaves no file.
 */
export async function importFiles(
  services: ImportServices,
  { files, origin, jobAssets }: ImportRequest,
  task: Task,
): Promise<ImportResult> {
  const assets: Asset[] = [];
  const failures: ImportFailure[] = [];
  for (const [index, file] of files.entries()) {
    try {
      const fileTask = startFileTask(task, index, files.length);
      await yieldToUi(task);
      const context = { origin, jobAssets: [...jobAssets, ...assets] };
      assets.push(await importFile(services, file, context, fileTask));
      throwIfCancelled(task);
    } catch (error) {
      if (error instanceof TaskCancelledError) {
        await discardImport(services, assets, files.slice(index));
        throw error;
      }
      failures.push({ name: file.name, error: toImportError(error) });
    }
  }
  return { assets, failures };
}

/** Reports the start of a file, and maps its own progress to its share of `task`. */
function startFileTask(task: Task, index: number, fileCount: number): Task {
  const fileLabel = fileCount > 1 ? `Opening ${index + 1} of ${fileCount}` : undefined;
  task.reportProgress({ label: fileLabel ?? 'Opening', fraction: index / fileCount });
  return {
    signal: task.signal,
    reportProgress: ({ label, fraction }) =>
      task.reportProgress({ label: fileLabel ?? label, fraction: (index + fraction) / fileCount }),
  };
}

function importFile(
  services: ImportServices,
  file: ImportSource,
  { origin, jobAssets }: ImportContext,
  task: Task,
): Promise<Asset> {
  return withReceivedFile<Asset>(services.fileStorage, file, async ({ path, type }) => {
    const { name } = file;
    if (type === 'pdf') return importPdf(services, { path, name, jobAssets }, task);
    if (origin !== 'library' && type !== 'jpeg' && type !== 'png') {
      throw createUnsupportedImageError();
    }
    if (countImportedImages(jobAssets) >= MAX_JOB_IMAGE_COUNT) throw createTooManyImagesError();

    const uri = createFilePath('assets', 'jpg');
    return {
      id: createId(),
      kind: origin === 'library' ? 'photo' : 'file',
      mime: 'image/jpeg',
      name,
      uri,
      pageCount: 1,
      createdAt: services.clock.getTime().toISOString(),
      ...(await normalizeImage(services, { source: path, type, destination: uri }, task)),
    };
  });
}

/** Scanned pages have a limit of their own. */
export function countImportedImages(assets: Asset[]): number {
  return assets.filter(({ kind, mime }) => mime === 'image/jpeg' && kind !== 'scanPage').length;
}

async function discardImport(
  { fileStorage }: ImportServices,
  assets: Asset[],
  remainingFiles: ImportSource[],
): Promise<void> {
  await discardFiles(fileStorage, assets.flatMap(listAssetFiles));
  const incomingFiles = remainingFiles.filter(file => 'uri' in file);
  await Promise.allSettled(incomingFiles.map(file => fileStorage.discardFile(file)));
}
