import {
  adjustDimsForRotation,
  appendBezierCurve,
  clip,
  closePath,
  endPath,
  fill,
  fillAndStroke,
  lineTo,
  moveTo,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  reduceRotation,
  rotateInPlace,
  rotateRadians,
  setDashPattern,
  setFillingColor,
  setLineWidth,
  setStrokingColor,
  stroke,
  translate,
  type Color,
  type PDFOperator,
} from '@cantoo/pdf-lib';
import type { Point } from '@/core/geometry';
import { getDistance } from '@/core/polygon';
import type { Box } from './dictionaryValues';

export interface Paint {
  fillColor?: Color;
  strokeColor?: Color;
  lineWidth?: number;
  dashPattern?: number[];
}

/** The distance of a Bézier control point from its end point, for a quarter of a unit circle. */
const CIRCLE_CONTROL_DISTANCE = 0.5523;

export function isolateGraphicsState(operators: PDFOperator[]): PDFOperator[] {
  return [pushGraphicsState(), ...operators, popGraphicsState()];
}

export function paintPath(path: PDFOperator[], paint: Paint): PDFOperator[] {
  const { fillColor, strokeColor, lineWidth = 1, dashPattern = [] } = paint;
  if (path.length === 0 || (!fillColor && !strokeColor)) return [];
  const fillState = fillColor ? [setFillingColor(fillColor)] : [];
  if (!strokeColor) return isolateGraphicsState([...fillState, ...path, fill()]);
  return isolateGraphicsState([
    ...fillState,
    setStrokingColor(strokeColor),
    setLineWidth(lineWidth),
    setDashPattern(dashPattern, 0),
    ...path,
    fillColor ? fillAndStroke() : stroke(),
  ]);
}

export function insetBox({ x, y, width, height }: Box, inset: number): Box {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

export function traceBox({ x, y, width, height }: Box): PDFOperator[] {
  return [rectangle(x, y, width, height)];
}

export function tracePolyline(points: Point[]): PDFOperator[] {
  return points.map(({ x, y }, index) => (index === 0 ? moveTo(x, y) : lineTo(x, y)));
}

export function tracePolygon(points: Point[]): PDFOperator[] {
  return points.length > 0 ? [...tracePolyline(points), closePath()] : [];
}

export function traceEllipse({ x, y, width, height }: Box): PDFOperator[] {
  const [right, top] = [x + width, y + height];
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  const offsetX = (width / 2) * CIRCLE_CONTROL_DISTANCE;
  const offsetY = (height / 2) * CIRCLE_CONTROL_DISTANCE;
  return [
    moveTo(right, centerY),
    appendBezierCurve(right, centerY + offsetY, centerX + offsetX, top, centerX, top),
    appendBezierCurve(centerX - offsetX, top, x, centerY + offsetY, x, centerY),
    appendBezierCurve(x, centerY - offsetY, centerX - offsetX, y, centerX, y),
    appendBezierCurve(centerX + offsetX, y, right, centerY - offsetY, right, centerY),
    closePath(),
  ];
}

/** Runs `draw` in a box at the origin, then turns it anticlockwise and moves it into `rect`. */
export function drawRotatedInBox(
  rect: Box,
  degrees: number,
  draw: (box: Box) => PDFOperator[],
): PDFOperator[] {
  const rotation = reduceRotation(((degrees % 360) + 360) % 360);
  const box = { x: 0, y: 0, ...adjustDimsForRotation(rect, rotation) };
  const operators = draw(box);
  if (operators.length === 0) return [];
  return isolateGraphicsState([
    translate(rect.x, rect.y),
    ...rotateInPlace({ ...rect, rotation }),
    ...traceBox(box),
    clip(),
    endPath(),
    ...operators,
  ]);
}

/** Runs `draw` with the origin at `start` and the x axis towards `end`. */
export function drawAlongSegment(
  start: Point,
  end: Point,
  draw: (length: number) => PDFOperator[],
): PDFOperator[] {
  return isolateGraphicsState([
    translate(start.x, start.y),
    rotateRadians(Math.atan2(end.y - start.y, end.x - start.x)),
    ...draw(getDistance(start, end)),
  ]);
}
