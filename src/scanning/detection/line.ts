import type { Point } from '@/core/geometry';

/**
 * The line through (x, y) along a unit vector. A position on it is the signed distance from that
 * point. Its right side is the one on the right when moving along the vector on screen.
 */
export interface Line extends Point {
  directionX: number;
  directionY: number;
}

export interface WeightedPoint extends Point {
  weight: number;
}

export function createLine(start: Point, end: Point): Line {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  return {
    x: start.x,
    y: start.y,
    directionX: (end.x - start.x) / length,
    directionY: (end.y - start.y) / length,
  };
}

/** Returns the point at `position` along `line`, moved by `offset` to its right side. */
export function getLinePoint(line: Line, position: number, offset = 0): Point {
  return {
    x: line.x + position * line.directionX - offset * line.directionY,
    y: line.y + position * line.directionY + offset * line.directionX,
  };
}

/** Returns the distance of `point` from `line`, positive on its right side. */
export function getLineOffset(line: Line, point: Point): number {
  return (point.y - line.y) * line.directionX - (point.x - line.x) * line.directionY;
}

/** Returns the sine of the clockwise angle from `line` to `other`. */
export function getAngleSine(line: Line, other: Line): number {
  return line.directionX * other.directionY - line.directionY * other.directionX;
}

/** Returns the position on `line` at which `other` crosses it. Not finite for parallel lines. */
export function getCrossingPosition(line: Line, other: Line): number {
  const distance = (other.x - line.x) * other.directionY - (other.y - line.y) * other.directionX;
  return distance / getAngleSine(line, other);
}

/** Returns the positions between which `line` is inside an image of this size. */
export function clipLine(line: Line, width: number, height: number): [number, number] {
  const [startX, endX] = clipAxis(line.x, line.directionX, width);
  const [startY, endY] = clipAxis(line.y, line.directionY, height);
  return [Math.max(startX, startY), Math.min(endX, endY)];
}

function clipAxis(origin: number, direction: number, size: number): [number, number] {
  if (direction === 0) return [-Infinity, Infinity];
  const first = -origin / direction;
  const second = (size - origin) / direction;
  return first < second ? [first, second] : [second, first];
}

/** Fits a line to `points` by weighted total least squares. */
export function fitLine(points: WeightedPoint[]): Line {
  let total = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (const { x, y, weight } of points) {
    total += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
  }
  const x = sumX / total;
  const y = sumY / total;
  const angle = Math.atan2(2 * (sumXY - x * sumY), sumXX - x * sumX - (sumYY - y * sumY)) / 2;
  return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}
