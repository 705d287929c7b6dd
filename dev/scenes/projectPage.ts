import type { Point, Rect, Size } from '@/core/geometry';
import { getRectCorners, getVertex, mapCorners, type Quadrilateral } from '@/core/polygon';

export interface PagePose {
  /** Width divided by height. */
  aspectRatio: number;
  /** The page's height in the photo if it faced the camera. */
  heightPx: number;
  center: Point;
  /** Around the optical axis, then around the photo's x axis, then around its y axis. */
  rollDegrees: number;
  pitchDegrees: number;
  yawDegrees: number;
  focalLengthPx: number;
  /** How far the middle of the page rises, as a fraction of its height. */
  curl: number;
}

/** Maps a point of the page, normalised to 0..1, to the photo. */
export type Projection = (point: Point) => Point;

export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };

function rotatePair(first: number, second: number, degrees: number): [number, number] {
  const angle = (degrees * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** A pinhole camera whose optical axis is at the centre of a photo of `imageSize`. */
export function createProjection(pose: PagePose, { width, height }: Size): Projection {
  return point => {
    const [rolledX, rolledY] = rotatePair(
      (point.x - 0.5) * pose.heightPx * pose.aspectRatio,
      (point.y - 0.5) * pose.heightPx,
      pose.rollDegrees,
    );
    const rise = pose.curl * pose.heightPx * Math.sin(Math.PI * point.x);
    const [y, pitchedZ] = rotatePair(rolledY, -rise, -pose.pitchDegrees);
    const [x, z] = rotatePair(rolledX, pitchedZ, pose.yawDegrees);
    const scale = pose.focalLengthPx / (pose.focalLengthPx + z);
    return {
      x: width / 2 + (x + pose.center.x - width / 2) * scale,
      y: height / 2 + (y + pose.center.y - height / 2) * scale,
    };
  };
}

export function projectCorners(project: Projection): Quadrilateral {
  return mapCorners(getRectCorners(UNIT_RECT), project);
}

/** Returns an SVG polygon for a rectangle of the page. A long side follows the page's curl. */
export function drawPageRect(project: Projection, rect: Rect, attributes: string): string {
  const corners = getRectCorners(rect);
  const stepCount = Math.ceil(8 * rect.width);
  const points = corners.flatMap((start, index) => {
    const end = getVertex(corners, index + 1);
    return Array.from({ length: stepCount }, (_, step) => {
      const { x, y } = project({
        x: start.x + ((end.x - start.x) * step) / stepCount,
        y: start.y + ((end.y - start.y) * step) / stepCount,
      });
      return `${x.toFixed(1)},${y.toFixed(1)}`;
    });
  });
  return `<polygon points="${points.join(' ')}" ${attributes}/>`;
}
