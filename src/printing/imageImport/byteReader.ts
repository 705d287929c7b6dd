import { fromBase64 } from '@exodus/bytes/base64.js';
import { yieldToUi, type Task } from '@/core/task';
import type { FileStorage, StoragePath } from '@/services/FileStorage';

/** Resolves a view of `byteCount` bytes from `start`, or fewer at the end of the file. */
export type ByteReader = (start: number, byteCount: number) => Promise<DataView>;

const WINDOW_BYTE_COUNT = 4096;

/** Far more than any real header needs. It stops a parser that walks through a zero-filled file. */
const MAX_READ_COUNT = 20_000;

/** Reads ahead, so that neighbouring small reads cost one native call. */
export function createByteReader(
  fileStorage: FileStorage,
  path: StoragePath,
  task: Task,
): ByteReader {
  let readCount = 0;
  let windowStart = 0;
  let windowBytes: Uint8Array = new Uint8Array(0);
  return async (start, byteCount) => {
    if (++readCount > MAX_READ_COUNT)
      throw new Error(`${path} needs over ${MAX_READ_COUNT} reads.`);
    await yieldToUi(task);
    if (start < windowStart || start + byteCount > windowStart + windowBytes.length) {
      const end = start + Math.max(byteCount, WINDOW_BYTE_COUNT);
      windowBytes = fromBase64(await fileStorage.readBase64(path, start, end));
      windowStart = start;
    }
    const bytes = windowBytes.subarray(start - windowStart, start - windowStart + byteCount);
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  };
}

/** Returns the offset of the first Latin-1 `text` in `view` at or after `start`, or -1. */
export function findText(view: DataView, text: string, start = 0): number {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const firstByte = text.charCodeAt(0);
  let offset = bytes.indexOf(firstByte, start);
  while (offset !== -1 && !hasText(view, offset, text)) {
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offset;
}

export function hasText(view: DataView, offset: number, text: string): boolean {
  return (
    offset + text.length <= view.byteLength &&
    [...text].every((character, index) => view.getUint8(offset + index) === character.charCodeAt(0))
  );
}
