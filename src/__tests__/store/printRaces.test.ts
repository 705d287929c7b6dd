import { createDetachedTask } from '@/core/task';
import { exportPdf } from '@/printing/exportPdf';
import { listJobFiles } from '@/printing/printJob';
import { createScanAssets } from '@/scanning/scanAssets';
import type { PrintResult } from '@/services/PrintDialog';
import { printDraft } from '@/store/printDraft';
import { listStoredFiles } from '../support/files';
import { createContent } from '../support/printContent';
import {
  createJobRecord,
  getRemainingCount,
  launchApp,
  openPhotoDraft,
  printPhoto,
  runDetachedTask,
  type HeadlessApp,
} from '../support/printJobs';
import { addPage, renderPages, SCAN_ID } from '../support/scans';

const getHistory = (app: HeadlessApp) => app.stores.history.getState();
const getDrafts = (app: HeadlessApp) => app.stores.drafts.getState();

/** Prints the draft. While the dialog is open, its preview closes and `operation` runs. */
async function runDuringDialog(
  app: HeadlessApp,
  draftId: string,
  result: PrintResult,
  operation: () => Promise<void>,
): Promise<void> {
  app.services.printDialog.printFile = async () => {
    await getDrafts(app).discardDraft(draftId);
    await operation();
    return result;
  };
  await printDraft(app.services, app.stores, draftId, runDetachedTask);
}

describe('Clear history while the dialog is open', () => {
  async function clearDuringDialog(result: PrintResult): Promise<HeadlessApp> {
    const app = await launchApp();
    await runDuringDialog(app, await openPhotoDraft(app), result, getHistory(app).clearHistory);
    return app;
  }

  it('gives the print back if the dialog is then cancelled', async () => {
    const app = await clearDuringDialog({ status: 'cancelled' });
    expect(getRemainingCount(await launchApp(app))).toBe(2);
  });

  it('counts the print if the dialog then completes', async () => {
    const app = await clearDuringDialog({ status: 'completed' });
    expect(getRemainingCount(await launchApp(app))).toBe(1);
  });

  it('leaves no file of the job', async () => {
    const app = await clearDuringDialog({ status: 'completed' });
    expect(await listStoredFiles(app.services)).toEqual([]);
  });
});

it('gives no print back when pruning overlaps Clear history', async () => {
  const app = await launchApp();
  const { addJob, clearHistory, pruneHistory } = getHistory(app);
  for (let index = 0; index < 200; index++) {
    await addJob(createJobRecord({ id: `job-${index}`, status: 'cancelled' }));
  }
  await addJob(createJobRecord({ status: 'completed' }));
  await Promise.all([clearHistory(), pruneHistory()]);

  expect(getRemainingCount(await launchApp(app))).toBe(1);
});

it('keeps the files of a job whose preview closes before the job is stored', async () => {
  const app = await launchApp();
  const draftId = await openPhotoDraft(app);
  await printDraft(app.services, app.stores, draftId, async (title, work) => {
    const result = await runDetachedTask(title, work);
    await getDrafts(app).discardDraft(draftId);
    return result;
  });

  const jobFiles = getHistory(app).jobs.flatMap(listJobFiles);
  expect(await app.services.fileStorage.listFiles('assets')).toEqual(jobFiles.sort());
});

it('keeps the page images of a reprint when another preview of the job closes', async () => {
  const app = await launchApp();
  await printPhoto(app);
  const [job] = getHistory(app).jobs;
  const draftIds = [getDrafts(app).createDraft(job), getDrafts(app).createDraft(job)];
  await printDraft(app.services, app.stores, draftIds[0], runDetachedTask);
  await getDrafts(app).discardDraft(draftIds[1]);

  expect(await app.services.fileStorage.listFiles('cache')).toHaveLength(1);
});

describe('a deleted scan', () => {
  async function launchWithScan() {
    const app = await launchApp();
    await addPage(app);
    const assets = createScanAssets(await renderPages(app));
    return { app, assets, deleteScan: () => app.stores.scans.getState().deleteScan(SCAN_ID) };
  }

  it('leaves none of the page images that Share as PDF cached', async () => {
    const { app, assets, deleteScan } = await launchWithScan();
    const { path } = await exportPdf(app.services, createContent(assets), createDetachedTask());
    await deleteScan();
    expect(await listStoredFiles(app.services)).toEqual([path]);
  });

  it('gets no thumbnail from a dialog that was still open', async () => {
    const { app, assets, deleteScan } = await launchWithScan();
    const draftId = getDrafts(app).createDraft({ title: 'Scan', sourceType: 'scan', assets });
    await runDuringDialog(app, draftId, { status: 'completed' }, deleteScan);
    expect(await listStoredFiles(app.services)).toEqual([]);
  });
});
