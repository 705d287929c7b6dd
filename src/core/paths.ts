import * as v from 'valibot';
import type { StorageDirectory, StoragePath } from '@/services/FileStorage';
import { createId } from './ids';

/** A path in a stored record: always a generated name in the asset directory. */
export const AssetPathSchema = v.custom<StoragePath>(
  value => typeof value === 'string' && /^assets\/[\w-]+\.\w+$/.test(value),
);

export function createFilePath(directory: StorageDirectory, extension: string): StoragePath {
  return `${directory}/${createId()}.${extension}`;
}
