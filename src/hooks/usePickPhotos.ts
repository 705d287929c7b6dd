import ImageOff from 'lucide-react-native/icons/image-off';
import type { IncomingFile } from '@/services/FileStorage';
import { useServices } from '@/services/ServicesContext';
import { useDialogs } from './useDialogs';

/** Opens the photo library. Resolves no files if the user cancels or access is denied. */
export function usePickPhotos(): (selectionLimit: number) => Promise<IncomingFile[]> {
  const { photoPicker, permissions } = useServices();
  const { confirmAction } = useDialogs();

  return async selectionLimit => {
    const result = await photoPicker.pickPhotos(selectionLimit);
    if (result.status === 'picked') return result.files;
    if (result.status === 'denied') {
      const shouldOpenSettings = await confirmAction({
        icon: ImageOff,
        tone: 'muted',
        title: 'Photo access is off',
        message: 'Platen needs your photo library to print photos. Platen never uploads them.',
        confirmLabel: 'Open Settings',
        cancelLabel: 'Not now',
      });
      if (shouldOpenSettings) await permissions.openSettings();
    }
    return [];
  };
}
