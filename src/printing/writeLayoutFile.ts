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
import { findPassThroughFile } from './passThrough';
import type { GetPageImage } from './pdfOutput/PageEmbedder';
import { writeSheetsPdf } from './pdfOutput/writeSheetsPdf';
import type { PrintContent } from './printJob';
import type { PageImageServices } from './renderPageImage';
import type { SheetLayout } from './sheetLayout';

export interface LayoutFileRequest {
  content: PrintContent;
  layout: SheetLayout;
  getPageImage: GetPageImage;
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
  { content, layout, getPageImage }: LayoutFileRequest,
  task: Task,
): Promise<StoragePath> {
  const { fileStorage } = services;
  assertLayoutIsPrintable(layout);
  const path = createFilePath('cache', 'pdf');
  return deleteOnFailure(fileStorage, path, async () => {
    const originalPath = await findPassThroughFile(services, layout, content.options);
    if (originalPath) await copyFile(fileStorage, originalPath, path);
    else await writeSheetsPdf(services, { path, title: content.title, layout, getPageImage }, task);
    throwIfCancelled(task);
    return path;
  });
}
