import type { Size } from '@/core/geometry';
import { getCrossProduct, type Quadrilateral } from '@/core/polygon';

/** A 3 × 3 perspective matrix in row-major order, as Skia takes it. */
export type Homography = number[];

/** Maps a rectangle of `size` at the origin to `corners` (Heckbert's square-to-quad solution). */
export function getRectToQuadHomography(size: Size, corners: Quadrilateral): Homography {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const oppositeTriangle = getCrossProduct(topRight, bottomRight, bottomLeft);
  // A corner's weight is its distance from the camera, relative to that of the top left corner.
  const rightWeight = getCrossProduct(bottomRight, bottomLeft, topLeft) / oppositeTriangle;
  const bottomWeight = getCrossProduct(topLeft, topRight, bottomRight) / oppositeTriangle;
  return [
    (rightWeight * topRight.x - topLeft.x) / size.width,
    (bottomWeight * bottomLeft.x - topLeft.x) / size.height,
    topLeft.x,
    (rightWeight * topRight.y - topLeft.y) / size.width,
    (bottomWeight * bottomLeft.y - topLeft.y) / size.height,
    topLeft.y,
    (rightWeight - 1) / size.width,
    (bottomWeight - 1) / size.height,
    1,
  ];
}

/** Maps `corners` to a rectangle of `size` at the origin. */
export function getQuadToRectHomography(corners: Quadrilateral, size: Size): Homography {
  const [a, b, c, d, e, f, g, h, i] = getRectToQuadHomography(size, corners);
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map(value => value / determinant);
}
