import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';
import { deleteOnFailure } from '@/core/fileCleanup';
import type { FileStorage, StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
import type { Services } from '@/services/Services';
import type { SkiaApi } from '@/services/SkiaApi';
import { IMAGE_FORMAT_JPEG } from './skiaEnums';

export type ImagingServices = Pick<Services, 'fileStorage' | 'skia'>;

export interface JpegRequest extends PixelSize {
  destination: StoragePath;
  /** 0 to 100. */
  quality: number;
}

/** Loads the image at `path`, upright, for the duration of `operation`. */
export async function withImage<Result>(
  { fileStorage, skia }: ImagingServices,
  path: StoragePath,
  operation: (image: SkImage) => Result | Promise<Result>,
): Promise<Result> {
  const data = await skia.Data.fromURI(fileStorage.getUri(path));
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`Skia cannot decode ${path}.`);
  try {
    return await operation(image);
  } finally {
    image.dispose();
  }
}

/** Returns a transparent CPU surface. The caller disposes it. */
export function createSurface(skia: SkiaApi, { widthPx, heightPx }: PixelSize): SkSurface {
  const surface = skia.Surface.Make(widthPx, heightPx);
  if (!surface) throw new Error(`Skia cannot allocate a ${widthPx} x ${heightPx} surface.`);
  return surface;
}

/** Runs `draw` on a white CPU surface. The caller disposes the result. */
export function drawOnWhite(
  skia: SkiaApi,
  size: PixelSize,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = createSurface(skia, size);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('white'));
    draw(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Runs `draw` on a white CPU surface and writes it as an RGB JPEG. A failure leaves no file. */
export async function drawToJpeg(
  { fileStorage, skia }: ImagingServices,
  { destination, quality, ...size }: JpegRequest,
  draw: (canvas: SkCanvas) => void,
): Promise<PixelSize> {
  const image = drawOnWhite(skia, size, draw);
  try {
    await writeJpeg(fileStorage, image, { destination, quality });
    return size;
  } finally {
    image.dispose();
  }
}

/** Writes an opaque `image` as an RGB JPEG. A failure leaves no file. */
export function writeJpeg(
  fileStorage: FileStorage,
  image: SkImage,
  { destination, quality }: Pick<JpegRequest, 'destination' | 'quality'>,
): Promise<void> {
  const base64 = image.encodeToBase64(IMAGE_FORMAT_JPEG, quality);
  return deleteOnFailure(fileStorage, destination, () =>
    fileStorage.writeBase64(destination, base64),
  );
}
