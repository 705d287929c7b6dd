import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PATCH_DIRECTORY = 'patches';

export interface FilePatch {
  /** Relative to the project, such as `node_modules/react-native-print/index.js`. */
  filePath: string;
  /** For each hunk, its context and added lines as the patched file holds them. */
  patchedTexts: string[];
}

function getPatchedText(hunk: string): string {
  return hunk
    .split('\n')
    .filter(line => /^[ +]/.test(line))
    .map(line => line.slice(1))
    .join('\n');
}

export function readPatches(): FilePatch[] {
  return readdirSync(PATCH_DIRECTORY)
    .map(name => readFileSync(path.join(PATCH_DIRECTORY, name), 'utf8'))
    .flatMap(patch => patch.split(/^diff --git /m).slice(1))
    .map(fileDiff => {
      const [header = '', ...hunks] = fileDiff.split(/^@@ .*\n/m);
      const filePath = /^\+\+\+ b\/(.+)$/m.exec(header)?.[1] ?? '';
      return { filePath, patchedTexts: hunks.map(getPatchedText) };
    });
}
