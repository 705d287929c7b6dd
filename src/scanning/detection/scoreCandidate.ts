import type { Size } from '@/core/geometry';
import { getPolygonArea, interpolatePoint, type Quadrilateral } from '@/core/polygon';
import { estimatePageShape } from '../rendering/estimatePageShape';
import type { Candidate } from './findCandidates';
import { getInk, type InkMap } from './inkMap';
import { measureSide, type SideMeasures } from './measureSide';
import { getColorDistance, getMean, saturateValue } from './pixels';
import type { ImageAnalysis } from './traceLine';

const INK_GRID_SIZE = 7;
const HALF_BACKGROUND_VARIATION = 35;
const MAX_USUAL_ELONGATION = 1.65;
const MIN_USUAL_AREA_FRACTION = 0.1;

/** A score is this plus the weighted sum of the terms. Above 0, the candidate is probably a page. */
const BASE_SCORE = -8.5;
const WEIGHTS = {
  meanEdgeContrast: 7,
  minEdgeContrast: 5,
  meanCornerSupport: 4.5,
  minCornerSupport: 2.5,
  meanHueStep: 3.5,
  minHueStep: 2.5,
  meanBrightnessStep: 3,
  maxOvershoot: -4.5,
  backgroundVariation: -6,

  inkInside: 6.5,
  maxMarginInk: -4,
  maxOutsideInk: -2.5,

  centerOffset: -12,
  cornerSkew: -7,
  elongation: -3.5,
  smallness: -3,
  frameSides: -4.5,
};
type Terms = Record<keyof typeof WEIGHTS, number>;
const TERM_NAMES = Object.keys(WEIGHTS) as (keyof Terms)[];

export interface ScoredCandidate {
  corners: Quadrilateral;
  score: number;
  isDarkerThanOutside: boolean;
}

export function scoreCandidate(analysis: ImageAnalysis, candidate: Candidate): ScoredCandidate {
  const terms = measureTerms(analysis, candidate);
  return {
    corners: candidate.corners,
    score: TERM_NAMES.reduce((score, name) => score + WEIGHTS[name] * terms[name], BASE_SCORE),
    isDarkerThanOutside: terms.meanBrightnessStep < 0,
  };
}

function measureTerms({ image, ink }: ImageAnalysis, { corners, sides }: Candidate): Terms {
  const measures = sides.filter(side => !side.trace.isFrame).map(measureSide);
  const listValues = (name: Exclude<keyof SideMeasures, 'outsideColor'>): number[] =>
    measures.map(side => side[name]);
  const areaFraction = Math.min(1, getPolygonArea(corners) / (image.width * image.height));
  const { aspectRatio, cornerCosine } = estimatePageShape(corners, image);
  return {
    // A page has an edge all round that stops at its corners, and one background behind it.
    meanEdgeContrast: getMean(listValues('edgeContrast')),
    minEdgeContrast: Math.min(...listValues('edgeContrast')),
    meanCornerSupport: getMean(listValues('cornerSupport')),
    minCornerSupport: Math.min(...listValues('cornerSupport')),
    meanHueStep: getMean(listValues('hueStep')),
    minHueStep: Math.min(...listValues('hueStep')),
    meanBrightnessStep: getMean(listValues('brightnessStep')),
    maxOvershoot: Math.max(...listValues('overshoot')),
    backgroundVariation: getBackgroundVariation(measures),

    // Its print is inside it, clear of its sides.
    inkInside: Math.sqrt(measureInkDensity(ink, corners)),
    maxMarginInk: Math.max(...listValues('marginInk')),
    maxOutsideInk: Math.max(...listValues('outsideInk')),

    // It is a rectangle that the user aimed at. It runs out of the photo mostly when it is large.
    centerOffset: getCenterOffset(corners, image),
    cornerSkew: Math.abs(cornerCosine),
    elongation: Math.max(0, Math.abs(Math.log(aspectRatio)) - Math.log(MAX_USUAL_ELONGATION)),
    smallness: Math.max(0, Math.log(MIN_USUAL_AREA_FRACTION / areaFraction)),
    frameSides: (sides.length - measures.length) * (2 - areaFraction),
  };
}

/** Returns the distance of the quad's centre from the image's, as a fraction of the image. */
function getCenterOffset(corners: Quadrilateral, { width, height }: Size): number {
  const x = getMean(corners.map(corner => corner.x)) / width;
  const y = getMean(corners.map(corner => corner.y)) / height;
  return Math.hypot(x - 0.5, y - 0.5);
}

/** Returns 0 to 1: how much the colour outside differs from one side to the next. */
function getBackgroundVariation(sides: SideMeasures[]): number {
  return getMean(
    sides.map(({ outsideColor }, index) => {
      const distance = getColorDistance(
        outsideColor,
        sides[(index + 1) % sides.length].outsideColor,
      );
      return saturateValue(distance, HALF_BACKGROUND_VARIATION);
    }),
  );
}

/** Returns the share of a grid of points inside `corners` that have ink. */
function measureInkDensity(ink: InkMap, corners: Quadrilateral): number {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  let inkCount = 0;
  for (let row = 0.5; row < INK_GRID_SIZE; row++) {
    const start = interpolatePoint(topLeft, bottomLeft, row / INK_GRID_SIZE);
    const end = interpolatePoint(topRight, bottomRight, row / INK_GRID_SIZE);
    for (let column = 0.5; column < INK_GRID_SIZE; column++) {
      const { x, y } = interpolatePoint(start, end, column / INK_GRID_SIZE);
      inkCount += getInk(ink, x, y);
    }
  }
  return inkCount / INK_GRID_SIZE ** 2;
}
