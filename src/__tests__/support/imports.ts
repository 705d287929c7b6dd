import { createDetachedTask, type Progress, type Task } from '@/core/task';
import type { Asset } from '@/printing/asset';
import { importFiles, type ImportRequest, type ImportResult } from '@/printing/importFiles';
import type { NodeServices } from '../../../dev/node/createNodeServices';
import { writeIncomingFile } from './files';

/** Imports each content as a file without an extension, from the file browser by default. */
export async function importContents(
  services: NodeServices,
  contents: (Uint8Array | string)[],
  { task = createDetachedTask(), ...overrides }: Partial<ImportRequest> & { task?: Task } = {},
): Promise<ImportResult> {
  const files = await Promise.all(
    contents.map((content, index) => writeIncomingFile(`file-${index + 1}`, content)),
  );
  return importFiles(services, { files, origin: 'browser', jobAssets: [], ...overrides }, task);
}

/** Throws the first failure. */
export async function importAssets(
  services: NodeServices,
  contents: Uint8Array[],
  overrides: Partial<ImportRequest> = {},
): Promise<Asset[]> {
  const { assets, failures } = await importContents(services, contents, overrides);
  if (failures.length > 0) throw failures[0].error;
  return assets;
}

/** Returns a task that is cancelled by the first progress report that satisfies `shouldCancel`. */
export function createCancellingTask(shouldCancel: (progress: Progress) => boolean): Task {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    reportProgress: progress => {
      if (shouldCancel(progress)) controller.abort();
    },
  };
}

/** Returns a function that counts the bytes that have entered JavaScript since this call. */
export function trackReadByteCount({ fileStorage }: NodeServices): () => number {
  const readBase64 = jest.spyOn(fileStorage, 'readBase64');
  return () => readBase64.mock.calls.reduce((total, [, start, end]) => total + end - start, 0);
}
