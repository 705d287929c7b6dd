import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { fitSize } from '@/core/fitSize';
import { rotateSize, type Size } from '@/core/geometry';
import { toSize } from '@/core/pixelSize';
import { CROP_MARGIN, useQuadDrag } from '@/hooks/scans/useQuadDrag';
import type { PageEdit, Quad } from '@/scanning/pageEdit';
import { QUAD_HANDLES } from '@/scanning/quadHandles';
import { rotateQuad, unrotateQuad } from '@/scanning/quadRotation';
import type { ScanPage } from '@/scanning/scanDoc';
import { CropHandle } from './CropHandle';
import { Magnifier } from './Magnifier';
import { createOutlinePath, createShadePath, OUTLINE_PROPS, SHADE_PROPS } from './quadPaths';
import { RotatedImage } from './RotatedImage';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CropStageProps {
  page: ScanPage;
  edit: PageEdit;
  bounds: Size;
  onQuadChange: (quad: Quad) => void;
}

/** The whole photo with the draggable quad. It has no filter, which could hide the page's edges. */
export function CropStage({ page, edit, bounds, onQuadChange }: CropStageProps): ReactElement {
  const { rotation } = edit;
  const size = fitSize(rotateSize(toSize(page.originalSize), rotation), {
    width: bounds.width - 2 * CROP_MARGIN,
    height: bounds.height - 2 * CROP_MARGIN,
  });
  const quad = useMemo(() => rotateQuad(edit.quad, rotation), [edit.quad, rotation]);
  const changeQuad = (rotatedQuad: Quad): void => onQuadChange(unrotateQuad(rotatedQuad, rotation));

  const { gesture, visibleQuad, activePoint } = useQuadDrag(quad, size, changeQuad);
  const shadeProps = useAnimatedProps(() => ({ d: createShadePath(visibleQuad.get(), size) }));
  const outlineProps = useAnimatedProps(() => ({ d: createOutlinePath(visibleQuad.get(), size) }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ padding: CROP_MARGIN }}>
        <View testID="crop-photo" style={size}>
          <RotatedImage path={page.previewUri} rotation={rotation} size={size} />
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <AnimatedPath animatedProps={shadeProps} {...SHADE_PROPS} />
            <AnimatedPath animatedProps={outlineProps} {...OUTLINE_PROPS} />
          </Svg>
          {QUAD_HANDLES.map(handle => (
            <CropHandle
              key={`${handle.type}${handle.index}`}
              handle={handle}
              quad={quad}
              visibleQuad={visibleQuad}
              imageSize={size}
              onChange={changeQuad}
            />
          ))}
          <Magnifier
            path={page.previewUri}
            rotation={rotation}
            imageSize={size}
            point={activePoint}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
