import type { Rect, Size } from '@/core/geometry';
import type { PrintPage } from './pages';

// Lengths are in points, and the origin is at the top left of the side.

export type Orientation = 'portrait' | 'landscape';

export interface PagePlacement {
  page: PrintPage;
  /** The bounds of the whole page after `page.rotation`. Can extend past `clip` and the paper. */
  rect: Rect;
  /** The page's share of the side. Nothing outside it prints. */
  clip: Rect;
  /** True if `clip` cuts off part of the page. */
  isCropped: boolean;
}

/** One side of a sheet of paper, the way up that it is read. */
export interface SheetSide {
  size: Size;
  /**
   * True if this side's orientation differs from the layout's. A print dialog takes one
   * orientation, so the file holds this side turned 90° anticlockwise.
   */
  isTurned: boolean;
  /** Empty for the blank side that ends a two-sided copy. */
  placements: PagePlacement[];
}

/** What the preview draws and the print file holds: `sides`, repeated `copies` times. */
export interface SheetLayout {
  /** The sides of one copy, in print order. */
  sides: SheetSide[];
  copies: number;
  /** The orientation of the first side, which the print dialog gets. */
  orientation: Orientation;
  /** The size of every page of the print file: the paper in `orientation`. */
  paperSize: Size;
  /** The included pages of one copy. */
  pageCount: number;
  /** The sheets of paper that all copies use. */
  sheetCount: number;
}
