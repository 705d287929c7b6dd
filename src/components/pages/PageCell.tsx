import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fitSize } from '@/core/fitSize';
import { rotateClockwise, rotateSize } from '@/core/geometry';
import type { ResolvedPage } from '@/printing/pageChoices';
import type { PageChoice } from '@/printing/printJob';
import type { PrintOptions } from '@/printing/printOptions';
import { SHADOWS } from '@/theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { PageThumbnail } from '../preview/PageThumbnail';

const THUMBNAIL_MARGIN = 14;

interface PageCellProps extends ResolvedPage {
  /** The page's number before any reordering, which a typed range also uses. */
  pageNumber: number;
  color: PrintOptions['color'];
  width: number;
  canMoveEarlier: boolean;
  canMoveLater: boolean;
  onChange: (changes: Partial<PageChoice>) => void;
  onMove: (offset: 1 | -1) => void;
}

export function PageCell(props: PageCellProps): ReactElement {
  const { page, choice, pageNumber, color, width, onChange, onMove } = props;
  const { isIncluded, rotation } = choice;
  const maxEdge = width - 2 * THUMBNAIL_MARGIN;
  const size = fitSize(rotateSize(page.size, rotation), { width: maxEdge, height: maxEdge });

  return (
    <Card style={{ width }}>
      <Touchable
        role="checkbox"
        aria-label={`Page ${pageNumber}`}
        aria-checked={isIncluded}
        onPress={() => onChange({ isIncluded: !isIncluded })}
        className="items-center justify-center bg-preview"
        style={{ height: width }}
      >
        <View
          className={`bg-white ${isIncluded ? 'opacity-100' : 'opacity-30'}`}
          style={SHADOWS.paper}
        >
          <PageThumbnail page={page} rotation={rotation} color={color} size={size} />
        </View>
        <View
          className={`absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full border-2 ${isIncluded ? 'border-white bg-accent-fill' : 'border-muted bg-card'}`}
        >
          {isIncluded && <Icon icon={Check} tone="white" size={14} />}
        </View>
        <View className="absolute bottom-2 left-2 min-w-6 rounded-full bg-black/70 px-2 py-0.5">
          <AppText variant="footnote" tone="white" className="text-center font-semibold">
            {pageNumber}
          </AppText>
        </View>
      </Touchable>
      <View className="flex-row justify-around">
        <IconButton
          icon={ArrowLeft}
          size={18}
          label={`Move page ${pageNumber} earlier`}
          isDisabled={!props.canMoveEarlier}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={RotateCw}
          size={18}
          label={`Rotate page ${pageNumber}`}
          onPress={() => onChange({ rotation: rotateClockwise(rotation) })}
        />
        <IconButton
          icon={ArrowRight}
          size={18}
          label={`Move page ${pageNumber} later`}
          isDisabled={!props.canMoveLater}
          onPress={() => onMove(1)}
        />
      </View>
    </Card>
  );
}
