import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fitSize } from '@/core/fitSize';
import type { Size } from '@/core/geometry';
import { toSize } from '@/core/pixelSize';
import type { ScanPage } from '@/scanning/scanDoc';
import { SHADOWS } from '@/theme/tokens';
import { StoredImage } from '../common/StoredImage';

const MARGIN = 12;

/** The whole edited page, centred on the preview background. */
export function ScanThumbnail({ page, bounds }: { page: ScanPage; bounds: Size }): ReactElement {
  const size = fitSize(toSize(page.thumbnailSize), {
    width: bounds.width - 2 * MARGIN,
    height: bounds.height - 2 * MARGIN,
  });
  return (
    <View className="items-center justify-center bg-preview" style={{ height: bounds.height }}>
      <View className="bg-white" style={SHADOWS.paper}>
        <StoredImage path={page.thumbnailUri} resizeMode="stretch" style={size} />
      </View>
    </View>
  );
}
