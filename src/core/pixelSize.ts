import type { PixelSize } from '@/services/ImageResizer';
import type { Size } from './geometry';

export function toSize({ widthPx, heightPx }: PixelSize): Size {
  return { width: widthPx, height: heightPx };
}
