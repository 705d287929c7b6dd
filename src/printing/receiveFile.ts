import { withTemporaryFile } from '@/core/fileCleanup';
import type { FileStorage, IncomingFile, StoragePath } from '@/services/FileStorage';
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
  file: IncomingFile,
  operation: (receivedFile: ReceivedFile) => Promise<Result>,
): Promise<Result> {
  if ((file.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) {
    await fileStorage.discardFile(file);
    throw createFileTooLargeError();
  }
  return withTemporaryFile(fileStorage, 'bin', async path => {
    await fileStorage.importFile(file, path);
    // The reported size can be absent or wrong.
    const byteCount = await fileStorage.getByteCount(path);
    if (byteCount === 0) throw createUnreadableFileError();
    if (byteCount > MAX_FILE_BYTE_COUNT) throw createFileTooLargeError();
    const type = await detectFileType(fileStorage, path);
    if (!type) throw createUnsupportedFileError();
    return operation({ path, type });
  });
}
