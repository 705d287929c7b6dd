import type { Point } from '@/core/geometry';
import type { EdgeMap, EdgePoint } from './findEdgePoints';

/** Shorter runs are texture. */
const MIN_POINT_COUNT = 8;
/** A point joins a segment if its normal is within this angle of the segment's mean normal. */
const MIN_ALIGNMENT_COSINE = Math.cos(Math.PI / 8);
const MAX_GAP_PX = 3;
/** Where the next point can be, across the edge, nearest first. */
const SIDEWAYS_OFFSETS_PX = [0, -1, 1];

/** Groups the edge points into unbroken runs of one direction. */
export function findSegments(edges: EdgeMap): EdgePoint[][] {
  const isUsed = new Uint8Array(edges.points.length);
  const segments: EdgePoint[][] = [];
  edges.points.forEach((seed, index) => {
    if (isUsed[index]) return;
    isUsed[index] = 1;
    const segment = growSegment(edges, seed, isUsed);
    if (segment.length >= MIN_POINT_COUNT) segments.push(segment);
  });
  return segments;
}

/** Follows the edge from `seed` in both directions, and marks the points that it takes. */
function growSegment(edges: EdgeMap, seed: EdgePoint, isUsed: Uint8Array): EdgePoint[] {
  const segment = [seed];
  const normal = { x: seed.normalX, y: seed.normalY };
  for (const direction of [1, -1]) {
    let index = findNextPoint(edges, seed, normal, direction, isUsed);
    while (index >= 0) {
      const point = edges.points[index];
      isUsed[index] = 1;
      segment.push(point);
      updateMeanNormal(normal, point, segment.length);
      index = findNextPoint(edges, point, normal, direction, isUsed);
    }
  }
  return segment;
}

/** Moves the unit vector `normal` towards that of the newest of `pointCount` points. */
function updateMeanNormal(
  normal: Point,
  { normalX, normalY }: EdgePoint,
  pointCount: number,
): void {
  const sign = normalX * normal.x + normalY * normal.y > 0 ? 1 : -1;
  const x = normal.x + (sign * normalX) / pointCount;
  const y = normal.y + (sign * normalY) / pointCount;
  const length = Math.sqrt(x * x + y * y);
  normal.x = x / length;
  normal.y = y / length;
}

/** Returns the index of the nearest unused point ahead of `point` that is aligned, or -1. */
function findNextPoint(
  { width, points, pointIndexes }: EdgeMap,
  point: EdgePoint,
  normal: Point,
  direction: number,
  isUsed: Uint8Array,
): number {
  const isHorizontal = normal.y * normal.y > 0.5;
  const stride = isHorizontal ? width : 1;
  const step = direction / Math.abs(isHorizontal ? normal.y : normal.x);
  for (let distance = 1; distance <= 1 + MAX_GAP_PX; distance++) {
    const x = (point.x - distance * step * normal.y) | 0;
    const y = (point.y + distance * step * normal.x) | 0;
    if (x < 0 || x >= width) break;
    for (let side = 0; side < SIDEWAYS_OFFSETS_PX.length; side++) {
      const index = pointIndexes[y * width + x + SIDEWAYS_OFFSETS_PX[side] * stride] ?? -1;
      if (index < 0 || isUsed[index]) continue;
      const alignment = points[index].normalX * normal.x + points[index].normalY * normal.y;
      if (alignment > MIN_ALIGNMENT_COSINE || alignment < -MIN_ALIGNMENT_COSINE) return index;
    }
  }
  return -1;
}
