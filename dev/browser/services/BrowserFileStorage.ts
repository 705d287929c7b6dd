import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import * as idb from 'idb-keyval';
import type {
  FileStorage,
  IncomingFile,
  StorageDirectory,
  StoragePath,
} from '@/services/FileStorage';
import { assertByteRange, assertStoragePath } from '../../shared/storageRules';
import { assertFreeSpace, FILE_DATABASE } from './databases';

const MISSING_FILE_URI = 'data:,';

function decodeBase64(base64: string): Blob {
  return new Blob([new Uint8Array(fromBase64(base64, { padding: true }))]);
}

/** Holds every file as a Blob, because `getUri` is synchronous. Only assets survive a reload. */
export class BrowserFileStorage implements FileStorage {
  private readonly objectUrls = new Map<StoragePath, string>();

  private constructor(private readonly blobs: Map<StoragePath, Blob>) {}

  static async open(): Promise<BrowserFileStorage> {
    return new BrowserFileStorage(new Map(await idb.entries<StoragePath, Blob>(FILE_DATABASE)));
  }

  getBlob(path: StoragePath): Blob {
    const blob = this.blobs.get(path);
    if (!blob) throw new Error(`${path} does not exist.`);
    return blob;
  }

  async writeBlob(path: StoragePath, blob: Blob): Promise<void> {
    assertFreeSpace();
    await this.storeBlob(path, blob);
  }

  getUri(path: StoragePath): string {
    if (!this.blobs.has(path)) return MISSING_FILE_URI;
    const objectUrl = this.objectUrls.get(path) ?? URL.createObjectURL(this.getBlob(path));
    this.objectUrls.set(path, objectUrl);
    return objectUrl;
  }

  exists(path: StoragePath): Promise<boolean> {
    return Promise.resolve(this.blobs.has(path));
  }

  getByteCount(path: StoragePath): Promise<number> {
    return new Promise(resolve => resolve(this.getBlob(path).size));
  }

  listFiles(directory: StorageDirectory): Promise<StoragePath[]> {
    return Promise.resolve([...this.blobs.keys()].filter(path => path.startsWith(directory)));
  }

  async readBase64(path: StoragePath, start: number, end: number): Promise<string> {
    return toBase64(new Uint8Array(await this.sliceBlob(path, start, end).arrayBuffer()));
  }

  async writeBase64(path: StoragePath, base64: string): Promise<void> {
    await this.writeBlob(path, decodeBase64(base64));
  }

  async appendBase64(path: StoragePath, base64: string): Promise<void> {
    await this.writeBlob(path, new Blob([this.getBlob(path), decodeBase64(base64)]));
  }

  async appendFile(destination: StoragePath, source: StoragePath): Promise<number> {
    const sourceBlob = this.getBlob(source);
    await this.writeBlob(destination, new Blob([this.getBlob(destination), sourceBlob]));
    return sourceBlob.size;
  }

  async sliceFile(
    source: StoragePath,
    destination: StoragePath,
    start: number,
    end: number,
  ): Promise<void> {
    await this.writeBlob(destination, this.sliceBlob(source, start, end));
  }

  async moveFile(source: StoragePath, destination: StoragePath): Promise<void> {
    if (this.blobs.has(destination)) throw new Error(`${destination} already exists.`);
    await this.storeBlob(destination, this.getBlob(source));
    await this.deleteFile(source);
  }

  async deleteFile(path: StoragePath): Promise<void> {
    this.blobs.delete(path);
    this.revokeObjectUrl(path);
    if (path.startsWith('assets')) await idb.del(path, FILE_DATABASE);
  }

  async importFile(file: IncomingFile, destination: StoragePath): Promise<void> {
    const response = await fetch(file.uri);
    await this.writeBlob(destination, await response.blob());
    await this.discardFile(file);
  }

  discardFile(file: IncomingFile): Promise<void> {
    URL.revokeObjectURL(file.uri);
    return Promise.resolve();
  }

  private async storeBlob(path: StoragePath, blob: Blob): Promise<void> {
    assertStoragePath(path);
    this.blobs.set(path, blob);
    this.revokeObjectUrl(path);
    if (path.startsWith('assets')) await idb.set(path, blob, FILE_DATABASE);
  }

  private sliceBlob(path: StoragePath, start: number, end: number): Blob {
    assertByteRange(start, end);
    return this.getBlob(path).slice(start, end);
  }

  private revokeObjectUrl(path: StoragePath): void {
    URL.revokeObjectURL(this.objectUrls.get(path) ?? '');
    this.objectUrls.delete(path);
  }
}
