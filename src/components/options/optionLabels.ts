import { formatCount } from '@/core/text';
import type { PrintOptions } from '@/printing/printOptions';

export const COLOR_LABELS: Record<PrintOptions['color'], string> = {
  color: 'Colour',
  mono: 'Black & white',
};

export const ORIENTATION_LABELS: Record<PrintOptions['orientation'], string> = {
  auto: 'Auto',
  portrait: 'Portrait',
  landscape: 'Landscape',
};

export const PAPER_LABELS: Record<PrintOptions['paper'], string> = {
  A4: 'A4',
  Letter: 'Letter',
  A5: 'A5',
  Legal: 'Legal',
  '4x6': '4 × 6 in',
  '5x7': '5 × 7 in',
};

export const SCALE_LABELS: Record<PrintOptions['scale'], string> = {
  fit: 'Fit',
  fill: 'Fill',
  actual: 'Actual size',
};

export const TEXT_SIZE_LABELS: Record<PrintOptions['textSize'], string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

export function getSidesLabel(duplex: boolean): string {
  return duplex ? 'Two-sided' : 'One-sided';
}

/** Returns the paper and the colour, then each option that differs from a plain print. */
export function summarizeOptions(options: PrintOptions): string {
  return [
    PAPER_LABELS[options.paper],
    COLOR_LABELS[options.color],
    options.orientation !== 'auto' && ORIENTATION_LABELS[options.orientation],
    options.perSheet > 1 && `${options.perSheet} per sheet`,
    options.copies > 1 && formatCount(options.copies, 'copy', 'copies'),
    options.scale !== 'fit' && SCALE_LABELS[options.scale],
    options.duplex && getSidesLabel(true),
  ]
    .filter(Boolean)
    .join(' · ');
}
