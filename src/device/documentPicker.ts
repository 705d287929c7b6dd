import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '@/services/DocumentPicker';
import type { IncomingFile } from '@/services/FileStorage';

/** `types.images` would also admit HEIC, GIF and every other image type. */
const IMAGE_TYPES =
  Platform.OS === 'ios' ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png'];

/** A second tap while the picker is open is rejected as in progress. */
const NO_SELECTION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/** The `import` mode gives a temporary copy on iOS and a content URI on Android. */
async function pickFiles(type: string[], allowMultiSelection: boolean): Promise<IncomingFile[]> {
  try {
    const documents = await pick({ mode: 'import', type, allowMultiSelection });
    return documents.map(({ uri, name, size }) => ({
      uri,
      name: name ?? 'Document',
      byteCount: size ?? undefined,
    }));
  } catch (error) {
    if (isErrorWithCode(error) && NO_SELECTION_CODES.includes(error.code)) return [];
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  pickPrintableFiles: () => pickFiles([types.pdf, ...IMAGE_TYPES], true),
  pickTextFile: async () => (await pickFiles([types.plainText], false))[0],
};
