import { readText } from '@/core/fileBytes';
import { createDetachedTask, yieldToUi, type Task } from '@/core/task';
import { paginateNote } from '@/notes/paginateNote';
import type { Services } from '@/services/Services';
import type { Asset, TextAsset } from './asset';
import type { SourcePage } from './pages';
import { readPdfIndex } from './pdfImport/pdfIndex';
import type { PrintOptions } from './printOptions';
import { getPhysicalSize, PRINT_DPI } from './resolution';
import { getNotePageSize } from './sheetCells';

export type SourcePageServices = Pick<Services, 'fileStorage' | 'fontProvider' | 'locale' | 'skia'>;

/** Assets are immutable, so an option change or Print reuses their pages. */
const pageCache = new WeakMap<Asset, { optionsKey: string; pages: SourcePage[] }>();

/** Returns the pages of `assets` in order. Only a note's pages depend on `options`. */
export async function loadSourcePages(
  services: SourcePageServices,
  assets: Asset[],
  options: PrintOptions,
  task: Task = createDetachedTask(),
): Promise<SourcePage[]> {
  const pagesByAsset: SourcePage[][] = [];
  for (const asset of assets) {
    const optionsKey = getOptionsKey(asset, options);
    const cached = pageCache.get(asset);
    const pages =
      cached?.optionsKey === optionsKey
        ? cached.pages
        : await loadAssetPages(services, asset, options, task);
    pageCache.set(asset, { optionsKey, pages });
    pagesByAsset.push(pages);
    await yieldToUi(task);
  }
  return pagesByAsset.flat();
}

function getOptionsKey(asset: Asset, options: PrintOptions): string {
  if (asset.mime !== 'text/plain') return '';
  return JSON.stringify([getNotePageSize(asset, options), options.textSize]);
}

async function loadAssetPages(
  services: SourcePageServices,
  asset: Asset,
  options: PrintOptions,
  task: Task,
): Promise<SourcePage[]> {
  switch (asset.mime) {
    case 'image/jpeg':
      return [{ asset, pageIndex: 0, size: asset.actualSize ?? getPhysicalSize(asset, PRINT_DPI) }];
    case 'application/pdf': {
      const { pages } = await readPdfIndex(services.fileStorage, asset);
      return pages.map(({ width, height }, pageIndex) => ({
        asset,
        pageIndex,
        size: { width, height },
      }));
    }
    case 'text/plain':
      return loadNotePages(services, asset, options, task);
  }
}

async function loadNotePages(
  services: SourcePageServices,
  asset: TextAsset,
  options: PrintOptions,
  task: Task,
): Promise<SourcePage[]> {
  const { textSize } = options;
  const size = getNotePageSize(asset, options);
  const text = await readText(services.fileStorage, asset.uri);
  const notePages = await paginateNote(
    services,
    text,
    { size, textSize, heading: asset.heading },
    task,
  );
  return notePages.map((page, pageIndex) => ({ asset, pageIndex, size, note: { page, textSize } }));
}
