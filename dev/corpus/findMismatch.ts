import { CHANNEL_COUNT, transformImage, type RgbImage } from './rgbImage';

// Two renderers place and weight the same stroke slightly differently, so pixels are not compared
// one to one. A pixel differs if nothing near it in the other image is about as dark. The verdict is
// by window and not by page, so that one missing tick is enough.

export interface Mismatch {
  kind: 'missing' | 'unexpected';
  /** The top left corner of the worst window. */
  xPx: number;
  yPx: number;
  pixelCount: number;
}

const BLUR_SIGMA_PX = 0.8;
const SEARCH_RADIUS_PX = 2;

/** A window is 2 x 2 tiles. Windows overlap, so that a border between two cannot split a mark. */
const TILE_SIZE_PX = 8;

/** A 9 pt tick at two pages per sheet is about twice this. */
const MAX_DIFFERING_PIXELS_PER_WINDOW = 25;

/** Darkness runs from 0 to 255. A renderer can draw a thin stroke several times as dark as another. */
const DARKNESS_TOLERANCE = 30;
const STROKE_WEIGHT_RATIO = 2.5;
const MAX_DARKNESS_DIFFERENCE = 110;

/** Scaled down this much, strokes merge into tones, which must agree more closely. */
const TONE_REDUCTION = 6;
const MAX_TONE_DIFFERENCE = 48;

/** For each darkness, the greatest darkness that counts as the same. */
const STROKE_LIMITS = Float32Array.from({ length: 256 }, (_, darkness) =>
  Math.min(darkness * STROKE_WEIGHT_RATIO + DARKNESS_TOLERANCE, darkness + MAX_DARKNESS_DIFFERENCE),
);
const TONE_LIMITS = Float32Array.from(
  { length: 256 },
  (_, darkness) => darkness + MAX_TONE_DIFFERENCE,
);

/** Returns the worst local difference between two images of one size, or undefined if they match. */
export async function findMismatch(
  expected: RgbImage,
  actual: RgbImage,
): Promise<Mismatch | undefined> {
  const images = [expected, actual];
  const strokes = images.map(image =>
    transformImage(image, pipeline => pipeline.blur(BLUR_SIGMA_PX)),
  );
  const strokeMismatch = compareImages(await Promise.all(strokes), STROKE_LIMITS);
  if (strokeMismatch) return strokeMismatch;

  const toneWidthPx = Math.ceil(expected.widthPx / TONE_REDUCTION);
  const tones = images.map(image =>
    transformImage(image, pipeline => pipeline.resize(toneWidthPx).blur(BLUR_SIGMA_PX)),
  );
  const mismatch = compareImages(await Promise.all(tones), TONE_LIMITS);
  return (
    mismatch && {
      ...mismatch,
      xPx: mismatch.xPx * TONE_REDUCTION,
      yPx: mismatch.yPx * TONE_REDUCTION,
    }
  );
}

function compareImages([expected, actual]: RgbImage[], limits: Float32Array): Mismatch | undefined {
  const missing = findUnmatchedWindow(expected, actual, limits);
  if (missing) return { kind: 'missing', ...missing };
  const unexpected = findUnmatchedWindow(actual, expected, limits);
  return unexpected && { kind: 'unexpected', ...unexpected };
}

/** Returns the window of `image` with the most ink that `other` lacks, if that is over the limit. */
function findUnmatchedWindow(
  image: RgbImage,
  other: RgbImage,
  limits: Float32Array,
): Omit<Mismatch, 'kind'> | undefined {
  const { widthPx, heightPx } = image;
  // The spare column keeps a window from wrapping to the next row.
  const columnCount = Math.ceil(widthPx / TILE_SIZE_PX) + 1;
  const counts = new Uint16Array(columnCount * Math.ceil(heightPx / TILE_SIZE_PX));
  for (let y = SEARCH_RADIUS_PX; y < heightPx - SEARCH_RADIUS_PX; y += 1) {
    for (let x = SEARCH_RADIUS_PX; x < widthPx - SEARCH_RADIUS_PX; x += 1) {
      if (isPixelMatched(image, other, (y * widthPx + x) * CHANNEL_COUNT, limits)) continue;
      counts[Math.floor(y / TILE_SIZE_PX) * columnCount + Math.floor(x / TILE_SIZE_PX)] += 1;
    }
  }
  const windowCounts = counts.map((_, index) =>
    [0, 1, columnCount, columnCount + 1].reduce(
      (sum, step) => sum + (counts[index + step] ?? 0),
      0,
    ),
  );
  const pixelCount = windowCounts.reduce((maximum, count) => Math.max(maximum, count), 0);
  if (pixelCount <= MAX_DIFFERING_PIXELS_PER_WINDOW) return undefined;
  const tileIndex = windowCounts.indexOf(pixelCount);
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
