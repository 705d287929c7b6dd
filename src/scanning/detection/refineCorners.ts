import type { Point } from '@/core/geometry';
import { getDistance, getVertex, mapCorners, type Quadrilateral } from '@/core/polygon';
import type { RgbaImage } from '@/imaging/resampling';
import { createLine, getCrossingPosition, getLinePoint, type Line } from './line';
import { getPixelDistance, getPixelOffset, saturateValue } from './pixels';

const SAMPLE_COUNT = 32;
/** How far each end of a side can move. */
const SEARCH_RADIUS_PX = 6;
const OFFSET_COUNT = 2 * SEARCH_RADIUS_PX + 1;
/** The colour difference, in gray levels, that counts half. */
const HALF_CONTRAST = 30;

/** Moves each side of `corners` onto the strongest straight edge close to it in `image`. */
export function refineCorners(image: RgbaImage, corners: Quadrilateral): Quadrilateral {
  const lines = corners.map((start, index) =>
    refineSide(image, start, getVertex(corners, index + 1)),
  );
  return mapCorners(corners, (_, index) => {
    const previousLine = lines[(index + 3) % 4];
    return getLinePoint(lines[index], getCrossingPosition(lines[index], previousLine));
  });
}

function refineSide(image: RgbaImage, start: Point, end: Point): Line {
  const line = createLine(start, end);
  const length = getDistance(start, end);
  const profiles = Array.from({ length: SAMPLE_COUNT }, (_, sample) =>
    measureProfile(image, line, (length * (sample + 0.5)) / SAMPLE_COUNT),
  );
  // Only a stronger edge moves the side, so a side along the image's frame stays there.
  let best = { startOffset: 0, endOffset: 0, strength: sumProfiles(profiles, 0, 0) };
  for (let startOffset = -SEARCH_RADIUS_PX; startOffset <= SEARCH_RADIUS_PX; startOffset++) {
    for (let endOffset = -SEARCH_RADIUS_PX; endOffset <= SEARCH_RADIUS_PX; endOffset++) {
      const strength = sumProfiles(profiles, startOffset, endOffset);
      if (strength > best.strength) best = { startOffset, endOffset, strength };
    }
  }
  return createLine(
    getLinePoint(line, 0, best.startOffset),
    getLinePoint(line, length, best.endOffset),
  );
}

/** Returns the edge strength, 0 to 1, at each offset across `line` at `position`. */
function measureProfile(image: RgbaImage, line: Line, position: number): number[] {
  const { data } = image;
  const pixels = Array.from({ length: OFFSET_COUNT + 2 }, (_, index) => {
    const { x, y } = getLinePoint(line, position, index - SEARCH_RADIUS_PX - 1);
    return getPixelOffset(image, x, y);
  });
  return pixels
    .slice(2)
    .map((pixel, index) =>
      saturateValue(getPixelDistance(data, pixels[index], pixel), HALF_CONTRAST),
    );
}

function sumProfiles(profiles: number[][], startOffset: number, endOffset: number): number {
  const slope = (endOffset - startOffset) / SAMPLE_COUNT;
  let sum = 0;
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    sum += profiles[sample][(SEARCH_RADIUS_PX + startOffset + slope * (sample + 0.5) + 0.5) | 0];
  }
  return sum;
}
