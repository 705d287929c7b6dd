import { createDetachedTask } from '@/core/task';
import type { PrintOptions } from '@/printing/printOptions';
import type { PageEdit } from '@/scanning/pageEdit';
import { createScanAssets } from '@/scanning/scanAssets';
import { getPageEdit, UNEDITED, type ScanDoc, type ScanPage } from '@/scanning/scanDoc';
import type { IncomingFile, StoragePath } from '@/services/FileStorage';
import { printDraft } from '@/store/printDraft';
import { readStoredFile, writeIncomingFile } from './files';
import { createTestImage, decodeImage } from './images';
import { runDetachedTask, type HeadlessApp } from './printJobs';

export const SCAN_ID = 'scan';

type PhotoOptions = Parameters<typeof createTestImage>[0];

export async function createPhoto(options: PhotoOptions = {}): Promise<IncomingFile> {
  const bytes = await createTestImage({ widthPx: 80, heightPx: 60, ...options });
  return writeIncomingFile('photo.jpg', bytes);
}

export async function addPage(
  { stores }: HeadlessApp,
  options: PhotoOptions = {},
  scanId = SCAN_ID,
): Promise<ScanPage> {
  return stores.scans.getState().addPage(scanId, 'document', await createPhoto(options));
}

/** Returns the newest scan. */
export function getScan({ stores }: HeadlessApp): ScanDoc {
  return stores.scans.getState().scans[0];
}

/** Saves `changes[index]` to the page at each index, in one save. */
export function editPages(
  app: HeadlessApp,
  changes: Partial<PageEdit>[],
  task = createDetachedTask(),
): Promise<void> {
  const { id, pages } = getScan(app);
  const updates = changes.map((change, index) => ({
    page: pages[index],
    edit: { ...getPageEdit(pages[index]), ...change },
    isCropReviewed: true,
  }));
  return app.stores.scans.getState().savePageUpdates(id, updates, task);
}

export function renderPages(app: HeadlessApp, task = createDetachedTask()): Promise<ScanDoc> {
  return app.stores.scans.getState().renderPages(getScan(app).id, task);
}

/** Prints the newest scan, closes its preview and resolves the PDF that the dialog received. */
export async function printScan(
  app: HeadlessApp,
  options: Partial<PrintOptions> = {},
): Promise<Uint8Array> {
  const { services, stores } = app;
  const assets = createScanAssets(await renderPages(app));
  const { createDraft, discardDraft } = stores.drafts.getState();
  const draftId = createDraft({ title: 'Scan', sourceType: 'scan', assets, options });
  await printDraft(services, stores, draftId, runDetachedTask);
  await discardDraft(draftId);
  return services.printDialog.requests.at(-1)!.pdfBytes;
}

export async function readImage({ services }: HeadlessApp, path: StoragePath) {
  return decodeImage(await readStoredFile(services, path));
}

/** A page record whose files do not exist. */
export function createPageRecord(overrides: Partial<ScanPage> = {}): ScanPage {
  const size = { widthPx: 80, heightPx: 60 };
  return {
    id: 'page',
    originalUri: 'assets/original.jpg',
    originalSize: size,
    previewUri: 'assets/preview.jpg',
    ...UNEDITED,
    isCropReviewed: false,
    thumbnailUri: 'assets/thumbnail.jpg',
    thumbnailSize: size,
    ...overrides,
  };
}
