import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { getFitScale, type Point, type Rect, type Size } from '@/core/geometry';
import { getPageKey } from '@/printing/pageChoices';
import type { PrintOptions } from '@/printing/printOptions';
import type { PagePlacement, SheetSide } from '@/printing/sheetLayout';
import { COLORS, SHADOWS } from '@/theme/tokens';
import { AppText } from '../common/AppText';
import { PageThumbnail } from './PageThumbnail';

/** Leaves room around a sheet to show the part of a page that is cut off. */
const CROPPED_SHEET_SCALE = 0.82;

interface SheetViewProps {
  side: SheetSide;
  color: PrintOptions['color'];
  /** The sheet takes the largest size that fits. */
  bounds: Size;
  zoom?: number;
}

function toStyle(rect: Rect, scale: number, origin: Point = { x: 0, y: 0 }): ViewStyle {
  return {
    position: 'absolute',
    left: (rect.x - origin.x) * scale,
    top: (rect.y - origin.y) * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

/** Draws the rectangles of one side of the layout, as the print file does. */
export function SheetView({ side, color, bounds, zoom }: SheetViewProps): ReactElement {
  const croppedPlacements = side.placements.filter(placement => placement.isCropped);
  const scale =
    getFitScale(side.size, bounds) * (croppedPlacements.length > 0 ? CROPPED_SHEET_SCALE : 1);

  const renderPage = ({ page, rect }: PagePlacement): ReactElement => (
    <PageThumbnail
      page={page}
      rotation={page.rotation}
      color={color}
      size={{ width: rect.width * scale, height: rect.height * scale }}
      zoom={zoom}
    />
  );

  return (
    <View style={{ width: side.size.width * scale, height: side.size.height * scale }}>
      {croppedPlacements.map(placement => (
        <View
          key={getPlacementKey(placement)}
          className="opacity-30"
          style={toStyle(placement.rect, scale)}
        >
          {renderPage(placement)}
        </View>
      ))}
      <View className="flex-1 items-center justify-center bg-white" style={SHADOWS.paper}>
        {side.placements.length === 0 && (
          <AppText variant="footnote" className="text-center" style={{ color: COLORS.light.muted }}>
            Blank side
          </AppText>
        )}
        {side.placements.map(placement => (
          <View
            key={getPlacementKey(placement)}
            className="overflow-hidden"
            style={toStyle(placement.clip, scale)}
          >
            <View style={toStyle(placement.rect, scale, placement.clip)}>
              {renderPage(placement)}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

function getPlacementKey({ page }: PagePlacement): string {
  return getPageKey(page.asset.id, page.pageIndex);
}
