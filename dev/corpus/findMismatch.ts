import { CHANNEL_COUNT, transformImage, type RgbImage } from './rgbImage';

// Two renderers place and weight the same stroke slightly differently, so pixels are not compared
// one to one. A pixel differs if nothing near it in the other image is about as dark. The verdict is
// by tile and not by page, so that one missing tick is enough.

export interface Mismatch {
  kind: 'missing' | 'unexpected';
  /** The top left corner of the worst tile. */
  xPx: number;
  yPx: number;
  pixelCount: number;
}

const BLUR_SIGMA_PX = 0.8;
const SEARCH_RADIUS_PX = 2;
const TILE_SIZE_PX = 16;
const MAX_DIFFERING_PIXELS_PER_TILE = 8;

/** Darkness runs from 0 to 255. A renderer can draw a thin stroke several times as dark as another. */
const DARKNESS_TOLERANCE = 30;
const STROKE_WEIGHT_RATIO = 2.5;
const MAX_DARKNESS_DIFFERENCE = 110;

/** Blurred this much, strokes merge into tones, which must agree more closely. */
const TONE_SIGMA_PX = 6;
const MAX_TONE_DIFFERENCE = 48;

/** Returns the worst local difference between two images of one size, or undefined if they match. */
export async function findMismatch(
  expected: RgbImage,
  actual: RgbImage,
): Promise<Mismatch | undefined> {
  return (
    (await compareBlurred(expected, actual, BLUR_SIGMA_PX, getMaxStrokeDarkness)) ??
    (await compareBlurred(
      expected,
      actual,
      TONE_SIGMA_PX,
      darkness => darkness + MAX_TONE_DIFFERENCE,
    ))
  );
}

/** Returns the greatest darkness that counts as the same as `darkness`. */
type GetMaxDarkness = (darkness: number) => number;

function getMaxStrokeDarkness(darkness: number): number {
  return Math.min(
    darkness * STROKE_WEIGHT_RATIO + DARKNESS_TOLERANCE,
    darkness + MAX_DARKNESS_DIFFERENCE,
  );
}

async function compareBlurred(
  expected: RgbImage,
  actual: RgbImage,
  sigmaPx: number,
  getMaxDarkness: GetMaxDarkness,
): Promise<Mismatch | undefined> {
  const [blurredExpected, blurredActual] = await Promise.all(
    [expected, actual].map(image => transformImage(image, pipeline => pipeline.blur(sigmaPx))),
  );
  const limits = Float32Array.from({ length: 256 }, (_, darkness) => getMaxDarkness(darkness));
  const missing = findUnmatchedTile(blurredExpected, blurredActual, limits);
  if (missing) return { kind: 'missing', ...missing };
  const unexpected = findUnmatchedTile(blurredActual, blurredExpected, limits);
  return unexpected && { kind: 'unexpected', ...unexpected };
}

/** Returns the tile of `image` with the most ink that `other` lacks, if that is over the limit. */
function findUnmatchedTile(
  image: RgbImage,
  other: RgbImage,
  limits: Float32Array,
): Omit<Mismatch, 'kind'> | undefined {
  const { widthPx, heightPx } = image;
  const columnCount = Math.ceil(widthPx / TILE_SIZE_PX);
  const counts = new Uint16Array(columnCount * Math.ceil(heightPx / TILE_SIZE_PX));
  for (let y = SEARCH_RADIUS_PX; y < heightPx - SEARCH_RADIUS_PX; y += 1) {
    for (let x = SEARCH_RADIUS_PX; x < widthPx - SEARCH_RADIUS_PX; x += 1) {
      if (isPixelMatched(image, other, (y * widthPx + x) * CHANNEL_COUNT, limits)) continue;
      counts[Math.floor(y / TILE_SIZE_PX) * columnCount + Math.floor(x / TILE_SIZE_PX)] += 1;
    }
  }
  const pixelCount = counts.reduce((maximum, count) => Math.max(maximum, count), 0);
  if (pixelCount <= MAX_DIFFERING_PIXELS_PER_TILE) return undefined;
  const tileIndex = counts.indexOf(pixelCount);
  return {
    xPx: (tileIndex % columnCount) * TILE_SIZE_PX,
    yPx: Math.floor(tileIndex / columnCount) * TILE_SIZE_PX,
    pixelCount,
  };
}

function isPixelMatched(
  image: RgbImage,
  other: RgbImage,
  pixelOffset: number,
  limits: Float32Array,
): boolean {
  for (let offset = pixelOffset; offset < pixelOffset + CHANNEL_COUNT; offset += 1) {
    const darkness = 255 - image.pixels[offset];
    if (darkness <= limits[255 - other.pixels[offset]]) continue;
    if (darkness > limits[getMaxDarknessNear(other, offset)]) return false;
  }
  return true;
}

function getMaxDarknessNear({ widthPx, pixels }: RgbImage, offset: number): number {
  let minimum = 255;
  for (let row = -SEARCH_RADIUS_PX; row <= SEARCH_RADIUS_PX; row += 1) {
    for (let column = -SEARCH_RADIUS_PX; column <= SEARCH_RADIUS_PX; column += 1) {
      minimum = Math.min(minimum, pixels[offset + (row * widthPx + column) * CHANNEL_COUNT]);
    }
  }
  return 255 - minimum;
}
