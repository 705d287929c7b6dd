import { deleteOnFailure } from '@/core/fileCleanup';
import type { Task } from '@/core/task';
import type { FileStorage, StoragePath } from '@/services/FileStorage';
import type { Services } from '@/services/Services';
import { createEncryptedPdfTooLargeError } from '../messages';
import type { PrintPage } from '../pages';
import { getNextObjectNumber, readPdfIndex, type PdfIndex } from '../pdfImport/pdfIndex';
import type { SheetLayout } from '../sheetLayout';
import { finishDocument, type PageContent } from './finishDocument';
import { PageEmbedder, type GetPageImage } from './PageEmbedder';
import { PdfFileWriter } from './PdfFileWriter';
import { writeSide } from './writeSide';

export interface SheetsPdfRequest {
  path: StoragePath;
  title: string;
  layout: SheetLayout;
  getPageImage: GetPageImage;
}

/** Writes `layout` to `path` as a PDF. A failure or a cancel leaves no file. */
export async function writeSheetsPdf(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  { path, title, layout, getPageImage }: SheetsPdfRequest,
  task: Task,
): Promise<void> {
  const printPages = layout.sides.flatMap(side => side.placements.map(({ page }) => page));
  const indexes = await readIndexes(fileStorage, printPages);
  const writer = new PdfFileWriter(fileStorage, path, getNextObjectNumber(indexes.values()), task);
  const embedder = new PageEmbedder(fileStorage, writer, indexes, getPageImage);
  await deleteOnFailure(fileStorage, path, async () => {
    const sides: PageContent[] = [];
    let embeddedPageCount = 0;
    for (const side of layout.sides) {
      const xObjects = [];
      for (const placement of side.placements) {
        task.reportProgress({
          label: `Preparing page ${embeddedPageCount + 1} of ${printPages.length}`,
          fraction: embeddedPageCount / printPages.length,
        });
        xObjects.push(await embedder.embedPage(placement));
        embeddedPageCount++;
      }
      sides.push(writeSide(writer, side, xObjects, layout.paperSize));
      await writer.flushIfFull();
    }
    const pages = Array.from({ length: layout.copies }, () => sides).flat();
    await finishDocument(writer, { pages, layers: embedder.layers, title });
  });
}

/** Returns the index of each PDF by asset id. */
async function readIndexes(
  fileStorage: FileStorage,
  pages: PrintPage[],
): Promise<Map<string, PdfIndex>> {
  const indexes = new Map<string, PdfIndex>();
  for (const { asset } of pages) {
    if (asset.mime !== 'application/pdf' || indexes.has(asset.id)) continue;
    const index = await readPdfIndex(fileStorage, asset);
    if (index.isPassThroughOnly) throw createEncryptedPdfTooLargeError();
    indexes.set(asset.id, index);
  }
  return indexes;
}
