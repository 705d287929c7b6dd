import type { SkImage, SkShader } from '@shopify/react-native-skia';
import { GRAYSCALE_MATRIX } from '@/imaging/colorMatrices';
import { withDisposalScope, type Track } from '@/imaging/disposalScope';
import { BLEND_MODE_COLOR_DODGE } from '@/imaging/skiaEnums';
import type { SkiaApi } from '@/services/SkiaApi';
import type { ScanFilter } from '../pageEdit';
import { estimateIllumination } from './estimateIllumination';
import { createImageShader, paintInBands } from './paintInBands';

const IDENTITY_MATRIX = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0];
const COLUMN_COUNT = 5;
const ALPHA_ROW_START = 3 * COLUMN_COUNT;

const ENHANCED_BRIGHTNESS = 1.1;
const ENHANCED_CONTRAST = 1.2;

interface FilterDefinition {
  /** Divides the page by its light first, so that bare paper is 1 everywhere. */
  correctsIllumination: boolean;
  colorMatrix: number[];
}

export const FILTER_DEFINITIONS: Record<Exclude<ScanFilter, 'original'>, FilterDefinition> = {
  grayscale: { correctsIllumination: false, colorMatrix: GRAYSCALE_MATRIX },
  // As CSS `brightness(1.1) contrast(1.2)`: a gain, then a stretch around mid-gray.
  enhanced: {
    correctsIllumination: false,
    colorMatrix: appendGain(
      IDENTITY_MATRIX,
      ENHANCED_BRIGHTNESS * ENHANCED_CONTRAST,
      (1 - ENHANCED_CONTRAST) / 2,
    ),
  },
  document: { correctsIllumination: true, colorMatrix: appendLevels(IDENTITY_MATRIX, 0.15, 0.9) },
  // The threshold is a steep ramp, which keeps the edges of letters smooth.
  bw: { correctsIllumination: true, colorMatrix: appendLevels(GRAYSCALE_MATRIX, 0.68, 0.8) },
};

/** Returns a filtered copy of `page`. The caller disposes it. */
export function applyFilter(
  skia: SkiaApi,
  page: SkImage,
  { correctsIllumination, colorMatrix }: FilterDefinition,
): Promise<SkImage> {
  return withDisposalScope(async track => {
    const paint = track(skia.Paint());
    paint.setShader(
      correctsIllumination
        ? await createEvenlyLitShader(skia, page, track)
        : track(createImageShader(skia, page)),
    );
    paint.setColorFilter(track(skia.ColorFilter.MakeMatrix(colorMatrix)));
    return paintInBands(skia, { widthPx: page.width(), heightPx: page.height() }, paint);
  });
}

/** A colour dodge divides at the speed of a built-in blend; a runtime shader is far slower. */
async function createEvenlyLitShader(
  skia: SkiaApi,
  page: SkImage,
  track: Track,
): Promise<SkShader> {
  const illumination = track(await estimateIllumination(skia, page));
  const scaleX = page.width() / illumination.width();
  const scaleY = page.height() / illumination.height();
  return track(
    skia.Shader.MakeBlend(
      BLEND_MODE_COLOR_DODGE,
      track(createImageShader(skia, page)),
      track(createImageShader(skia, illumination, [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1])),
    ),
  );
}

/** Follows `matrix` with a ramp that maps `blackPoint` to 0 and `whitePoint` to 1. */
function appendLevels(matrix: number[], blackPoint: number, whitePoint: number): number[] {
  const gain = 1 / (whitePoint - blackPoint);
  return appendGain(matrix, gain, -blackPoint * gain);
}

/** Follows `matrix` with `value * gain + offset` on red, green and blue. */
function appendGain(matrix: number[], gain: number, offset: number): number[] {
  return matrix.map((value, index) => {
    if (index >= ALPHA_ROW_START) return value;
    const isOffsetColumn = index % COLUMN_COUNT === COLUMN_COUNT - 1;
    return value * gain + (isOffsetColumn ? offset : 0);
  });
}
