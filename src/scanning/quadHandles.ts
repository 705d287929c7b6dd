// These functions also run on the UI thread. A worklet captures the functions that it calls when
// it is defined, so each one is declared before its callers and calls only other worklets.
import type { Point, Size } from '@/core/geometry';
import type { Quad } from './pageEdit';

/** Edge `index` runs from corner `index` to the next corner clockwise. */
export interface QuadHandle {
  type: 'corner' | 'edge';
  index: number;
}

export const QUAD_HANDLES = (['corner', 'edge'] as const).flatMap(type =>
  [0, 1, 2, 3].map((index): QuadHandle => ({ type, index })),
);

/** The least distance from a corner to the line of an opposite edge, as a share of the image. */
const MIN_CORNER_CLEARANCE = 0.04;
const BISECTION_STEP_COUNT = 10;

function getCorner(quad: Quad, index: number): Point {
  'worklet';
  return quad[(index + 4) % 4];
}

function subtractPoints(first: Point, second: Point): Point {
  'worklet';
  return { x: first.x - second.x, y: first.y - second.y };
}

function getCrossProduct(first: Point, second: Point): number {
  'worklet';
  return first.x * second.y - first.y * second.x;
}

function translateInsideImage(point: Point, offset: Point, scale: number): Point {
  'worklet';
  return {
    x: Math.min(Math.max(point.x + offset.x * scale, 0), 1),
    y: Math.min(Math.max(point.y + offset.y * scale, 0), 1),
  };
}

/** True if `quad` is clockwise and convex, and no corner is close to collapsing. */
export function isQuadConvex(quad: Quad): boolean {
  'worklet';
  return quad.every((start, index) => {
    const edge = subtractPoints(getCorner(quad, index + 1), start);
    const minCrossProduct = MIN_CORNER_CLEARANCE * Math.hypot(edge.x, edge.y);
    return [getCorner(quad, index + 2), getCorner(quad, index + 3)].every(
      corner => getCrossProduct(edge, subtractPoints(corner, start)) > minCrossProduct,
    );
  });
}

export function getHandlePoint(quad: Quad, handle: QuadHandle): Point {
  'worklet';
  const start = getCorner(quad, handle.index);
  if (handle.type === 'corner') return start;
  const end = getCorner(quad, handle.index + 1);
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

/** Returns the handle nearest to `touch` within `maxDistance`, in the units of `imageSize`. */
export function findNearestHandle(
  quad: Quad,
  imageSize: Size,
  touch: Point,
  maxDistance: number,
): QuadHandle | undefined {
  'worklet';
  const distances = QUAD_HANDLES.map(handle => {
    const { x, y } = getHandlePoint(quad, handle);
    return Math.hypot(x * imageSize.width - touch.x, y * imageSize.height - touch.y);
  });
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? QUAD_HANDLES[distances.indexOf(minDistance)] : undefined;
}

/** An edge stays parallel to itself, and its corners slide along the two adjacent edges. */
function translateHandle(quad: Quad, handle: QuadHandle, offset: Point, scale: number): Quad {
  'worklet';
  const { type, index } = handle;
  const result: Quad = [quad[0], quad[1], quad[2], quad[3]];
  if (type === 'corner') {
    result[index] = translateInsideImage(quad[index], offset, scale);
    return result;
  }
  const edge = subtractPoints(getCorner(quad, index + 1), quad[index]);
  const slideCorner = (corner: Point, neighbor: Point): Point => {
    const direction = subtractPoints(neighbor, corner);
    const distance = getCrossProduct(edge, offset) / getCrossProduct(edge, direction);
    return translateInsideImage(corner, direction, distance * scale);
  };
  result[index] = slideCorner(quad[index], getCorner(quad, index - 1));
  result[(index + 1) % 4] = slideCorner(getCorner(quad, index + 1), getCorner(quad, index + 2));
  return result;
}

/** Moves `handle` by as much of `offset` as keeps the quad convex and inside the image. */
export function moveHandle(quad: Quad, handle: QuadHandle, offset: Point): Quad {
  'worklet';
  const target = translateHandle(quad, handle, offset, 1);
  if (isQuadConvex(target)) return target;

  let result = quad;
  let scale = 0;
  for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
    const candidateScale = scale + 1 / 2 ** step;
    const candidate = translateHandle(quad, handle, offset, candidateScale);
    if (isQuadConvex(candidate)) {
      result = candidate;
      scale = candidateScale;
    }
  }
  return result;
}
