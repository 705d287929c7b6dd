import type { StoragePath } from './FileStorage';

export interface PixelSize {
  widthPx: number;
  heightPx: number;
}

export interface ResizeRequest {
  source: StoragePath;
  destination: StoragePath;
  /** A smaller image is not enlarged. */
  maxLongEdgePx: number;
  /** JPEG output turns transparent pixels black, as on Android. */
  format: 'jpeg' | 'png';
  /** 0 to 100. */
  quality: number;
}

export interface ImageResizer {
  /**
   * Decodes JPEG, PNG, HEIC, WebP or GIF off the JavaScript thread and writes an upright image
   * without metadata. Resolves the written size. Rejects if `source` cannot be decoded.
   */
  resizeImage(request: ResizeRequest): Promise<PixelSize>;
}
