import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { Asset } from '@/printing/asset';
import { UNREADABLE_FILE_MESSAGE } from '@/printing/messages';
import type { PrintJob } from '@/printing/printJob';
import { findDraft } from '@/store/draftsStore';
import { useDialogs } from './useDialogs';
import { usePickAssets, type PickerOrigin } from './usePickAssets';
import { useStores } from './useStores';

/** Asks for photos or documents, and appends them to the draft. */
export function useAddFiles(draft: PrintJob): () => void {
  const { drafts } = useStores();
  const { chooseAction, runAction } = useDialogs();
  const pickAssets = usePickAssets();
  const getJobAssets = (): Asset[] => findDraft(drafts.getState(), draft.id)?.assets ?? [];

  return () =>
    runAction(UNREADABLE_FILE_MESSAGE, async () => {
      const origin = await chooseAction<PickerOrigin>({
        title: 'Add to this job',
        actions: [
          { value: 'library', label: 'Photos', icon: Images },
          { value: 'browser', label: 'Documents', icon: FileText },
        ],
      });
      if (!origin) return;
      await drafts.getState().addAssets(draft.id, await pickAssets(origin, getJobAssets));
    });
}
