import BlobUtil from 'react-native-blob-util';
import { getParentDirectory } from './nativePaths';

const { fs } = BlobUtil;

export async function getNativeByteCount(nativePath: string): Promise<number> {
  return (await fs.stat(nativePath)).size;
}

/** Returns the names in `directory`, or none if it is missing. */
export async function listNativeDirectory(directory: string): Promise<string[]> {
  return (await fs.exists(directory)) ? fs.ls(directory) : [];
}

/** Deletes a file or a directory. Android rejects a missing path, which is not an error here. */
export async function deleteNativePath(nativePath: string): Promise<void> {
  try {
    await fs.unlink(nativePath);
  } catch (error) {
    if (await fs.exists(nativePath)) throw error;
  }
}

/** Called before each new file, because the system can delete a cache directory at any time. */
export async function createParentDirectory(nativePath: string): Promise<void> {
  const directory = getParentDirectory(nativePath);
  if (await fs.exists(directory)) return;
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // A concurrent call can create the directory first.
    if (!(await fs.exists(directory))) throw error;
  }
}

/** `source` is a plain path or, on Android, a content URI. A failed copy leaves no file. */
export async function copyNativeFile(source: string, destination: string): Promise<void> {
  await createParentDirectory(destination);
  // iOS refuses to replace a file.
  await deleteNativePath(destination);
  try {
    await fs.cp(source, destination);
  } catch (error) {
    await deleteNativePath(destination);
    throw error;
  }
}

export async function moveNativeFile(source: string, destination: string): Promise<void> {
  await createParentDirectory(destination);
  try {
    await fs.mv(source, destination);
  } catch {
    // mv is a bare rename on Android, and refuses to replace a file on iOS.
    await copyNativeFile(source, destination);
    await deleteNativePath(source);
  }
}

/** Moves a library's temporary output. It is deleted also if the move fails. */
export async function moveTemporaryFile(source: string, destination: string): Promise<void> {
  try {
    await moveNativeFile(source, destination);
  } catch (error) {
    await deleteNativePath(source);
    throw error;
  }
}
