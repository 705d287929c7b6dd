import { posix } from 'node:path';
import { Platform } from 'react-native';

export const IS_IOS = Platform.OS === 'ios';

export const CONTAINER_DIRECTORY = IS_IOS
  ? '/var/mobile/Containers/Data/Application/6F1C'
  : '/data/user/0/com.platen.app';
export const DOCUMENT_DIRECTORY = `${CONTAINER_DIRECTORY}/${IS_IOS ? 'Documents' : 'files'}`;
export const CACHE_DIRECTORY = `${CONTAINER_DIRECTORY}/${IS_IOS ? 'Library/Caches' : 'cache'}`;
export const PICKER_DIRECTORY = IS_IOS ? `${CONTAINER_DIRECTORY}/tmp` : CACHE_DIRECTORY;

/** The phone's file system in memory. A content URI is stored as if it were a path. */
class NativeDisk {
  files = new Map<string, { bytes: Buffer; modifiedAtMs: number }>();
  directories = new Set<string>();
  isFull = false;

  reset(): void {
    this.files.clear();
    this.directories = new Set([DOCUMENT_DIRECTORY, CACHE_DIRECTORY, PICKER_DIRECTORY]);
    this.isFull = false;
  }

  /** Creates the parent directory too. */
  writeFile(path: string, content: string | Buffer, modifiedAtMs = Date.now()): void {
    this.directories.add(posix.dirname(path));
    this.files.set(path, { bytes: Buffer.from(content), modifiedAtMs });
  }

  readBytes(path: string): Buffer | undefined {
    return this.files.get(path)?.bytes;
  }

  readText(path: string): string | undefined {
    return this.readBytes(path)?.toString();
  }

  hasPath(path: string): boolean {
    return this.files.has(path) || this.directories.has(path);
  }

  listFiles(): string[] {
    return [...this.files.keys()].sort();
  }
}

export const nativeDisk = new NativeDisk();

beforeEach(() => nativeDisk.reset());
