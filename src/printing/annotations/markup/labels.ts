import { TextAlignment, rgb, type PDFOperator } from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { drawBorder, readBorder } from '../border';
import { getColor, getEntry, getName, getNumber, getText, listPoints } from '../dictionaryValues';
import { drawRotatedInBox, insetBox, paintPath, traceBox } from '../paths';
import { getRichText } from '../text/richText';
import { drawMultiline, drawSingleLine, styleText } from '../text/textLayout';
import { drawOpenPath } from './lines';
import { getInnerBox } from './shapes';

const DEFAULT_FREE_TEXT_FONT_SIZE = 10;

const DEFAULT_STAMP_NAME = 'Draft';
const STAMP_COLOR = rgb(0.75, 0, 0);
/** As fractions of the stamp's shorter side. */
const STAMP_LINE_WIDTH_RATIO = 0.05;
const STAMP_PADDING_RATIO = 0.15;

export function drawFreeText(annotation: Annotation): PDFOperator[] {
  const { dictionary } = annotation;
  const text = styleText(
    annotation,
    getText(dictionary, 'Contents') || getRichText(dictionary, 'RC'),
  );
  const fontSize = text.fontSize ?? DEFAULT_FREE_TEXT_FONT_SIZE;
  const border = readBorder(dictionary);
  const calloutPoints = listPoints(getEntry(dictionary, 'CL'));
  return [
    ...drawOpenPath(annotation, calloutPoints, { ...border, strokeColor: text.color }),
    ...drawRotatedInBox(getInnerBox(annotation), getNumber(dictionary, 'Rotate') ?? 0, box => [
      ...paintPath(traceBox(box), { fillColor: getColor(dictionary, 'C') }),
      ...drawBorder(box, border, text.color),
      ...drawMultiline({ ...text, fontSize }, insetBox(box, 2 * border.lineWidth)),
    ]),
  ];
}

/** Draws the stamp's name in a frame: NotApproved, or Acrobat's SBNotApproved, as NOT APPROVED. */
export function drawStamp(annotation: Annotation): PDFOperator[] {
  const { dictionary, rect } = annotation;
  const label = (getName(dictionary, 'Name') ?? DEFAULT_STAMP_NAME)
    .replace(/^S[BH](?=[A-Z][a-z])/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toUpperCase();
  const color = getColor(dictionary, 'C') ?? STAMP_COLOR;
  const style = {
    fontName: 'Helvetica-Bold',
    fontSize: undefined,
    color,
    alignment: TextAlignment.Center,
  };
  const shorterSide = Math.min(rect.width, rect.height);
  const lineWidth = shorterSide * STAMP_LINE_WIDTH_RATIO;
  return [
    ...paintPath(traceBox(insetBox(rect, lineWidth / 2)), { strokeColor: color, lineWidth }),
    ...drawSingleLine(
      styleText(annotation, label, style),
      insetBox(rect, shorterSide * STAMP_PADDING_RATIO),
    ),
  ];
}
