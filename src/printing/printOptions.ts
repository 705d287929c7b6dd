import * as v from 'valibot';
import { PAPER_NAMES } from '@/services/PrintDialog';

export const MAX_COPIES = 99;

export const PrintOptionsSchema = v.object({
  orientation: v.picklist(['auto', 'portrait', 'landscape']),
  perSheet: v.picklist([1, 2, 4]),
  copies: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_COPIES)),
  color: v.picklist(['color', 'mono']),
  paper: v.picklist(PAPER_NAMES),
  scale: v.optional(v.picklist(['fit', 'fill', 'actual']), 'fit'),
  duplex: v.optional(v.boolean(), false),
  /** Applies to notes only. */
  textSize: v.optional(v.picklist(['small', 'medium', 'large']), 'medium'),
});
export type PrintOptions = v.InferOutput<typeof PrintOptionsSchema>;

/** CLDR's `paperSize` territories for US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function createDefaultOptions(locale: string): PrintOptions {
  const usesLetter = locale.split('-').some(subtag => LETTER_REGIONS.includes(subtag));
  return v.parse(PrintOptionsSchema, {
    orientation: 'auto',
    perSheet: 1,
    copies: 1,
    color: 'color',
    paper: usesLetter ? 'Letter' : 'A4',
  });
}
