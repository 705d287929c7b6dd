import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { createDetachedTask } from '@/core/task';
import { buildPrintFile } from '@/printing/buildPrintFile';
import { getAllowance } from '@/store/getAllowance';
import { createNodeServices } from '../../../dev/node/createNodeServices';
import records from '../fixtures/storedDataV1/records.json';
import { readStoredFile } from '../support/files';
import { expectColorAt, isGrayscale, measureInkCoverage, RED } from '../support/images';
import { inspectPdfPages, renderPdfPage } from '../support/pdfs';
import { launchApp, type HeadlessApp } from '../support/printJobs';
import { createOptions } from '../support/printPages';

// The photo job and the settings hold only the required options; the other records hold all.

const ASSET_DIRECTORY = join(__dirname, '../fixtures/storedDataV1/assets');

let app: HeadlessApp;

beforeAll(async () => {
  const services = await createNodeServices();
  await cp(ASSET_DIRECTORY, join(services.rootDirectory, 'assets'), { recursive: true });
  for (const [key, record] of Object.entries(records)) {
    await services.keyValueStorage.setItem(key, JSON.stringify(record));
  }
  app = await launchApp({ services });
});

async function reprintJob(title: string): Promise<Uint8Array> {
  const job = app.stores.history.getState().jobs.find(candidate => candidate.title === title)!;
  const { path } = await buildPrintFile(app.services, job, createDetachedTask());
  return readStoredFile(app.services, path);
}

it('opens History', () => {
  expect(app.stores.history.getState().jobs).toMatchObject([
    { title: 'Shopping', status: 'cancelled' },
    { title: 'Receipt', status: 'cancelled' },
    { title: 'Report.pdf', status: 'failed', errorMessage: 'The printer is offline' },
    { title: '1 photo', status: 'cancelled', options: createOptions(), pageChoices: [] },
  ]);
});

it('opens the settings', () => {
  expect(app.stores.settings.getState().settings).toMatchObject({
    appearance: 'dark',
    defaultOptions: createOptions({ paper: 'Letter' }),
  });
});

it('opens the entitlement and the allowance', () => {
  expect(getAllowance(app.stores, app.services.clock)).toEqual({
    isPremium: true,
    dailyLimit: 2,
    remainingCount: 1,
  });
});

it('opens a scan with its edit', () => {
  expect(app.stores.scans.getState().scans).toMatchObject([
    { title: 'Receipt', pages: [{ rotation: 90, filter: 'grayscale' }] },
  ]);
});

it('opens a note with its text', async () => {
  expect(await app.stores.notes.getState().readNote('shopping')).toMatchObject({
    title: 'Shopping',
    body: 'Crème fraîche\nשלום 👩‍👩‍👧\n',
  });
});

it('reprints a photo', async () => {
  expectColorAt(await renderPdfPage(await reprintJob('1 photo')), 0.5, 0.5, RED);
});

it('reprints a PDF with its page order, paper and copies', async () => {
  const copy = ['Page 3', 'Page 1'].map(text => ({ widthPt: 420, heightPt: 595, text }));
  expect(await inspectPdfPages(await reprintJob('Report.pdf'))).toEqual([...copy, ...copy]);
});

it('reprints a scan with its filter', async () => {
  const page = await renderPdfPage(await reprintJob('Receipt'));
  expect(isGrayscale(page)).toBe(true);
  expect(measureInkCoverage(page)).toBeGreaterThan(0.5);
});

it('reprints a note', async () => {
  expect(measureInkCoverage(await renderPdfPage(await reprintJob('Shopping')))).toBeGreaterThan(0);
});
