import { grayscale, type Color, type PDFDict, type PDFOperator } from '@cantoo/pdf-lib';
import {
  getDictionary,
  getEntry,
  getName,
  getNumber,
  getNumbers,
  listItems,
  listNumbers,
  type Box,
} from './dictionaryValues';
import { insetBox, paintPath, traceBox, tracePolyline } from './paths';

export const BLACK = grayscale(0);

const DEFAULT_DASH_PATTERN = [3];

export interface Border {
  lineWidth: number;
  /** Empty for a solid line. */
  dashPattern: number[];
  isUnderline: boolean;
}

/** Reads the /BS dictionary, or else the older /Border array. */
export function readBorder(annotation: PDFDict, defaultLineWidth = 1): Border {
  const style = getDictionary(annotation, 'BS');
  if (style) {
    const dashPattern = getEntry(style, 'D') ? getNumbers(style, 'D') : DEFAULT_DASH_PATTERN;
    return {
      lineWidth: Math.max(getNumber(style, 'W') ?? 1, 0),
      dashPattern: getName(style, 'S') === 'D' ? validateDashPattern(dashPattern) : [],
      isUnderline: getName(style, 'S') === 'U',
    };
  }
  const [, , lineWidth, dashPattern] = listItems(getEntry(annotation, 'Border'));
  return {
    lineWidth: Math.max(listNumbers(lineWidth)[0] ?? defaultLineWidth, 0),
    dashPattern: validateDashPattern(listNumbers(dashPattern)),
    isUnderline: false,
  };
}

/** Draws the border inside `box`. */
export function drawBorder(
  box: Box,
  border: Border,
  strokeColor: Color | undefined,
): PDFOperator[] {
  if (border.lineWidth === 0) return [];
  const outline = insetBox(box, border.lineWidth / 2);
  const underline = [box.x, box.x + box.width].map(x => ({ x, y: outline.y }));
  const path = border.isUnderline ? tracePolyline(underline) : traceBox(outline);
  return paintPath(path, { ...border, strokeColor });
}

/** A pattern without a positive dash would hide the line, or make a renderer reject it. */
function validateDashPattern(lengths: number[]): number[] {
  return lengths[0] > 0 && lengths.every(length => length >= 0) ? lengths : [];
}
