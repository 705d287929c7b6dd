import { useRef } from 'react';
import type { Asset } from '@/printing/asset';
import { countImportedImages } from '@/printing/importFiles';
import { MAX_JOB_IMAGE_COUNT } from '@/printing/limits';
import { createTooManyImagesError } from '@/printing/messages';
import type { IncomingFile } from '@/services/FileStorage';
import { useServices } from '@/services/ServicesContext';
import { useImportFiles } from './useImportFiles';
import { usePickPhotos } from './usePickPhotos';

export type PickerOrigin = 'library' | 'browser';

/** A picker can take long to fetch a cloud file, so `getJobAssets` is called again after it. */
type PickAssets = (origin: PickerOrigin, getJobAssets: () => Asset[]) => Promise<Asset[]>;

/** Opens a system picker and imports the choice. */
export function usePickAssets(): PickAssets {
  const { documentPicker } = useServices();
  const pickPhotos = usePickPhotos();
  const importFiles = useImportFiles();
  const isPickerOpen = useRef(false);

  function pickFiles(origin: PickerOrigin, jobAssets: Asset[]): Promise<IncomingFile[]> {
    if (origin === 'browser') return documentPicker.pickPrintableFiles();
    const selectionLimit = MAX_JOB_IMAGE_COUNT - countImportedImages(jobAssets);
    if (selectionLimit <= 0) throw createTooManyImagesError();
    return pickPhotos(selectionLimit);
  }

  return async (origin, getJobAssets) => {
    // A second tap can arrive before the picker covers the screen.
    if (isPickerOpen.current) return [];
    isPickerOpen.current = true;
    try {
      const files = await pickFiles(origin, getJobAssets());
      return await importFiles({ files, origin, jobAssets: getJobAssets() });
    } finally {
      isPickerOpen.current = false;
    }
  };
}
