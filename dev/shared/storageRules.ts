import type { StoragePath } from '@/services/FileStorage';

/** Android's SQLite cursor window cannot hold a larger row. */
const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

export function assertValueFits(key: string, value: string): void {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTE_COUNT) {
    throw new Error(`The value of ${key} is ${byteCount} bytes; Android cannot read it back.`);
  }
}

export function assertStoragePath(path: StoragePath): void {
  if (!/^(assets|cache)\/[\w-][\w.-]*$/.test(path)) {
    throw new Error(`${path} is not an ASCII file name directly under assets/ or cache/.`);
  }
}

export function assertByteRange(start: number, end: number): void {
  if (!Number.isInteger(start) || !Number.isInteger(end) || start < 0 || end < start) {
    throw new Error(`The byte range ${start} to ${end} is invalid.`);
  }
}
