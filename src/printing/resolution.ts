import type { Size } from '@/core/geometry';
import type { PixelSize } from '@/services/ImageResizer';

const POINTS_PER_INCH = 72;

/** The resolution of print rasters, and the one assumed for an image that states none. */
export const PRINT_DPI = 300;

export function convertPtToPx(points: number, dpi: number): number {
  return (points / POINTS_PER_INCH) * dpi;
}

/** Returns the size in points of an image printed at `dpi`. */
export function getPhysicalSize({ widthPx, heightPx }: PixelSize, dpi: number): Size {
  return { width: (widthPx / dpi) * POINTS_PER_INCH, height: (heightPx / dpi) * POINTS_PER_INCH };
}
