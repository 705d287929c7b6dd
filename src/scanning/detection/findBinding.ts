import type { Point } from '@/core/geometry';
import { getDistance, interpolatePoint, type Quadrilateral } from '@/core/polygon';
import type { RgbaImage } from '@/imaging/resampling';
import { createLine, getLinePoint } from './line';
import { getMean, getPixelOffset } from './pixels';

/** A row is tall enough to hold a ring of a spiral, and about as tall as a page's margin. */
const ROW_COUNT = 20;
const SAMPLES_PER_ROW = 8;
/** As a fraction of the page's height. */
const COLUMN_WIDTH = 0.008;
/** A binding has paper on both sides within this many columns. */
const PAPER_DISTANCE_COLUMNS = 8;
/** Perspective puts the two ends of a binding in different columns. */
const MAX_SLANT_COLUMNS = 45;
/** How much darker than that paper a binding is, as a fraction: in every row, and on average. */
const MIN_DARKNESS = 0.04;
const MIN_MEAN_DARKNESS = 0.12;
/** As a fraction of the paper's brightness. */
const MAX_PICTURE_BRIGHTNESS = 0.75;
/** The page takes at least this share of the quad's width. */
const MIN_PAGE_SHARE = 0.55;
/** How far from the left side the search goes, in page heights. It allows for foreshortening. */
const MAX_SEARCH_WIDTH = 1.4;

/** The ends of a straight line from the top side of a quad to its bottom side. */
export interface Span {
  top: Point;
  bottom: Point;
}

/**
 * Finds a spiral or a gutter in the right part of `corners`: a narrow band that is darker than the
 * paper on both sides. Unlike print, it also crosses the top and bottom margins.
 */
export function findBinding(image: RgbaImage, corners: Quadrilateral): Span | undefined {
  const columns = listColumns(corners);
  const brightnessByColumn = columns.map(column => measureBrightness(image, column));
  const darknessByRow = Array.from({ length: ROW_COUNT }, (_, row) =>
    getDarkness(brightnessByColumn.map(brightness => brightness[row])),
  );
  return findDarkestBand(columns, darknessByRow);
}

function findDarkestBand(columns: Span[], darknessByRow: number[][]): Span | undefined {
  let band: Span | undefined;
  let maxDarkness = MIN_MEAN_DARKNESS;
  for (let top = 0; top < columns.length; top++) {
    const lastBottom = Math.min(top + MAX_SLANT_COLUMNS, columns.length - 1);
    for (let bottom = Math.max(0, top - MAX_SLANT_COLUMNS); bottom <= lastBottom; bottom++) {
      const darkness = getBandDarkness(darknessByRow, top, bottom);
      if (darkness <= maxDarkness) continue;
      maxDarkness = darkness;
      band = { top: columns[top].top, bottom: columns[bottom].bottom };
    }
  }
  return band;
}

/** The columns follow the left side, because the right side can cross the page at any angle. */
function listColumns([topLeft, topRight, bottomRight, bottomLeft]: Quadrilateral): Span[] {
  const topLine = createLine(topLeft, topRight);
  const bottomLine = createLine(bottomLeft, bottomRight);
  const widths = [getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight)];
  const height = getDistance(topLeft, bottomLeft);
  const start = MIN_PAGE_SHARE * Math.min(...widths);
  const end = Math.min(Math.max(...widths), MAX_SEARCH_WIDTH * height);
  const columns: Span[] = [];
  for (let position = start; position < end; position += COLUMN_WIDTH * height) {
    columns.push({
      top: getLinePoint(topLine, position),
      bottom: getLinePoint(bottomLine, position),
    });
  }
  return columns;
}

/** Returns the mean brightness of a column in each row. */
function measureBrightness(image: RgbaImage, { top, bottom }: Span): number[] {
  const brightness = new Array<number>(ROW_COUNT).fill(0);
  const sampleCount = ROW_COUNT * SAMPLES_PER_ROW;
  for (let sample = 0; sample < sampleCount; sample++) {
    const { x, y } = interpolatePoint(top, bottom, (sample + 0.5) / sampleCount);
    const green = image.data[getPixelOffset(image, x, y) + 1];
    brightness[Math.floor(sample / SAMPLES_PER_ROW)] += green / SAMPLES_PER_ROW;
  }
  return brightness;
}

/** Compares each column of one row with the paper beside it. A ruled line is too thin to count. */
function getDarkness(brightness: number[]): number[] {
  return brightness.map((_, column) => {
    const left = brightness.slice(Math.max(0, column - PAPER_DISTANCE_COLUMNS), column);
    const right = brightness.slice(column + 1, column + 1 + PAPER_DISTANCE_COLUMNS);
    const flanks = [Math.max(0, ...left), Math.max(0, ...right)];
    const paper = Math.min(...flanks);
    if (paper === 0) return 0;
    const darkness = 1 - getMean(brightness.slice(column - 1, column + 2)) / paper;
    // Beside a picture that runs up to it, a binding cannot be seen, but the band has no gap.
    const isBesidePicture = paper < MAX_PICTURE_BRIGHTNESS * Math.max(...flanks);
    return isBesidePicture ? Math.max(darkness, MIN_DARKNESS) : darkness;
  });
}

/** Returns the mean darkness from column `top` to column `bottom`, or 0 if the band has a gap. */
function getBandDarkness(darknessByRow: number[][], top: number, bottom: number): number {
  let sum = 0;
  for (let row = 0; row < ROW_COUNT; row++) {
    const column = Math.round(top + ((bottom - top) * (row + 0.5)) / ROW_COUNT);
    if (darknessByRow[row][column] < MIN_DARKNESS) return 0;
    sum += darknessByRow[row][column];
  }
  return sum / ROW_COUNT;
}
