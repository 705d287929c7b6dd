import type { Point, Rect, Size } from './geometry';

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the point that is `fraction` of the way from `start` to `end`. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}

/** Positive if the path from `start` through `corner` to `end` turns clockwise on screen. */
export function getCrossProduct(start: Point, corner: Point, end: Point): number {
  return (corner.x - start.x) * (end.y - corner.y) - (corner.y - start.y) * (end.x - corner.x);
}

/** Returns the vertex at `index`, which wraps around the polygon. */
export function getVertex(polygon: readonly Point[], index: number): Point {
  return polygon[(index + polygon.length) % polygon.length];
}

export function isConvexClockwise(polygon: readonly Point[]): boolean {
  return polygon.every(
    (corner, index) =>
      getCrossProduct(getVertex(polygon, index - 1), corner, getVertex(polygon, index + 1)) > 0,
  );
}

/** Positive for a clockwise polygon. */
export function getPolygonArea(polygon: readonly Point[]): number {
  return polygon.reduce((area, start, index) => {
    const end = getVertex(polygon, index + 1);
    return area + (start.x * end.y - end.x * start.y) / 2;
  }, 0);
}

export function getBoundingBox(polygon: readonly Point[]): Rect {
  const xValues = polygon.map(point => point.x);
  const yValues = polygon.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export type Quadrilateral = [Point, Point, Point, Point];

export function mapCorners(
  corners: Quadrilateral,
  mapCorner: (corner: Point, index: number) => Point,
): Quadrilateral {
  return corners.map(mapCorner) as Quadrilateral;
}

/** Multiplies x by `size.width` and y by `size.height`: normalised corners become pixels. */
export function scaleCorners(corners: Quadrilateral, size: Size): Quadrilateral {
  return mapCorners(corners, ({ x, y }) => ({ x: x * size.width, y: y * size.height }));
}

/** Clockwise from the top left. */
export function getRectCorners({ x, y, width, height }: Rect): Quadrilateral {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}
