import type { FileStorage, IncomingFile, StoragePath } from '@/services/FileStorage';
import { withTemporaryFile } from './fileCleanup';

/** The copy of an incoming file in the app's cache. */
export interface CachedFile {
  /** Untrusted. */
  name: string;
  path: StoragePath;
}

/** An incoming file can be copied only once, so a caller that has inspected it passes the copy. */
export type ImportSource = IncomingFile | CachedFile;

/** Copies an incoming file into the cache for the duration of `operation`. */
export function withCachedFile<Result>(
  fileStorage: FileStorage,
  source: ImportSource,
  operation: (file: CachedFile) => Promise<Result>,
): Promise<Result> {
  if ('path' in source) return operation(source);
  return withTemporaryFile(fileStorage, 'bin', async path => {
    await fileStorage.importFile(source, path);
    return operation({ name: source.name, path });
  });
}
