import { hasText, type ByteReader } from './byteReader';
import { CM_PER_INCH, type ImageHeader } from './imageHeader';

const MARKER_PREFIX = 0xff;
const JFIF_MARKER = 0xe0;
const EXIF_MARKER = 0xe1;
const START_OF_SCAN_MARKER = 0xda;
/** Baseline, extended and progressive: the frame types that phones decode. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const END_OF_IMAGE = '\xff\xd9';

/** The first EXIF directory, which holds the density, is at the start of its segment. */
const SEGMENT_PREFIX_BYTE_COUNT = 2048;

const EXIF_X_RESOLUTION_TAG = 0x11a;
const EXIF_Y_RESOLUTION_TAG = 0x11b;
const EXIF_RESOLUTION_UNIT_TAG = 0x128;
const EXIF_UNIT_CM = 3;
const EXIF_ENTRY_BYTE_COUNT = 12;

/** Walks the segments before the first scan. Throws if the file ends before it. */
export async function readJpegHeader(read: ByteReader): Promise<ImageHeader> {
  let frame: DataView | undefined;
  let jfifDpi: number | undefined;
  let exifDpi: number | undefined;
  let offset = 2;
  for (;;) {
    const segment = await read(offset, 4);
    const marker = segment.getUint8(1);
    if (segment.getUint8(0) !== MARKER_PREFIX || marker === MARKER_PREFIX) {
      // Decoders skip fill bytes and stray bytes between segments.
      offset += 1;
      continue;
    }
    if (marker === START_OF_SCAN_MARKER) break;
    const length = segment.getUint16(2);
    const body = await read(offset + 4, Math.min(length, SEGMENT_PREFIX_BYTE_COUNT));
    if (START_OF_FRAME_MARKERS.includes(marker)) frame = body;
    if (marker === JFIF_MARKER) jfifDpi ??= parseJfifDpi(body);
    if (marker === EXIF_MARKER) exifDpi ??= parseExifDpi(body);
    offset += 2 + length;
  }
  if (!frame) throw new Error('The JPEG has no supported frame header before its first scan.');
  return {
    widthPx: frame.getUint16(3),
    heightPx: frame.getUint16(1),
    // Encoders often leave a default of 72 in one of the two.
    dpi: Math.max(jfifDpi ?? 0, exifDpi ?? 0) || undefined,
    terminator: { text: END_OF_IMAGE, dataOffset: offset },
  };
}

function parseJfifDpi(body: DataView): number | undefined {
  if (!hasText(body, 0, 'JFIF\0') || body.getUint16(8) !== body.getUint16(10)) return undefined;
  const dotsPerUnit = body.getUint16(8);
  // Unit 0 gives only the pixel aspect ratio.
  return { 1: dotsPerUnit, 2: dotsPerUnit * CM_PER_INCH }[body.getUint8(7)];
}

function parseExifDpi(body: DataView): number | undefined {
  const signature = 'Exif\0\0';
  if (!hasText(body, 0, signature)) return undefined;
  const tiffOffset = body.byteOffset + signature.length;
  try {
    return parseTiffDpi(new DataView(body.buffer, tiffOffset, body.byteLength - signature.length));
  } catch {
    // An offset points outside the segment. Damaged metadata does not make the image unreadable.
    return undefined;
  }
}

function parseTiffDpi(tiff: DataView): number | undefined {
  const isLittleEndian = hasText(tiff, 0, 'II');
  const getShort = (offset: number): number => tiff.getUint16(offset, isLittleEndian);
  const getLong = (offset: number): number => tiff.getUint32(offset, isLittleEndian);
  const getRational = (offset: number): number => getLong(offset) / getLong(offset + 4);

  const directoryOffset = getLong(4);
  const values = new Map<number, number>();
  for (let index = 0; index < getShort(directoryOffset); index++) {
    const entryOffset = directoryOffset + 2 + index * EXIF_ENTRY_BYTE_COUNT;
    const tag = getShort(entryOffset);
    if (tag === EXIF_RESOLUTION_UNIT_TAG) values.set(tag, getShort(entryOffset + 8));
    if (tag === EXIF_X_RESOLUTION_TAG || tag === EXIF_Y_RESOLUTION_TAG) {
      values.set(tag, getRational(getLong(entryOffset + 8)));
    }
  }
  const resolution = values.get(EXIF_X_RESOLUTION_TAG);
  if (!resolution || resolution !== values.get(EXIF_Y_RESOLUTION_TAG)) return undefined;
  return resolution * (values.get(EXIF_RESOLUTION_UNIT_TAG) === EXIF_UNIT_CM ? CM_PER_INCH : 1);
}
