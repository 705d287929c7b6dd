import type { StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
import { FILTER_MODE_NEAREST, MIPMAP_MODE_NONE } from './skiaEnums';
import { drawToJpeg, withImage, type ImagingServices } from './skiaImages';

export interface RedrawRequest {
  source: StoragePath;
  destination: StoragePath;
  /** 0 to 100. */
  quality: number;
  /** A whole number. Each pixel becomes a square of this size, so edges stay sharp. */
  enlargement?: number;
  /** 4 x 5, in row-major order. */
  colorMatrix?: number[];
}

/** Writes `source` over white as a JPEG. */
export function redrawImage(
  services: ImagingServices,
  { source, destination, quality, enlargement = 1, colorMatrix }: RedrawRequest,
): Promise<PixelSize> {
  const { skia } = services;
  return withImage(services, source, image => {
    const widthPx = image.width() * enlargement;
    const heightPx = image.height() * enlargement;
    return drawToJpeg(services, { destination, widthPx, heightPx, quality }, canvas => {
      const paint = skia.Paint();
      const colorFilter = colorMatrix ? skia.ColorFilter.MakeMatrix(colorMatrix) : null;
      paint.setColorFilter(colorFilter);
      canvas.drawImageRectOptions(
        image,
        skia.XYWHRect(0, 0, image.width(), image.height()),
        skia.XYWHRect(0, 0, widthPx, heightPx),
        FILTER_MODE_NEAREST,
        MIPMAP_MODE_NONE,
        paint,
      );
      colorFilter?.dispose();
      paint.dispose();
    });
  });
}
