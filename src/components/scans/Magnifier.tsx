import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { Point, Rotation, Size } from '@/core/geometry';
import type { StoragePath } from '@/services/FileStorage';
import { RotatedImage } from './RotatedImage';

const DIAMETER = 104;
const ZOOM = 2.5;

interface MagnifierProps {
  path: StoragePath;
  rotation: Rotation;
  imageSize: Size;
  /** Normalised. The magnifier is hidden while it is undefined. */
  point: DerivedValue<Point | undefined>;
}

/** Shows what the finger covers, in the top corner on the other side of the image. */
export function Magnifier({ path, rotation, imageSize, point }: MagnifierProps): ReactElement {
  const zoomedSize = { width: imageSize.width * ZOOM, height: imageSize.height * ZOOM };

  const lensStyle = useAnimatedStyle(() => {
    const center = point.get();
    const isOnRight = center !== undefined && center.x < 0.5;
    return {
      opacity: center ? 1 : 0,
      transform: [{ translateX: isOnRight ? imageSize.width - DIAMETER : 0 }],
    };
  });
  const imageStyle = useAnimatedStyle(() => {
    const { x, y } = point.get() ?? { x: 0, y: 0 };
    return {
      transform: [
        { translateX: DIAMETER / 2 - x * zoomedSize.width },
        { translateY: DIAMETER / 2 - y * zoomedSize.height },
      ],
    };
  });

  return (
    <Animated.View testID="magnifier" aria-hidden style={[styles.lens, lensStyle]}>
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full bg-preview">
        <Animated.View style={[styles.image, imageStyle]}>
          <RotatedImage path={path} rotation={rotation} size={zoomedSize} />
        </Animated.View>
        <View className="absolute h-0.5 w-6 bg-accent-fill" />
        <View className="absolute h-6 w-0.5 bg-accent-fill" />
        <View className="absolute inset-0 rounded-full border-[3px] border-white" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: { position: 'absolute', width: DIAMETER, height: DIAMETER, pointerEvents: 'none' },
  image: { position: 'absolute', left: 0, top: 0 },
});
