import type { RgbaImage } from '@/imaging/resampling';

/** Colour varies less than brightness does, but it separates white paper from a pale desk. */
export const CHROMA_GAIN = 2.5;

/** Red, green and blue from 0 to 255. Green stands for brightness, which saves a conversion. */
export type Color = [number, number, number];

/** Returns the byte offset of the pixel nearest to (x, y). */
export function getPixelOffset({ width, height }: RgbaImage, x: number, y: number): number {
  const column = x < 0 ? 0 : x < width ? x | 0 : width - 1;
  const row = y < 0 ? 0 : y < height ? y | 0 : height - 1;
  return 4 * (row * width + column);
}

/** Returns the difference in gray levels between the pixels at two byte offsets of `data`. */
export function getPixelDistance(data: Uint8Array, first: number, second: number): number {
  return getDifferenceLength(
    data[first] - data[second],
    data[first + 1] - data[second + 1],
    data[first + 2] - data[second + 2],
  );
}

export function getColorDistance(first: Color, second: Color): number {
  return getDifferenceLength(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

/** The distance at equal brightness. It is small across the edge of a shadow or of black print. */
export function getHueDistance(first: Color, second: Color): number {
  // The offset keeps the noise of a black area from being amplified.
  const gain = (first[1] + 10) / (second[1] + 10);
  return getColorDistance(first, second.map(value => gain * (value + 10) - 10) as Color);
}

/** Maps `value` to between -1 and 1, with `halfValue` at 0.5, so that faint evidence still counts. */
export function saturateValue(value: number, halfValue: number): number {
  return value / (halfValue + (value < 0 ? -value : value));
}

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function getDifferenceLength(red: number, green: number, blue: number): number {
  const redGreen = CHROMA_GAIN * (red - green);
  const blueGreen = CHROMA_GAIN * (blue - green);
  return Math.sqrt(green * green + redGreen * redGreen + blueGreen * blueGreen);
}
