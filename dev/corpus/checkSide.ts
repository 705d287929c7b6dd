import assert from 'node:assert/strict';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clampValue, type Rect, type Size } from '@/core/geometry';
import type { PrintOptions } from '@/printing/printOptions';
import type { SheetSide } from '@/printing/sheetLayout';
import { findMismatch, type Mismatch } from './findMismatch';
import { PAGE_DPI, renderPdfPage, type Reference } from './reference';
import { convertToGray, getMaxChroma, openImage, transformImage, type RgbImage } from './rgbImage';

interface SideCheck {
  outputFile: string;
  side: SheetSide;
  sideIndex: number;
  options: PrintOptions;
  reference: Reference;
}

interface PageMismatch extends Mismatch {
  label: string;
  assetName: string;
  expected: RgbImage;
  actual: RgbImage;
}

const ASPECT_RATIO_TOLERANCE = 0.01;
const MAX_GRAY_CHROMA = 4;

/** Poppler snaps a hairline to whole pixels, so a mismatch is confirmed at a finer resolution. */
const CONFIRMATION_OVERSAMPLING = 4;

const MISMATCH_DIRECTORY = path.join(tmpdir(), 'platen-corpus');

/** A page of the print file differs from the reference. */
export class PageMismatchError extends Error {}

/** Throws, after it saves both images, if a page on the side differs from its reference. */
export async function checkSide(check: SideCheck): Promise<void> {
  const mismatch =
    (await compareSide(check, 1)) && (await compareSide(check, CONFIRMATION_OVERSAMPLING));
  if (!mismatch) return;

  const { label, assetName, kind, pixelCount, xPx, yPx } = mismatch;
  const prefix = path.join(MISMATCH_DIRECTORY, assetName);
  await mkdir(MISMATCH_DIRECTORY, { recursive: true });
  await openImage(mismatch.expected).toFile(`${prefix}.expected.png`);
  await openImage(mismatch.actual).toFile(`${prefix}.actual.png`);
  throw new PageMismatchError(
    `${label}: ${kind} ink in ${pixelCount} pixels near (${xPx}, ${yPx}); see ${prefix}.{expected,actual}.png`,
  );
}

async function compareSide(
  { outputFile, side, sideIndex, options, reference }: SideCheck,
  oversampling: number,
): Promise<PageMismatch | undefined> {
  const { color, perSheet } = options;
  const dpi = PAGE_DPI * Math.sqrt(perSheet);
  // Android's renderer draws no annotation or form field.
  const filePage = await renderPdfPage(outputFile, sideIndex, {
    dpi,
    oversampling,
    hasAnnotations: false,
  });
  const sideImage = side.isTurned
    ? await transformImage(filePage, image => image.rotate(90))
    : filePage;

  for (const [cellIndex, { rect, page }] of side.placements.entries()) {
    const pageIndex = sideIndex * perSheet + cellIndex;
    const label = `${perSheet} per sheet, ${color}, page ${pageIndex + 1}`;
    assertAspectRatio(rect, reference.pageSizes[pageIndex], label);
    const printed = await cropToRect(sideImage, rect, dpi / 72);
    assert(color === 'color' || getMaxChroma(printed) <= MAX_GRAY_CHROMA, `${label}: not gray`);

    const source = await reference.renderPage(pageIndex, printed, oversampling);
    const expected = color === 'mono' ? await convertToGray(source) : source;
    const actual = await transformImage(printed, image =>
      image.resize(expected.widthPx, expected.heightPx, { fit: 'fill' }),
    );
    const mismatch = await findMismatch(expected, actual);
    if (mismatch) return { ...mismatch, label, assetName: page.asset.name, expected, actual };
  }
  return undefined;
}

function assertAspectRatio(actual: Size, expected: Size, label: string): void {
  const [actualRatio, expectedRatio] = [actual, expected].map(size => size.width / size.height);
  assert(
    Math.abs(actualRatio / expectedRatio - 1) <= ASPECT_RATIO_TOLERANCE,
    `${label}: expected an aspect ratio of ${expectedRatio}, got ${actualRatio}`,
  );
}

function cropToRect(side: RgbImage, rect: Rect, pixelsPerPoint: number): Promise<RgbImage> {
  const convertToPx = (lengthPt: number, maxPx: number): number =>
    clampValue(Math.round(lengthPt * pixelsPerPoint), 0, maxPx);
  const left = convertToPx(rect.x, side.widthPx);
  const top = convertToPx(rect.y, side.heightPx);
  const width = convertToPx(rect.width, side.widthPx - left);
  const height = convertToPx(rect.height, side.heightPx - top);
  return transformImage(side, image => image.extract({ left, top, width, height }));
}
