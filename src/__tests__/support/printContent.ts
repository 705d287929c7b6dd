import { PDFDocument, rgb } from '@cantoo/pdf-lib';
import type { Size } from '@/core/geometry';
import type { Asset } from '@/printing/asset';
import type { PageChoice, PrintContent } from '@/printing/printJob';
import type { PrintOptions } from '@/printing/printOptions';
import { createOptions } from './printPages';

/** Each page is red and says "Page N". */
export async function createRedPdf(
  pageCount: number,
  { width, height }: Size = { width: 595, height: 842 },
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = document.addPage([width, height]);
    page.drawRectangle({ width, height, color: rgb(1, 0, 0) });
    page.drawText(`Page ${pageNumber}`, { x: 20, y: 20 });
  }
  return document.save();
}

export function createContent(
  assets: Asset[],
  options: Partial<PrintOptions> = {},
  pageChoices: PageChoice[] = [],
): PrintContent {
  return { title: 'Sample', assets, options: createOptions(options), pageChoices };
}

export function createPageChoice(
  asset: Asset,
  pageIndex: number,
  overrides: Partial<PageChoice> = {},
): PageChoice {
  return { assetId: asset.id, pageIndex, rotation: 0, isIncluded: true, ...overrides };
}
