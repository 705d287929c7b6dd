import type { StoragePath } from '@/services/FileStorage';
import type { Services } from '@/services/Services';
import { isSameSize } from './layoutSheets';
import { readPdfIndex } from './pdfImport/pdfIndex';
import type { PrintOptions } from './printOptions';
import type { SheetLayout } from './sheetLayout';

/** Resolves the imported PDF if it can stand for `layout` unchanged. */
export async function findPassThroughFile(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  layout: SheetLayout,
  { color, copies, perSheet }: PrintOptions,
): Promise<StoragePath | undefined> {
  const pages = layout.sides.flatMap(side => side.placements.map(({ page }) => page));
  const asset = pages[0]?.asset;
  if (asset?.mime !== 'application/pdf' || !asset.originalUri) return undefined;
  if (color !== 'color' || copies !== 1 || perSheet !== 1) return undefined;

  const isWholeFileInOrder =
    pages.length === asset.pageCount &&
    pages.every(
      (page, index) =>
        page.asset.id === asset.id && page.pageIndex === index && page.rotation === 0,
    );
  if (!isWholeFileInOrder) return undefined;

  const hasBlankSide = layout.sides.length > pages.length;
  const isUnchanged = !hasBlankSide && pages.every(page => isSameSize(page.size, layout.paperSize));
  // The app cannot rewrite a large encrypted file, so the print system scales that one.
  return isUnchanged || (await readPdfIndex(fileStorage, asset)).isPassThroughOnly
    ? asset.originalUri
    : undefined;
}
