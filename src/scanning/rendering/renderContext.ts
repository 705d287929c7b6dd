import type { SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';
import { createDetachedTask, yieldToUi } from '@/core/task';
import { withDisposalScope, type Track } from '@/imaging/disposalScope';
import { FILTER_MODE_LINEAR, MIPMAP_MODE_NONE, TILE_MODE_CLAMP } from '@/imaging/skiaEnums';
import { createSurface } from '@/imaging/skiaImages';
import type { PixelSize } from '@/services/ImageResizer';
import type { SkiaApi } from '@/services/SkiaApi';

/** Skia blocks the JavaScript thread while it draws, so a large image is drawn in bands. */
const BAND_PIXEL_COUNT = 100_000;

/** A function that takes a context tracks each Skia object that it creates, and its result. */
export interface RenderContext {
  skia: SkiaApi;
  track: Track;
}

export function createShaderPaint({ skia, track }: RenderContext, shader: SkShader): SkPaint {
  const paint = track(skia.Paint());
  paint.setShader(shader);
  return paint;
}

/** Samples `image` through `matrix`, which maps the image to the canvas. */
export function createImageShader(
  { skia, track }: RenderContext,
  image: SkImage,
  matrix: number[],
): SkShader {
  return track(
    image.makeShaderOptions(
      TILE_MODE_CLAMP,
      TILE_MODE_CLAMP,
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_NONE,
      track(skia.Matrix(matrix)),
    ),
  );
}

/** Stretches `image` over a canvas of `size`. */
export function createStretchedShader(
  context: RenderContext,
  image: SkImage,
  size: PixelSize,
): SkShader {
  const scaleX = size.widthPx / image.width();
  const scaleY = size.heightPx / image.height();
  return createImageShader(context, image, [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1]);
}

/** Fills a new image with an opaque `paint`, yielding between bands. The caller disposes it. */
export function paintInBands(skia: SkiaApi, size: PixelSize, paint: SkPaint): Promise<SkImage> {
  return withDisposalScope(async track => {
    const surface = track(createSurface(skia, size));
    const canvas = surface.getCanvas();
    const bandHeight = Math.ceil(BAND_PIXEL_COUNT / size.widthPx);
    for (let y = 0; y < size.heightPx; y += bandHeight) {
      await yieldToUi(createDetachedTask());
      canvas.drawRect({ x: 0, y, width: size.widthPx, height: bandHeight }, paint);
    }
    return surface.makeImageSnapshot();
  });
}
