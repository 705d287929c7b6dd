import {
  LineCapStyle,
  LineJoinStyle,
  PDFBool,
  TextAlignment,
  setLineCap,
  setLineJoin,
  type PDFOperator,
} from '@cantoo/pdf-lib';
import type { Point } from '@/core/geometry';
import type { Annotation } from '../annotation';
import { BLACK, readBorder } from '../border';
import {
  decodeText,
  getColor,
  getEntry,
  getNumber,
  getText,
  listItems,
  listPoints,
} from '../dictionaryValues';
import { drawAlongSegment, paintPath, tracePolyline, type Paint } from '../paths';
import { drawSingleLine, styleText } from '../text/textLayout';
import { drawLineEnding } from './lineEndings';

const CAPTION_FONT_SIZE = 9;

export function drawInk(annotation: Annotation): PDFOperator[] {
  const strokes = listItems(getEntry(annotation.dictionary, 'InkList')).map(listPoints);
  // A stroke of one point, such as the dot of an i, shows as a round cap.
  const path = strokes.flatMap(points =>
    tracePolyline(points.length === 1 ? [...points, ...points] : points),
  );
  if (path.length === 0) return [];
  return [
    setLineCap(LineCapStyle.Round),
    setLineJoin(LineJoinStyle.Round),
    ...paintPath(path, { ...readLinePaint(annotation), fillColor: undefined }),
  ];
}

export function drawPolyline(annotation: Annotation): PDFOperator[] {
  return drawOpenPath(annotation, listPoints(getEntry(annotation.dictionary, 'Vertices')));
}

/** A dimension line is offset from its end points by leader lines, and can have a caption. */
export function drawLine(annotation: Annotation): PDFOperator[] {
  const { dictionary } = annotation;
  const [start, end] = listPoints(getEntry(dictionary, 'L'));
  if (!end) return [];
  const offset = getNumber(dictionary, 'LL') ?? 0;
  const leaderLength = offset + Math.sign(offset) * (getNumber(dictionary, 'LLE') ?? 0);

  return drawAlongSegment(start, end, length => {
    const leaders = [0, length].flatMap(x => tracePolyline([0, leaderLength].map(y => ({ x, y }))));
    return [
      ...drawOpenPath(
        annotation,
        [0, length].map(x => ({ x, y: offset })),
      ),
      ...(offset === 0
        ? []
        : paintPath(leaders, { ...readLinePaint(annotation), fillColor: undefined })),
      ...drawCaption(annotation, length, offset),
    ];
  });
}

/** Strokes `points` with the annotation's line endings, /LE. */
export function drawOpenPath(
  annotation: Annotation,
  points: Point[],
  paint = readLinePaint(annotation),
): PDFOperator[] {
  const [startStyle, endStyle] = listItems(getEntry(annotation.dictionary, 'LE')).map(decodeText);
  return [
    ...paintPath(tracePolyline(points), { ...paint, fillColor: undefined }),
    ...drawLineEnding(startStyle, points, paint),
    ...drawLineEnding(endStyle, points.slice(-2).reverse(), paint),
  ];
}

/** A line without a colour is black, as in poppler, so that no signature is invisible. */
function readLinePaint({ dictionary }: Annotation): Paint {
  return {
    ...readBorder(dictionary),
    strokeColor: getColor(dictionary, 'C') ?? BLACK,
    fillColor: getColor(dictionary, 'IC'),
  };
}

function drawCaption(annotation: Annotation, length: number, offset: number): PDFOperator[] {
  const caption = getText(annotation.dictionary, 'Contents');
  if (!caption || getEntry(annotation.dictionary, 'Cap') !== PDFBool.True) return [];
  const style = { fontSize: CAPTION_FONT_SIZE, alignment: TextAlignment.Center };
  const box = { x: 0, y: offset, width: length, height: 1.5 * CAPTION_FONT_SIZE };
  return drawSingleLine(styleText(annotation, caption, style), box);
}
