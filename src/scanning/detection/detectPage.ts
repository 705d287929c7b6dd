import { isConvexClockwise } from '@/core/polygon';
import { createDetachedTask } from '@/core/task';
import { withDisposalScope } from '@/imaging/disposalScope';
import {
  getImageBounds,
  limitLongEdge,
  readResampledPixels,
  resampleImage,
} from '@/imaging/resampling';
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

export function loadDetectionImages(
  services: ImagingServices,
  imagePath: StoragePath,
): Promise<DetectionImages> {
  const { skia } = services;
  return withImage(services, imagePath, photo =>
    withDisposalScope(track => {
      const bounds = getImageBounds(photo);
      const detailSize = limitLongEdge(bounds, DETAIL_LONG_EDGE_PX);
      const detail = track(resampleImage(skia, photo, detailSize));
      return {
        search: readResampledPixels(skia, detail, limitLongEdge(bounds, SEARCH_LONG_EDGE_PX)),
        detail: readResampledPixels(skia, detail, detailSize),
      };
    }),
  );
}
