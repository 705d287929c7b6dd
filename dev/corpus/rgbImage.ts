import sharp, { type Sharp } from 'sharp';
import type { PixelSize } from '@/services/ImageResizer';

export const CHANNEL_COUNT = 3;

export interface RgbImage extends PixelSize {
  pixels: Uint8Array;
}

/** Rec. 601. */
const LUMA_WEIGHTS: [number, number, number] = [0.299, 0.587, 0.114];

/** Decodes the binary PPM that poppler and ImageMagick write. */
export function decodePpm(bytes: Buffer): RgbImage {
  const header = /^P6\s+(?:#.*\s+)*(\d+)\s+(\d+)\s+255\s/.exec(bytes.toString('latin1', 0, 1024));
  if (!header) throw new Error('The renderer did not write an 8-bit binary PPM.');
  const pixels = bytes.subarray(header[0].length);
  return { widthPx: Number(header[1]), heightPx: Number(header[2]), pixels };
}

export function openImage({ widthPx, heightPx, pixels }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width: widthPx, height: heightPx, channels: CHANNEL_COUNT } });
}

export async function transformImage(
  image: RgbImage,
  transform: (pipeline: Sharp) => Sharp,
): Promise<RgbImage> {
  const { data, info } = await transform(openImage(image))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { widthPx: info.width, heightPx: info.height, pixels: data };
}

export function convertToGray(image: RgbImage): Promise<RgbImage> {
  return transformImage(image, pipeline =>
    pipeline.recomb([LUMA_WEIGHTS, LUMA_WEIGHTS, LUMA_WEIGHTS]),
  );
}

/** Returns the largest difference between two channels of one pixel. */
export function getMaxChroma({ pixels }: RgbImage): number {
  let maxChroma = 0;
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const green = pixels[offset + 1];
    maxChroma = Math.max(
      maxChroma,
      Math.abs(pixels[offset] - green),
      Math.abs(pixels[offset + 2] - green),
    );
  }
  return maxChroma;
}
