import type { PDFDict } from '@cantoo/pdf-lib';
import { rotateSize, type Rotation, type Size } from '@/core/geometry';
import { getBox, getNumber, type Box } from '../annotations/dictionaryValues';
import { getPlacementMatrix, type Matrix } from '../pdfOutput/matrices';
import { PdfFormatError } from './source/PdfFormatError';

export interface PageGeometry {
  /** The visible area in the page's user space. */
  box: Box;
  /** The upright size in points. */
  size: Size;
  /** Maps `box` to `size`, with the origin at the bottom left. */
  matrix: Matrix;
  /** True if /CropBox or /UserUnit has an effect. Printers differ in how they treat both. */
  isIrregular: boolean;
}

/** What viewers assume for a page without a valid /MediaBox. */
const LETTER_BOX: Box = { x: 0, y: 0, width: 612, height: 792 };
const MIN_EDGE_PT = 1;
const MAX_EDGE_PT = 10_000_000;
const SIZE_TOLERANCE = 0.5;

export function getPageGeometry(page: PDFDict): PageGeometry {
  const declaredBox = getBox(page, 'MediaBox');
  const mediaBox = declaredBox && hasArea(declaredBox) ? declaredBox : LETTER_BOX;
  const cropBox = intersectBoxes(getBox(page, 'CropBox') ?? mediaBox, mediaBox);
  const box = hasArea(cropBox) ? cropBox : mediaBox;
  const declaredUnit = getNumber(page, 'UserUnit') ?? 1;
  const unit = declaredUnit > 0 ? declaredUnit : 1;
  const rotation = normalizeRotation(getNumber(page, 'Rotate') ?? 0);

  const size = rotateSize({ width: box.width * unit, height: box.height * unit }, rotation);
  if (!hasArea(size) || Math.max(size.width, size.height) > MAX_EDGE_PT) {
    throw new PdfFormatError(`The page size ${size.width} x ${size.height} pt is out of range.`);
  }
  const isCropped =
    mediaBox.width - box.width > SIZE_TOLERANCE || mediaBox.height - box.height > SIZE_TOLERANCE;
  return {
    box,
    size,
    matrix: getPlacementMatrix(box, rotation, { x: 0, y: 0, ...size }),
    isIrregular: isCropped || unit !== 1 || mediaBox !== declaredBox,
  };
}

function hasArea({ width, height }: Size): boolean {
  return width >= MIN_EDGE_PT && height >= MIN_EDGE_PT;
}

function intersectBoxes(first: Box, second: Box): Box {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return { x, y, width, height };
}

/** Viewers ignore an angle that is not a multiple of 90°. */
function normalizeRotation(degrees: number): Rotation {
  return degrees % 90 === 0 ? ((((degrees % 360) + 360) % 360) as Rotation) : 0;
}
