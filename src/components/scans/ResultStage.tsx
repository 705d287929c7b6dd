import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { toUserError } from '@/core/errors';
import { fitSize } from '@/core/fitSize';
import { rotateSize, type Size } from '@/core/geometry';
import { toSize } from '@/core/pixelSize';
import { useEditedImage } from '@/hooks/scans/useEditedImage';
import type { PageEdit } from '@/scanning/pageEdit';
import { PREVIEW_LONG_EDGE_PX } from '@/scanning/pageImages';
import type { ScanPage } from '@/scanning/scanDoc';
import { useTheme } from '@/theme/ThemeScope';
import { Button } from '../common/Button';
import { LoadingView } from '../common/LoadingView';
import { StateView } from '../common/StateView';
import { RotatedImage } from './RotatedImage';

const MARGIN = 16;

interface ResultStageProps {
  page: ScanPage;
  edit: PageEdit;
  bounds: Size;
}

/** The page as it will print. */
export function ResultStage({ page, edit, bounds }: ResultStageProps): ReactElement {
  const { colors } = useTheme();
  const {
    value: image,
    error,
    isLoading,
    retry,
  } = useEditedImage(page.previewUri, edit, PREVIEW_LONG_EDGE_PX);
  if (error) {
    const { message, hint } = toUserError(error, 'This page could not be shown');
    return (
      <StateView isInPane icon={ImageOff} tone="error" title={message} message={hint}>
        <Button label="Try again" variant="secondary" onPress={retry} />
      </StateView>
    );
  }
  if (!image) return <LoadingView label="Preparing the page…" />;

  const size = fitSize(rotateSize(toSize(image), edit.rotation), {
    width: bounds.width - 2 * MARGIN,
    height: bounds.height - 2 * MARGIN,
  });
  return (
    <View accessible role="img" aria-label="The edited page" aria-busy={isLoading}>
      <RotatedImage path={image.path} rotation={edit.rotation} size={size} />
      {isLoading && (
        <View className="absolute right-2 top-2 rounded-full bg-black/70 p-2">
          <ActivityIndicator color={colors.white} />
        </View>
      )}
    </View>
  );
}
