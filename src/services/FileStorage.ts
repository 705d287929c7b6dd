/** `assets` is durable and backed up. `cache` may be emptied by the system and is emptied at launch. */
export type StorageDirectory = 'assets' | 'cache';

/** A path relative to the app's sandbox, such as `assets/k3f9.jpg`. The directories are flat. */
export type StoragePath = `${StorageDirectory}/${string}`;

/** A file outside the app's storage, from a picker, the camera or another app. */
export interface IncomingFile {
  uri: string;
  /** Untrusted. Shown to the user and never used in a path. */
  name: string;
  /** Absent when the source does not report a size. */
  byteCount?: number;
}

/** Thrown by any service whose write fails because the device has no free space. */
export class StorageFullError extends Error {}

/** Bytes cross this interface as base64 only, as they do in react-native-blob-util. */
export interface FileStorage {
  /** Returns a URI that `Image` and Skia's `Data.fromURI` can load. */
  getUri(path: StoragePath): string;
  exists(path: StoragePath): Promise<boolean>;
  /** Rejects if the file is missing. */
  getByteCount(path: StoragePath): Promise<number>;
  listFiles(directory: StorageDirectory): Promise<StoragePath[]>;
  /** Reads bytes `start` to `end` (exclusive). `end` is clamped to the size of the file. */
  readBase64(path: StoragePath, start: number, end: number): Promise<string>;
  /** Creates or replaces the file. */
  writeBase64(path: StoragePath, base64: string): Promise<void>;
  /** Appends to an existing file. */
  appendBase64(path: StoragePath, base64: string): Promise<void>;
  /** Appends `source` to an existing file natively. Resolves the number of bytes appended. */
  appendFile(destination: StoragePath, source: StoragePath): Promise<number>;
  /** Copies bytes `start` to `end` (exclusive) of `source` to a new file natively. */
  sliceFile(
    source: StoragePath,
    destination: StoragePath,
    start: number,
    end: number,
  ): Promise<void>;
  /** `destination` must not exist. */
  moveFile(source: StoragePath, destination: StoragePath): Promise<void>;
  /** Resolves also if the file is missing. */
  deleteFile(path: StoragePath): Promise<void>;
  /** Copies `file` to `destination` and deletes the temporary copy that the system made, if any. */
  importFile(file: IncomingFile, destination: StoragePath): Promise<void>;
  /** Deletes the system's temporary copy of a file that will not be imported, if any. */
  discardFile(file: IncomingFile): Promise<void>;
}
