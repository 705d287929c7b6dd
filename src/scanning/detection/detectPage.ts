import { isConvexClockwise } from '@/core/polygon';
import { createDetachedTask, yieldToUi } from '@/core/task';
import { withDisposalScope } from '@/imaging/disposalScope';
import { getImageBounds, limitLongEdge, readPixels, resampleImage } from '@/imaging/resampling';
import { withImage, type ImagingServices } from '@/imaging/skiaImages';
import type { StoragePath } from '@/services/FileStorage';
import type { Quad } from '../pageEdit';
import {
  DETAIL_LONG_EDGE_PX,
  detectPageCorners,
  SEARCH_LONG_EDGE_PX,
  type DetectionImages,
} from './detectPageCorners';

const MIN_CONFIDENCE = 0.5;

/** Resolves the page's corners in the photo at `imagePath`, or undefined if they are uncertain. */
export async function detectPage(
  services: ImagingServices,
  imagePath: StoragePath,
): Promise<Quad | undefined> {
  const images = await loadDetectionImages(services, imagePath);
  const detection = await detectPageCorners(images, createDetachedTask());
  if (!detection || detection.confidence < MIN_CONFIDENCE) return undefined;
  // Moving a corner into the image can fold a narrow quad.
  return isConvexClockwise(detection.corners) ? detection.corners : undefined;
}

/** Shrinks the photo in Skia, so that only the two small copies enter JavaScript. */
export function loadDetectionImages(
  services: ImagingServices,
  imagePath: StoragePath,
): Promise<DetectionImages> {
  const { skia } = services;
  return withImage(services, imagePath, photo =>
    withDisposalScope(async track => {
      const bounds = getImageBounds(photo);
      const detail = track(resampleImage(skia, photo, limitLongEdge(bounds, DETAIL_LONG_EDGE_PX)));
      await yieldToUi(createDetachedTask());
      const search = track(resampleImage(skia, detail, limitLongEdge(bounds, SEARCH_LONG_EDGE_PX)));
      return { search: readPixels(search), detail: readPixels(detail) };
    }),
  );
}
