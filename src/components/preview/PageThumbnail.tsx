import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, type ReactElement } from 'react';
import { ActivityIndicator, PixelRatio, View } from 'react-native';
import { rotateSize, type Rotation, type Size } from '@/core/geometry';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { SourcePage } from '@/printing/pages';
import type { PrintOptions } from '@/printing/printOptions';
import { renderPageImage } from '@/printing/renderPageImage';
import { useServices } from '@/services/ServicesContext';
import { COLORS } from '@/theme/tokens';
import { StoredImage } from '../common/StoredImage';

/** Few distinct sizes, so that most layout changes find their image in the cache. */
const LONG_EDGES_PX = [256, 512, 1024, 1600, 2400];

function chooseLongEdgePx({ width, height }: Size, zoom: number): number {
  const neededPx = Math.max(width, height) * PixelRatio.get() * zoom;
  return LONG_EDGES_PX.find(edgePx => edgePx >= neededPx) ?? Math.max(...LONG_EDGES_PX);
}

interface PageThumbnailProps {
  page: SourcePage;
  rotation: Rotation;
  color: PrintOptions['color'];
  /** The size on screen, after `rotation`. */
  size: Size;
  /** The magnification at which the image must stay sharp. */
  zoom?: number;
}

/** Renders the page when it mounts, and drops the request if it unmounts first. */
export function PageThumbnail({
  page,
  rotation,
  color,
  size,
  zoom = 1,
}: PageThumbnailProps): ReactElement {
  const services = useServices();
  const longEdgePx = chooseLongEdgePx(size, zoom);
  const { value: image, error } = useAsyncValue(
    useCallback(
      signal => renderPageImage(services, page, { longEdgePx, color, signal }),
      [services, page, longEdgePx, color],
    ),
  );
  return (
    <View className="items-center justify-center" style={size}>
      {image && (
        <StoredImage
          path={image.path}
          resizeMode="stretch"
          style={{
            ...rotateSize(size, rotation),
            position: 'absolute',
            transform: [{ rotate: `${rotation}deg` }],
          }}
        />
      )}
      {/* Paper is white in both themes. */}
      {!image &&
        (error ? (
          <ImageOff color={COLORS.light.muted} aria-label="Preview unavailable" />
        ) : (
          <ActivityIndicator color={COLORS.light.muted} />
        ))}
    </View>
  );
}
