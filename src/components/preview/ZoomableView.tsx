import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Size } from '@/core/geometry';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';

export const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;
const TIMING = { duration: ANIMATION_DURATION_MS };

interface ZoomableViewProps {
  size: Size;
  children: ReactNode;
}

/** Centres its children, with pinch, pan and double tap. */
export function ZoomableView({
  size: { width, height },
  children,
}: ZoomableViewProps): ReactElement {
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveTo = (x: number, y: number): void => {
    'worklet';
    const overflow = (zoom.get() - 1) / 2;
    offsetX.set(clamp(x, -width * overflow, width * overflow));
    offsetY.set(clamp(y, -height * overflow, height * overflow));
  };

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      const nextZoom = clamp(zoom.get() * event.scaleChange, 1, MAX_ZOOM);
      const ratio = nextZoom / zoom.get();
      // Keeps the point between the fingers still.
      const focalX = event.focalX - width / 2;
      const focalY = event.focalY - height / 2;
      zoom.set(nextZoom);
      moveTo(focalX + (offsetX.get() - focalX) * ratio, focalY + (offsetY.get() - focalY) * ratio);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      'worklet';
      moveTo(offsetX.get() + event.changeX, offsetY.get() + event.changeY);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: event => {
      'worklet';
      const nextZoom = zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
      zoom.set(withTiming(nextZoom, TIMING));
      offsetX.set(withTiming((width / 2 - event.x) * (nextZoom - 1), TIMING));
      offsetY.set(withTiming((height / 2 - event.y) * (nextZoom - 1), TIMING));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
