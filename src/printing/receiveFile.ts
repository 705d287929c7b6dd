import { withCachedFile, type ImportSource } from '@/core/cachedFile';
import type { FileStorage, StoragePath } from '@/services/FileStorage';
import { detectFileType, type FileType } from './fileType';
import { MAX_FILE_BYTE_COUNT } from './limits';
import {
  createFileTooLargeError,
  createUnreadableFileError,
  createUnsupportedFileError,
} from './messages';

export interface ReceivedFile {
  path: StoragePath;
  type: FileType;
}

/** Copies `file` into the cache for the duration of `operation`, once its size and type pass. */
export async function withReceivedFile<Result>(
  fileStorage: FileStorage,
  file: ImportSource,
  operation: (receivedFile: ReceivedFile) => Promise<Result>,
): Promise<Result> {
  if ('uri' in file && (file.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) {
    await fileStorage.discardFile(file);
    throw createFileTooLargeError();
  }
  return withCachedFile(fileStorage, file, async ({ path }) => {
    // The reported size can be absent or wrong.
    const byteCount = await fileStorage.getByteCount(path);
    if (byteCount === 0) throw createUnreadableFileError();
    if (byteCount > MAX_FILE_BYTE_COUNT) throw createFileTooLargeError();
    const type = await detectFileType(fileStorage, path);
    if (!type) throw createUnsupportedFileError();
    return operation({ path, type });
  });
}
