import { rotateSize, type Rect, type Size } from '@/core/geometry';
import {
  getBoundingBox,
  getDistance,
  getRectCorners,
  getVertex,
  isConvexClockwise,
  mapCorners,
  scaleCorners,
  type Quadrilateral,
} from '@/core/polygon';
import type { PageEdit } from '../pageEdit';
import { estimatePageShape } from './estimatePageShape';

/** The part of a photo that becomes the page, in the photo's pixels. */
export interface PageRegion {
  /** Whole pixels that contain `corners`. */
  bounds: Rect;
  /** The points that become the page's corners, clockwise from its top left after rotation. */
  corners: Quadrilateral;
  /** The size of the rotated page at the photo's resolution. */
  size: Size;
}

/** Resolves the crop or warp and the rotation of `edit`. A quad that is not convex is cropped. */
export function getPageRegion(edit: PageEdit, imageSize: Size): PageRegion {
  const quadCorners = scaleCorners(edit.quad, imageSize);
  const bounds = roundRect(getBoundingBox(quadCorners));
  const isWarped = edit.perspectiveCorrection && isConvexClockwise(quadCorners);
  const corners = isWarped ? quadCorners : getRectCorners(bounds);
  const size = isWarped ? getStraightenedSize(corners, imageSize) : bounds;
  return {
    bounds,
    corners: mapCorners(corners, (_, index) => getVertex(corners, index - edit.rotation / 90)),
    size: rotateSize(size, edit.rotation),
  };
}

function roundRect(rect: Rect): Rect {
  const x = Math.round(rect.x);
  const y = Math.round(rect.y);
  return {
    x,
    y,
    width: Math.max(1, Math.round(rect.x + rect.width) - x),
    height: Math.max(1, Math.round(rect.y + rect.height) - y),
  };
}

/** The smallest size of the page's true aspect ratio that shrinks no side of the quad. */
function getStraightenedSize(corners: Quadrilateral, imageSize: Size): Size {
  const [top, right, bottom, left] = corners.map((start, index) =>
    getDistance(start, getVertex(corners, index + 1)),
  );
  const { aspectRatio } = estimatePageShape(corners, imageSize);
  const width = Math.max(top, bottom, left * aspectRatio, right * aspectRatio);
  return { width, height: width / aspectRatio };
}
