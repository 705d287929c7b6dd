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

/** Opens a system picker and imports the choice, for a job that already holds `jobAssets`. */
export function usePickAssets(): (origin: PickerOrigin, jobAssets: Asset[]) => Promise<Asset[]> {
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

  return async (origin, jobAssets) => {
    // A second tap can arrive before the picker covers the screen.
    if (isPickerOpen.current) return [];
    isPickerOpen.current = true;
    try {
      return await importFiles({ files: await pickFiles(origin, jobAssets), origin, jobAssets });
    } finally {
      isPickerOpen.current = false;
    }
  };
}
