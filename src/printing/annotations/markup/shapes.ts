import type { Color, PDFDict, PDFOperator } from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { BLACK, drawBorder, readBorder } from '../border';
import { getColor, getEntry, getNumbers, listPoints, type Box } from '../dictionaryValues';
import { insetBox, paintPath, traceBox, traceEllipse, tracePolygon, type Paint } from '../paths';

export function drawSquare(annotation: Annotation): PDFOperator[] {
  return paintPath(traceBox(getOutlineBox(annotation)), readShapePaint(annotation));
}

export function drawCircle(annotation: Annotation): PDFOperator[] {
  return paintPath(traceEllipse(getOutlineBox(annotation)), readShapePaint(annotation));
}

export function drawPolygon(annotation: Annotation): PDFOperator[] {
  const vertices = listPoints(getEntry(annotation.dictionary, 'Vertices'));
  return paintPath(tracePolygon(vertices), readShapePaint(annotation));
}

/** Only a link that declares a border has one. */
export function drawLinkBorder({ dictionary, rect }: Annotation): PDFOperator[] {
  return drawBorder(rect, readBorder(dictionary, 0), readOutlineColor(dictionary));
}

/** Returns the rectangle without /RD, the room that it leaves for a callout or a border effect. */
export function getInnerBox({ dictionary, rect }: Annotation): Box {
  const [left = 0, bottom = 0, right = 0, top = 0] = getNumbers(dictionary, 'RD');
  const width = rect.width - left - right;
  const height = rect.height - bottom - top;
  return width > 0 && height > 0 ? { x: rect.x + left, y: rect.y + bottom, width, height } : rect;
}

function getOutlineBox(annotation: Annotation): Box {
  return insetBox(getInnerBox(annotation), readBorder(annotation.dictionary).lineWidth / 2);
}

function readShapePaint({ dictionary }: Annotation): Paint {
  const border = readBorder(dictionary);
  return {
    ...border,
    strokeColor: border.lineWidth > 0 ? readOutlineColor(dictionary) : undefined,
    fillColor: getColor(dictionary, 'IC'),
  };
}

/** An empty /C is transparent, and a missing one is black. */
function readOutlineColor(dictionary: PDFDict): Color | undefined {
  return getEntry(dictionary, 'C') ? getColor(dictionary, 'C') : BLACK;
}
