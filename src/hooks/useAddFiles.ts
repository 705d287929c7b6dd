import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { createJobTitle } from '@/printing/jobTitle';
import { UNREADABLE_FILE_MESSAGE } from '@/printing/messages';
import type { PrintJob } from '@/printing/printJob';
import { useDialogs } from './useDialogs';
import { usePickAssets, type PickerOrigin } from './usePickAssets';
import { useStores } from './useStores';

/** Asks for photos or documents, and appends them to the draft. */
export function useAddFiles(draft: PrintJob): () => void {
  const { updateDraft } = useStores().drafts.getState();
  const { chooseAction, runAction } = useDialogs();
  const pickAssets = usePickAssets();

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
      const assets = [...draft.assets, ...(await pickAssets(origin, draft.assets))];
      // A scan or a note keeps its own title.
      const hasGeneratedTitle = draft.title === createJobTitle(draft.assets);
      updateDraft(draft.id, {
        assets,
        title: hasGeneratedTitle ? createJobTitle(assets) : draft.title,
      });
    });
}
