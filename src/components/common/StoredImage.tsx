import type { ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';
import type { StoragePath } from '@/services/FileStorage';
import { useServices } from '@/services/ServicesContext';

type StoredImageProps = Omit<ImageProps, 'source'> & { path: StoragePath };

export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactElement {
  const { fileStorage } = useServices();
  return (
    <Image
      source={{ uri: fileStorage.getUri(path) }}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  );
}
