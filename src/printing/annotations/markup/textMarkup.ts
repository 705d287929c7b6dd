import { appendBezierCurve, lineTo, moveTo, rgb, scale, type PDFOperator } from '@cantoo/pdf-lib';
import type { Point, Size } from '@/core/geometry';
import { getCrossProduct, getDistance, getRectCorners } from '@/core/polygon';
import type { Annotation } from '../annotation';
import { BLACK } from '../border';
import { getColor, getEntry, listPoints } from '../dictionaryValues';
import { drawAlongSegment, paintPath, tracePolyline } from '../paths';

const DEFAULT_HIGHLIGHT_COLOR = rgb(1, 1, 0);

/** As fractions of the height of the marked text. */
const HIGHLIGHT_BULGE_RATIO = 1 / 4;
const SQUIGGLE_HEIGHT_RATIO = 1 / 6;

const SQUIGGLE_STEP_PT = 2;
const MAX_SQUIGGLE_STEP_COUNT = 2000;

export function drawHighlight(annotation: Annotation): PDFOperator[] {
  const fillColor = getColor(annotation.dictionary, 'C') ?? DEFAULT_HIGHLIGHT_COLOR;
  return drawOnEachQuad(annotation, ({ width, height }) => {
    const bulge = height * HIGHLIGHT_BULGE_RATIO;
    const outline = [
      moveTo(0, 0),
      appendBezierCurve(-bulge, bulge, -bulge, height - bulge, 0, height),
      lineTo(width, height),
      appendBezierCurve(width + bulge, height - bulge, width + bulge, bulge, width, 0),
    ];
    return paintPath(outline, { fillColor });
  });
}

export function drawUnderline(annotation: Annotation): PDFOperator[] {
  return strokeEachQuad(annotation, ({ width }) => [0, width].map(x => ({ x, y: 0 })));
}

export function drawStrikeOut(annotation: Annotation): PDFOperator[] {
  return strokeEachQuad(annotation, ({ width, height }) =>
    [0, width].map(x => ({ x, y: height / 2 })),
  );
}

export function drawSquiggly(annotation: Annotation): PDFOperator[] {
  return strokeEachQuad(annotation, ({ width, height }) => {
    const stepCount = Math.min(Math.ceil(width / SQUIGGLE_STEP_PT), MAX_SQUIGGLE_STEP_COUNT);
    return Array.from({ length: stepCount + 1 }, (_, index) => ({
      x: index * SQUIGGLE_STEP_PT,
      y: index % 2 === 0 ? height * SQUIGGLE_HEIGHT_RATIO : 0,
    }));
  });
}

function strokeEachQuad(
  annotation: Annotation,
  listVertices: (size: Size) => Point[],
): PDFOperator[] {
  const strokeColor = getColor(annotation.dictionary, 'C') ?? BLACK;
  return drawOnEachQuad(annotation, size =>
    paintPath(tracePolyline(listVertices(size)), { strokeColor }),
  );
}

/** Runs `draw` for each marked run of text, with the origin at its bottom left and x along it. */
function drawOnEachQuad(
  { dictionary, rect }: Annotation,
  draw: (size: Size) => PDFOperator[],
): PDFOperator[] {
  const quadPoints = listPoints(getEntry(dictionary, 'QuadPoints'));
  const points = quadPoints.length >= 4 ? quadPoints : getRectCorners(rect);
  return Array.from({ length: Math.floor(points.length / 4) }, (_, index) => {
    const [bottomLeft, bottomRight, topLeft] = orderCorners(points.slice(4 * index, 4 * index + 4));
    const height = getDistance(bottomLeft, topLeft);
    // The top is on the right of the bottom edge in mirrored text and in some writers' output.
    const isMirrored = getCrossProduct(bottomLeft, bottomRight, topLeft) < 0;
    return drawAlongSegment(bottomLeft, bottomRight, width => [
      scale(1, isMirrored ? -1 : 1),
      ...draw({ width, height }),
    ]);
  }).flat();
}

/**
 * Returns the bottom left, bottom right and top left. ISO 32000 lists the corners anticlockwise
 * from the bottom left, but Acrobat and most writers list the top edge and then the bottom edge.
 */
function orderCorners([first, second, third, fourth]: Point[]): Point[] {
  const isAnticlockwise = getDistance(second, third) < getDistance(second, fourth);
  return isAnticlockwise ? [first, second, fourth] : [third, fourth, first];
}
