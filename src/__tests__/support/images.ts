import sharp from 'sharp';
import type { Rect } from '@/core/geometry';
import type { RgbaImage } from '../../../dev/shared/PdfiumRenderer';

export type Rgb = readonly [red: number, green: number, blue: number];

export const RED: Rgb = [255, 0, 0];
export const GREEN: Rgb = [0, 255, 0];
export const BLUE: Rgb = [0, 0, 255];
export const YELLOW: Rgb = [255, 255, 0];
export const WHITE: Rgb = [255, 255, 255];
export const BLACK: Rgb = [0, 0, 0];

/** Allows for JPEG compression. */
const CHANNEL_TOLERANCE = 12;

interface TestImageOptions {
  widthPx?: number;
  heightPx?: number;
  /** Fills the image. By default its quadrants are red, green, blue and yellow, in reading order. */
  color?: Rgb;
  format?: 'jpeg' | 'png' | 'webp';
  exifOrientation?: number;
}

export function createTestImage({
  widthPx = 400,
  heightPx = 300,
  color,
  format = 'jpeg',
  exifOrientation,
}: TestImageOptions = {}): Promise<Uint8Array> {
  const quadrants = [RED, GREEN, BLUE, YELLOW].flatMap(quadrantColor => color ?? quadrantColor);
  const image = sharp(Uint8Array.from(quadrants), { raw: { width: 2, height: 2, channels: 3 } })
    .resize(widthPx, heightPx, { fit: 'fill', kernel: 'nearest' })
    .toFormat(format);
  return (
    exifOrientation ? image.withMetadata({ orientation: exifOrientation }) : image
  ).toBuffer();
}

/** Decodes the stored pixels; it does not apply an EXIF orientation. */
export async function decodeImage(bytes: Uint8Array): Promise<RgbaImage> {
  const { data, info } = await sharp(bytes)
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { widthPx: info.width, heightPx: info.height, pixels: new Uint8Array(data) };
}

/** `x` and `y` are fractions of the width and height, from the top left. */
export function getColorAt({ widthPx, heightPx, pixels }: RgbaImage, x: number, y: number): Rgb {
  const column = Math.min(widthPx - 1, Math.floor(x * widthPx));
  const row = Math.min(heightPx - 1, Math.floor(y * heightPx));
  const offset = (row * widthPx + column) * 4;
  return [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
}

export function expectColorAt(
  image: RgbaImage,
  x: number,
  y: number,
  expected: Rgb,
  tolerance = CHANNEL_TOLERANCE,
): void {
  const snappedColor = getColorAt(image, x, y).map((value, channel) =>
    Math.abs(value - expected[channel]) <= tolerance ? expected[channel] : value,
  );
  expect(snappedColor).toEqual(expected);
}

/** `expected` is in reading order. */
export function expectQuadrantColors(image: RgbaImage, expected: [Rgb, Rgb, Rgb, Rgb]): void {
  expected.forEach((color, index) =>
    expectColorAt(image, index % 2 === 0 ? 0.25 : 0.75, index < 2 ? 0.25 : 0.75, color),
  );
}

/** Returns the fraction of the image's pixels that satisfy `predicate`. */
export function measureCoverage({ pixels }: RgbaImage, predicate: (color: Rgb) => boolean): number {
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (predicate([pixels[offset], pixels[offset + 1], pixels[offset + 2]])) matchCount += 1;
  }
  return matchCount / (pixels.length / 4);
}

export function isGrayscale(image: RgbaImage): boolean {
  const hasHue = (color: Rgb): boolean =>
    Math.max(...color) - Math.min(...color) > CHANNEL_TOLERANCE;
  return measureCoverage(image, hasHue) === 0;
}

const isInk = (color: Rgb): boolean => Math.min(...color) < 255 - CHANNEL_TOLERANCE;

/** Returns the fraction of pixels that are not white. */
export function measureInkCoverage(image: RgbaImage): number {
  return measureCoverage(image, isInk);
}

/** Bounds the pixels that are not white, between two fractions of the height. In pixels. */
export function findInkBounds(
  { widthPx, heightPx, pixels }: RgbaImage,
  startY = 0,
  endY = 1,
): Rect {
  let [left, top, right, bottom] = [widthPx, heightPx, 0, 0];
  for (let row = Math.floor(startY * heightPx); row < Math.floor(endY * heightPx); row++) {
    for (let column = 0; column < widthPx; column++) {
      const offset = (row * widthPx + column) * 4;
      if (!isInk([pixels[offset], pixels[offset + 1], pixels[offset + 2]])) continue;
      [left, right] = [Math.min(left, column), Math.max(right, column + 1)];
      [top, bottom] = [Math.min(top, row), row + 1];
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
