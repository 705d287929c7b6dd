import BlobUtil from 'react-native-blob-util';
import { createId } from '@/core/ids';
import type { FileStorage, StorageDirectory, StoragePath } from '@/services/FileStorage';
import { detectStorageFull } from './files/detectStorageFull';
import { discardIncomingFile, importIncomingFile } from './files/incomingFiles';
import {
  createParentDirectory,
  deleteNativePath,
  getNativeByteCount,
  listNativeDirectory,
  moveNativeFile,
} from './files/nativeFiles';
import {
  SCRATCH_DIRECTORY,
  STORAGE_DIRECTORIES,
  toFileUri,
  toNativePath,
} from './files/nativePaths';

const { fs } = BlobUtil;

/** iOS ignores write errors in a native append or slice, so only the size reveals one. */
async function assertByteCount(nativePath: string, expectedByteCount: number): Promise<void> {
  const byteCount = await getNativeByteCount(nativePath);
  if (byteCount !== expectedByteCount) {
    throw new Error(`${nativePath} has ${byteCount} bytes; expected ${expectedByteCount}.`);
  }
}

async function appendFile(destination: string, source: string): Promise<number> {
  const [destinationByteCount, sourceByteCount] = await Promise.all([
    getNativeByteCount(destination),
    getNativeByteCount(source),
  ]);
  await fs.appendFile(destination, source, 'uri');
  await assertByteCount(destination, destinationByteCount + sourceByteCount);
  return sourceByteCount;
}

async function appendBase64(destination: string, base64: string): Promise<void> {
  // The library creates a missing file, which would hide that the system emptied the cache.
  if (!(await fs.exists(destination))) throw new Error(`${destination} does not exist.`);
  await fs.appendFile(destination, base64, 'base64');
}

async function sliceFile(
  source: string,
  destination: string,
  start: number,
  end: number,
): Promise<void> {
  const clampedEnd = Math.min(end, await getNativeByteCount(source));
  const clampedStart = Math.min(start, clampedEnd);
  await createParentDirectory(destination);
  await fs.slice(source, destination, clampedStart, clampedEnd);
  await assertByteCount(destination, clampedEnd - clampedStart);
}

function readWholeFile(nativePath: string): Promise<string> {
  return fs.readFile(nativePath, 'base64') as Promise<string>;
}

/** The library has no ranged read, so a range goes through a scratch file. */
async function readBase64(source: string, start: number, end: number): Promise<string> {
  if (start === 0 && end >= (await getNativeByteCount(source))) return readWholeFile(source);
  const scratchPath = `${SCRATCH_DIRECTORY}/${createId()}.slice`;
  try {
    await detectStorageFull(() => sliceFile(source, scratchPath, start, end));
    return await readWholeFile(scratchPath);
  } finally {
    await deleteNativePath(scratchPath);
  }
}

async function listFiles(directory: StorageDirectory): Promise<StoragePath[]> {
  const names = await listNativeDirectory(STORAGE_DIRECTORIES[directory]);
  return names.map((name): StoragePath => `${directory}/${name}`);
}

export const fileStorage: FileStorage = {
  getUri: path => toFileUri(toNativePath(path)),
  exists: path => fs.exists(toNativePath(path)),
  getByteCount: path => getNativeByteCount(toNativePath(path)),
  listFiles,
  readBase64: (path, start, end) => readBase64(toNativePath(path), start, end),
  writeBase64: (path, base64) =>
    detectStorageFull(() => fs.writeFile(toNativePath(path), base64, 'base64')),
  appendBase64: (path, base64) => detectStorageFull(() => appendBase64(toNativePath(path), base64)),
  appendFile: (destination, source) =>
    detectStorageFull(() => appendFile(toNativePath(destination), toNativePath(source))),
  sliceFile: (source, destination, start, end) =>
    detectStorageFull(() => sliceFile(toNativePath(source), toNativePath(destination), start, end)),
  moveFile: (source, destination) =>
    detectStorageFull(() => moveNativeFile(toNativePath(source), toNativePath(destination))),
  deleteFile: path => deleteNativePath(toNativePath(path)),
  importFile: (file, destination) =>
    detectStorageFull(() => importIncomingFile(file, toNativePath(destination))),
  discardFile: discardIncomingFile,
};
