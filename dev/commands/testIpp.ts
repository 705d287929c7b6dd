import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createDetachedTask } from '@/core/task';
import { buildPrintFile } from '@/printing/buildPrintFile';
import { importFiles } from '@/printing/importFiles';
import { createDefaultOptions, type PrintOptions } from '@/printing/printOptions';
import { withIppPrinter } from '../ipp/withIppPrinter';
import { createNodeServices } from '../node/createNodeServices';
import { createSampleFile } from '../node/createSampleFile';
import { runTool } from '../node/runTool';

/** Resolves the absolute path of the print file of a PDF and a photo. */
async function buildJob(): Promise<string> {
  const services = await createNodeServices();
  const task = createDetachedTask();
  const files = [
    await createSampleFile('Lease agreement.pdf'),
    await createSampleFile('Sunset.jpg'),
  ];
  const { assets, failures } = await importFiles(
    services,
    { files, origin: 'browser', jobAssets: [] },
    task,
  );
  assert.deepEqual(failures, []);
  const options: PrintOptions = {
    ...createDefaultOptions(services.locale),
    perSheet: 2,
    copies: 2,
  };
  const content = { title: 'IPP test', assets, options, pageChoices: [] };
  const printFile = await buildPrintFile(services, content, task);
  return services.fileStorage.getAbsolutePath(printFile.path);
}

async function testIpp(): Promise<void> {
  const jobFile = await buildJob();
  await withIppPrinter(async ({ uri, spoolDirectory }) => {
    const report = String(
      await runTool('ipptool', ['-t', '-f', jobFile, uri, 'print-job-and-wait.test']),
    );
    // The ipptool test also passes for a job that was cancelled or aborted.
    assert.match(report, /job-state \(enum\) = completed/);

    const spooledName = (await readdir(spoolDirectory)).find(name => name.endsWith('.pdf'));
    assert(spooledName, 'The printer stored no PDF.');
    const spooledBytes = await readFile(path.join(spoolDirectory, spooledName));
    assert(
      spooledBytes.equals(await readFile(jobFile)),
      'The stored PDF differs from the built one.',
    );
    console.log(`The printer completed the job and stored its ${spooledBytes.length} bytes.`);
  });
}

testIpp().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
