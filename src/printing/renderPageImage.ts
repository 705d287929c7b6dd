import { discardFiles, withTemporaryFile } from '@/core/fileCleanup';
import { createSerialQueue, type SerialQueue } from '@/core/serialQueue';
import { createDetachedTask, yieldToUi } from '@/core/task';
import { GRAYSCALE_MATRIX } from '@/imaging/colorMatrices';
import { redrawImage } from '@/imaging/redrawImage';
import { renderNotePage } from '@/notes/renderNotePage';
import type { FileStorage, StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
import type { Services } from '@/services/Services';
import { readImageHeader } from './imageImport/readImageHeader';
import type { SourcePage } from './pages';
import type { PrintOptions } from './printOptions';

export type PageImageServices = Pick<
  Services,
  'fileStorage' | 'fontProvider' | 'imageResizer' | 'locale' | 'pdfRasterizer' | 'skia'
>;

export interface PageImageRequest {
  /** An image is never enlarged past its own size. */
  longEdgePx: number;
  color: PrintOptions['color'];
  /** 0 to 100. A note's page has a quality of its own. */
  quality?: number;
  /** Aborting drops a request that has not started, which then rejects with TaskCancelledError. */
  signal?: AbortSignal;
}

/** An upright JPEG without the user's rotation. The caller must not delete or move it. */
export interface PageImage extends PixelSize {
  path: StoragePath;
}

type RenderSettings = Required<Omit<PageImageRequest, 'signal'>>;

const DEFAULT_QUALITY = 88;
/** For a colour raster that is decoded and encoded once more. */
const INTERMEDIATE_QUALITY = 97;

/** One page is decoded at a time, so memory does not grow with the number of requests. */
const renderQueues = new WeakMap<FileStorage, SerialQueue>();

/** Resolves the cached image, and renders it first if the cache does not hold it. */
export async function renderPageImage(
  services: PageImageServices,
  page: SourcePage,
  { longEdgePx, color, quality = DEFAULT_QUALITY, signal }: PageImageRequest,
): Promise<PageImage> {
  const { fileStorage } = services;
  const settings = { longEdgePx: Math.max(1, Math.round(longEdgePx)), color, quality };
  const path = getCachePath(page, settings);
  const task = createDetachedTask(signal);
  return (
    (await findCachedImage(fileStorage, path)) ??
    getRenderQueue(fileStorage)(async () => {
      await yieldToUi(task);
      // An equal request can have been ahead in the queue.
      return (
        (await findCachedImage(fileStorage, path)) ?? fillCache(services, page, settings, path)
      );
    })
  );
}

/** Waits for the renders already requested. It never rejects: the next launch empties the cache. */
export async function deletePageImages(
  fileStorage: FileStorage,
  assetPaths: StoragePath[],
): Promise<void> {
  if (assetPaths.length === 0) return;
  const prefixes = assetPaths.map(getCachePrefix);
  await getRenderQueue(fileStorage)(async () => {
    const cachePaths = await fileStorage.listFiles('cache').catch(() => []);
    await discardFiles(
      fileStorage,
      cachePaths.filter(path => prefixes.some(prefix => path.startsWith(prefix))),
    );
  });
}

function getRenderQueue(fileStorage: FileStorage): SerialQueue {
  const queue = renderQueues.get(fileStorage) ?? createSerialQueue();
  renderQueues.set(fileStorage, queue);
  return queue;
}

/** An asset's file never changes, so its name identifies the content. */
function getCachePrefix(assetPath: StoragePath): StoragePath {
  return `cache/page-${assetPath.replace(/\W/g, '_')}-`;
}

function getCachePath(
  { asset, pageIndex, size, note }: SourcePage,
  { longEdgePx, color, quality }: RenderSettings,
): StoragePath {
  const noteKey = note ? [Math.round(size.width), Math.round(size.height), note.textSize] : [];
  const key = [pageIndex, longEdgePx, color, quality, ...noteKey].join('-');
  return `${getCachePrefix(asset.uri)}${key}.jpg`;
}

/** The files are the cache's only state, because the system can delete one at any time. */
async function findCachedImage(
  fileStorage: FileStorage,
  path: StoragePath,
): Promise<PageImage | undefined> {
  if (!(await fileStorage.exists(path))) return undefined;
  const header = await readImageHeader(fileStorage, { path, type: 'jpeg' }, createDetachedTask());
  return { path, widthPx: header.widthPx, heightPx: header.heightPx };
}

/** Renders under a temporary name, so that `path` never holds a partial image. */
function fillCache(
  services: PageImageServices,
  page: SourcePage,
  settings: RenderSettings,
  path: StoragePath,
): Promise<PageImage> {
  return withTemporaryFile(services.fileStorage, 'jpg', async temporaryPath => {
    const size = await renderPage(services, page, settings, temporaryPath);
    await services.fileStorage.moveFile(temporaryPath, path);
    return { path, ...size };
  });
}

function renderPage(
  services: PageImageServices,
  page: SourcePage,
  { longEdgePx, color, quality }: RenderSettings,
  destination: StoragePath,
): Promise<PixelSize> {
  if (page.note)
    return renderNotePage(services, page.note.page, { destination, longEdgePx, color });
  if (color === 'color') return renderInColor(services, page, { destination, longEdgePx, quality });

  const { asset } = page;
  const grayRequest = { destination, quality, colorMatrix: GRAYSCALE_MATRIX };
  if (asset.mime === 'image/jpeg' && Math.max(asset.widthPx, asset.heightPx) <= longEdgePx) {
    return redrawImage(services, { ...grayRequest, source: asset.uri });
  }
  return withTemporaryFile(services.fileStorage, 'jpg', async colorPath => {
    const colorRequest = { destination: colorPath, longEdgePx, quality: INTERMEDIATE_QUALITY };
    await renderInColor(services, page, colorRequest);
    return redrawImage(services, { ...grayRequest, source: colorPath });
  });
}

/** Both services work off the JavaScript thread. */
function renderInColor(
  { imageResizer, pdfRasterizer }: PageImageServices,
  { asset, pageIndex }: SourcePage,
  { longEdgePx, ...output }: { destination: StoragePath; longEdgePx: number; quality: number },
): Promise<PixelSize> {
  const request = { source: asset.uri, ...output };
  return asset.mime === 'application/pdf'
    ? pdfRasterizer.rasterizePage({ ...request, pageIndex, longEdgePx })
    : imageResizer.resizeImage({ ...request, maxLongEdgePx: longEdgePx, format: 'jpeg' });
}
