import assert from 'node:assert/strict';
import { createDetachedTask } from '@/core/task';
import type { Asset } from '@/printing/asset';
import { buildPrintFile } from '@/printing/buildPrintFile';
import { createDefaultOptions, type PrintOptions } from '@/printing/printOptions';
import { loadLayout } from '@/printing/writeLayoutFile';
import type { NodeServices } from '../node/createNodeServices';
import { runTool } from '../node/runTool';
import { checkSide } from './checkSide';
import { readPageSizes, type Reference } from './reference';

export type PrintMode = Pick<PrintOptions, 'perSheet' | 'color'>;

export const PRINT_MODES: PrintMode[] = [
  { perSheet: 1, color: 'color' },
  { perSheet: 1, color: 'mono' },
  { perSheet: 2, color: 'color' },
  { perSheet: 2, color: 'mono' },
];

/** Builds the print file of `asset`, and throws unless it is valid and matches `reference`. */
export async function checkPrintMode(
  services: NodeServices,
  asset: Asset,
  reference: Reference,
  mode: PrintMode,
): Promise<void> {
  const options = { ...createDefaultOptions(services.locale), ...mode };
  const content = { title: asset.name, assets: [asset], options, pageChoices: [] };
  const printFile = await buildPrintFile(services, content, createDetachedTask());
  const outputFile = services.fileStorage.getAbsolutePath(printFile.path);
  await runTool('qpdf', ['--check', outputFile]);

  const sheetCount = (await readPageSizes(outputFile)).length;
  const expectedSheetCount = Math.ceil(reference.pageSizes.length / mode.perSheet);
  assert.equal(
    sheetCount,
    expectedSheetCount,
    `expected ${expectedSheetCount} sheets, got ${sheetCount}`,
  );

  const { sides } = await loadLayout(services, content, createDetachedTask());
  for (const [sideIndex, side] of sides.entries()) {
    await checkSide({ outputFile, side, sideIndex, options, reference });
  }
  await services.fileStorage.deleteFile(printFile.path);
}
