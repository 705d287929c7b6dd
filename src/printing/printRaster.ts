import type { Task } from '@/core/task';
import type { PrintOptions } from './printOptions';
import { renderPageImage, type PageImage, type PageImageServices } from './renderPageImage';
import { convertPtToPx, PRINT_DPI } from './resolution';
import type { PagePlacement } from './sheetLayout';

/** Legal paper at 300 dpi. Only a larger page asks for more. */
const MAX_RASTER_LONG_EDGE_PX = 4200;

/**
 * Renders the page at 300 dpi of its printed size. A PDF page that is scaled down keeps 300 dpi of
 * its own size, so that the bars of a barcode do not merge.
 */
export function rasterizePlacement(
  services: PageImageServices,
  { page, rect }: PagePlacement,
  color: PrintOptions['color'],
  { signal }: Task,
): Promise<PageImage> {
  const sizes = page.asset.mime === 'application/pdf' ? [rect, page.size] : [rect];
  const longEdgePt = Math.max(...sizes.flatMap(({ width, height }) => [width, height]));
  const longEdgePx = Math.min(convertPtToPx(longEdgePt, PRINT_DPI), MAX_RASTER_LONG_EDGE_PX);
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
