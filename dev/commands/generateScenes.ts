import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MANIFEST_FILE_NAME, type ManifestEntry } from '../detection/manifest';
import { resolveArgumentPath } from '../node/resolveArgumentPath';
import { generateScene, SCENE_KINDS } from '../scenes/generateScene';

const USAGE = 'Usage: npm run scenes -- DIRECTORY [FIRST_SEED] [SEED_COUNT]';

/** Writes one photo of each kind for each seed, and a manifest that `npm run detect` reads. */
async function writeScenes(directory: string, firstSeed: number, seedCount: number): Promise<void> {
  mkdirSync(directory, { recursive: true });
  const manifest: ManifestEntry[] = [];
  for (const kind of SCENE_KINDS) {
    for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
      const { jpeg, corners } = await generateScene(kind, seed);
      const file = `${kind}_${seed}.jpg`;
      writeFileSync(join(directory, file), jpeg);
      manifest.push({ file, corners: corners?.map(({ x, y }) => [x, y]) });
    }
  }
  writeFileSync(join(directory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
}

const [directory, firstSeed = '0', seedCount = '20'] = process.argv.slice(2);
if (directory) {
  void writeScenes(resolveArgumentPath(directory), Number(firstSeed), Number(seedCount));
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
