import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Rect, Size } from '@/core/geometry';
import type { PixelSize } from '@/services/ImageResizer';
import type { SkiaApi } from '@/services/SkiaApi';
import {
  ALPHA_TYPE_UNPREMUL,
  COLOR_TYPE_RGBA_8888,
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_LINEAR,
} from './skiaEnums';
import { drawOnWhite } from './skiaImages';

/** Four bytes a pixel, row by row. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

export function getImageBounds(image: SkImage): Rect {
  return { x: 0, y: 0, width: image.width(), height: image.height() };
}

export function getImageSize(image: SkImage): PixelSize {
  return { widthPx: image.width(), heightPx: image.height() };
}

/** Shrinks `size` to `maxLongEdgePx`, in whole pixels. A smaller size is not enlarged. */
export function limitLongEdge({ width, height }: Size, maxLongEdgePx: number): PixelSize {
  const scale = Math.min(1, maxLongEdgePx / Math.max(width, height));
  return {
    widthPx: Math.max(1, Math.round(width * scale)),
    heightPx: Math.max(1, Math.round(height * scale)),
  };
}

/** Fills a canvas of `size` with `source`, a rectangle of `image`. Mipmaps prevent aliasing. */
function drawResampled(canvas: SkCanvas, image: SkImage, source: Rect, size: PixelSize): void {
  // `drawImageRectOptions` ignores the mipmap mode, because it keeps strictly inside `source`.
  canvas.scale(size.widthPx / source.width, size.heightPx / source.height);
  canvas.drawImageOptions(image, -source.x, -source.y, FILTER_MODE_LINEAR, MIPMAP_MODE_LINEAR);
}

/** The caller disposes the result. */
export function resampleImage(
  skia: SkiaApi,
  image: SkImage,
  size: PixelSize,
  source = getImageBounds(image),
): SkImage {
  return drawOnWhite(skia, size, canvas => drawResampled(canvas, image, source, size));
}

/** Copies `image`, which must be small, into JavaScript. */
export function readPixels(image: SkImage): RgbaImage {
  const { widthPx: width, heightPx: height } = getImageSize(image);
  const data = image.readPixels(0, 0, {
    width,
    height,
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_UNPREMUL,
  });
  if (!(data instanceof Uint8Array))
    throw new Error(`Skia cannot read ${width} x ${height} pixels.`);
  return { width, height, data };
}
