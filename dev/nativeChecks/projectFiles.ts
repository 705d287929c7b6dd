import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';

/** The entry point of debug builds, without its extension. */
export const DEBUG_ENTRY = 'dev/phone';

export function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export function assertFileIncludes(filePath: string, expectedText: string): void {
  assert.ok(
    readFileSync(filePath, 'utf8').includes(expectedText),
    `${filePath} does not contain: ${expectedText}`,
  );
}

/** Returns the script's standard output. Throws, with its standard error, if it fails. */
export function runNodeScript(scriptPath: string, ...args: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...args], { encoding: 'utf8', stdio: 'pipe' });
}
