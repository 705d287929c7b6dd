import type { BlendMode, SkImage } from '@shopify/react-native-skia';
import type { Point } from '@/core/geometry';
import { createDetachedTask, yieldToUi } from '@/core/task';
import { BLEND_MODE_DARKEN, BLEND_MODE_LIGHTEN } from '@/imaging/skiaEnums';
import { createSurface, drawOnWhite } from '@/imaging/skiaImages';
import { getImageSize } from '@/imaging/resampling';
import type { RenderContext } from './renderContext';

const DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];
/** The steps add up to a radius: 3 px for the dilation and 4 px for the erosion. */
const DILATION_STEPS_PX = [1, 2];
const EROSION_STEPS_PX = [1, 1, 2];

/**
 * Removes dark strokes up to 6 px wide with a morphological closing, which keeps the outline of a
 * shadow. The erosion reaches one pixel further, so that the edge of a shadow comes out white and
 * not as a dark line.
 */
export async function removeStrokes(context: RenderContext, image: SkImage): Promise<SkImage> {
  const dilationOffsets = listOffsets(DIRECTIONS, DILATION_STEPS_PX);
  const dilated = await spreadImage(context, image, BLEND_MODE_LIGHTEN, dilationOffsets);
  return spreadImage(
    context,
    dilated,
    BLEND_MODE_DARKEN,
    listOffsets(DIRECTIONS, EROSION_STEPS_PX),
  );
}

/**
 * Fills each area that has something brighter on all four sides. A picture has; a shadow comes in
 * from an edge of the page and stays.
 */
export async function fillEnclosedAreas(context: RenderContext, image: SkImage): Promise<SkImage> {
  const stepCount = Math.ceil(Math.log2(Math.max(image.width(), image.height())));
  const steps = Array.from({ length: stepCount }, (_, index) => 2 ** index);
  const runningMaximums: SkImage[] = [];
  for (const direction of DIRECTIONS) {
    const offsets = listOffsets([direction], steps);
    runningMaximums.push(await spreadImage(context, image, BLEND_MODE_LIGHTEN, offsets));
  }
  const paint = context.track(context.skia.Paint());
  paint.setBlendMode(BLEND_MODE_DARKEN);
  const filled = drawOnWhite(context.skia, getImageSize(image), canvas =>
    runningMaximums.forEach(maximum => canvas.drawImage(maximum, 0, 0, paint)),
  );
  // One step of erosion keeps the blurred edge of a shadow from counting as an enclosed area.
  return spreadImage(context, context.track(filled), BLEND_MODE_DARKEN, DIRECTIONS);
}

function listOffsets(directions: Point[], steps: number[]): Point[] {
  return steps.flatMap(step => directions.map(({ x, y }) => ({ x: step * x, y: step * y })));
}

/**
 * Blends the image with a shifted copy of itself, once for each offset. Skia's own dilate and
 * erode are runtime shaders, which take three times as long on the CPU.
 */
async function spreadImage(
  context: RenderContext,
  image: SkImage,
  blendMode: BlendMode,
  offsets: Point[],
): Promise<SkImage> {
  const { skia, track } = context;
  const surface = track(createSurface(skia, getImageSize(image)));
  const canvas = surface.getCanvas();
  const paint = track(skia.Paint());
  paint.setBlendMode(blendMode);
  canvas.drawImage(image, 0, 0);
  for (const { x, y } of offsets) {
    await yieldToUi(createDetachedTask());
    canvas.drawImage(track(surface.makeImageSnapshot()), x, y, paint);
  }
  return track(surface.makeImageSnapshot());
}
