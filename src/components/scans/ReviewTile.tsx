import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fitSize } from '@/core/fitSize';
import { toSize } from '@/core/pixelSize';
import type { ReviewItem } from '@/hooks/scans/useCropReview';
import { isWholeImage } from '@/scanning/scanDoc';
import { AppText } from '../common/AppText';
import { CARD_CLASSES } from '../common/Card';
import { StoredImage } from '../common/StoredImage';
import { Touchable } from '../common/Touchable';
import { createOutlinePath, createShadePath, OUTLINE_PROPS, SHADE_PROPS } from './quadPaths';

/** The shape of a portrait photo. */
const PHOTO_HEIGHT_RATIO = 4 / 3;

function getStatus({ page, quad }: ReviewItem): string {
  if (page.isCropReviewed) return 'Checked';
  if (!quad) return 'Finding the edges…';
  return isWholeImage(quad) ? 'No edges found' : 'Edges found';
}

interface ReviewTileProps {
  item: ReviewItem;
  name: string;
  width: number;
  onPress: () => void;
}

/** A whole photo with the outline of its crop. */
export function ReviewTile({ item, name, width, onPress }: ReviewTileProps): ReactElement {
  const { page, quad } = item;
  const height = width * PHOTO_HEIGHT_RATIO;
  const size = fitSize(toSize(page.originalSize), { width, height });
  const status = getStatus(item);
  const needsAttention = !page.isCropReviewed && quad !== undefined && isWholeImage(quad);
  return (
    <Touchable
      aria-label={`${name}, ${status}`}
      onPress={onPress}
      className={`grow ${CARD_CLASSES}`}
    >
      <View className="items-center justify-center bg-preview" style={{ height }}>
        <View style={size}>
          <StoredImage
            path={page.previewUri}
            resizeMode="stretch"
            resizeMethod="resize"
            style={size}
          />
          {quad && !isWholeImage(quad) && (
            <Svg {...size} style={StyleSheet.absoluteFill}>
              <Path d={createShadePath(quad, size)} {...SHADE_PROPS} />
              <Path d={createOutlinePath(quad, size)} {...OUTLINE_PROPS} />
            </Svg>
          )}
        </View>
      </View>
      <View className="px-3 py-2.5">
        <AppText className="font-semibold">{name}</AppText>
        <AppText variant="footnote" tone={needsAttention ? 'yellow' : 'muted'}>
          {status}
        </AppText>
      </View>
    </Touchable>
  );
}
