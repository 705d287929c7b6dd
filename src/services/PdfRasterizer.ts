import type { StoragePath } from './FileStorage';
import type { PixelSize } from './ImageResizer';

export interface RasterizeRequest {
  source: StoragePath;
  destination: StoragePath;
  /** Zero-based. */
  pageIndex: number;
  longEdgePx: number;
  /** 0 to 100. */
  quality: number;
}

export interface PdfRasterizer {
  /**
   * Writes the page's crop box as an RGB JPEG on white, with /Rotate applied. Android draws neither
   * annotations nor form fields. Resolves the written size.
   */
  rasterizePage(request: RasterizeRequest): Promise<PixelSize>;
}
