import type { ReactElement } from 'react';
import type { Size } from '@/core/geometry';
import type { PrintOptions } from '@/printing/printOptions';
import type { SheetLayout } from '@/printing/sheetLayout';
import { Touchable } from '../common/Touchable';
import { SheetView } from './SheetView';
import { describeSide } from './sideLabels';

/** The space on each side of a sheet, which holds its shadow. */
export const SHEET_PADDING = 10;

export interface SheetListProps {
  layout: SheetLayout;
  color: PrintOptions['color'];
  onOpenSide: (sideIndex: number) => void;
}

interface SheetButtonProps extends SheetListProps {
  /** Counts through all copies. */
  sideIndex: number;
  size: Size;
}

export function SheetButton({
  layout,
  color,
  onOpenSide,
  sideIndex,
  size,
}: SheetButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={describeSide(layout, sideIndex)}
      accessibilityHint="Zooms in"
      onPress={() => onOpenSide(sideIndex)}
      className="items-center justify-center overflow-hidden"
      style={size}
    >
      <SheetView
        side={layout.sides[sideIndex % layout.sides.length]}
        color={color}
        bounds={{ width: size.width - 2 * SHEET_PADDING, height: size.height - 2 * SHEET_PADDING }}
      />
    </Touchable>
  );
}

/** The width of the widest side, divided by its height. */
export function getWidestAspectRatio(layout: SheetLayout): number {
  return Math.max(...layout.sides.map(({ size }) => size.width / size.height));
}
