import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { IncomingFile } from '@/services/FileStorage';

/** Describes a file on disk as a picker would. Importing it leaves the file in place. */
export function createIncomingFile(absolutePath: string): IncomingFile {
  return {
    uri: pathToFileURL(absolutePath).href,
    name: basename(absolutePath),
    byteCount: statSync(absolutePath).size,
  };
}
