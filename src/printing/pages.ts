import type { Rotation, Size } from '@/core/geometry';
import type { NotePage } from '@/notes/notePage';
import type { Asset } from './asset';
import type { PrintOptions } from './printOptions';

/** One page of an asset. */
export interface SourcePage {
  asset: Asset;
  /** Zero-based, within `asset`. */
  pageIndex: number;
  /** The upright size in points at 100%. */
  size: Size;
  /** Present for a page of a note, whose content depends on the print options. */
  note?: { page: NotePage; textSize: PrintOptions['textSize'] };
}

/** A page that the job includes. */
export interface PrintPage extends SourcePage {
  /** The user's rotation of the upright page. */
  rotation: Rotation;
}
