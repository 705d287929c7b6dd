import type { SkImage } from '@shopify/react-native-skia';
import {
  getImageBounds,
  getImageSize,
  limitLongEdge,
  readPixels,
  resampleImage,
} from '@/imaging/resampling';
import { fillEnclosedAreas, removeStrokes } from './morphology';
import {
  createShaderPaint,
  createStretchedShader,
  paintInBands,
  type RenderContext,
} from './renderContext';

/** The map has this size at every output size, so a thumbnail and a print get the same light. */
export const ILLUMINATION_LONG_EDGE_PX = 320;
const SURROUNDINGS_LONG_EDGE_PX = 64;
const PAPER_SAMPLE_SIZE = { widthPx: 12, heightPx: 12 };
/** High enough to pass pictures and shadows, and low enough to ignore glare. */
const PAPER_PERCENTILE = 0.8;

/** Which filled areas of a page keep their tone. The others count as paper and become white. */
export interface FillRule {
  keepsColor: boolean;
  /** Relative to the paper around the area. */
  maxBrightness: number;
}

/**
 * `background` is the page without its strokes. Where that is a filled area and not bare paper,
 * the light comes from the paper around it, or from `paperColor` if it reaches the page's edge.
 */
const ILLUMINATION_SHADER = `
uniform shader background;
uniform shader surroundings;
uniform float3 paperColor;
uniform float keepsColor;
uniform float maxFillBrightness;

const float MIN_SHADOW_BRIGHTNESS = 0.3;
const float BRIGHTNESS_RAMP = 0.08;
const float MAX_SHADOW_SATURATION = 0.27;
const float MIN_FILL_SATURATION = 0.38;
const float MIN_DIVISOR = 1.0 / 255.0;

// Returns 1 if color has another hue than paper or is darker than maxBrightness, otherwise 0.
float getFillWeight(float3 color, float3 paper, float colorWeight, float maxBrightness) {
  float3 ratio = color / max(paper, MIN_DIVISOR);
  float brightness = max(dot(ratio, float3(0.299, 0.587, 0.114)), MIN_DIVISOR);
  float spread = max(ratio.r, max(ratio.g, ratio.b)) - min(ratio.r, min(ratio.g, ratio.b));
  float saturation = spread / sqrt(brightness);
  float isColored = smoothstep(MAX_SHADOW_SATURATION, MIN_FILL_SATURATION, saturation);
  float isDark = 1.0 - smoothstep(maxBrightness - BRIGHTNESS_RAMP, maxBrightness, brightness);
  return max(colorWeight * isColored, isDark);
}

half4 main(float2 position) {
  float3 local = background.eval(position).rgb;
  float3 around = max(surroundings.eval(position).rgb, local);
  around = mix(around, paperColor, getFillWeight(around, paperColor, 1.0, MIN_SHADOW_BRIGHTNESS));
  float3 light = mix(local, around, getFillWeight(local, around, keepsColor, maxFillBrightness));
  return half4(1.0 - light, 1.0);
}`;

/**
 * Returns the colour that bare paper has at each point of `smallPage`, inverted, so that a colour
 * dodge with it divides the page by its light.
 */
export async function estimateIllumination(
  context: RenderContext,
  smallPage: SkImage,
  { keepsColor, maxBrightness }: FillRule,
): Promise<SkImage> {
  const { skia, track } = context;
  const size = getImageSize(smallPage);
  const background = await removeStrokes(context, smallPage);
  const coarseSize = limitLongEdge(getImageBounds(smallPage), SURROUNDINGS_LONG_EDGE_PX);
  const coarseBackground = track(resampleImage(skia, background, coarseSize));
  const surroundings = await fillEnclosedAreas(context, coarseBackground);

  const effect = skia.RuntimeEffect.Make(ILLUMINATION_SHADER);
  if (!effect) throw new Error('Skia cannot compile ILLUMINATION_SHADER.');
  const shader = track(effect).makeShaderWithChildren(
    [...estimatePaperColor(context, coarseBackground), Number(keepsColor), maxBrightness],
    [background, surroundings].map(image => createStretchedShader(context, image, size)),
  );
  return track(await paintInBands(skia, size, createShaderPaint(context, track(shader))));
}

/** Returns red, green and blue from 0 to 1. Paper is bright in all three. */
function estimatePaperColor({ skia, track }: RenderContext, background: SkImage): number[] {
  const { data } = readPixels(track(resampleImage(skia, background, PAPER_SAMPLE_SIZE)));
  const colors = Array.from({ length: data.length / 4 }, (_, index) =>
    Array.from(data.subarray(4 * index, 4 * index + 3), value => value / 255),
  );
  colors.sort((first, second) => Math.min(...first) - Math.min(...second));
  return colors[Math.floor(PAPER_PERCENTILE * colors.length)];
}
