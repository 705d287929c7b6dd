import { getFitScale, rotateSize, type Rect, type Size } from '@/core/geometry';
import type { PrintPage } from './pages';
import type { PrintOptions } from './printOptions';
import { getCells, getFitBounds, getPaperSize } from './sheetCells';
import type { Orientation, PagePlacement, SheetLayout, SheetSide } from './sheetLayout';

/** Producers round paper sizes differently: A4 is written as 595 x 842 and as 596 x 843. */
const SIZE_TOLERANCE_PT = 2;

/** A smaller difference in area is rounding error. */
const AREA_TOLERANCE_PT2 = 0.01;

/** Lays out one copy. The work does not depend on the number of copies. */
export function layoutSheets(pages: PrintPage[], options: PrintOptions): SheetLayout {
  const { copies, duplex, paper, perSheet } = options;
  const orientation = chooseOrientation(pages.slice(0, perSheet), options, 'portrait');
  const paperSize = getPaperSize(paper, orientation);

  const sides: SheetSide[] = [];
  for (let start = 0; start < pages.length; start += perSheet) {
    sides.push(layoutSide(pages.slice(start, start + perSheet), options, orientation));
  }
  if (duplex && sides.length % 2 === 1) {
    sides.push({ size: paperSize, isTurned: false, placements: [] });
  }

  const sheetCount = (duplex ? sides.length / 2 : sides.length) * copies;
  return { sides, copies, orientation, paperSize, pageCount: pages.length, sheetCount };
}

export function isSameSize(first: Size, second: Size): boolean {
  return (
    Math.abs(first.width - second.width) <= SIZE_TOLERANCE_PT &&
    Math.abs(first.height - second.height) <= SIZE_TOLERANCE_PT
  );
}

function layoutSide(
  pages: PrintPage[],
  options: PrintOptions,
  fileOrientation: Orientation,
): SheetSide {
  const orientation = chooseOrientation(pages, options, fileOrientation);
  const size = getPaperSize(options.paper, orientation);
  const placements = getCells(size, options.perSheet).flatMap((cell, index) => {
    const page = pages[index];
    return page ? [placePage(page, cell, options)] : [];
  });
  return { size, isTurned: orientation !== fileOrientation, placements };
}

/** Auto takes the orientation in which the pages fit largest, and `fallback` on a tie. */
function chooseOrientation(
  pages: PrintPage[],
  options: PrintOptions,
  fallback: Orientation,
): Orientation {
  if (options.orientation !== 'auto') return options.orientation;
  const landscapeGain =
    getFittedArea(pages, options, 'landscape') - getFittedArea(pages, options, 'portrait');
  if (Math.abs(landscapeGain) < AREA_TOLERANCE_PT2) return fallback;
  return landscapeGain > 0 ? 'landscape' : 'portrait';
}

function getFittedArea(
  pages: PrintPage[],
  { paper, perSheet }: PrintOptions,
  orientation: Orientation,
): number {
  const [cell] = getCells(getPaperSize(paper, orientation), perSheet);
  return pages.reduce((area, page) => {
    const size = rotateSize(page.size, page.rotation);
    const scale = getFitScale(size, getFitBounds(cell, page.asset, perSheet));
    return area + size.width * size.height * scale * scale;
  }, 0);
}

function placePage(page: PrintPage, cell: Rect, options: PrintOptions): PagePlacement {
  const size = rotateSize(page.size, page.rotation);
  const scale = getPageScale(page, cell, options);
  const width = size.width * scale;
  const height = size.height * scale;
  const x = cell.x + (cell.width - width) / 2;
  const y = cell.y + (cell.height - height) / 2;
  const isCropped = Math.max(width - cell.width, height - cell.height) > SIZE_TOLERANCE_PT;
  return { page, rect: { x, y, width, height }, clip: cell, isCropped };
}

function getPageScale(page: PrintPage, cell: Size, { perSheet, scale }: PrintOptions): number {
  const { asset } = page;
  const size = rotateSize(page.size, page.rotation);
  if (asset.mime === 'application/pdf' && perSheet === 1 && isSameSize(size, cell)) return 1;
  // A note is paginated for its cell, so any other scale would only cut off text.
  if (scale === 'fit' || asset.mime === 'text/plain') {
    return getFitScale(size, getFitBounds(cell, asset, perSheet));
  }
  return scale === 'actual' ? 1 : Math.max(cell.width / size.width, cell.height / size.height);
}
