import { readBytes } from '@/core/fileBytes';
import type { FileStorage, StoragePath } from '@/services/FileStorage';

export type ImageType = 'jpeg' | 'png' | 'gif' | 'webp' | 'heif';
export type FileType = ImageType | 'pdf';

/** PDF viewers accept a header that starts anywhere in the first 1,024 bytes. */
const SIGNATURE_BYTE_COUNT = 1024 + '%PDF-'.length;
const LONGEST_SIGNATURE_BYTE_COUNT = 12;

/** Matched in order against the first bytes, read as Latin-1. */
const SIGNATURES: [FileType, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['gif', /^GIF8[79]a/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['heif', /^[^]{4}ftyp(?:hei[cmsx]|hev[cx]|m[is]f1|avif)/],
  // A ZIP archive can hold an uncompressed PDF near its start.
  ['pdf', /^(?!PK)[^]*%PDF-/],
];

/** Decides the type by signature alone. Resolves undefined for any other file. */
export async function detectFileType(
  fileStorage: FileStorage,
  path: StoragePath,
  maxByteCount = SIGNATURE_BYTE_COUNT,
): Promise<FileType | undefined> {
  const text = String.fromCharCode(...(await readBytes(fileStorage, path, { maxByteCount })));
  return SIGNATURES.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Text has no signature, so only its name suggests it. */
export function hasTextFileName(name: string): boolean {
  return /\.txt$/i.test(name);
}

/** True for a PDF or an image, whatever its name. Text that mentions `%PDF-` further on is false. */
export async function startsWithSignature(
  fileStorage: FileStorage,
  path: StoragePath,
): Promise<boolean> {
  return (await detectFileType(fileStorage, path, LONGEST_SIGNATURE_BYTE_COUNT)) !== undefined;
}
