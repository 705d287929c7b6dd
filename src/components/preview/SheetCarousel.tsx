import { useState, type ReactElement, type ReactNode } from 'react';
import { View, VirtualizedList } from 'react-native';
import { clampValue, type Size } from '@/core/geometry';
import { AppText } from '../common/AppText';
import { CompactTextView } from '../common/CompactTextView';
import { MeasuredView } from '../common/MeasuredView';
import {
  getWidestAspectRatio,
  SHEET_PADDING,
  SheetButton,
  type SheetListProps,
} from './SheetButton';
import { countSides, describeSide } from './sideLabels';

/** How much of the next sheet shows, at least. */
const PEEK_WIDTH = 28;

interface SheetCarouselProps extends SheetListProps {
  /** Shown beside the sheet counter. */
  action: ReactNode;
}

/** One sheet at a time, for a phone. Only the sheets near the visible one are mounted. */
export function SheetCarousel({ action, ...sheetProps }: SheetCarouselProps): ReactElement {
  const { layout } = sheetProps;
  const sideCount = countSides(layout);
  const [scrolledIndex, setScrolledIndex] = useState(0);

  function renderList({ width, height }: Size): ReactElement {
    const sheetWidth = (height - 2 * SHEET_PADDING) * getWidestAspectRatio(layout);
    const itemWidth = Math.round(Math.min(sheetWidth + 2 * SHEET_PADDING, width - 2 * PEEK_WIDTH));
    const edgePadding = (width - itemWidth) / 2;
    return (
      <VirtualizedList<number>
        horizontal
        data={layout}
        getItemCount={() => sideCount}
        getItem={(_, index) => index}
        keyExtractor={String}
        getItemLayout={(_, index) => ({
          index,
          length: itemWidth,
          offset: edgePadding + index * itemWidth,
        })}
        renderItem={({ index }) => (
          <SheetButton {...sheetProps} sideIndex={index} size={{ width: itemWidth, height }} />
        )}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={3}
        snapToInterval={itemWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: edgePadding }}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / itemWidth))
        }
      />
    );
  }

  return (
    <CompactTextView className="flex-1 pt-1">
      <MeasuredView>{renderList}</MeasuredView>
      <View className="-mt-1 flex-row items-center justify-between gap-2 px-4">
        <AppText variant="footnote" tone="muted" className="shrink font-medium">
          {describeSide(layout, clampValue(scrolledIndex, 0, sideCount - 1))}
        </AppText>
        {action}
      </View>
    </CompactTextView>
  );
}
