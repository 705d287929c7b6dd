import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clampValue } from '@/core/geometry';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const SCREEN_PADDING = 16;
const TILE_GAP = 12;
const DEFAULT_TILE_WIDTHS = { landscapePhone: 140, phone: 180, tablet: 220 };
/** A tile narrows to this share of its preferred width before a column is dropped. */
const MIN_TILE_SHARE = 0.75;
/** Tiles widen with the font scale up to this factor, so that their labels still fit. */
const MAX_TILE_SCALE = 1.5;

interface TileGridProps<Item> {
  items: readonly Item[];
  renderTile: (item: Item, index: number, tileWidth: number) => ReactElement;
  header?: ReactElement;
  bottomPadding?: number;
  preferredTileWidth?: number;
}

function useDefaultTileWidth(): number {
  const { isShort, isWide } = useWindowLayout();
  if (isShort) return DEFAULT_TILE_WIDTHS.landscapePhone;
  return isWide ? DEFAULT_TILE_WIDTHS.tablet : DEFAULT_TILE_WIDTHS.phone;
}

function useColumns(preferredWidth: number): { columnCount: number; tileWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const rowWidth = width - insets.left - insets.right - 2 * SCREEN_PADDING + TILE_GAP;
  const tileScale = clampValue(fontScale, 1, MAX_TILE_SCALE);
  const countColumns = (tileWidth: number): number => rowWidth / (tileWidth * tileScale + TILE_GAP);
  const columnCount = Math.max(
    1,
    Math.min(
      Math.round(countColumns(preferredWidth)),
      Math.floor(countColumns(preferredWidth * MIN_TILE_SHARE)),
    ),
  );
  return { columnCount, tileWidth: rowWidth / columnCount - TILE_GAP };
}

/** A virtualised grid across the screen, with as many columns as suit its width. */
export function TileGrid<Item extends { id: string }>({
  items,
  renderTile,
  header,
  bottomPadding = TILE_GAP,
  preferredTileWidth,
}: TileGridProps<Item>): ReactElement {
  const defaultTileWidth = useDefaultTileWidth();
  const { columnCount, tileWidth } = useColumns(preferredTileWidth ?? defaultTileWidth);
  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={{ width: tileWidth + TILE_GAP, padding: TILE_GAP / 2 }}>
          {renderTile(item, index, tileWidth)}
        </View>
      )}
      ListHeaderComponent={header && <View style={{ padding: TILE_GAP / 2 }}>{header}</View>}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING - TILE_GAP / 2,
        paddingBottom: bottomPadding,
      }}
      initialNumToRender={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
