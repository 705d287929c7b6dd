import type { ReactElement } from 'react';
import { View, VirtualizedList } from 'react-native';
import { clampValue, type Size } from '@/core/geometry';
import { AppText } from '../common/AppText';
import { MeasuredView } from '../common/MeasuredView';
import {
  getWidestAspectRatio,
  SHEET_PADDING,
  SheetButton,
  type SheetListProps,
} from './SheetButton';
import { countSides, describeSide } from './sideLabels';

const GRID_PADDING = 16;
const MIN_COLUMN_WIDTH = 200;
const CAPTION_HEIGHT = 36;

/** Rows of sheets, for a tablet. Only the rows in view are mounted. */
export function SheetGrid(sheetProps: SheetListProps): ReactElement {
  const { layout } = sheetProps;
  const sideCount = countSides(layout);

  function renderGrid({ width, height }: Size): ReactElement {
    const gridWidth = width - 2 * GRID_PADDING;
    const columnCount = clampValue(Math.floor(gridWidth / MIN_COLUMN_WIDTH), 1, sideCount);
    const cellWidth = gridWidth / columnCount;
    const sheetHeight = (cellWidth - 2 * SHEET_PADDING) / getWidestAspectRatio(layout);
    const cellSize = {
      width: cellWidth,
      height: Math.min(sheetHeight + 2 * SHEET_PADDING, height - GRID_PADDING - CAPTION_HEIGHT),
    };
    const rowHeight = cellSize.height + CAPTION_HEIGHT;
    const getRow = (rowIndex: number): number[] =>
      Array.from({ length: columnCount }, (_, column) => rowIndex * columnCount + column).filter(
        index => index < sideCount,
      );

    return (
      <VirtualizedList<number[]>
        data={layout}
        getItemCount={() => Math.ceil(sideCount / columnCount)}
        getItem={(_, rowIndex) => getRow(rowIndex)}
        keyExtractor={(_, rowIndex) => String(rowIndex)}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: GRID_PADDING + index * rowHeight,
        })}
        renderItem={({ item: sideIndices }) => (
          <View className="flex-row" style={{ height: rowHeight }}>
            {sideIndices.map(sideIndex => (
              <View key={sideIndex} style={{ width: cellWidth }}>
                <SheetButton {...sheetProps} sideIndex={sideIndex} size={cellSize} />
                <AppText
                  variant="footnote"
                  tone="muted"
                  numberOfLines={1}
                  aria-hidden
                  className="text-center font-medium"
                >
                  {describeSide(layout, sideIndex)}
                </AppText>
              </View>
            ))}
          </View>
        )}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={3}
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          padding: GRID_PADDING,
          paddingBottom: 0,
        }}
      />
    );
  }

  return <MeasuredView>{renderGrid}</MeasuredView>;
}
