import type { Side } from './findCandidates';
import { getHueDistance, saturateValue, type Color } from './pixels';
import { getRangeMean, type Flank, type RunningSums } from './traceLine';

const CORNER_SAMPLE_COUNT = 4;
const OVERSHOOT_SAMPLE_COUNT = 7;
/** In gray levels: the differences that count half. */
const HALF_BRIGHTNESS_STEP = 10;
const HALF_HUE_STEP = 13;

/** Each measure is from 0 to 1, except `brightnessStep`, which is from -1. */
export interface SideMeasures {
  /** How much of the side is an edge between two colours. */
  edgeContrast: number;
  /** Whether the edge reaches the corners. */
  cornerSupport: number;
  /** Whether the edge goes on past the corners, as the edge of a desk or a fold does. */
  overshoot: number;
  /** From outside to inside. */
  brightnessStep: number;
  hueStep: number;
  /** Print just inside the side, where a page has a margin. */
  marginInk: number;
  /** Print just outside the side, which a crop would cut off. */
  outsideInk: number;
  outsideColor: Color;
}

export function measureSide({ trace, startIndex, endIndex }: Side): SideMeasures {
  const direction = Math.sign(endIndex - startIndex);
  // The inside of a clockwise quadrilateral is on the right of each side.
  const [inside, outside] = direction > 0 ? [trace.right, trace.left] : [trace.left, trace.right];
  const getColor = ({ red, green, blue }: Flank): Color => [
    getRangeMean(red, startIndex, endIndex),
    getRangeMean(green, startIndex, endIndex),
    getRangeMean(blue, startIndex, endIndex),
  ];
  /** Takes the samples from `near` to `far` inwards of both corners. Negative is outwards. */
  const getCornerMean = (sums: RunningSums, near: number, far: number): number =>
    (getRangeMean(sums, startIndex + direction * near, startIndex + direction * far) +
      getRangeMean(sums, endIndex - direction * near, endIndex - direction * far)) /
    2;
  const insideColor = getColor(inside);
  const outsideColor = getColor(outside);
  return {
    edgeContrast: getRangeMean(trace.contrast, startIndex, endIndex),
    cornerSupport: getCornerMean(trace.support, 0, CORNER_SAMPLE_COUNT),
    overshoot: getCornerMean(trace.contrast, -1, -OVERSHOOT_SAMPLE_COUNT),
    brightnessStep: saturateValue(insideColor[1] - outsideColor[1], HALF_BRIGHTNESS_STEP),
    hueStep: saturateValue(getHueDistance(insideColor, outsideColor), HALF_HUE_STEP),
    marginInk: getRangeMean(inside.ink, startIndex, endIndex),
    outsideInk: getRangeMean(outside.ink, startIndex, endIndex),
    outsideColor,
  };
}
