import assert from 'node:assert/strict';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clampValue, type Rect } from '@/core/geometry';
import { createDetachedTask } from '@/core/task';
import type { Asset } from '@/printing/asset';
import { buildPrintFile } from '@/printing/buildPrintFile';
import { createDefaultOptions, type PrintOptions } from '@/printing/printOptions';
import type { PagePlacement } from '@/printing/sheetLayout';
import { loadLayout } from '@/printing/writeLayoutFile';
import type { NodeServices } from '../node/createNodeServices';
import { findMismatch } from './findMismatch';
import { readPageSizes, renderPdfPage, type Reference } from './reference';
import { convertToGray, getMaxChroma, openImage, transformImage, type RgbImage } from './rgbImage';
import { runTool } from '../node/runTool';

export type PrintMode = Pick<PrintOptions, 'perSheet' | 'color'>;

export const PRINT_MODES: PrintMode[] = [
  { perSheet: 1, color: 'color' },
  { perSheet: 1, color: 'mono' },
  { perSheet: 2, color: 'color' },
  { perSheet: 2, color: 'mono' },
];

/** A page is compared at this resolution whether it fills a sheet or half of one. */
const PAGE_DPI = 110;
const ASPECT_RATIO_TOLERANCE = 0.01;
const MAX_GRAY_CHROMA = 4;

const MISMATCH_DIRECTORY = path.join(tmpdir(), 'platen-corpus');

/** A page of the print file differs from the reference. */
export class PageMismatchError extends Error {}

/** Builds the print file of `asset`, and throws unless it is valid and matches `reference`. */
export async function checkPrintMode(
  services: NodeServices,
  asset: Asset,
  reference: Reference,
  mode: PrintMode,
): Promise<void> {
  const label = `${mode.perSheet} per sheet, ${mode.color}`;
  const options = { ...createDefaultOptions(services.locale), ...mode };
  const content = { title: asset.name, assets: [asset], options, pageChoices: [] };
  const printFile = await buildPrintFile(services, content, createDetachedTask());
  const outputFile = services.fileStorage.getAbsolutePath(printFile.path);
  await runTool('qpdf', ['--check', outputFile]);

  const sheetCount = Math.ceil(reference.pageSizes.length / mode.perSheet);
  assert.equal((await readPageSizes(outputFile)).length, sheetCount, `${label}: wrong sheet count`);

  const { sides } = await loadLayout(services, content, createDetachedTask());
  const dpi = PAGE_DPI * Math.sqrt(mode.perSheet);
  for (const [sideIndex, { isTurned, placements }] of sides.entries()) {
    const filePage = await renderPdfPage(outputFile, sideIndex, ['-r', dpi]);
    assert(
      mode.color === 'color' || getMaxChroma(filePage) <= MAX_GRAY_CHROMA,
      `${label}: not gray`,
    );
    const side = isTurned ? await transformImage(filePage, image => image.rotate(90)) : filePage;
    for (const [cellIndex, placement] of placements.entries()) {
      const pageIndex = sideIndex * mode.perSheet + cellIndex;
      const pageLabel = `${label}, page ${pageIndex + 1}`;
      assertAspectRatio(placement, reference, pageIndex, pageLabel);
      const actual = await cropToRect(side, placement.rect, dpi / 72);
      const page = await reference.renderPage(pageIndex, actual);
      const expected = mode.color === 'mono' ? await convertToGray(page) : page;
      await assertImagesMatch(expected, actual, asset.name, pageLabel);
    }
  }
  await services.fileStorage.deleteFile(printFile.path);
}

function assertAspectRatio(
  { rect }: PagePlacement,
  reference: Reference,
  pageIndex: number,
  label: string,
): void {
  const { width, height } = reference.pageSizes[pageIndex];
  const error = Math.abs(rect.width / rect.height / (width / height) - 1);
  assert(
    error <= ASPECT_RATIO_TOLERANCE,
    `${label}: ${width} x ${height} is placed as ${rect.width} x ${rect.height}`,
  );
}

function cropToRect(side: RgbImage, rect: Rect, pixelsPerPoint: number): Promise<RgbImage> {
  const [left, right] = [rect.x, rect.x + rect.width].map(x =>
    clampValue(Math.round(x * pixelsPerPoint), 0, side.widthPx),
  );
  const [top, bottom] = [rect.y, rect.y + rect.height].map(y =>
    clampValue(Math.round(y * pixelsPerPoint), 0, side.heightPx),
  );
  return transformImage(side, image =>
    image.extract({ left, top, width: right - left, height: bottom - top }),
  );
}

/** Saves both images if they differ. */
async function assertImagesMatch(
  expected: RgbImage,
  printed: RgbImage,
  fileName: string,
  label: string,
): Promise<void> {
  const actual = await transformImage(printed, image =>
    image.resize(expected.widthPx, expected.heightPx, { fit: 'fill' }),
  );
  const mismatch = await findMismatch(expected, actual);
  if (!mismatch) return;

  await mkdir(MISMATCH_DIRECTORY, { recursive: true });
  const prefix = path.join(MISMATCH_DIRECTORY, fileName);
  await openImage(expected).toFile(`${prefix}.expected.png`);
  await openImage(actual).toFile(`${prefix}.actual.png`);
  const { kind, pixelCount, xPx, yPx } = mismatch;
  throw new PageMismatchError(
    `${label}: ${kind} ink in ${pixelCount} pixels near (${xPx}, ${yPx}); see ${prefix}.{expected,actual}.png`,
  );
}
