import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const createdDirectories: string[] = [];

/** Creates a directory that is removed after the Jest test file, or when a command exits. */
export function createTempDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'platen-'));
  createdDirectories.push(directory);
  return directory;
}

export function removeTempDirectories(): void {
  for (const directory of createdDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

process.once('exit', removeTempDirectories);
