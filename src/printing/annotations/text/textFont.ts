import type { Color, PDFOperator } from '@cantoo/pdf-lib';
import type { Point } from '@/core/geometry';

export interface TextLine {
  text: string;
  /** The left end of the baseline. */
  origin: Point;
  fontSize: number;
  color: Color;
}

export interface TextFont {
  /** Returns the width of `text` at a font size of 1. */
  measureText(text: string): number;
  drawLine(line: TextLine): PDFOperator[];
}
