import type { Rect, Size } from '@/core/geometry';
import type { Box } from '../annotations/dictionaryValues';
import type { PagePlacement, SheetSide } from '../sheetLayout';
import type { PageContent } from './finishDocument';
import { getPlacementMatrix } from './matrices';
import type { PdfFileWriter } from './PdfFileWriter';
import { formatNumbers } from './pdfSyntax';

/** A form or an image in the file. It draws from the origin to `size`. */
export interface XObject {
  objectNumber: number;
  size: Size;
}

/** Writes the content of one side. `xObjects` has one item for each placement. */
export function writeSide(
  writer: PdfFileWriter,
  side: SheetSide,
  xObjects: XObject[],
  paperSize: Size,
): PageContent {
  if (side.placements.length === 0) return { size: paperSize, entries: '' };
  let operators = side.isTurned ? `0 1 -1 0 ${formatNumbers([side.size.height])} 0 cm\n` : '';
  let resources = '';
  side.placements.forEach((placement, index) => {
    const { objectNumber, size } = xObjects[index];
    operators += `q ${formatPlacement(placement, size, side.size)} /P${index} Do Q\n`;
    resources += `/P${index} ${objectNumber} 0 R`;
  });
  const contentNumber = writer.writeStream('', operators);
  return {
    size: paperSize,
    entries: `/Resources<</XObject<<${resources}>>>>/Contents ${contentNumber} 0 R`,
  };
}

/** Returns the operators that set the clip and the matrix. */
function formatPlacement({ page, rect, clip }: PagePlacement, size: Size, sideSize: Size): string {
  const source = { x: 0, y: 0, width: size.width, height: size.height };
  const matrix = getPlacementMatrix(source, page.rotation, toBox(rect, sideSize));
  const { x, y, width, height } = toBox(clip, sideSize);
  return `${formatNumbers([x, y, width, height])} re W n ${formatNumbers(matrix)} cm`;
}

/** Moves the origin from the layout's top left to PDF's bottom left. */
function toBox({ x, y, width, height }: Rect, sideSize: Size): Box {
  return { x, y: sideSize.height - y - height, width, height };
}
