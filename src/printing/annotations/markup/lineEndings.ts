import type { PDFOperator } from '@cantoo/pdf-lib';
import type { Point } from '@/core/geometry';
import {
  drawAlongSegment,
  paintPath,
  traceBox,
  traceEllipse,
  tracePolygon,
  tracePolyline,
  type Paint,
} from '../paths';

const SIZE_PER_LINE_WIDTH = 6;
const ARROW_HALF_ANGLE_TANGENT = Math.tan(Math.PI / 6);

/** Draws the ending `style` at `tip`, on the line that leads from there to `neighbor`. */
export function drawLineEnding(
  style: string | undefined,
  [tip, neighbor]: Point[],
  paint: Paint,
): PDFOperator[] {
  if (!style || !neighbor) return [];
  return drawAlongSegment(tip, neighbor, length => {
    const size = Math.min(SIZE_PER_LINE_WIDTH * (paint.lineWidth ?? 1), length / 2);
    const fillColor = style.endsWith('OpenArrow') ? undefined : paint.fillColor;
    return paintPath(traceEnding(style, size), { ...paint, fillColor, dashPattern: [] });
  });
}

/** The tip is at the origin, and the line runs along the positive x axis. */
function traceEnding(style: string, size: number): PDFOperator[] {
  const half = size / 2;
  const box = { x: 0, y: -half, width: size, height: size };
  const listArrowVertices = (tipX: number, baseX: number): Point[] => [
    { x: baseX, y: size * ARROW_HALF_ANGLE_TANGENT },
    { x: tipX, y: 0 },
    { x: baseX, y: -size * ARROW_HALF_ANGLE_TANGENT },
  ];
  switch (style) {
    case 'OpenArrow':
      return tracePolyline(listArrowVertices(0, size));
    case 'ClosedArrow':
      return tracePolygon(listArrowVertices(0, size));
    case 'ROpenArrow':
      return tracePolyline(listArrowVertices(size, 0));
    case 'RClosedArrow':
      return tracePolygon(listArrowVertices(size, 0));
    case 'Square':
      return traceBox(box);
    case 'Circle':
      return traceEllipse(box);
    case 'Diamond':
      return tracePolygon([
        { x: 0, y: 0 },
        { x: half, y: half },
        { x: size, y: 0 },
        { x: half, y: -half },
      ]);
    case 'Butt':
      return tracePolyline([half, -half].map(y => ({ x: 0, y })));
    case 'Slash':
      return tracePolyline([half, -half].map(y => ({ x: -y * ARROW_HALF_ANGLE_TANGENT, y })));
    default:
      return [];
  }
}
