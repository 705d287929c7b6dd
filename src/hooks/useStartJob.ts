import { createJobTitle } from '@/printing/jobTitle';
import { UNREADABLE_FILE_MESSAGE } from '@/printing/messages';
import { useDialogs } from './useDialogs';
import { useOpenPreview } from './useOpenPreview';
import { usePickAssets, type PickerOrigin } from './usePickAssets';

/** Goes from a system picker to Print Preview. */
export function useStartJob(): (origin: PickerOrigin) => void {
  const pickAssets = usePickAssets();
  const openPreview = useOpenPreview();
  const { runAction } = useDialogs();

  return origin =>
    runAction(UNREADABLE_FILE_MESSAGE, async () => {
      const assets = await pickAssets(origin, () => []);
      const sourceType = origin === 'library' ? 'photos' : 'document';
      if (assets.length > 0) openPreview({ title: createJobTitle(assets), sourceType, assets });
    });
}
