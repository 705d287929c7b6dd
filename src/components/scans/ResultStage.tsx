import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fitSize } from '@/core/fitSize';
import { rotateSize, type Size } from '@/core/geometry';
import { toSize } from '@/core/pixelSize';
import { useEditedImage } from '@/hooks/scans/useEditedImage';
import type { PageEdit } from '@/scanning/pageEdit';
import { PREVIEW_LONG_EDGE_PX } from '@/scanning/pageImages';
import type { ScanPage } from '@/scanning/scanDoc';
import { LoadingView } from '../common/LoadingView';
import { StateMessage } from '../common/StateMessage';
import { RotatedImage } from './RotatedImage';

const MARGIN = 16;

interface ResultStageProps {
  page: ScanPage;
  edit: PageEdit;
  bounds: Size;
}

/** The page as it will print. */
export function ResultStage({ page, edit, bounds }: ResultStageProps): ReactElement {
  const { image, hasFailed } = useEditedImage(page.previewUri, edit, PREVIEW_LONG_EDGE_PX);
  if (hasFailed) {
    return (
      <StateMessage
        icon={ImageOff}
        title="This page could not be shown"
        message="Check your free storage, or retake the page."
      />
    );
  }
  if (!image) return <LoadingView label="Preparing the page" />;

  const size = fitSize(rotateSize(toSize(image), edit.rotation), {
    width: bounds.width - 2 * MARGIN,
    height: bounds.height - 2 * MARGIN,
  });
  return (
    <View accessible role="img" aria-label="The edited page">
      <RotatedImage path={image.path} rotation={edit.rotation} size={size} />
    </View>
  );
}
