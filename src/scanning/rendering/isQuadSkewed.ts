import { getVertex, scaleCorners } from '@/core/polygon';
import type { PixelSize } from '@/services/ImageResizer';
import type { Quad } from '../pageEdit';

/** Below this angle, a bounding-box crop looks straight. */
const MAX_STRAIGHT_ANGLE_RAD = (2 * Math.PI) / 180;

/** Whether a side of `quad` is visibly neither horizontal nor vertical, so Straighten would help. */
export function isQuadSkewed(quad: Quad, imageSize: PixelSize): boolean {
  const corners = scaleCorners(quad, { width: imageSize.widthPx, height: imageSize.heightPx });
  return corners.some((start, index) => {
    const end = getVertex(corners, index + 1);
    const angle = Math.atan2(Math.abs(end.y - start.y), Math.abs(end.x - start.x));
    return Math.min(angle, Math.PI / 2 - angle) > MAX_STRAIGHT_ANGLE_RAD;
  });
}
