import { setGraphicsState, type PDFOperator } from '@cantoo/pdf-lib';
import { clampValue } from '@/core/geometry';
import type { Annotation } from '../annotation';
import { getNumber } from '../dictionaryValues';
import { drawFreeText, drawStamp } from './labels';
import { drawInk, drawLine, drawPolyline } from './lines';
import { drawNoteIcon } from './noteIcon';
import { drawCircle, drawLinkBorder, drawPolygon, drawSquare } from './shapes';
import { drawHighlight, drawSquiggly, drawStrikeOut, drawUnderline } from './textMarkup';

const GENERATORS = new Map<string | undefined, (annotation: Annotation) => PDFOperator[]>([
  ['Circle', drawCircle],
  ['FileAttachment', drawNoteIcon],
  ['FreeText', drawFreeText],
  ['Highlight', drawHighlight],
  ['Ink', drawInk],
  ['Line', drawLine],
  ['Link', drawLinkBorder],
  ['Polygon', drawPolygon],
  ['PolyLine', drawPolyline],
  ['Sound', drawNoteIcon],
  ['Square', drawSquare],
  ['Squiggly', drawSquiggly],
  ['Stamp', drawStamp],
  ['StrikeOut', drawStrikeOut],
  ['Text', drawNoteIcon],
  ['Underline', drawUnderline],
]);

/** Generates the appearance of an annotation other than a form field. */
export function drawMarkup(annotation: Annotation): PDFOperator[] {
  const { dictionary, overlay, subtype } = annotation;
  const operators = GENERATORS.get(subtype)?.(annotation) ?? [];
  if (operators.length === 0) return [];
  const opacity = clampValue(getNumber(dictionary, 'CA') ?? 1, 0, 1);
  const blendMode = subtype === 'Highlight' ? 'Multiply' : undefined;
  if (opacity === 1 && !blendMode) return operators;
  const state = dictionary.context.obj({ CA: opacity, ca: opacity, BM: blendMode });
  return [setGraphicsState(overlay.addResource('ExtGState', state)), ...operators];
}
