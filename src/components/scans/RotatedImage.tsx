import type { ReactElement } from 'react';
import { View } from 'react-native';
import { rotateSize, type Rotation, type Size } from '@/core/geometry';
import type { StoragePath } from '@/services/FileStorage';
import { StoredImage } from '../common/StoredImage';

interface RotatedImageProps {
  path: StoragePath;
  rotation: Rotation;
  /** The size on the screen, after the rotation. */
  size: Size;
  resizeMode?: 'stretch' | 'cover';
}

export function RotatedImage({
  path,
  rotation,
  size,
  resizeMode = 'stretch',
}: RotatedImageProps): ReactElement {
  return (
    <View className="items-center justify-center" style={size}>
      <StoredImage
        path={path}
        resizeMode={resizeMode}
        className="absolute"
        style={{ ...rotateSize(size, rotation), transform: [{ rotate: `${rotation}deg` }] }}
      />
    </View>
  );
}
