import type { Point, Rotation } from '@/core/geometry';
import type { Quad } from './pageEdit';

/** Returns `quad` as it lies in the image turned by `rotation`, again from the top left. */
export function rotateQuad(quad: Quad, rotation: Rotation): Quad {
  return applyQuarterTurns(quad, rotation / 90);
}

/** The inverse of `rotateQuad`. */
export function unrotateQuad(quad: Quad, rotation: Rotation): Quad {
  return applyQuarterTurns(quad, (4 - rotation / 90) % 4);
}

function applyQuarterTurns(quad: Quad, turnCount: number): Quad {
  if (turnCount === 0) return quad;
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const turnPoint = ({ x, y }: Point): Point => ({ x: 1 - y, y: x });
  return applyQuarterTurns(
    [turnPoint(bottomLeft), turnPoint(topLeft), turnPoint(topRight), turnPoint(bottomRight)],
    turnCount - 1,
  );
}
