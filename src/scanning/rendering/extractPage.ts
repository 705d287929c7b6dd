import type { SkImage } from '@shopify/react-native-skia';
import { mapCorners } from '@/core/polygon';
import { withDisposalScope } from '@/imaging/disposalScope';
import { limitLongEdge, resampleImage } from '@/imaging/resampling';
import type { PixelSize } from '@/services/ImageResizer';
import type { SkiaApi } from '@/services/SkiaApi';
import type { PageRegion } from './getPageRegion';
import { getQuadToRectHomography } from './homography';
import { createImageShader, paintInBands } from './paintInBands';

/**
 * Returns the region's bounds at the resolution that a page of `pageSize` needs. Skia uses no
 * mipmaps under perspective, so the photo shrinks before the warp. The caller disposes the result.
 */
export function cropToBounds(
  skia: SkiaApi,
  photo: SkImage,
  { bounds, size }: PageRegion,
  pageSize: PixelSize,
): SkImage {
  const scale = Math.max(pageSize.widthPx / size.width, pageSize.heightPx / size.height);
  const croppedSize = limitLongEdge(bounds, scale * Math.max(bounds.width, bounds.height));
  return resampleImage(skia, photo, croppedSize, bounds);
}

/** Warps and rotates the result of `cropToBounds` to the page. The caller disposes the result. */
export function warpToPage(
  skia: SkiaApi,
  cropped: SkImage,
  { bounds, corners }: PageRegion,
  pageSize: PixelSize,
): Promise<SkImage> {
  const croppedCorners = mapCorners(corners, ({ x, y }) => ({
    x: ((x - bounds.x) * cropped.width()) / bounds.width,
    y: ((y - bounds.y) * cropped.height()) / bounds.height,
  }));
  const homography = getQuadToRectHomography(croppedCorners, {
    width: pageSize.widthPx,
    height: pageSize.heightPx,
  });
  return withDisposalScope(track => {
    const paint = track(skia.Paint());
    paint.setShader(track(createImageShader(skia, cropped, homography)));
    return paintInBands(skia, pageSize, paint);
  });
}
