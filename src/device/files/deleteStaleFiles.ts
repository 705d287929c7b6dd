import BlobUtil from 'react-native-blob-util';
import { deleteNativePath, listNativeDirectory } from './nativeFiles';
import { EXPORT_DIRECTORY, PICKER_DIRECTORY, SCRATCH_DIRECTORY } from './nativePaths';

/** Long enough for another app to finish reading an exported PDF. */
const MAX_FILE_AGE_MS = 24 * 60 * 60 * 1000;

/** Deletes the temporary files that earlier processes left behind. Subdirectories are kept. */
export async function deleteStaleFiles(now: Date): Promise<void> {
  for (const directory of new Set([EXPORT_DIRECTORY, PICKER_DIRECTORY, SCRATCH_DIRECTORY])) {
    for (const name of await listNativeDirectory(directory)) {
      const nativePath = `${directory}/${name}`;
      const { lastModified, type } = await BlobUtil.fs.stat(nativePath);
      const isStale = now.getTime() - lastModified > MAX_FILE_AGE_MS;
      if (type === 'file' && isStale) await deleteNativePath(nativePath);
    }
  }
}
