import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSheetLayout, useSourcePages } from '@/hooks/useDraft';
import { useSideInsetStyles } from '@/hooks/useSideInsetStyles';
import type { PrintJob } from '@/printing/printJob';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { BottomBar } from '../common/BottomBar';
import { IconButton } from '../common/IconButton';
import { MeasuredView } from '../common/MeasuredView';
import { ScreenHeader } from '../common/ScreenHeader';
import { SheetView } from './SheetView';
import { countSides, describeSide } from './sideLabels';
import { MAX_ZOOM, ZoomableView } from './ZoomableView';

const SHEET_MARGIN = 16;

interface SheetZoomProps {
  draft: PrintJob;
  initialSideIndex: number;
}

export function SheetZoom({ draft, initialSideIndex }: SheetZoomProps): ReactElement {
  const [sideIndex, setSideIndex] = useState(initialSideIndex);
  const layout = useSheetLayout(draft, useSourcePages(draft).value);
  const { left, right } = useSideInsetStyles();
  const isLastSide = !layout || sideIndex === countSides(layout) - 1;

  return (
    <>
      <ScreenHeader
        title={layout && describeSide(layout, sideIndex)}
        left={<BackButton variant="close" />}
      />
      <View className="flex-1 bg-preview" style={{ ...left, ...right }}>
        <MeasuredView>
          {size =>
            layout && (
              <ZoomableView key={`${sideIndex}:${size.width}`} size={size}>
                <SheetView
                  side={layout.sides[sideIndex % layout.sides.length]}
                  color={draft.options.color}
                  bounds={{
                    width: size.width - 2 * SHEET_MARGIN,
                    height: size.height - 2 * SHEET_MARGIN,
                  }}
                  zoom={MAX_ZOOM}
                />
              </ZoomableView>
            )
          }
        </MeasuredView>
      </View>
      <BottomBar>
        <View className="-mt-1 flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            label="Previous sheet"
            isDisabled={sideIndex === 0}
            onPress={() => setSideIndex(sideIndex - 1)}
          />
          <AppText variant="footnote" tone="muted" className="flex-1 text-center">
            Pinch or double-tap to zoom
          </AppText>
          <IconButton
            icon={ChevronRight}
            label="Next sheet"
            isDisabled={isLastSide}
            onPress={() => setSideIndex(sideIndex + 1)}
          />
        </View>
      </BottomBar>
    </>
  );
}
