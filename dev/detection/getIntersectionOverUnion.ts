import type { Point } from '@/core/geometry';
import { getCrossProduct, getPolygonArea, getVertex, interpolatePoint } from '@/core/polygon';

/** Returns the area that two convex clockwise polygons share, divided by the area they cover. */
export function getIntersectionOverUnion(first: Point[], second: Point[]): number {
  const intersection = second.reduce(
    (polygon, start, index) => clipPolygon(polygon, start, getVertex(second, index + 1)),
    first,
  );
  const sharedArea = getPolygonArea(intersection);
  return sharedArea / (getPolygonArea(first) + getPolygonArea(second) - sharedArea);
}

/** Keeps the part of `polygon` on the right of the line from `start` to `end`. */
function clipPolygon(polygon: Point[], start: Point, end: Point): Point[] {
  return polygon.flatMap((point, index) => {
    const next = getVertex(polygon, index + 1);
    const distance = getCrossProduct(start, end, point);
    const nextDistance = getCrossProduct(start, end, next);
    const keptPoints = distance >= 0 ? [point] : [];
    if (distance * nextDistance >= 0) return keptPoints;
    return [...keptPoints, interpolatePoint(point, next, distance / (distance - nextDistance))];
  });
}
