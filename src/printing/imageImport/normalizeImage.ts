import { discardFiles, withTemporaryFile } from '@/core/fileCleanup';
import type { Size } from '@/core/geometry';
import { createDetachedTask, TaskCancelledError, yieldToUi, type Task } from '@/core/task';
import { redrawImage } from '@/imaging/redrawImage';
import type { IncomingFile, StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
import type { Services } from '@/services/Services';
import type { ImageType } from '../fileType';
import { MAX_IMAGE_LONG_EDGE_PX, MAX_IMAGE_MEGAPIXELS } from '../limits';
import {
  createTooManyPixelsError,
  createUnreadableFileError,
  createUnsupportedFileError,
  toImportError,
} from '../messages';
import { withReceivedFile } from '../receiveFile';
import { getPhysicalSize, PRINT_DPI } from '../resolution';
import type { ImageHeader } from './imageHeader';
import { isImageComplete, readImageHeader } from './readImageHeader';

export type ImageImportServices = Pick<Services, 'fileStorage' | 'imageResizer' | 'skia'>;

export interface NormalizeRequest {
  source: StoragePath;
  type: ImageType;
  destination: StoragePath;
}

export interface NormalizedImage extends PixelSize {
  /** In points. */
  actualSize: Size;
}

const PHOTO_QUALITY = 92;
/** Sharp edges show JPEG's ringing sooner than photographs do. */
const GRAPHIC_QUALITY = 95;

/** A smaller PNG or GIF is enlarged towards this size, because PDF renderers blur what they scale up. */
const GRAPHIC_LONG_EDGE_PX = 2400;

/** Cameras and screenshots state 72 or 96 dpi whatever the picture is. */
const MAX_PLACEHOLDER_DPI = 96;
const MAX_PLAUSIBLE_DPI = 4800;
const LONGEST_PAPER_EDGE_INCHES = 14;

/**
 * Writes `source` as an upright RGB JPEG on white, at most 4000 px long and without metadata.
 * A failure is a UserError and leaves no `destination`.
 */
export async function normalizeImage(
  services: ImageImportServices,
  request: NormalizeRequest,
  task: Task = createDetachedTask(),
): Promise<NormalizedImage> {
  try {
    const header = await checkImage(services, request, task);
    const size = await convertImage(services, request, task);
    return { ...size, actualSize: getActualSize(header, size) };
  } catch (error) {
    await discardFiles(services.fileStorage, [request.destination]);
    throw error instanceof TaskCancelledError ? error : toImportError(error);
  }
}

/** Checks and normalises an image of any supported format from outside the app's storage. */
export function importImageFile(
  services: ImageImportServices,
  file: IncomingFile,
  destination: StoragePath,
): Promise<NormalizedImage> {
  return withReceivedFile(services.fileStorage, file, ({ path, type }) => {
    if (type === 'pdf') throw createUnsupportedFileError();
    return normalizeImage(services, { source: path, type, destination });
  });
}

async function checkImage(
  { fileStorage }: ImageImportServices,
  { source: path, type }: NormalizeRequest,
  task: Task,
): Promise<ImageHeader> {
  const header = await readImageHeader(fileStorage, { path, type }, task);
  const pixelCount = header.widthPx * header.heightPx;
  if (pixelCount > MAX_IMAGE_MEGAPIXELS * 1e6) throw createTooManyPixelsError();
  if (pixelCount === 0 || !(await isImageComplete(fileStorage, { path, header }, task))) {
    throw createUnreadableFileError();
  }
  return header;
}

function convertImage(
  services: ImageImportServices,
  { source, type, destination }: NormalizeRequest,
  task: Task,
): Promise<PixelSize> {
  const { fileStorage, imageResizer } = services;
  const resize = { source, maxLongEdgePx: MAX_IMAGE_LONG_EDGE_PX, quality: PHOTO_QUALITY };
  if (type === 'jpeg' || type === 'heif') {
    return imageResizer.resizeImage({ ...resize, destination, format: 'jpeg' });
  }

  // The resizer's JPEG output turns transparency black, so Skia adds the white background.
  return withTemporaryFile(fileStorage, 'png', async pngPath => {
    const size = await imageResizer.resizeImage({ ...resize, destination: pngPath, format: 'png' });
    await yieldToUi(task);
    const longEdgePx = Math.max(size.widthPx, size.heightPx);
    const enlargement = type === 'webp' ? 1 : Math.floor(GRAPHIC_LONG_EDGE_PX / longEdgePx) || 1;
    return redrawImage(services, {
      source: pngPath,
      destination,
      quality: GRAPHIC_QUALITY,
      enlargement,
    });
  });
}

/** `uprightSize` tells whether EXIF orientation swapped the header's width and height. */
function getActualSize(header: ImageHeader, uprightSize: PixelSize): Size {
  const { width, height } = getPhysicalSize(header, getMeaningfulDpi(header) ?? PRINT_DPI);
  const isSwapped = width > height !== uprightSize.widthPx > uprightSize.heightPx;
  return isSwapped ? { width: height, height: width } : { width, height };
}

function getMeaningfulDpi({ dpi, widthPx, heightPx }: ImageHeader): number | undefined {
  if (!dpi || dpi > MAX_PLAUSIBLE_DPI) return undefined;
  const fitsPaper = Math.max(widthPx, heightPx) / dpi <= LONGEST_PAPER_EDGE_INCHES;
  return dpi > MAX_PLACEHOLDER_DPI || fitsPaper ? dpi : undefined;
}
