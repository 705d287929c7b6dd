import { Platform } from 'react-native';
import type { IncomingFile } from '@/services/FileStorage';
import { copyNativeFile, deleteNativePath, moveTemporaryFile } from './nativeFiles';
import {
  fromFileUri,
  getParentDirectory,
  INBOX_DIRECTORY,
  isFileUri,
  PICKER_DIRECTORY,
} from './nativePaths';

function isInSystemCopyDirectory(nativePath: string): boolean {
  // On Android, the app's own cache is a subdirectory of PICKER_DIRECTORY.
  if (Platform.OS === 'android') return getParentDirectory(nativePath) === PICKER_DIRECTORY;
  return [PICKER_DIRECTORY, INBOX_DIRECTORY].some(directory =>
    nativePath.startsWith(`${directory}/`),
  );
}

/** Returns the path of `uri` only if it is a copy made for the app, and so safe to delete. */
function findSystemCopy(uri: string): string | undefined {
  if (!isFileUri(uri)) return undefined;
  const nativePath = fromFileUri(uri);
  const hasRelativeSegment = nativePath
    .split('/')
    .slice(1)
    .some(segment => ['', '.', '..'].includes(segment));
  return !hasRelativeSegment && isInSystemCopyDirectory(nativePath) ? nativePath : undefined;
}

/** Copies a user's own file and moves a system copy. Any other URI, such as an asset's, rejects. */
export async function importIncomingFile(
  { uri }: IncomingFile,
  destination: string,
): Promise<void> {
  if (uri.startsWith('content://')) return copyNativeFile(uri, destination);
  const systemCopy = findSystemCopy(uri);
  if (!systemCopy) throw new Error(`uri "${uri}" is neither a content URI nor a system copy.`);
  return moveTemporaryFile(systemCopy, destination);
}

export async function discardIncomingFile({ uri }: IncomingFile): Promise<void> {
  const systemCopy = findSystemCopy(uri);
  if (systemCopy) await deleteNativePath(systemCopy);
}
