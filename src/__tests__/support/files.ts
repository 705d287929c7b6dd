import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createFilePath } from '@/core/paths';
import type { IncomingFile, StorageDirectory, StoragePath } from '@/services/FileStorage';
import { createIncomingFile } from '../../../dev/node/createIncomingFile';
import type { NodeServices } from '../../../dev/node/createNodeServices';
import { createTempDirectory } from '../../../dev/node/tempDirectories';

type StorageServices = Pick<NodeServices, 'fileStorage'>;

/** Writes a file outside the app's storage, as a picker or another app would supply it. */
export async function writeIncomingFile(
  name: string,
  content: Uint8Array | string,
): Promise<IncomingFile> {
  const absolutePath = join(createTempDirectory(), name);
  await writeFile(absolutePath, content);
  return createIncomingFile(absolutePath);
}

export async function writeStoredFile(
  { fileStorage }: StorageServices,
  bytes: Uint8Array,
  extension: string,
  directory: StorageDirectory = 'assets',
): Promise<StoragePath> {
  const path = createFilePath(directory, extension);
  await writeFile(fileStorage.getAbsolutePath(path), bytes);
  return path;
}

export function readStoredFile(
  { fileStorage }: StorageServices,
  path: StoragePath,
): Promise<Uint8Array> {
  return readFile(fileStorage.getAbsolutePath(path));
}

export async function listStoredFiles({ fileStorage }: StorageServices): Promise<StoragePath[]> {
  return [...(await fileStorage.listFiles('assets')), ...(await fileStorage.listFiles('cache'))];
}
