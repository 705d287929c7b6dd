import type { SheetLayout } from '@/printing/sheetLayout';

/** Counts the sides of all copies. */
export function countSides(layout: SheetLayout): number {
  return layout.sides.length * layout.copies;
}

/** Returns text such as "Sheet 2 of 6", or "Sheet 1 of 3 · Back" for a two-sided job. */
export function describeSide(layout: SheetLayout, sideIndex: number): string {
  const sidesPerSheet = countSides(layout) / layout.sheetCount;
  const sheetNumber = Math.floor(sideIndex / sidesPerSheet) + 1;
  const label = `Sheet ${sheetNumber} of ${layout.sheetCount}`;
  return sidesPerSheet === 1 ? label : `${label} · ${sideIndex % 2 === 0 ? 'Front' : 'Back'}`;
}
