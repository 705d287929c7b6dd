import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { listSourceFiles } from './projectFiles';
import { readPatches } from './readPatches';

/** Objective-C is absent because its grammar reports React Native's macros as errors. */
const GRAMMARS_BY_EXTENSION = { '.java': 'java', '.kt': 'kotlin', '.swift': 'swift' };

function findErrorLine(node: Node): number {
  const child = node.children.find(candidate => candidate?.hasError);
  return child ? findErrorLine(child) : node.startPosition.row + 1;
}

/** Parses the app's own native sources and the patched ones. It checks no types. */
export async function checkSyntax(): Promise<void> {
  const filePaths = [
    ...listSourceFiles('android/app/src'),
    ...listSourceFiles('ios/Platen'),
    ...readPatches().map(patch => patch.filePath),
  ];
  await Parser.init();
  for (const [extension, grammar] of Object.entries(GRAMMARS_BY_EXTENSION)) {
    const grammarPath = `node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`;
    const parser = new Parser().setLanguage(await Language.load(grammarPath));
    for (const filePath of filePaths.filter(name => path.extname(name) === extension)) {
      const root = parser.parse(readFileSync(filePath, 'utf8'))?.rootNode;
      assert.ok(root, `${filePath} was not parsed.`);
      assert.ok(!root.hasError, `${filePath}:${findErrorLine(root)} has a syntax error.`);
    }
  }
}
