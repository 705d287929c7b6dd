import { convertMmToPt, type Size } from '@/core/geometry';

export const NOTE_MARGIN_PT = convertMmToPt(18);

export const FONT_SIZES_PT = { small: 10, medium: 12, large: 16 } as const;
export type TextSize = keyof typeof FONT_SIZES_PT;

export type Direction = 'ltr' | 'rtl';

export interface TextFormat {
  fontSizePt: number;
  isBold: boolean;
  direction: Direction;
}

/** Text without tabs or line breaks, which wraps at the margins. */
export interface TextRun {
  text: string;
  format: TextFormat;
  /** From the margin where lines start to the text of the first line. */
  indentPt: number;
}

export interface TextBlock extends TextRun {
  /** From the top margin. */
  topPt: number;
}

/** Holds its own text, so that drawing a page lays out no other page. */
export interface NotePage {
  /** In points, margins included. */
  size: Size;
  blocks: TextBlock[];
  /** One-based. */
  pageNumber: number;
  pageCount: number;
}

export function getContentSize(pageSize: Size): Size {
  return {
    width: pageSize.width - 2 * NOTE_MARGIN_PT,
    height: pageSize.height - 2 * NOTE_MARGIN_PT,
  };
}

/** Every line of a format has this height, whichever fonts its scripts need. */
export function getLineHeightPt(format: TextFormat): number {
  return Math.round(format.fontSizePt * 1.5);
}
