import type { FileStorage, StoragePath } from '@/services/FileStorage';
import { createFilePath } from './paths';

/** Gives `operation` an unused cache path, and deletes the file afterwards. */
export async function withTemporaryFile<Result>(
  fileStorage: FileStorage,
  extension: string,
  operation: (path: StoragePath) => Promise<Result>,
): Promise<Result> {
  const path = createFilePath('cache', extension);
  try {
    return await operation(path);
  } finally {
    await discardFiles(fileStorage, [path]);
  }
}

/** Runs `operation`, which writes `path`, and deletes the partial file if it rejects. */
export async function deleteOnFailure<Result>(
  fileStorage: FileStorage,
  path: StoragePath,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    await discardFiles(fileStorage, [path]);
    throw error;
  }
}

/**
 * Deletes files that no record refers to. It never rejects, so cleanup cannot replace the result of
 * the work before it. A file that remains is removed at the next launch.
 */
export async function discardFiles(fileStorage: FileStorage, paths: StoragePath[]): Promise<void> {
  await Promise.allSettled(paths.map(path => fileStorage.deleteFile(path)));
}
