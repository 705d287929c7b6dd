import type { SkImage, SkImageFilter } from '@shopify/react-native-skia';
import { createDetachedTask, yieldToUi } from '@/core/task';
import { withDisposalScope, type Track } from '@/imaging/disposalScope';
import {
  getImageBounds,
  limitLongEdge,
  readResampledPixels,
  resampleImage,
} from '@/imaging/resampling';
import { BLEND_MODE_DARKEN } from '@/imaging/skiaEnums';
import { drawOnWhite } from '@/imaging/skiaImages';
import type { SkiaApi } from '@/services/SkiaApi';
import { createImageShader, paintInBands } from './paintInBands';

/** The map has this size at every output size, so a thumbnail and a print get the same light. */
const MAP_LONG_EDGE_PX = 384;
/** Strokes up to about 5 mm wide on A4 are ink. */
const INK_RADIUS_PX = 3;
const ENCLOSED_MAP_LONG_EDGE_PX = 64;
const PAPER_SAMPLE_SIZE = { widthPx: 12, heightPx: 12 };
/** High enough to pass pictures and shadows, and low enough to ignore glare. */
const PAPER_PERCENTILE = 0.8;

/**
 * `background` is the page without its strokes. Where that is not bare paper, the light comes from
 * the paper around it, so that pictures and filled areas keep their tone.
 */
const ILLUMINATION_SHADER = `
uniform shader background;
uniform shader surroundings;
uniform float3 paperColor;

float getBrightness(float3 color) {
  return max(dot(color, float3(0.299, 0.587, 0.114)), 0.004);
}

// 0 for the reference colour in a shadow; 1 for another hue, or a tone below minBrightness.
float getContentWeight(float3 color, float3 reference, float minBrightness) {
  float brightness = getBrightness(color) / getBrightness(reference);
  float3 tint = color / (max(reference, 0.004) * brightness);
  float saturation = max(tint.r, max(tint.g, tint.b)) - min(tint.r, min(tint.g, tint.b));
  float isColored = smoothstep(0.3, 0.45, saturation * sqrt(brightness));
  float isDark = 1 - smoothstep(minBrightness - 0.08, minBrightness, brightness);
  return max(isColored, isDark);
}

half4 main(float2 position) {
  float3 local = background.eval(position).rgb;
  float3 around = max(surroundings.eval(position).rgb, local);
  around = mix(around, paperColor, getContentWeight(around, paperColor, 0.3));
  float3 light = mix(local, around, getContentWeight(local, around, 0.8));
  return half4(1 - light, 1);
}`;

/**
 * Returns a small map of the colour that bare paper has at each point of `page`, inverted, so that
 * a colour dodge with it divides the page by its light. The caller disposes the result.
 */
export function estimateIllumination(skia: SkiaApi, page: SkImage): Promise<SkImage> {
  return withDisposalScope(async track => {
    const task = createDetachedTask();
    const size = limitLongEdge(getImageBounds(page), MAP_LONG_EDGE_PX);
    const smallPage = track(resampleImage(skia, page, size));
    await yieldToUi(task);
    const background = track(filterImage(skia, smallPage, createInkRemover(skia, track)));
    await yieldToUi(task);
    const coarseSize = limitLongEdge(getImageBounds(page), ENCLOSED_MAP_LONG_EDGE_PX);
    const coarse = track(resampleImage(skia, background, coarseSize));
    const surroundings = track(filterImage(skia, coarse, createHoleFiller(skia, track)));

    const effect = skia.RuntimeEffect.Make(ILLUMINATION_SHADER);
    if (!effect) throw new Error('Skia cannot compile ILLUMINATION_SHADER.');
    const shader = track(effect).makeShaderWithChildren(estimatePaperColor(skia, coarse), [
      track(createImageShader(skia, background)),
      track(createImageShader(skia, track(resampleImage(skia, surroundings, size)))),
    ]);
    const paint = track(skia.Paint());
    paint.setShader(track(shader));
    return paintInBands(skia, size, paint);
  });
}

/**
 * A morphological closing, which keeps the outline of a shadow. The erosion reaches one pixel
 * further, so that the blurred edge of a shadow comes out white and not as a dark line.
 */
function createInkRemover(skia: SkiaApi, track: Track): SkImageFilter {
  const dilation = track(skia.ImageFilter.MakeDilate(INK_RADIUS_PX, INK_RADIUS_PX, null));
  return track(skia.ImageFilter.MakeErode(INK_RADIUS_PX, INK_RADIUS_PX, dilation));
}

/**
 * Fills each area that has brighter paper on all four sides. A picture has; a shadow comes in from
 * an edge of the page and stays.
 */
function createHoleFiller(skia: SkiaApi, track: Track): SkImageFilter {
  const radius = ENCLOSED_MAP_LONG_EDGE_PX / 2;
  const rowMaximum = track(skia.ImageFilter.MakeDilate(radius, 0, null));
  const columnMaximum = track(skia.ImageFilter.MakeDilate(0, radius, null));
  const sideMaximums = [radius, -radius].flatMap(offset => [
    track(skia.ImageFilter.MakeOffset(offset, 0, rowMaximum)),
    track(skia.ImageFilter.MakeOffset(0, offset, columnMaximum)),
  ]);
  return sideMaximums.reduce((darkest, side) =>
    track(skia.ImageFilter.MakeBlend(BLEND_MODE_DARKEN, darkest, side)),
  );
}

function filterImage(skia: SkiaApi, image: SkImage, filter: SkImageFilter): SkImage {
  const paint = skia.Paint();
  paint.setImageFilter(filter);
  try {
    const size = { widthPx: image.width(), heightPx: image.height() };
    return drawOnWhite(skia, size, canvas => canvas.drawImage(image, 0, 0, paint));
  } finally {
    paint.dispose();
  }
}

/** Returns red, green and blue from 0 to 1. */
function estimatePaperColor(skia: SkiaApi, background: SkImage): number[] {
  const { data } = readResampledPixels(skia, background, PAPER_SAMPLE_SIZE);
  const colors = Array.from({ length: data.length / 4 }, (_, index) =>
    Array.from(data.subarray(4 * index, 4 * index + 3), value => value / 255),
  );
  colors.sort((first, second) => Math.min(...first) - Math.min(...second));
  return colors[Math.floor(PAPER_PERCENTILE * colors.length)];
}
