import { GRAYSCALE_MATRIX } from '@/imaging/colorMatrices';
import type { ScanFilter } from '../pageEdit';
import type { FillRule } from './estimateIllumination';

const IDENTITY_MATRIX = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0];
const COLUMN_COUNT = 5;
const ALPHA_ROW_START = 3 * COLUMN_COUNT;

const ENHANCED_BRIGHTNESS = 1.1;
const ENHANCED_CONTRAST = 1.2;

export interface FilterDefinition {
  /** If present, the page is first divided by its light, so that bare paper is 1 everywhere. */
  fillRule?: FillRule;
  colorMatrix?: number[];
}

export const FILTER_DEFINITIONS: Record<ScanFilter, FilterDefinition> = {
  original: {},
  grayscale: { colorMatrix: GRAYSCALE_MATRIX },
  // As CSS `brightness(1.1) contrast(1.2)`: a gain, then a stretch around mid-gray.
  enhanced: {
    colorMatrix: appendGain(
      IDENTITY_MATRIX,
      ENHANCED_BRIGHTNESS * ENHANCED_CONTRAST,
      (1 - ENHANCED_CONTRAST) / 2,
    ),
  },
  document: {
    fillRule: { keepsColor: true, maxBrightness: 0.8 },
    colorMatrix: appendLevels(IDENTITY_MATRIX, { blackPoint: 0.22, whitePoint: 0.93 }),
  },
  bw: {
    // A light fill becomes white, so that the text on it stays legible.
    fillRule: { keepsColor: false, maxBrightness: 0.64 },
    // The threshold is a steep ramp, which keeps the edges of letters smooth.
    colorMatrix: appendLevels(GRAYSCALE_MATRIX, { blackPoint: 0.72, whitePoint: 0.86 }),
  },
};

/** Follows `matrix` with a ramp that maps `blackPoint` to 0 and `whitePoint` to 1. */
function appendLevels(
  matrix: number[],
  { blackPoint, whitePoint }: { blackPoint: number; whitePoint: number },
): number[] {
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
