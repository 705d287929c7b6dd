import type { Size } from '@/core/geometry';
import type { RgbaImage } from '@/imaging/resampling';
import { CHROMA_GAIN } from './pixels';

/** One value a pixel, row by row. The outermost pixels are 0. */
export interface Gradients extends Size {
  x: Float32Array;
  y: Float32Array;
  magnitude: Float32Array;
}

/** Takes, at each pixel, the central difference of brightness or of colour, whichever is larger. */
export function computeGradients({ width, height, data }: RgbaImage): Gradients {
  const x = new Float32Array(width * height);
  const y = new Float32Array(width * height);
  const magnitude = new Float32Array(width * height);
  const rowBytes = 4 * width;
  const { sqrt } = Math;
  for (let row = 1; row < height - 1; row++) {
    const rowEnd = (row + 1) * width - 1;
    for (let index = row * width + 1; index < rowEnd; index++) {
      const offset = 4 * index;
      const redX = data[offset + 4] - data[offset - 4];
      const redY = data[offset + rowBytes] - data[offset - rowBytes];
      const blueX = data[offset + 6] - data[offset - 2];
      const blueY = data[offset + rowBytes + 2] - data[offset - rowBytes + 2];
      const greenX = data[offset + 5] - data[offset - 3];
      const greenY = data[offset + rowBytes + 1] - data[offset - rowBytes + 1];
      const chromaX = CHROMA_GAIN * (redX - blueX);
      const chromaY = CHROMA_GAIN * (redY - blueY);
      const greenEnergy = greenX * greenX + greenY * greenY;
      const chromaEnergy = chromaX * chromaX + chromaY * chromaY;
      const isChroma = chromaEnergy > greenEnergy;
      x[index] = isChroma ? chromaX : greenX;
      y[index] = isChroma ? chromaY : greenY;
      magnitude[index] = sqrt(isChroma ? chromaEnergy : greenEnergy);
    }
  }
  return { width, height, x, y, magnitude };
}
