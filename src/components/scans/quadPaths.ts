import type { Size } from '@/core/geometry';
import type { Quad } from '@/scanning/pageEdit';
import { COLORS } from '@/theme/tokens';

export const OUTLINE_PROPS = {
  fill: 'none',
  stroke: COLORS.dark.accent,
  strokeWidth: 2,
  strokeLinejoin: 'round',
} as const;

export const SHADE_PROPS = {
  fill: COLORS.dark.black,
  fillOpacity: 0.45,
  fillRule: 'evenodd',
} as const;

/** Returns the SVG path of `quad` in an image of `size`. */
export function createOutlinePath(quad: Quad, size: Size): string {
  'worklet';
  return `M${quad.map(({ x, y }) => `${x * size.width} ${y * size.height}`).join('L')}Z`;
}

/** Returns the SVG path of the part of the image that `quad` leaves out. */
export function createShadePath(quad: Quad, size: Size): string {
  'worklet';
  return `M0 0H${size.width}V${size.height}H0Z${createOutlinePath(quad, size)}`;
}
