import type { RgbaImage } from '@/imaging/resampling';
import type { EdgeMap, EdgePoint } from './findEdgePoints';
import { getInk, type InkMap } from './inkMap';
import { clipLine, type Line } from './line';
import { getPixelDistance, getPixelOffset, saturateValue } from './pixels';

const SAMPLE_SPACING_PX = 3;
/** How far beside the line its colours and its ink are read. */
const COLOR_OFFSET_PX = 3;
const INK_OFFSET_PX = 6;
/** An edge supports the line if it is this close to it, nearest first, and runs along it. */
const EDGE_OFFSETS_PX = [0, -1, 1, -2, 2];
const MIN_ALIGNMENT_COSINE = Math.cos(Math.PI / 9);
/** The colour difference, in gray levels, that counts half. */
const HALF_CONTRAST = 12;

/** The search image and what the earlier steps found in it. */
export interface ImageAnalysis {
  image: RgbaImage;
  edges: EdgeMap;
  ink: InkMap;
}

/** Element i is the sum of the first i samples, so the mean of any range costs two reads. */
export type RunningSums = Float32Array;

/** The strip on one side of a line. */
export interface Flank {
  red: RunningSums;
  green: RunningSums;
  blue: RunningSums;
  ink: RunningSums;
}

/** What the image shows along a line. */
export interface LineTrace {
  line: Line;
  /** Whether the line is an edge of the image itself. */
  isFrame: boolean;
  startPosition: number;
  sampleCount: number;
  /** 0 to 1 a sample: the strength of an edge along the line. */
  support: RunningSums;
  /** 0 to 1 a sample: how much the colours on the two sides of that edge differ. */
  contrast: RunningSums;
  left: Flank;
  right: Flank;
}

export function traceLine(analysis: ImageAnalysis, line: Line, isFrame: boolean): LineTrace {
  const { image, edges } = analysis;
  const [startPosition, endPosition] = clipLine(line, image.width, image.height);
  const sampleCount = Math.max(1, Math.round((endPosition - startPosition) / SAMPLE_SPACING_PX));
  const support = new Float32Array(sampleCount + 1);
  const contrast = new Float32Array(sampleCount + 1);
  const [left, right] = [createFlank(sampleCount), createFlank(sampleCount)];
  for (let sample = 0; sample < sampleCount; sample++) {
    const position = startPosition + (sample + 0.5) * SAMPLE_SPACING_PX;
    const x = line.x + position * line.directionX;
    const y = line.y + position * line.directionY;
    const leftPixel = sampleFlank(analysis, left, sample, x, y, line.directionY, -line.directionX);
    const rightPixel = sampleFlank(
      analysis,
      right,
      sample,
      x,
      y,
      -line.directionY,
      line.directionX,
    );
    const point = isFrame ? undefined : findAlignedPoint(edges, line, x, y);
    const difference = point ? getPixelDistance(image.data, leftPixel, rightPixel) : 0;
    support[sample + 1] = support[sample] + (point ? point.strength : 0);
    contrast[sample + 1] = contrast[sample] + saturateValue(difference, HALF_CONTRAST);
  }
  return { line, isFrame, startPosition, sampleCount, support, contrast, left, right };
}

/** Returns the sample index of `position`. Beyond the image, it is outside the trace. */
export function getSampleIndex(trace: LineTrace, position: number): number {
  return Math.round((position - trace.startPosition) / SAMPLE_SPACING_PX);
}

/** Returns the mean of the samples between two indexes that are inside the image, or 0. */
export function getRangeMean(sums: RunningSums, startIndex: number, endIndex: number): number {
  const lastIndex = sums.length - 1;
  const start = startIndex < 0 ? 0 : startIndex < lastIndex ? startIndex : lastIndex;
  const end = endIndex < 0 ? 0 : endIndex < lastIndex ? endIndex : lastIndex;
  return start === end ? 0 : (sums[end] - sums[start]) / (end - start);
}

function createFlank(sampleCount: number): Flank {
  const [red, green, blue, ink] = Array.from(
    { length: 4 },
    () => new Float32Array(sampleCount + 1),
  );
  return { red, green, blue, ink };
}

/** Adds what lies along the normal from (x, y) to `flank`. Returns the byte offset of its colour. */
function sampleFlank(
  { image, ink }: ImageAnalysis,
  flank: Flank,
  sample: number,
  x: number,
  y: number,
  normalX: number,
  normalY: number,
): number {
  const pixel = getPixelOffset(image, x + COLOR_OFFSET_PX * normalX, y + COLOR_OFFSET_PX * normalY);
  flank.red[sample + 1] = flank.red[sample] + image.data[pixel];
  flank.green[sample + 1] = flank.green[sample] + image.data[pixel + 1];
  flank.blue[sample + 1] = flank.blue[sample] + image.data[pixel + 2];
  flank.ink[sample + 1] =
    flank.ink[sample] + getInk(ink, x + INK_OFFSET_PX * normalX, y + INK_OFFSET_PX * normalY);
  return pixel;
}

function findAlignedPoint(
  { width, points, pointIndexes }: EdgeMap,
  { directionX, directionY }: Line,
  x: number,
  y: number,
): EdgePoint | undefined {
  const index = (y | 0) * width + (x | 0);
  const stride = directionX * directionX > 0.5 ? width : 1;
  for (let step = 0; step < EDGE_OFFSETS_PX.length; step++) {
    const pointIndex = pointIndexes[index + EDGE_OFFSETS_PX[step] * stride] ?? -1;
    if (pointIndex < 0) continue;
    const point = points[pointIndex];
    const alignment = point.normalY * directionX - point.normalX * directionY;
    if (Math.abs(alignment) > MIN_ALIGNMENT_COSINE) return point;
  }
  return undefined;
}
