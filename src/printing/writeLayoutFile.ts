import { copyFile } from '@/core/fileBytes';
import { deleteOnFailure } from '@/core/fileCleanup';
import { createFilePath } from '@/core/paths';
import { throwIfCancelled, type Task } from '@/core/task';
import type { StoragePath } from '@/services/FileStorage';
import { layoutSheets } from './layoutSheets';
import { MAX_JOB_SHEET_COUNT } from './limits';
import { loadSourcePages } from './loadSourcePages';
import { createNoPagesError, createTooManySheetsError } from './messages';
import { selectPages } from './pageChoices';
import type { PrintPage } from './pages';
import { findPassThroughFile } from './passThrough';
import { writeSheetsPdf } from './pdfOutput/writeSheetsPdf';
import type { PrintContent } from './printJob';
import type { PageImage, PageImageServices } from './renderPageImage';
import type { PagePlacement, SheetLayout } from './sheetLayout';

export interface LayoutFileRequest {
  content: PrintContent;
  layout: SheetLayout;
  /** Resolves undefined to keep a PDF page vector. */
  getPlacementImage: (placement: PagePlacement) => Promise<PageImage | undefined>;
}

/** Throws a UserError if the layout has no page or too many sheets. */
export function assertLayoutIsPrintable({ pageCount, sheetCount }: SheetLayout): void {
  if (pageCount === 0) throw createNoPagesError();
  if (sheetCount > MAX_JOB_SHEET_COUNT) throw createTooManySheetsError();
}

export async function loadLayout(
  services: PageImageServices,
  { assets, options, pageChoices }: PrintContent,
  task: Task,
): Promise<SheetLayout> {
  const sourcePages = await loadSourcePages(services, assets, options, task);
  return layoutSheets(selectPages(sourcePages, pageChoices), options);
}

/** Writes the layout as a new PDF in the cache. A failure or cancel leaves no file. */
export async function writeLayoutFile(
  services: PageImageServices,
  request: LayoutFileRequest,
  task: Task,
): Promise<StoragePath> {
  const { fileStorage } = services;
  const { content, layout } = request;
  assertLayoutIsPrintable(layout);
  const path = createFilePath('cache', 'pdf');
  return deleteOnFailure(fileStorage, path, async () => {
    const originalPath = await findPassThroughFile(services, layout, content.options);
    if (originalPath) await copyFile(fileStorage, originalPath, path);
    else await writeSheets(services, path, request, task);
    throwIfCancelled(task);
    return path;
  });
}

function writeSheets(
  services: PageImageServices,
  path: StoragePath,
  { content: { title }, layout, getPlacementImage }: LayoutFileRequest,
  task: Task,
): Promise<void> {
  const placementByPage = new Map(
    layout.sides.flatMap(side => side.placements).map(placement => [placement.page, placement]),
  );
  const getPageImage = async (page: PrintPage): Promise<PageImage | undefined> => {
    const placement = placementByPage.get(page);
    return placement && getPlacementImage(placement);
  };
  return writeSheetsPdf(services, { path, title, layout, getPageImage }, task);
}
