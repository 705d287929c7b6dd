import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { readPatches } from './readPatches';

export function checkPatches(): void {
  for (const { filePath, patchedTexts } of readPatches()) {
    assert.match(filePath, /^node_modules\//, `A patch changes "${filePath}", not a package.`);
    const source = readFileSync(filePath, 'utf8');
    assert.ok(
      patchedTexts.every(text => source.includes(text)),
      `The patch of ${filePath} is not applied. Run npx patch-package.`,
    );
  }
}
