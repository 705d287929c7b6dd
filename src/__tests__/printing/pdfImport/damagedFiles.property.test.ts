import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { UserError } from '@/core/errors';
import { createDetachedTask } from '@/core/task';
import { buildPrintFile } from '@/printing/buildPrintFile';
import {
  PROTECTED_PDF_MESSAGE,
  UNREADABLE_FILE_MESSAGE,
  createTooManyPdfPagesError,
} from '@/printing/messages';
import { importPdf } from '@/printing/pdfImport/importPdf';
import { createNodeServices, type NodeServices } from '../../../../dev/node/createNodeServices';
import { readStoredFile, writeStoredFile } from '../../support/files';
import { inspectPdfPages } from '../../support/pdfs';
import { createContent, createRedPdf } from '../../support/printContent';

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

const PARAMETERS = { seed: 20270111, numRuns: 100 };
const EXPECTED_MESSAGES = [
  UNREADABLE_FILE_MESSAGE,
  PROTECTED_PDF_MESSAGE,
  createTooManyPdfPagesError().message,
];

/** Has content arrays and a filled field. Its dates are fixed, so its bytes are too. */
async function createSample(useObjectStreams: boolean): Promise<Uint8Array> {
  const document = await PDFDocument.load(await createRedPdf(2), { updateMetadata: false });
  document.setCreationDate(new Date(0));
  document.setModificationDate(new Date(0));
  const field = document.getForm().createTextField('name');
  field.setText('Filled');
  field.addToPage(document.getPage(0));
  return document.save({ useObjectStreams });
}

/** Calls importPdf itself, because importFiles would turn a crash into a message. */
async function printOrExplain(bytes: Uint8Array): Promise<string[] | undefined> {
  const path = await writeStoredFile(services, bytes, 'pdf', 'cache');
  const task = createDetachedTask();
  const asset = await importPdf(services, { path, name: 'Damaged', jobAssets: [] }, task).catch(
    (error: unknown) => {
      if (error instanceof UserError && EXPECTED_MESSAGES.includes(error.message)) return undefined;
      throw error;
    },
  );
  if (!asset) return undefined;
  const printFile = await buildPrintFile(services, createContent([asset], { copies: 2 }), task);
  const pages = await inspectPdfPages(await readStoredFile(services, printFile.path));
  expect(pages).toHaveLength(2 * asset.pageCount);
  return pages.slice(0, asset.pageCount).map(page => page.text);
}

describe.each([
  ['a cross-reference table', false],
  ['object streams', true],
])('a file with %s', (_, useObjectStreams) => {
  test('cut off anywhere prints completely or gets a message', async () => {
    const sample = await createSample(useObjectStreams);
    const completeTexts = await printOrExplain(sample);
    expect(completeTexts).toHaveLength(2);
    await fc.assert(
      fc.asyncProperty(fc.nat(sample.length), async byteCount => {
        const texts = await printOrExplain(sample.subarray(0, byteCount));
        expect([undefined, completeTexts]).toContainEqual(texts);
      }),
      PARAMETERS,
    );
  });

  test('with mutated bytes prints or gets a message', async () => {
    const sample = await createSample(useObjectStreams);
    const syntaxByte = fc.constantFrom(...Buffer.from('0 9-./<>[]()R\n'));
    const mutation = fc.tuple(
      fc.noBias(fc.nat(sample.length - 1)),
      fc.oneof(fc.nat(255), syntaxByte),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 6 }), async mutations => {
        const bytes = sample.slice();
        for (const [offset, value] of mutations) bytes[offset] = value;
        await printOrExplain(bytes);
      }),
      PARAMETERS,
    );
  });
});
