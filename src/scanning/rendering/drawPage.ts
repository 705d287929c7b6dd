import type { SkImage, SkShader } from '@shopify/react-native-skia';
import { mapCorners } from '@/core/polygon';
import { withDisposalScope } from '@/imaging/disposalScope';
import { limitLongEdge, resampleImage } from '@/imaging/resampling';
import { BLEND_MODE_COLOR_DODGE } from '@/imaging/skiaEnums';
import type { PixelSize } from '@/services/ImageResizer';
import type { SkiaApi } from '@/services/SkiaApi';
import {
  estimateIllumination,
  ILLUMINATION_LONG_EDGE_PX,
  type FillRule,
} from './estimateIllumination';
import type { PageRegion } from './getPageRegion';
import { getQuadToRectHomography } from './homography';
import {
  createImageShader,
  createShaderPaint,
  createStretchedShader,
  paintInBands,
  type RenderContext,
} from './renderContext';
import type { FilterDefinition } from './scanFilters';

/** A page to draw at `size`. `cropped` holds `region.bounds` of the photo, at any scale. */
export interface PageSource {
  cropped: SkImage;
  region: PageRegion;
  size: PixelSize;
}

/**
 * Returns the size at which `region.bounds` has enough pixels for a page of `pageSize`. Skia uses
 * no mipmaps under perspective, so the photo shrinks to this size before the warp.
 */
export function getCroppedSize({ bounds, size }: PageRegion, pageSize: PixelSize): PixelSize {
  const scale = Math.max(pageSize.widthPx / size.width, pageSize.heightPx / size.height);
  return limitLongEdge(bounds, scale * Math.max(bounds.width, bounds.height));
}

/** Warps, rotates and filters the page in one pass. The caller disposes the result. */
export function drawPage(
  skia: SkiaApi,
  source: PageSource,
  { fillRule, colorMatrix }: FilterDefinition,
): Promise<SkImage> {
  return withDisposalScope(async track => {
    const context = { skia, track };
    const shader = fillRule
      ? await createEvenlyLitShader(context, source, fillRule)
      : createPageShader(context, source);
    const paint = createShaderPaint(context, shader);
    if (colorMatrix) paint.setColorFilter(track(skia.ColorFilter.MakeMatrix(colorMatrix)));
    return paintInBands(skia, source.size, paint);
  });
}

function createPageShader(context: RenderContext, { cropped, region, size }: PageSource): SkShader {
  const { bounds, corners } = region;
  const croppedCorners = mapCorners(corners, ({ x, y }) => ({
    x: ((x - bounds.x) * cropped.width()) / bounds.width,
    y: ((y - bounds.y) * cropped.height()) / bounds.height,
  }));
  const pageSize = { width: size.widthPx, height: size.heightPx };
  return createImageShader(context, cropped, getQuadToRectHomography(croppedCorners, pageSize));
}

/** A colour dodge divides at the speed of a built-in blend; a runtime shader is far slower. */
async function createEvenlyLitShader(
  context: RenderContext,
  source: PageSource,
  fillRule: FillRule,
): Promise<SkShader> {
  const { skia, track } = context;
  const { region } = source;
  const size = limitLongEdge(region.size, ILLUMINATION_LONG_EDGE_PX);
  const cropped = track(resampleImage(skia, source.cropped, getCroppedSize(region, size)));
  const smallPage = track(await drawPage(skia, { cropped, region, size }, {}));
  const illumination = await estimateIllumination(context, smallPage, fillRule);
  return track(
    skia.Shader.MakeBlend(
      BLEND_MODE_COLOR_DODGE,
      createPageShader(context, source),
      createStretchedShader(context, illumination, source.size),
    ),
  );
}
