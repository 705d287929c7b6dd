import { convertMmToPt, type Rect, type Size } from '@/core/geometry';
import { NOTE_MARGIN_PT } from '@/notes/notePage';
import type { PaperName } from '@/services/PrintDialog';
import type { Asset } from './asset';
import { PAPERS } from './paper';
import type { PrintOptions } from './printOptions';
import type { Orientation } from './sheetLayout';

type PerSheet = PrintOptions['perSheet'];

const IMAGE_MARGIN_PT = convertMmToPt(6);

export function getPaperSize(paper: PaperName, orientation: Orientation): Size {
  const { widthPt, heightPt } = PAPERS[paper];
  return orientation === 'portrait'
    ? { width: widthPt, height: heightPt }
    : { width: heightPt, height: widthPt };
}

/** Divides a side into equal cells in reading order. Two cells halve its long edge. */
export function getCells(sideSize: Size, perSheet: PerSheet): [Rect, ...Rect[]] {
  const isLandscape = sideSize.width > sideSize.height;
  const columnCount = { 1: 1, 2: isLandscape ? 2 : 1, 4: 2 }[perSheet];
  const width = sideSize.width / columnCount;
  const height = sideSize.height / (perSheet / columnCount);
  return Array.from({ length: perSheet }, (_, index) => ({
    x: (index % columnCount) * width,
    y: Math.floor(index / columnCount) * height,
    width,
    height,
  })) as [Rect, ...Rect[]];
}

/** Returns the part of `cell` that a page of `asset` may use at the Fit scale. */
export function getFitBounds(cell: Size, asset: Asset, perSheet: PerSheet): Size {
  const marginPt = getMarginPt(asset, perSheet);
  return { width: cell.width - 2 * marginPt, height: cell.height - 2 * marginPt };
}

/**
 * Returns the page size at which a note fills its cell. Like a document, a note shrinks with the
 * number of pages per sheet, so that the option saves paper.
 */
export function getNotePageSize(asset: Asset, options: PrintOptions): Size {
  const { orientation, paper, perSheet } = options;
  const uprightOrientation = perSheet === 2 ? 'landscape' : 'portrait';
  const sideSize = getPaperSize(paper, orientation === 'auto' ? uprightOrientation : orientation);
  const bounds = getFitBounds(getCells(sideSize, perSheet)[0], asset, perSheet);
  const scale = getNoteScale(perSheet);
  return { width: bounds.width / scale, height: bounds.height / scale };
}

function getNoteScale(perSheet: PerSheet): number {
  return 1 / Math.sqrt(perSheet);
}

function getMarginPt(asset: Asset, perSheet: PerSheet): number {
  switch (asset.mime) {
    case 'image/jpeg':
      return IMAGE_MARGIN_PT;
    case 'application/pdf':
      return 0;
    case 'text/plain':
      // The page holds its own margin, which shrinks with it. This restores the difference.
      return NOTE_MARGIN_PT * (1 - getNoteScale(perSheet));
  }
}
