import type { DocumentPicker } from '@/services/DocumentPicker';
import type { IncomingFile } from '@/services/FileStorage';
import type { PhotoPicker } from '@/services/PhotoPicker';
import { isImageSample, SAMPLE_NAMES } from '../../samples/samples';
import { createIncomingFile } from '../browserFiles';
import { devSettings } from '../devSettings';
import { PickerSheet, type PickerOptions, type Selection } from '../sheets/PickerSheet';
import { showSheet } from '../sheets/showSheet';

async function pickFiles(options: PickerOptions): Promise<IncomingFile[]> {
  const selection = await showSheet<Selection>(close => (
    <PickerSheet {...options} onClose={close} />
  ));
  return Promise.all(selection.map(createIncomingFile));
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos() {
    if (devSettings.getState().photoPermission === 'denied') return { status: 'denied' };
    const sampleNames = SAMPLE_NAMES.filter(isImageSample);
    const files = await pickFiles({ title: 'Photo library', sampleNames, isMultiple: true });
    return files.length > 0 ? { status: 'picked', files } : { status: 'cancelled' };
  },
};

/** Offers files of every type, as a provider that ignores the filter does. */
export const browserDocumentPicker: DocumentPicker = {
  pickPrintableFiles: () =>
    pickFiles({ title: 'Files', sampleNames: SAMPLE_NAMES, isMultiple: true }),

  async pickTextFile() {
    const sampleNames = SAMPLE_NAMES.filter(name => !isImageSample(name));
    const [file] = await pickFiles({ title: 'Files', sampleNames, isMultiple: false });
    return file;
  },
};
