import type { Task } from '@/core/task';
import type { FileStorage, StoragePath } from '@/services/FileStorage';
import type { ImageType } from '../fileType';
import { createByteReader, findText, hasText, type ByteReader } from './byteReader';
import { CM_PER_INCH, type ImageHeader } from './imageHeader';
import { readJpegHeader } from './jpegHeader';

const PNG_SIGNATURE_BYTE_COUNT = 8;
/** The length, the type and the checksum. */
const PNG_CHUNK_OVERHEAD_BYTE_COUNT = 12;
const PNG_UNIT_METRE = 1;
const HEIF_METADATA_BYTE_COUNT = 64 * 1024;
const TERMINATOR_WINDOW_BYTE_COUNT = 16 * 1024;

const HEADER_READERS: Record<ImageType, (read: ByteReader) => Promise<ImageHeader>> = {
  jpeg: readJpegHeader,
  png: readPngHeader,
  gif: readGifHeader,
  webp: readWebpHeader,
  heif: readHeifHeader,
};

/** Reads only the header. Rejects if it is cut off or malformed. */
export function readImageHeader(
  fileStorage: FileStorage,
  { path, type }: { path: StoragePath; type: ImageType },
  task: Task,
): Promise<ImageHeader> {
  return HEADER_READERS[type](createByteReader(fileStorage, path, task));
}

/**
 * Phones decode a cut-off JPEG or PNG without an error and leave the rest gray or blank. The search
 * runs backwards because the terminator is last, unless data such as a motion photo's video follows.
 */
export async function isImageComplete(
  fileStorage: FileStorage,
  { path, header: { terminator } }: { path: StoragePath; header: ImageHeader },
  task: Task,
): Promise<boolean> {
  if (!terminator) return true;
  const { text, dataOffset } = terminator;
  const read = createByteReader(fileStorage, path, task);
  let end = await fileStorage.getByteCount(path);
  while (end > dataOffset) {
    const start = Math.max(dataOffset, end - TERMINATOR_WINDOW_BYTE_COUNT);
    // The windows overlap, so that a terminator across their boundary is found.
    if (findText(await read(start, end - start + text.length), text) !== -1) return true;
    end = start;
  }
  return false;
}

async function readPngHeader(read: ByteReader): Promise<ImageHeader> {
  let offset = PNG_SIGNATURE_BYTE_COUNT;
  const firstChunk = await read(offset, 16);
  if (!hasText(firstChunk, 4, 'IHDR')) throw new Error('The first PNG chunk is not IHDR.');
  let dpi: number | undefined;
  for (let chunk = firstChunk; !hasText(chunk, 4, 'IDAT'); chunk = await read(offset, 17)) {
    if (hasText(chunk, 4, 'pHYs')) dpi = parsePngDpi(chunk);
    offset += chunk.getUint32(0) + PNG_CHUNK_OVERHEAD_BYTE_COUNT;
  }
  return {
    widthPx: firstChunk.getUint32(8),
    heightPx: firstChunk.getUint32(12),
    dpi,
    terminator: { text: 'IEND', dataOffset: offset },
  };
}

function parsePngDpi(chunk: DataView): number | undefined {
  const pixelsPerUnit = chunk.getUint32(8);
  if (chunk.getUint8(16) !== PNG_UNIT_METRE || pixelsPerUnit !== chunk.getUint32(12)) {
    return undefined;
  }
  // PNG stores whole pixels per metre, so 300 dpi reads back as 299.9994.
  return Math.round((pixelsPerUnit / 100) * CM_PER_INCH);
}

async function readGifHeader(read: ByteReader): Promise<ImageHeader> {
  const view = await read(6, 4);
  return { widthPx: view.getUint16(0, true), heightPx: view.getUint16(2, true) };
}

/** The three kinds of first chunk each pack the size in their own way. */
async function readWebpHeader(read: ByteReader): Promise<ImageHeader> {
  const chunk = await read(12, 20);
  const getBits = (offset: number, shift: number, bitCount: number): number =>
    (chunk.getUint32(offset, true) >>> shift) % 2 ** bitCount;
  if (hasText(chunk, 0, 'VP8X')) {
    return { widthPx: getBits(12, 0, 24) + 1, heightPx: getBits(15, 0, 24) + 1 };
  }
  if (hasText(chunk, 0, 'VP8L')) {
    return { widthPx: getBits(9, 0, 14) + 1, heightPx: getBits(9, 14, 14) + 1 };
  }
  return { widthPx: getBits(14, 0, 14), heightPx: getBits(14, 16, 14) };
}

/** Tiles and thumbnails have `ispe` size boxes too. The largest is the picture's. */
async function readHeifHeader(read: ByteReader): Promise<ImageHeader> {
  const boxHeader = '\0\0\0\x14ispe';
  const view = await read(0, HEIF_METADATA_BYTE_COUNT);
  let largest = { widthPx: 0, heightPx: 0 };
  let offset = findText(view, boxHeader);
  for (; offset !== -1; offset = findText(view, boxHeader, offset + 1)) {
    const size = { widthPx: view.getUint32(offset + 12), heightPx: view.getUint32(offset + 16) };
    if (size.widthPx * size.heightPx > largest.widthPx * largest.heightPx) largest = size;
  }
  return largest;
}
