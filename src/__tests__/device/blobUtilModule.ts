/**
 * The native half of react-native-blob-util, after ReactNativeBlobUtilFS.mm and
 * ReactNativeBlobUtilFS.java. The library's real JavaScript runs on top of it.
 */
import { posix } from 'node:path';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, IS_IOS, nativeDisk } from './nativeDisk';

type Callback = (error?: string | boolean | null, result?: unknown) => void;

const ANDROID_DISK_FULL_MESSAGE = 'write failed: ENOSPC (No space left on device)';
/** iOS reports a failed copy in the user's language. */
const IOS_LOCALISED_DISK_FULL_MESSAGE = 'Auf dem Volume ist nicht genügend Speicherplatz.';
const EMPTY_BYTES = Buffer.alloc(0);

const hasParentDirectory = (path: string) => nativeDisk.directories.has(posix.dirname(path));

/** iOS ignores the result of a write to an NSOutputStream. */
function writeStream(path: string, existingBytes: Buffer, bytes: Buffer): void {
  nativeDisk.writeFile(
    path,
    Buffer.concat([existingBytes, nativeDisk.isFull ? EMPTY_BYTES : bytes]),
  );
  if (nativeDisk.isFull && !IS_IOS) throw new Error(ANDROID_DISK_FULL_MESSAGE);
}

function findTransferError(source: string, destination: string): string | undefined {
  if (!nativeDisk.files.has(source)) return 'The source does not exist.';
  if (!hasParentDirectory(destination)) return 'The destination directory does not exist.';
  if (IS_IOS && nativeDisk.hasPath(destination)) return 'An item with the same name exists.';
  return undefined;
}

const nativeModule = {
  // The library warns at import if these are missing.
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),

  getConstants: () => ({ DocumentDir: DOCUMENT_DIRECTORY, CacheDir: CACHE_DIRECTORY }),

  exists: (path: string, callback: Callback) => callback(nativeDisk.hasPath(path)),

  stat(path: string, callback: Callback) {
    if (!nativeDisk.hasPath(path)) return callback(`failed to stat path \`${path}\``);
    const file = nativeDisk.files.get(path);
    const modifiedAtMs = file?.modifiedAtMs ?? 0;
    return callback(null, {
      type: file ? 'file' : 'directory',
      size: String(file?.bytes.length ?? 0),
      lastModified: IS_IOS ? modifiedAtMs : String(modifiedAtMs),
    });
  },

  async ls(directory: string) {
    if (!nativeDisk.hasPath(directory)) throw new Error(`No such file '${directory}'`);
    return [...nativeDisk.files.keys(), ...nativeDisk.directories]
      .filter(path => posix.dirname(path) === directory)
      .map(path => posix.basename(path));
  },

  async mkdir(directory: string) {
    if (nativeDisk.hasPath(directory)) throw new Error(`Folder '${directory}' already exists`);
    nativeDisk.directories.add(directory);
  },

  unlink(path: string, callback: Callback) {
    const isDeleted = nativeDisk.files.delete(path);
    callback(isDeleted || IS_IOS ? null : `Failed to delete '${path}'`);
  },

  async readFile(path: string) {
    const bytes = nativeDisk.readBytes(path);
    if (!bytes) throw new Error(`No such file '${path}'`);
    return bytes.toString('base64');
  },

  async writeFile(path: string, encoding: string, data: string, _: boolean, isAppend: boolean) {
    const existingBytes = (isAppend && nativeDisk.readBytes(path)) || EMPTY_BYTES;
    const bytes = encoding === 'uri' ? nativeDisk.readBytes(data) : Buffer.from(data, 'base64');
    if (!bytes && IS_IOS) return -1;
    if (!bytes) throw new Error(`No such file '${path}' ('${data}')`);
    if (IS_IOS && nativeDisk.isFull && encoding === 'base64') {
      throw new Error('*** -[NSConcreteFileHandle writeData:]: No space left on device');
    }
    writeStream(path, existingBytes, bytes);
    return bytes.length;
  },

  async slice(source: string, destination: string, start: number, end: number) {
    const bytes = nativeDisk.readBytes(source);
    if (!bytes || !hasParentDirectory(destination)) throw new Error('No such file');
    if (start > bytes.length) throw new Error(`Cannot skip ${start} bytes`);
    writeStream(destination, EMPTY_BYTES, bytes.subarray(start, end));
    return destination;
  },

  cp(source: string, destination: string, callback: Callback) {
    const error = findTransferError(source, destination);
    if (error) return callback(error);
    if (nativeDisk.isFull && IS_IOS) return callback(IOS_LOCALISED_DISK_FULL_MESSAGE);
    nativeDisk.writeFile(destination, nativeDisk.isFull ? '' : nativeDisk.readBytes(source)!);
    return callback(nativeDisk.isFull ? ANDROID_DISK_FULL_MESSAGE : null);
  },

  mv(source: string, destination: string, callback: Callback) {
    const error = findTransferError(source, destination);
    if (error) return callback(error);
    nativeDisk.writeFile(destination, nativeDisk.readBytes(source)!);
    nativeDisk.files.delete(source);
    return callback(null);
  },

  df(callback: Callback) {
    const freeByteCount = nativeDisk.isFull ? 0 : 8e9;
    callback(null, IS_IOS ? { free: freeByteCount } : { internal_free: String(freeByteCount) });
  },
};

export const getNativeModule = () => nativeModule;
export const requireNativeModule = getNativeModule;
