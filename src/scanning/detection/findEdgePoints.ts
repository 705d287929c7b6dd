import type { Point, Size } from '@/core/geometry';
import type { RgbaImage } from '@/imaging/resampling';
import type { Gradients } from './computeGradients';
import { CHROMA_GAIN } from './pixels';

/** In gray levels. White paper on a white desk differs by little more. */
const MIN_MAGNITUDE = 3;
/** The magnitude and the step at which an edge counts half. */
const HALF_MAGNITUDE = 3;
const HALF_STEP = 10;
/** The share of its strength that an edge keeps if both sides have the same colour. */
const THIN_LINE_WEIGHT = 0.15;
const NEAR_FLANK_PX = 2;
const FAR_FLANK_PX = 4;
/** Ink is a stroke this much darker than a ground of at least this brightness. */
const MIN_INK_CONTRAST = 0.1;
const MIN_PAPER_BRIGHTNESS = 90;

export interface EdgePoint extends Point {
  /** The unit vector across the edge. Its sign has no meaning. */
  normalX: number;
  normalY: number;
  /** 0 to 1. It saturates, so that a faint page border competes with black print. */
  strength: number;
  /** `strength`, reduced for the outline of a stroke, which has the same colour on both sides. */
  weight: number;
  isInk: boolean;
}

export interface EdgeMap extends Size {
  points: EdgePoint[];
  /** For each pixel, its index in `points`, or -1. */
  pointIndexes: Int32Array;
}

/** Keeps the pixels whose gradient is a local maximum across the edge, as Canny's method does. */
export function findEdgePoints(image: RgbaImage, gradients: Gradients): EdgeMap {
  const { width, height, x, y, magnitude } = gradients;
  const points: EdgePoint[] = [];
  const pointIndexes = new Int32Array(width * height).fill(-1);
  for (let row = 1; row < height - 1; row++) {
    const rowEnd = (row + 1) * width - 1;
    for (let index = row * width + 1; index < rowEnd; index++) {
      const value = magnitude[index];
      if (value < MIN_MAGNITUDE) continue;
      const stride = x[index] * x[index] > y[index] * y[index] ? 1 : width;
      if (value <= magnitude[index - stride] || value < magnitude[index + stride]) continue;
      pointIndexes[index] = points.length;
      points.push(createEdgePoint(image, gradients, index, stride));
    }
  }
  return { width, height, points, pointIndexes };
}

/** `stride` is the distance in pixel indexes to the next pixel across the edge. */
function createEdgePoint(
  { data, width }: RgbaImage,
  gradients: Gradients,
  index: number,
  stride: number,
): EdgePoint {
  const magnitude = gradients.magnitude[index];
  const strength = magnitude / (magnitude + HALF_MAGNITUDE);
  const before = findBrighterFlank(data, index, -stride);
  const after = findBrighterFlank(data, index, stride);
  const greenStep = data[after + 1] - data[before + 1];
  const chromaStep = data[after] - data[after + 2] - data[before] + data[before + 2];
  const step = Math.abs(greenStep) + CHROMA_GAIN * Math.abs(chromaStep);
  const column = index % width;
  const { x: normalX, y: normalY } = smoothNormal(gradients, index, stride === 1 ? width : 1);
  return {
    x: column + 0.5,
    y: (index - column) / width + 0.5,
    normalX,
    normalY,
    strength,
    weight: strength * (THIN_LINE_WEIGHT + ((1 - THIN_LINE_WEIGHT) * step) / (step + HALF_STEP)),
    isInk:
      step < magnitude &&
      magnitude > MIN_INK_CONTRAST * data[after + 1] &&
      data[after + 1] > MIN_PAPER_BRIGHTNESS,
  };
}

/** Returns the byte offset of the brighter of two pixels beside an edge, which skips a stroke. */
function findBrighterFlank(data: Uint8Array, index: number, stride: number): number {
  const near = 4 * (index + NEAR_FLANK_PX * stride);
  const far = 4 * (index + FAR_FLANK_PX * stride);
  if (far < 0 || far >= data.length) return 4 * (index + stride);
  return data[far + 1] > data[near + 1] ? far : near;
}

/** Averages the gradient with its two neighbours along the edge, as Sobel's operator does. */
function smoothNormal({ x, y }: Gradients, index: number, stride: number): Point {
  let sumX = 2 * x[index];
  let sumY = 2 * y[index];
  for (let neighbor = index - stride; neighbor <= index + stride; neighbor += 2 * stride) {
    const sign = x[neighbor] * x[index] + y[neighbor] * y[index] < 0 ? -1 : 1;
    sumX += sign * x[neighbor];
    sumY += sign * y[neighbor];
  }
  const length = Math.sqrt(sumX * sumX + sumY * sumY);
  return { x: sumX / length, y: sumY / length };
}
