import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { FileStorage, StoragePath } from '@/services/FileStorage';
import { createDetachedTask, yieldToUi, type Task } from './task';

/** Small enough that one base64 conversion does not block the UI on Hermes. */
export const CHUNK_BYTE_COUNT = 256 * 1024;

/** Reads the file, or its first `maxByteCount` bytes. */
export async function readBytes(
  fileStorage: FileStorage,
  path: StoragePath,
  {
    maxByteCount = Infinity,
    task = createDetachedTask(),
  }: { maxByteCount?: number; task?: Task } = {},
): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(await fileStorage.getByteCount(path), maxByteCount));
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(start + CHUNK_BYTE_COUNT, bytes.length);
    bytes.set(fromBase64(await fileStorage.readBase64(path, start, end)), start);
    await yieldToUi(task);
  }
  return bytes;
}

/** Reads a UTF-8 file that the app wrote. */
export async function readText(fileStorage: FileStorage, path: StoragePath): Promise<string> {
  return utf8toStringLoose(await readBytes(fileStorage, path));
}

export async function writeText(
  fileStorage: FileStorage,
  path: StoragePath,
  text: string,
): Promise<void> {
  const bytes = utf8fromStringLoose(text);
  await fileStorage.writeBase64(path, '');
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    await fileStorage.appendBase64(path, toBase64(bytes.subarray(start, start + CHUNK_BYTE_COUNT)));
    await yieldToUi(createDetachedTask());
  }
}

/** The bytes never enter JavaScript. */
export async function copyFile(
  fileStorage: FileStorage,
  source: StoragePath,
  destination: StoragePath,
): Promise<void> {
  await fileStorage.sliceFile(source, destination, 0, await fileStorage.getByteCount(source));
}
