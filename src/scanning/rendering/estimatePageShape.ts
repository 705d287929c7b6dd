import { clampValue, type Size } from '@/core/geometry';
import { mapCorners, type Quadrilateral } from '@/core/polygon';
import { getRectToQuadHomography } from './homography';

/** In image diagonals. It equals 28 mm on 35 mm film; phones' main cameras have 24 to 32 mm. */
const TYPICAL_FOCAL_LENGTH = 0.66;
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 3;
/** The weight of the typical lens against the corners, which are accurate to about one degree. */
const TYPICAL_LENS_WEIGHT = 0.001;

/** The direction and length of one side of the page in camera space. */
interface SideVector {
  x: number;
  y: number;
  z: number;
}

export interface PageShape {
  /** Width divided by height. */
  aspectRatio: number;
  /** The cosine of the page's corner angle: 0 if `corners` can be a photo of a rectangle. */
  cornerCosine: number;
}

/**
 * Recovers the shape of the flat page that appears at `corners`, in pixels of a photo whose
 * optical axis is at its centre (Zhang and He's whiteboard method).
 */
export function estimatePageShape(corners: Quadrilateral, imageSize: Size): PageShape {
  const focalLengthPx = TYPICAL_FOCAL_LENGTH * Math.hypot(imageSize.width, imageSize.height);
  const cameraCorners = mapCorners(corners, ({ x, y }) => ({
    x: (x - imageSize.width / 2) / focalLengthPx,
    y: (y - imageSize.height / 2) / focalLengthPx,
  }));
  const matrix = getRectToQuadHomography({ width: 1, height: 1 }, cameraCorners);
  const top = { x: matrix[0], y: matrix[3], z: matrix[6] };
  const left = { x: matrix[1], y: matrix[4], z: matrix[7] };
  const zoom = estimateZoom(top, left);
  const width = getSideLength(top, zoom);
  const height = getSideLength(left, zoom);
  const dotProduct = top.x * left.x + top.y * left.y + zoom ** 2 * top.z * left.z;
  return { aspectRatio: width / height, cornerCosine: dotProduct / (width * height) };
}

function getSideLength(side: SideVector, zoom: number): number {
  return Math.hypot(side.x, side.y, zoom * side.z);
}

/**
 * Returns the focal length, relative to the typical one, that makes the sides perpendicular. If
 * two sides are parallel in the photo, every focal length does, so the fit is regularised to 1.
 */
function estimateZoom(top: SideVector, left: SideVector): number {
  const lengthProduct = getSideLength(top, 1) * getSideLength(left, 1);
  const planarTerm = (top.x * left.x + top.y * left.y) / lengthProduct;
  const depthTerm = (top.z * left.z) / lengthProduct;
  const squaredZoom =
    (TYPICAL_LENS_WEIGHT - planarTerm * depthTerm) / (TYPICAL_LENS_WEIGHT + depthTerm ** 2);
  return Math.sqrt(clampValue(squaredZoom, MIN_ZOOM ** 2, MAX_ZOOM ** 2));
}
