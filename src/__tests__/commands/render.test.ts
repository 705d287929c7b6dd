import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTempDirectory } from '../../../dev/node/tempDirectories';
import { writeIncomingFile } from '../support/files';
import { inspectPdfPages } from '../support/pdfs';
import { createRedPdf } from '../support/printContent';

async function runRender(flags: string, inputName: string, input: Uint8Array) {
  const outputFile = join(createTempDirectory(), 'output.pdf');
  const inputFile = fileURLToPath((await writeIncomingFile(inputName, input)).uri);
  const renderArguments = ['--output-file', outputFile, ...flags.split(' '), inputFile];
  const { status, stdout } = spawnSync(
    'npm',
    ['run', '--silent', 'render', '--', ...renderArguments],
    { encoding: 'utf8' },
  );
  return { status, lastLine: stdout.trim().split('\n').at(-1), outputFile };
}

test('writes the PDF and prints its counts', async () => {
  const flags = '--pages 2-4 --per-sheet 2 --copies 3 --duplex --paper Letter';
  const result = await runRender(flags, 'input.pdf', await createRedPdf(5));
  expect(result).toMatchObject({ status: 0, lastLine: '{"pageCount":3,"sheetCount":3}' });
  expect(await inspectPdfPages(await readFile(result.outputFile))).toHaveLength(6);
});

test('reads a .txt input in the given encoding', async () => {
  const text = Buffer.from('Café', 'latin1');
  const result = await runRender('--encoding windows-1252 --paper 4x6', 'input.txt', text);
  expect(result).toMatchObject({ status: 0, lastLine: '{"pageCount":1,"sheetCount":1}' });
});

test("exits with status 1 and the user's message for a bad file", async () => {
  const result = await runRender('--color mono', 'input.pdf', new Uint8Array());
  expect(result).toMatchObject({ status: 1, lastLine: '{"error":"File could not be read"}' });
});

test('names an unknown encoding label as the error, not the file', async () => {
  const result = await runRender('--encoding latin-99', 'input.txt', Buffer.from('Milk'));
  expect(result).toMatchObject({ status: 1, lastLine: expect.stringContaining('latin-99') });
});
