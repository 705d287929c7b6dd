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
const COPY_BLOCK_BYTE_COUNT = 256 * 1024;

/** Node skips invalid characters and stops at padding; a phone rejects both. */
function decodeBase64(base64: string): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  if (base64.length % 4 !== 0 || bytes.length !== Buffer.byteLength(base64, 'base64')) {
    throw new Error('The data is not padded base64.');
  }
  return bytes;
}

/** Resolves the number of bytes copied. */
async function copyBlocks(
  input: fs.FileHandle,
  output: fs.FileHandle,
  start: number,
  end: number,
): Promise<number> {
  const block = Buffer.allocUnsafe(COPY_BLOCK_BYTE_COUNT);
  let position = start;
  while (position < end) {
    const { bytesRead } = await input.read(
      block,
      0,
      Math.min(block.length, end - position),
      position,
    );
    if (bytesRead === 0) break;
    await output.writeFile(block.subarray(0, bytesRead));
    position += bytesRead;
  }
  return position - start;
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
    return this.copyRange(source, destination, APPEND_FLAGS, 0, Infinity);
  }

  async sliceFile(
    source: StoragePath,
    destination: StoragePath,
    start: number,
    end: number,
  ): Promise<void> {
    assertByteRange(start, end);
    await this.copyRange(source, destination, 'w', start, end);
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

  /** Copies in blocks, as react-native-blob-util does, so memory does not grow with the file. */
  private async copyRange(
    source: StoragePath,
    destination: StoragePath,
    flags: string | number,
    start: number,
    end: number,
  ): Promise<number> {
    const input = await fs.open(this.getAbsolutePath(source));
    try {
      const output = await fs.open(this.getAbsolutePath(destination), flags);
      return await copyBlocks(input, output, start, end).finally(() => output.close());
    } finally {
      await input.close();
    }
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
