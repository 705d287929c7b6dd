import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { StorageDirectory, StoragePath } from '@/services/FileStorage';

const FILE_SCHEME = 'file://';

const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;

export const STORAGE_DIRECTORIES: Record<StorageDirectory, string> = {
  assets: `${DocumentDir}/assets`,
  cache: `${CacheDir}/platen`,
};

/** Holds the copy of a PDF that the share sheet offers under the user's file name. */
export const EXPORT_DIRECTORY = `${CacheDir}/platen-export`;

/** Where the resizer, the rasteriser and this adapter write intermediate files. */
export const SCRATCH_DIRECTORY = CacheDir;

/** Where the pickers and the camera write their copies. */
export const PICKER_DIRECTORY =
  Platform.OS === 'ios' ? `${getParentDirectory(DocumentDir)}/tmp` : CacheDir;

/** Where iOS copies a file that another app opens in Platen. */
export const INBOX_DIRECTORY = `${DocumentDir}/Inbox`;

export function getParentDirectory(nativePath: string): string {
  return nativePath.slice(0, nativePath.lastIndexOf('/'));
}

export function getBaseName(nativePath: string): string {
  return nativePath.slice(nativePath.lastIndexOf('/') + 1);
}

/** Returns the plain absolute path that react-native-blob-util and react-native-print take. */
export function toNativePath(path: StoragePath): string {
  const directory = getParentDirectory(path) as StorageDirectory;
  return `${STORAGE_DIRECTORIES[directory]}/${getBaseName(path)}`;
}

export function toFileUri(nativePath: string): string {
  return FILE_SCHEME + nativePath.split('/').map(encodeURIComponent).join('/');
}

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

/** iOS spells one directory as both /private/var and /var; the directories above use /var. */
export function fromFileUri(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length)).replace(
    /^\/private\/var\//,
    '/var/',
  );
}
