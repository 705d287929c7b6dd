import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { createTempDirectory } from '../../dev/node/tempDirectories';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const VITE_CLI = join(dirname(require.resolve('vite/package.json')), 'bin/vite.js');

/** A development build, so that React's warnings reach the console and fail the test. */
async function buildPreview(outputDirectory: string): Promise<void> {
  const options = ['--mode', 'development', '--minify', 'false', '--logLevel', 'error'];
  await promisify(execFile)(
    process.execPath,
    [VITE_CLI, 'build', '--outDir', outputDirectory, ...options],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'development' },
    },
  );
}

/**
 * Builds the preview and serves it on a free loopback port until the process exits. Returns its URL,
 * or PREVIEW_URL if that names a server that is already running.
 */
export async function servePreview(): Promise<string> {
  if (process.env.PREVIEW_URL) return process.env.PREVIEW_URL;
  const outputDirectory = createTempDirectory();
  await buildPreview(outputDirectory);
  const server = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
