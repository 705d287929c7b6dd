import type { Task } from '@/core/task';
import type { StoragePath } from '@/services/FileStorage';
import type { PrintContent } from './printJob';
import { getPrintImage } from './printRaster';
import type { PageImageServices } from './renderPageImage';
import type { Orientation } from './sheetLayout';
import { loadLayout, writeLayoutFile } from './writeLayoutFile';

export interface PrintFile {
  /** A cache file that the caller deletes. */
  path: StoragePath;
  /** The included pages of one copy. */
  pageCount: number;
  sheetCount: number;
  orientation: Orientation;
}

/** Builds the PDF for the print dialog, with all copies. Rasterised pages stay cached for a retry. */
export async function buildPrintFile(
  services: PageImageServices,
  content: PrintContent,
  task: Task,
): Promise<PrintFile> {
  const { color } = content.options;
  const layout = await loadLayout(services, content, task);
  const path = await writeLayoutFile(
    services,
    { content, layout, getPageImage: placement => getPrintImage(services, placement, color, task) },
    task,
  );
  const { pageCount, sheetCount, orientation } = layout;
  return { path, pageCount, sheetCount, orientation };
}
