import { limitLongEdge } from '@/imaging/resampling';
import type { ImageResizer, PixelSize, ResizeRequest } from '@/services/ImageResizer';
import type { PdfRasterizer } from '@/services/PdfRasterizer';
import { devSettings } from '../devSettings';
import type { BrowserFileStorage } from './BrowserFileStorage';
import { renderPdfPage } from './browserPdfium';

/** Ends early when the setting changes, so that a long delay can be lifted. */
function waitForImagingDelay(): Promise<void> {
  const { imagingDelayMs } = devSettings.getState();
  if (imagingDelayMs === 0) return Promise.resolve();
  return new Promise(resolve => {
    const finish = (): void => {
      unsubscribe();
      resolve();
    };
    const unsubscribe = devSettings.subscribe(settings => {
      if (settings.imagingDelayMs !== imagingDelayMs) finish();
    });
    setTimeout(finish, imagingDelayMs);
  });
}

/** A canvas encodes transparent pixels as black in JPEG, as Android does. */
async function writeCanvas(
  fileStorage: BrowserFileStorage,
  canvas: OffscreenCanvas,
  { destination, format, quality }: Pick<ResizeRequest, 'destination' | 'format' | 'quality'>,
): Promise<PixelSize> {
  await waitForImagingDelay();
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
  await fileStorage.writeBlob(destination, blob);
  return { widthPx: canvas.width, heightPx: canvas.height };
}

function drawScaled(bitmap: ImageBitmap, maxLongEdgePx: number): OffscreenCanvas {
  const { widthPx, heightPx } = limitLongEdge(bitmap, maxLongEdgePx);
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export function createImageResizer(fileStorage: BrowserFileStorage): ImageResizer {
  return {
    async resizeImage(request) {
      // createImageBitmap applies the EXIF orientation.
      const bitmap = await createImageBitmap(fileStorage.getBlob(request.source));
      const canvas = drawScaled(bitmap, request.maxLongEdgePx);
      bitmap.close();
      return writeCanvas(fileStorage, canvas, request);
    },
  };
}

export function createPdfRasterizer(fileStorage: BrowserFileStorage): PdfRasterizer {
  return {
    async rasterizePage({ source, destination, pageIndex, longEdgePx, quality }) {
      const canvas = await renderPdfPage(fileStorage.getBlob(source), pageIndex, longEdgePx);
      return writeCanvas(fileStorage, canvas, { destination, format: 'jpeg', quality });
    },
  };
}
