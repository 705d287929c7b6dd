import type { Rotation } from '@/core/geometry';
import type { Box } from '../annotations/dictionaryValues';

/** The operands of the `cm` operator. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/** Returns the matrix that turns `source` clockwise by `rotation` and scales it onto `target`. */
export function getPlacementMatrix(source: Box, rotation: Rotation, target: Box): Matrix {
  const [a, b, c, d, e, f] = getUnitSquareMatrix(rotation, target);
  const [x, y] = [source.x / source.width, source.y / source.height];
  return [
    a / source.width,
    b / source.width,
    c / source.height,
    d / source.height,
    e - a * x - c * y,
    f - b * x - d * y,
  ];
}

function getUnitSquareMatrix(rotation: Rotation, { x, y, width, height }: Box): Matrix {
  switch (rotation) {
    case 0:
      return [width, 0, 0, height, x, y];
    case 90:
      return [0, -height, width, 0, x, y + height];
    case 180:
      return [-width, 0, 0, -height, x + width, y + height];
    case 270:
      return [0, height, -width, 0, x + width, y];
  }
}
