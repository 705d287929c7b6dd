import { fitSize } from '@/core/fitSize';
import { convertMmToPt, rotateSize, type Size } from '@/core/geometry';
import type { PrintOptions } from '@/printing/printOptions';

/** ISO/IEC 7810 ID-1, in points. */
export const ID_CARD_SIZE: Size = { width: convertMmToPt(85.6), height: convertMmToPt(54) };

/** Stacks the two sides on one sheet at their real size. */
export const ID_CARD_PRINT_OPTIONS: Partial<PrintOptions> = {
  perSheet: 2,
  scale: 'actual',
  orientation: 'portrait',
};

/** Allows for an imprecise crop, and excludes an uncropped 4:3 photo, which differs by 16%. */
const MAX_ASPECT_RATIO_ERROR = 0.12;

function getUprightCardSize(imageSize: Size): Size {
  return rotateSize(ID_CARD_SIZE, imageSize.width >= imageSize.height ? 0 : 90);
}

export function hasCardShape(imageSize: Size): boolean {
  const cardSize = getUprightCardSize(imageSize);
  const ratio = imageSize.width / imageSize.height / (cardSize.width / cardSize.height);
  return Math.min(ratio, 1 / ratio) >= 1 - MAX_ASPECT_RATIO_ERROR;
}

/** Returns the printed size in points. An image of another shape is fitted, never distorted. */
export function getCardPrintSize(imageSize: Size): Size {
  const cardSize = getUprightCardSize(imageSize);
  return hasCardShape(imageSize) ? cardSize : fitSize(imageSize, cardSize);
}
