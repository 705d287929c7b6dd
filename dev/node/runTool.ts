import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const TIMEOUT_MS = 120_000;
const MAX_OUTPUT_BYTE_COUNT = 256 * 1024 * 1024;

/** Resolves the standard output. Rejects, with the standard error, unless the exit status is 0. */
export async function runTool(
  command: string,
  toolArguments: (string | number)[],
): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(command, toolArguments.map(String), {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    timeout: TIMEOUT_MS,
  });
  return stdout;
}
