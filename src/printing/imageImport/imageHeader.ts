import type { PixelSize } from '@/services/ImageResizer';

/** The stored size, before any EXIF orientation. */
export interface ImageHeader extends PixelSize {
  /** The density that the file states, if it states one for square pixels. */
  dpi?: number;
  /** For formats that decoders render partially: a complete file has `text` after `dataOffset`. */
  terminator?: { text: string; dataOffset: number };
}

export const CM_PER_INCH = 2.54;
