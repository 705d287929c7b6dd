import type { Task } from '@/core/task';
import type { StoragePath } from '@/services/FileStorage';
import { createExportFileName } from './exportFileName';
import type { PrintPage } from './pages';
import type { PrintContent } from './printJob';
import type { PrintOptions } from './printOptions';
import { getPrintImage, rasterizePlacement } from './printRaster';
import { renderPageImage, type PageImage, type PageImageServices } from './renderPageImage';
import type { PagePlacement } from './sheetLayout';
import { loadLayout, writeLayoutFile } from './writeLayoutFile';

export interface ExportedPdf {
  /** A cache file that the caller deletes. */
  path: StoragePath;
  fileName: string;
}

const TARGET_SCAN_PAGE_BYTE_COUNT = 400_000;

/** Tried in order until a scanned page is small enough: about 200 dpi on A4, then 150 dpi. */
const SCAN_COMPRESSION_STEPS = [
  { longEdgePx: 2340, quality: 70 },
  { longEdgePx: 2340, quality: 50 },
  { longEdgePx: 1760, quality: 50 },
  { longEdgePx: 1760, quality: 30 },
];

/** Writes one copy of the previewed sheets for sharing, with nothing of an excluded page. */
export async function exportPdf(
  services: PageImageServices,
  jobContent: PrintContent,
  task: Task,
): Promise<ExportedPdf> {
  const content = { ...jobContent, options: { ...jobContent.options, copies: 1, duplex: false } };
  const { color } = content.options;
  const layout = await loadLayout(services, content, task);
  const partialAssetIds = new Set(
    content.pageChoices.filter(choice => !choice.isIncluded).map(choice => choice.assetId),
  );

  const getPageImage = (placement: PagePlacement): Promise<PageImage | undefined> => {
    const { asset } = placement.page;
    if (asset.kind === 'scanPage') return compressScanPage(services, placement.page, color, task);
    // PDF pages can share resources, so a vector page could carry an excluded page's content.
    return asset.mime === 'application/pdf' && partialAssetIds.has(asset.id)
      ? rasterizePlacement(services, placement, color, task)
      : getPrintImage(services, placement, color, task);
  };

  const path = await writeLayoutFile(services, { content, layout, getPageImage }, task);
  return { path, fileName: createExportFileName(content.title) };
}

async function compressScanPage(
  services: PageImageServices,
  page: PrintPage,
  color: PrintOptions['color'],
  { signal }: Task,
): Promise<PageImage | undefined> {
  let image: PageImage | undefined;
  for (const step of SCAN_COMPRESSION_STEPS) {
    image = await renderPageImage(services, page, { ...step, color, signal });
    if ((await services.fileStorage.getByteCount(image.path)) <= TARGET_SCAN_PAGE_BYTE_COUNT) break;
  }
  return image;
}
