import BlobUtil from 'react-native-blob-util';
import { deleteNativePath } from './nativeFiles';
import { EXPORT_DIRECTORY, PICKER_DIRECTORY, SCRATCH_DIRECTORY } from './nativePaths';

const { fs } = BlobUtil;

/** Long enough for another app to finish reading an exported PDF. */
const MAX_FILE_AGE_MS = 24 * 60 * 60 * 1000;

/** Deletes the temporary files that earlier processes left behind. Subdirectories are kept. */
export async function deleteStaleFiles(now: Date): Promise<void> {
  for (const directory of new Set([EXPORT_DIRECTORY, PICKER_DIRECTORY, SCRATCH_DIRECTORY])) {
    if (!(await fs.exists(directory))) continue;
    for (const { lastModified, path, type } of await fs.lstat(directory)) {
      // Android reports lastModified as a string.
      const ageMs = now.getTime() - Number(lastModified);
      if (type === 'file' && ageMs > MAX_FILE_AGE_MS) await deleteNativePath(path);
    }
  }
}
