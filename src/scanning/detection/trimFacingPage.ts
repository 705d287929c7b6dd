import type { Point, Size } from '@/core/geometry';
import { getVertex, mapCorners, type Quadrilateral } from '@/core/polygon';
import type { RgbaImage } from '@/imaging/resampling';
import { estimatePageShape } from '../rendering/estimatePageShape';
import { findBinding } from './findBinding';

const MAX_FRAME_DISTANCE_PX = 6;
/** Width divided by the length of the binding. A4 and A5 have 0.71, and US Letter has 0.77. */
const MIN_PAGE_ASPECT_RATIO = 0.55;
const MAX_PAGE_ASPECT_RATIO = 0.9;
/** The page's corners are within 3.5° of a right angle. */
const MAX_CORNER_COSINE = 0.06;

/**
 * The top and bottom edges of an open book or notebook run on into the facing page. If that page
 * leaves the photo, this ends `corners` at the binding. Two whole pages stay together. The result is
 * clockwise, but can start at any corner.
 */
export function trimFacingPage(image: RgbaImage, corners: Quadrilateral): Quadrilateral {
  // Each side takes its turn as the right side.
  const rotations = corners.map((_, index) => rotateCorners(corners, index));
  const spread = rotations.find(rotation => isOnlyRightSideOnFrame(rotation, image));
  const binding = spread && findBinding(image, spread);
  if (!binding) return corners;
  const page: Quadrilateral = [spread[0], binding.top, binding.bottom, spread[3]];
  return hasPageShape(page, image) ? page : corners;
}

function rotateCorners(corners: Quadrilateral, firstIndex: number): Quadrilateral {
  return mapCorners(corners, (_, index) => getVertex(corners, firstIndex + index));
}

/** A cable or a pen across a sheet is also a dark band, but it seldom leaves a page's shape. */
function hasPageShape(corners: Quadrilateral, size: Size): boolean {
  const { aspectRatio, cornerCosine } = estimatePageShape(corners, size);
  return (
    aspectRatio > MIN_PAGE_ASPECT_RATIO &&
    aspectRatio < MAX_PAGE_ASPECT_RATIO &&
    Math.abs(cornerCosine) < MAX_CORNER_COSINE
  );
}

/** If the top or bottom margin is out of the photo too, a column of print resembles a binding. */
function isOnlyRightSideOnFrame(corners: Quadrilateral, size: Size): boolean {
  const [top, right, bottom] = corners.map((start, index) =>
    isOnFrame(start, getVertex(corners, index + 1), size),
  );
  return right && !top && !bottom;
}

function isOnFrame(start: Point, end: Point, { width, height }: Size): boolean {
  const distances = [
    Math.max(start.x, end.x),
    Math.max(start.y, end.y),
    width - Math.min(start.x, end.x),
    height - Math.min(start.y, end.y),
  ];
  return Math.min(...distances) < MAX_FRAME_DISTANCE_PX;
}
