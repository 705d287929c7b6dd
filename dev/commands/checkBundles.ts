/** `npm run check:bundles`: builds the release bundles, compiles them and checks their sources. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { NativePlatform } from '../nativeChecks/checkAutolinking';
import { REACT_NATIVE_CLI_PATH, runNodeScript } from '../nativeChecks/projectFiles';
import { runChecks } from '../nativeChecks/runChecks';
import { createTempDirectory } from '../node/tempDirectories';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const DEV_SOURCE_PATTERN = /^(dev|e2e|src\/__tests__)\//;

function buildBundle(platform: NativePlatform, bundlePath: string): void {
  runNodeScript(
    REACT_NATIVE_CLI_PATH,
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  );
}

/** Returns the bundled files, relative to the project and with forward slashes. */
function listBundledSources(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

/** Returns the size of the bytecode. */
function compileBundle(bundlePath: string): number {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(path.resolve(hermescPath), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function checkBundle(platform: NativePlatform): void {
  const bundlePath = path.join(createTempDirectory(), `${platform}.js`);
  buildBundle(platform, bundlePath);
  const sources = listBundledSources(bundlePath);
  assert.ok(sources.includes('src/App.tsx'), 'The source map does not list src/App.tsx.');
  assert.deepEqual(
    sources.filter(source => DEV_SOURCE_PATTERN.test(source)),
    [],
  );
  const megabytes = (compileBundle(bundlePath) / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of bytecode`);
}

// One at a time, because loading metro.config.js truncates NativeWind's style files.
void runChecks({
  'the iOS bundle compiles and holds no dev code': () => checkBundle('ios'),
  'the Android bundle compiles and holds no dev code': () => checkBundle('android'),
});
