import type { Task } from '@/core/task';
import type { PrintOptions } from './printOptions';
import { renderPageImage, type PageImage, type PageImageServices } from './renderPageImage';
import { convertPtToPx, PRINT_DPI } from './resolution';
import type { PagePlacement } from './sheetLayout';

/** Legal paper at 300 dpi. Only a page that is larger than its sheet asks for more. */
const MAX_RASTER_LONG_EDGE_PX = 4200;

/** Renders the page at 300 dpi of its printed size. */
export function rasterizePlacement(
  services: PageImageServices,
  { page, rect }: PagePlacement,
  color: PrintOptions['color'],
  { signal }: Task,
): Promise<PageImage> {
  const printedEdgePx = convertPtToPx(Math.max(rect.width, rect.height), PRINT_DPI);
  const longEdgePx = Math.min(printedEdgePx, MAX_RASTER_LONG_EDGE_PX);
  return renderPageImage(services, page, { longEdgePx, color, signal });
}

/**
 * In colour an image's own file is used and a PDF page stays vector, which resolves undefined.
 * Every other page is rasterised.
 */
export async function getPrintImage(
  services: PageImageServices,
  placement: PagePlacement,
  color: PrintOptions['color'],
  task: Task,
): Promise<PageImage | undefined> {
  const { asset } = placement.page;
  if (color === 'mono' || asset.mime === 'text/plain') {
    return rasterizePlacement(services, placement, color, task);
  }
  if (asset.mime === 'application/pdf') return undefined;
  return { path: asset.uri, widthPx: asset.widthPx, heightPx: asset.heightPx };
}
