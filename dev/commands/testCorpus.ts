import path from 'node:path';
import { checkPrintEntry, checkTextEntry } from '../corpus/checkEntries';
import { checkSensitivity } from '../corpus/checkSensitivity';
import { PrintEntrySchema, readManifest, TextEntrySchema } from '../corpus/manifest';
import { resolveArgumentPath } from '../node/resolveArgumentPath';

const USAGE = `Usage: npm run test:corpus -- DIRECTORY [FILE_NAME_PATTERN]
DIRECTORY holds print/manifest.json, text/manifest.json or a print manifest.json of its own.`;

/** The app's code uses one core, so this keeps another busy with poppler. */
const CONCURRENT_CHECK_COUNT = 3;

interface Check {
  name: string;
  run: () => Promise<void>;
}

async function listFileChecks(directory: string): Promise<Check[]> {
  const printEntries = [
    ...(await readManifest(directory, PrintEntrySchema)),
    ...(await readManifest(path.join(directory, 'print'), PrintEntrySchema)),
  ];
  const textEntries = await readManifest(path.join(directory, 'text'), TextEntrySchema);
  const getName = ({ file }: { file: string }): string => path.relative(directory, file);
  return [
    ...printEntries.map(entry => ({ name: getName(entry), run: () => checkPrintEntry(entry) })),
    ...textEntries.map(entry => ({ name: getName(entry), run: () => checkTextEntry(entry) })),
  ];
}

/** Resolves the number of failures. */
async function runChecks(checks: Check[]): Promise<number> {
  const queue = checks.values();
  let failureCount = 0;
  const drainQueue = async (): Promise<void> => {
    for (const { name, run } of queue) {
      try {
        await run();
        console.log(`PASS ${name}`);
      } catch (error) {
        failureCount += 1;
        console.log(`FAIL ${name}: ${error instanceof Error ? error.message : String(error)}`);
      }
    }
  };
  await Promise.all(Array.from({ length: CONCURRENT_CHECK_COUNT }, drainQueue));
  return failureCount;
}

async function testCorpus([directory, pattern = '']: string[]): Promise<void> {
  const allChecks = directory ? await listFileChecks(resolveArgumentPath(directory)) : [];
  const fileChecks = allChecks.filter(({ name }) => new RegExp(pattern).test(name));
  if (fileChecks.length === 0) throw new Error(`No manifest entry was found.\n${USAGE}`);

  const checks = [
    { name: 'the comparison detects one missing mark', run: checkSensitivity },
    ...fileChecks,
  ];
  const failureCount = await runChecks(checks);
  console.log(`${checks.length - failureCount} passed, ${failureCount} failed`);
  if (failureCount > 0) process.exitCode = 1;
}

testCorpus(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
