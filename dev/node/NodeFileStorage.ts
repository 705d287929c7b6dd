import { constants, existsSync, mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type {
  FileStorage,
  IncomingFile,
  StorageDirectory,
  StoragePath,
} from '@/services/FileStorage';
import { assertByteRange, assertStoragePath } from '../shared/storageRules';

/** Without O_CREAT, so that appending to a missing file fails. */
const APPEND_FLAGS = constants.O_WRONLY | constants.O_APPEND;

/** Node skips invalid characters and stops at padding; a phone rejects both. */
function decodeBase64(base64: string): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  if (base64.length % 4 !== 0 || bytes.length !== Buffer.byteLength(base64, 'base64')) {
    throw new Error('The data is not padded base64.');
  }
  return bytes;
}

/** The app's sandbox as a directory on disk. */
export class NodeFileStorage implements FileStorage {
  /** The incoming files that the app imported or discarded. Unlike on a phone, none is deleted. */
  readonly releasedFiles: IncomingFile[] = [];

  constructor(private readonly rootDirectory: string) {
    mkdirSync(join(rootDirectory, 'assets'), { recursive: true });
    mkdirSync(join(rootDirectory, 'cache'), { recursive: true });
  }

  getAbsolutePath(path: StoragePath): string {
    assertStoragePath(path);
    return join(this.rootDirectory, path);
  }

  getUri(path: StoragePath): string {
    return pathToFileURL(this.getAbsolutePath(path)).href;
  }

  exists(path: StoragePath): Promise<boolean> {
    return Promise.resolve(existsSync(this.getAbsolutePath(path)));
  }

  async getByteCount(path: StoragePath): Promise<number> {
    return (await fs.stat(this.getAbsolutePath(path))).size;
  }

  async listFiles(directory: StorageDirectory): Promise<StoragePath[]> {
    const names = await fs.readdir(join(this.rootDirectory, directory));
    return names.map((name): StoragePath => `${directory}/${name}`);
  }

  async readBase64(path: StoragePath, start: number, end: number): Promise<string> {
    return (await this.readRange(path, start, end)).toString('base64');
  }

  async writeBase64(path: StoragePath, base64: string): Promise<void> {
    await fs.writeFile(this.getAbsolutePath(path), decodeBase64(base64));
  }

  async appendBase64(path: StoragePath, base64: string): Promise<void> {
    await fs.writeFile(this.getAbsolutePath(path), decodeBase64(base64), { flag: APPEND_FLAGS });
  }

  async appendFile(destination: StoragePath, source: StoragePath): Promise<number> {
    const bytes = await fs.readFile(this.getAbsolutePath(source));
    await fs.writeFile(this.getAbsolutePath(destination), bytes, { flag: APPEND_FLAGS });
    return bytes.length;
  }

  async sliceFile(
    source: StoragePath,
    destination: StoragePath,
    start: number,
    end: number,
  ): Promise<void> {
    await fs.writeFile(this.getAbsolutePath(destination), await this.readRange(source, start, end));
  }

  async moveFile(source: StoragePath, destination: StoragePath): Promise<void> {
    if (await this.exists(destination)) throw new Error(`${destination} already exists.`);
    await fs.rename(this.getAbsolutePath(source), this.getAbsolutePath(destination));
  }

  async deleteFile(path: StoragePath): Promise<void> {
    await fs.rm(this.getAbsolutePath(path), { force: true });
  }

  async importFile(file: IncomingFile, destination: StoragePath): Promise<void> {
    await fs.copyFile(fileURLToPath(file.uri), this.getAbsolutePath(destination));
    this.releasedFiles.push(file);
  }

  discardFile(file: IncomingFile): Promise<void> {
    this.releasedFiles.push(file);
    return Promise.resolve();
  }

  private async readRange(path: StoragePath, start: number, end: number): Promise<Buffer> {
    const clampedEnd = Math.min(end, Math.max(start, await this.getByteCount(path)));
    assertByteRange(start, clampedEnd);
    const bytes = Buffer.allocUnsafe(clampedEnd - start);
    const handle = await fs.open(this.getAbsolutePath(path));
    try {
      await handle.read(bytes, 0, bytes.length, start);
      return bytes;
    } finally {
      await handle.close();
    }
  }
}
