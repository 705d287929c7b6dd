import BlobUtil from 'react-native-blob-util';
import { StorageFullError } from '@/services/FileStorage';

/** POSIX's, Cocoa's, SQLite's and the camera's descriptions of a full disk. */
const DISK_FULL_PATTERN =
  /ENOSPC|No space left|NSCocoaErrorDomain Code=640|SQLITE_FULL|insufficient-storage/;

/** More than the largest image that the app writes. */
const MIN_FREE_BYTE_COUNT = 32 * 1024 * 1024;

async function isStorageLow(): Promise<boolean> {
  const usage = await BlobUtil.fs.df().catch(() => undefined);
  return Number(usage?.free ?? usage?.internal_free) < MIN_FREE_BYTE_COUNT;
}

/**
 * Runs `write`, and rejects with StorageFullError if it fails on a full disk. Several libraries
 * localise or drop the cause of a failure, so the free space is checked as well as the message.
 */
export async function detectStorageFull<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (DISK_FULL_PATTERN.test(String(error)) || (await isStorageLow())) {
      throw new StorageFullError('A write failed because the disk is full.', { cause: error });
    }
    throw error;
  }
}
