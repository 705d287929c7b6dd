import type { SkImage } from '@shopify/react-native-skia';
import { createDetachedTask, yieldToUi } from '@/core/task';
import { getImageBounds, limitLongEdge, resampleImage } from '@/imaging/resampling';
import { withImage, writeJpeg, type ImagingServices } from '@/imaging/skiaImages';
import type { StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
import type { PageEdit } from '../pageEdit';
import { drawPage, getCroppedSize } from './drawPage';
import { getPageRegion } from './getPageRegion';
import { FILTER_DEFINITIONS } from './scanFilters';

export interface RenderRequest {
  source: StoragePath;
  destination: StoragePath;
  edit: PageEdit;
  /** A smaller page is not enlarged. */
  maxLongEdgePx: number;
  /** 0 to 100. */
  quality?: number;
}

const DEFAULT_QUALITY = 90;
/**
 * Text must be resolved before it is separated from the paper, or it blots or vanishes. A smaller
 * output is therefore filtered at this size and then shrunk.
 */
const MIN_TEXT_LONG_EDGE_PX = 720;

/** Writes `source` with `edit` applied as a JPEG, and resolves its size. */
export async function renderEditedPage(
  services: ImagingServices,
  { source, destination, edit, maxLongEdgePx, quality = DEFAULT_QUALITY }: RenderRequest,
): Promise<PixelSize> {
  const { fileStorage, skia } = services;
  const filter = FILTER_DEFINITIONS[edit.filter];
  const workingLongEdgePx = Math.max(maxLongEdgePx, filter.fillRule ? MIN_TEXT_LONG_EDGE_PX : 0);

  const pageSource = await withImage(services, source, photo => {
    const region = getPageRegion(edit, getImageBounds(photo));
    const size = limitLongEdge(region.size, workingLongEdgePx);
    const cropped = resampleImage(skia, photo, getCroppedSize(region, size), region.bounds);
    return { cropped, region, size };
  });
  let page = await consumeImage(pageSource.cropped, () => drawPage(skia, pageSource, filter));

  const size = limitLongEdge(pageSource.region.size, maxLongEdgePx);
  if (workingLongEdgePx > maxLongEdgePx) {
    page = await consumeImage(page, image => resampleImage(skia, image, size));
  }
  await consumeImage(page, image => writeJpeg(fileStorage, image, { destination, quality }));
  return size;
}

/** Yields, runs `step` and disposes its input, so that full-size copies do not accumulate. */
async function consumeImage<Result>(
  image: SkImage,
  step: (image: SkImage) => Result | Promise<Result>,
): Promise<Result> {
  try {
    await yieldToUi(createDetachedTask());
    return await step(image);
  } finally {
    image.dispose();
  }
}
