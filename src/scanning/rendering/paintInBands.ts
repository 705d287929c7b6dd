import type { SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';
import { createDetachedTask, yieldToUi } from '@/core/task';
import { withDisposalScope } from '@/imaging/disposalScope';
import { FILTER_MODE_LINEAR, MIPMAP_MODE_NONE, TILE_MODE_CLAMP } from '@/imaging/skiaEnums';
import type { PixelSize } from '@/services/ImageResizer';
import type { SkiaApi } from '@/services/SkiaApi';

/** Skia blocks the JavaScript thread while it draws. A band of this size takes about one frame. */
const BAND_PIXEL_COUNT = 250_000;

/** Fills a new image with an opaque `paint`, yielding between bands. The caller disposes it. */
export function paintInBands(skia: SkiaApi, size: PixelSize, paint: SkPaint): Promise<SkImage> {
  const { widthPx: width, heightPx: height } = size;
  return withDisposalScope(async track => {
    const surface = skia.Surface.Make(width, height);
    if (!surface) throw new Error(`Skia cannot allocate a ${width} x ${height} surface.`);
    const canvas = track(surface).getCanvas();
    const task = createDetachedTask();
    const bandHeight = Math.ceil(BAND_PIXEL_COUNT / width);
    for (let y = 0; y < height; y += bandHeight) {
      await yieldToUi(task);
      canvas.drawRect({ x: 0, y, width, height: bandHeight }, paint);
    }
    return surface.makeImageSnapshot();
  });
}

/** Samples `image` through `matrix`, which maps the image to the canvas. The caller disposes it. */
export function createImageShader(skia: SkiaApi, image: SkImage, matrix?: number[]): SkShader {
  const localMatrix = matrix ? skia.Matrix(matrix) : skia.Matrix();
  const shader = image.makeShaderOptions(
    TILE_MODE_CLAMP,
    TILE_MODE_CLAMP,
    FILTER_MODE_LINEAR,
    MIPMAP_MODE_NONE,
    localMatrix,
  );
  localMatrix.dispose();
  return shader;
}
