import type { SkImage } from '@shopify/react-native-skia';
import { createDetachedTask, yieldToUi } from '@/core/task';
import { drawResampled, getImageBounds, limitLongEdge } from '@/imaging/resampling';
import { drawToJpeg, withImage, type ImagingServices } from '@/imaging/skiaImages';
import type { StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
import type { PageEdit } from '../pageEdit';
import { cropToBounds, warpToPage } from './extractPage';
import { getPageRegion } from './getPageRegion';
import { applyFilter, FILTER_DEFINITIONS } from './scanFilters';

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
const MIN_TEXT_LONG_EDGE_PX = 900;

/** Writes `source` with `edit` applied as a JPEG, and resolves its size. */
export async function renderEditedPage(
  services: ImagingServices,
  { source, destination, edit, maxLongEdgePx, quality = DEFAULT_QUALITY }: RenderRequest,
): Promise<PixelSize> {
  const { skia } = services;
  const filter = edit.filter === 'original' ? undefined : FILTER_DEFINITIONS[edit.filter];
  const workingLongEdgePx = filter?.correctsIllumination
    ? Math.max(maxLongEdgePx, MIN_TEXT_LONG_EDGE_PX)
    : maxLongEdgePx;

  const { region, workingSize, cropped } = await withImage(services, source, photo => {
    const region = getPageRegion(edit, getImageBounds(photo));
    const workingSize = limitLongEdge(region.size, workingLongEdgePx);
    return { region, workingSize, cropped: cropToBounds(skia, photo, region, workingSize) };
  });
  let page = await consumeImage(cropped, image => warpToPage(skia, image, region, workingSize));
  if (filter) page = await consumeImage(page, image => applyFilter(skia, image, filter));

  const size = limitLongEdge(region.size, maxLongEdgePx);
  return consumeImage(page, image =>
    drawToJpeg(services, { destination, quality, ...size }, canvas =>
      drawResampled(canvas, image, getImageBounds(image), size),
    ),
  );
}

/** Yields, runs `step` and disposes its input, so that full-size copies do not accumulate. */
async function consumeImage<Result>(
  image: SkImage,
  step: (image: SkImage) => Promise<Result>,
): Promise<Result> {
  try {
    await yieldToUi(createDetachedTask());
    return await step(image);
  } finally {
    image.dispose();
  }
}
