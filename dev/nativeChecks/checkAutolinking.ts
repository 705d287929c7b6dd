import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { createTempDirectory } from '../node/tempDirectories';
import { listSourceFiles, REACT_NATIVE_CLI_PATH, runNodeScript } from './projectFiles';

export type NativePlatform = 'android' | 'ios';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Partial<Record<NativePlatform, object | null>> }>;
}

const CODEGEN_SCRIPT_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

/** Turned off in react-native.config.js. */
const UNLINKED_PACKAGES: Record<NativePlatform, string[]> = {
  android: [],
  ios: ['react-native-receive-sharing-intent'],
};

/** The app's dependencies that have native code. */
export function listNativePackages(): string[] {
  return Object.keys(dependencies).filter(name =>
    existsSync(path.join('node_modules', name, 'android')),
  );
}

export function checkAutolinking(): void {
  const config = JSON.parse(runNodeScript(REACT_NATIVE_CLI_PATH, 'config')) as AutolinkingConfig;
  for (const platform of ['android', 'ios'] as const) {
    const linkedPackages = Object.entries(config.dependencies)
      .filter(([, { platforms }]) => platforms[platform])
      .map(([name]) => name);
    const expectedPackages = listNativePackages().filter(
      name => !UNLINKED_PACKAGES[platform].includes(name),
    );
    assert.deepEqual(linkedPackages.sort(), expectedPackages.sort());
  }
}

export function checkCodegen(platform: NativePlatform): void {
  const outputDirectory = createTempDirectory();
  runNodeScript(CODEGEN_SCRIPT_PATH, '-p', '.', '-t', platform, '-o', outputDirectory);
  assert.ok(listSourceFiles(outputDirectory).length > 0, `Codegen wrote no file for ${platform}.`);
}
