import sharp from 'sharp';
import type { ImageResizer } from '@/services/ImageResizer';
import type { NodeFileStorage } from './NodeFileStorage';

// The cache keys on the file name, so it would return a replaced file's old pixels.
sharp.cache(false);

export function createNodeImageResizer(fileStorage: NodeFileStorage): ImageResizer {
  return {
    async resizeImage({ source, destination, maxLongEdgePx, format, quality }) {
      const resized = sharp(fileStorage.getAbsolutePath(source), { limitInputPixels: false })
        .autoOrient()
        .resize(maxLongEdgePx, maxLongEdgePx, { fit: 'inside', withoutEnlargement: true })
        .toColorspace('srgb');
      const encoded =
        format === 'png'
          ? resized.png({ compressionLevel: 1 })
          : resized.flatten({ background: 'black' }).jpeg({ quality });
      const { width, height } = await encoded.toFile(fileStorage.getAbsolutePath(destination));
      return { widthPx: width, heightPx: height };
    },
  };
}
