import FileX from 'lucide-react-native/icons/file-x';
import type { PrintJob } from '@/printing/printJob';
import { useAppNavigation } from './useAppNavigation';
import { useDialogs } from './useDialogs';
import { useOpenPreview } from './useOpenPreview';

/** Opens the preview with a past job's pages and options, as a new job. */
export function useReprintJob(): (job: PrintJob) => void {
  const navigation = useAppNavigation();
  const openPreview = useOpenPreview();
  const { showMessage } = useDialogs();
  return job => {
    // A second tap can arrive before the preview covers the list.
    if (!navigation.isFocused()) return;
    if (job.assets.length > 0) return openPreview(job);
    void showMessage({
      icon: FileX,
      tone: 'muted',
      title: 'This scan was deleted',
      message: 'Its pages were removed with it. Scan them again to print another copy.',
    });
  };
}
