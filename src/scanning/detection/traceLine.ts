import type { RgbaImage } from '@/imaging/resampling';
import { CHROMA_GAIN } from './computeGradients';
import type { EdgeMap, EdgePoint } from './findEdgePoints';
import { clipLine, type Line } from './line';

const MIN_ALIGNMENT_COSINE = Math.cos(Math.PI / 9);
const SIDEWAYS_OFFSETS = [0, -1, 1, -2, 2];
const SAMPLE_SPACING_PX = 3;
/** How far beside the line its two colours are read. */
const FLANK_OFFSET_PX = 3;
/** The colour difference, in gray levels, that counts half. */
const HALF_CONTRAST = 15;

/** What the image shows along a line. Each array is a running sum, so any range costs two reads. */
export interface LineTrace {
  line: Line;
  isFrame: boolean;
  startPosition: number;
  sampleCount: number;
  /** 0 to 1 a sample: the strength of an edge along the line. */
  support: Float32Array;
  /** 0 to 1 a sample: how much the colours of the two sides differ. */
  contrast: Float32Array;
  /** Red, green and blue. */
  leftColor: Float32Array[];
  rightColor: Float32Array[];
}

export function traceLine(
  image: RgbaImage,
  edges: EdgeMap,
  line: Line,
  isFrame: boolean,
): LineTrace {
  const { width, height, data } = image;
  const [startPosition, endPosition] = clipLine(line, width, height);
  const sampleCount = Math.max(1, Math.round((endPosition - startPosition) / SAMPLE_SPACING_PX));
  const createSums = (): Float32Array => new Float32Array(sampleCount + 1);
  const support = createSums();
  const contrast = createSums();
  const leftColor = [createSums(), createSums(), createSums()];
  const rightColor = [createSums(), createSums(), createSums()];
  const offsetX = -FLANK_OFFSET_PX * line.directionY;
  const offsetY = FLANK_OFFSET_PX * line.directionX;
  for (let sample = 0; sample < sampleCount; sample++) {
    const position = startPosition + (sample + 0.5) * SAMPLE_SPACING_PX;
    const x = line.x + position * line.directionX;
    const y = line.y + position * line.directionY;
    const left = getPixelOffset(image, x - offsetX, y - offsetY);
    const right = getPixelOffset(image, x + offsetX, y + offsetY);
    const difference = getColorDifference(
      data[right] - data[left],
      data[right + 1] - data[left + 1],
      data[right + 2] - data[left + 2],
    );
    const point = isFrame ? undefined : findAlignedPoint(edges, line, position);
    support[sample + 1] = support[sample] + (point ? point.strength : 0);
    contrast[sample + 1] =
      contrast[sample] + (point ? difference / (difference + HALF_CONTRAST) : 0);
    for (let channel = 0; channel < 3; channel++) {
      leftColor[channel][sample + 1] = leftColor[channel][sample] + data[left + channel];
      rightColor[channel][sample + 1] = rightColor[channel][sample] + data[right + channel];
    }
  }
  return { line, isFrame, startPosition, sampleCount, support, contrast, leftColor, rightColor };
}

/** Returns the index in a trace's sums of `position`. It is outside them beyond the image. */
export function getSampleIndex(trace: LineTrace, position: number): number {
  return Math.round((position - trace.startPosition) / SAMPLE_SPACING_PX);
}

/** Returns the byte offset of the pixel nearest to (x, y). */
export function getPixelOffset({ width, height }: RgbaImage, x: number, y: number): number {
  const column = x < 0 ? 0 : x < width ? x | 0 : width - 1;
  const row = y < 0 ? 0 : y < height ? y | 0 : height - 1;
  return 4 * (row * width + column);
}

/** Returns the size in gray levels of a difference of red, green and blue. */
export function getColorDifference(red: number, green: number, blue: number): number {
  const redGreen = CHROMA_GAIN * (red - green);
  const blueGreen = CHROMA_GAIN * (blue - green);
  return Math.sqrt(green * green + redGreen * redGreen + blueGreen * blueGreen);
}

/** Returns the nearest edge point that runs along `line` at `position`, if any. */
function findAlignedPoint(
  { width, points, pointIndexes }: EdgeMap,
  { x, y, directionX, directionY }: Line,
  position: number,
): EdgePoint | undefined {
  const index = ((y + position * directionY) | 0) * width + ((x + position * directionX) | 0);
  const stride = directionX * directionX > 0.5 ? width : 1;
  for (let side = 0; side < SIDEWAYS_OFFSETS.length; side++) {
    const pointIndex = pointIndexes[index + SIDEWAYS_OFFSETS[side] * stride];
    if (!(pointIndex >= 0)) continue;
    const point = points[pointIndex];
    const alignment = point.normalY * directionX - point.normalX * directionY;
    if (Math.abs(alignment) > MIN_ALIGNMENT_COSINE) return point;
  }
  return undefined;
}
