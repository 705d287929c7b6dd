import fc from 'fast-check';
import { MS_PER_DAY } from '@/core/dates';
import { TaskCancelledError } from '@/core/task';
import type { PrintResult } from '@/services/PrintDialog';
import { findDraft } from '@/store/draftsStore';
import { printDraft } from '@/store/printDraft';
import { listStoredFiles } from '../support/files';
import { createCancellingTask } from '../support/imports';
import {
  getRemainingCount,
  launchApp,
  openPhotoDraft,
  printPhoto,
  runDetachedTask,
  type HeadlessApp,
} from '../support/printJobs';

const FAILURE: PrintResult = { status: 'failed', message: 'The printer is offline' };

const getJobs = (app: HeadlessApp) => app.stores.history.getState().jobs;
const getDraft = (app: HeadlessApp, draftId: string) =>
  findDraft(app.stores.drafts.getState(), draftId)!;
const printOpenDraft = (app: HeadlessApp, draftId: string) =>
  printDraft(app.services, app.stores, draftId, runDetachedTask);

/** Resolves once the dialog is open, and leaves it open. */
async function openPrintDialog(app: HeadlessApp): Promise<void> {
  const draftId = await openPhotoDraft(app);
  await new Promise<void>(resolve => {
    app.services.printDialog.printFile = () => new Promise(() => resolve());
    void printOpenDraft(app, draftId);
  });
}

describe('job states', () => {
  it('stores a completed job with its sheet count and thumbnail', async () => {
    const app = await launchApp();
    await printPhoto(app);

    const [job] = getJobs(await launchApp(app));
    expect(job).toMatchObject({ status: 'completed', pageCount: 1, sheetCount: 1 });
    expect(await app.services.fileStorage.exists(job.thumbnailUri!)).toBe(true);
  });

  it('stores the message of a failed job', async () => {
    const app = await launchApp();
    await printPhoto(app, FAILURE);
    expect(getJobs(await launchApp(app))).toMatchObject([
      { status: 'failed', errorMessage: FAILURE.message },
    ]);
  });

  it('passes the name and the options to the dialog', async () => {
    const app = await launchApp();
    const draftId = await openPhotoDraft(app);
    const options = {
      ...getDraft(app, draftId).options,
      paper: 'Letter',
      color: 'mono',
      duplex: true,
    } as const;
    app.stores.drafts.getState().updateDraft(draftId, { options });
    await printOpenDraft(app, draftId);

    expect(app.services.printDialog.requests).toMatchObject([
      {
        jobName: '1 photo',
        paper: { name: 'Letter' },
        orientation: 'landscape',
        color: 'mono',
        isDuplex: true,
      },
    ]);
  });

  it('opens one dialog when Print is tapped twice', async () => {
    const app = await launchApp();
    const draftId = await openPhotoDraft(app);
    await Promise.all([printOpenDraft(app, draftId), printOpenDraft(app, draftId)]);

    expect(app.services.printDialog.requests).toHaveLength(1);
    expect(getJobs(app)).toHaveLength(1);
  });

  it('returns to draft, with no job, after a render error', async () => {
    const app = await launchApp();
    const draftId = await openPhotoDraft(app);
    await app.services.fileStorage.deleteFile(getDraft(app, draftId).assets[0].uri);

    await expect(printOpenDraft(app, draftId)).rejects.toThrow();
    expect(getDraft(app, draftId).status).toBe('draft');
    expect(getJobs(app)).toEqual([]);
  });

  it('opens no dialog when rendering is cancelled', async () => {
    const app = await launchApp();
    const draftId = await openPhotoDraft(app);
    const printing = printDraft(app.services, app.stores, draftId, (_, work) =>
      work(createCancellingTask(() => true)),
    );

    await expect(printing).rejects.toThrow(TaskCancelledError);
    expect(app.services.printDialog.requests).toEqual([]);
  });

  it('keeps a job as sent, and counts it, if the process ends during the dialog', async () => {
    const app = await launchApp();
    await openPrintDialog(app);

    const restartedApp = await launchApp(app);
    expect(getJobs(restartedApp)).toMatchObject([{ status: 'sent' }]);
    expect(getRemainingCount(restartedApp)).toBe(1);
  });

  it('deletes the built file after the dialog', async () => {
    const app = await launchApp();
    await printPhoto(app);
    expect(await app.services.fileStorage.listFiles('cache')).toEqual([]);
  });

  it('deletes the files of a preview that closes without printing', async () => {
    const app = await launchApp();
    await app.stores.drafts.getState().discardDraft(await openPhotoDraft(app));
    expect(await listStoredFiles(app.services)).toEqual([]);
  });
});

describe('daily allowance', () => {
  async function launchWithUsedAllowance(): Promise<HeadlessApp> {
    const app = await launchApp();
    await printPhoto(app);
    await printPhoto(app);
    return app;
  }

  it('refuses a third job without opening the dialog', async () => {
    const app = await launchWithUsedAllowance();
    expect(await printPhoto(app)).toEqual({ status: 'limitReached' });
    expect(app.services.printDialog.requests).toHaveLength(2);
  });

  it('reserves a print while the dialog is open', async () => {
    const app = await launchApp();
    await openPrintDialog(app);
    expect(getRemainingCount(app)).toBe(1);
  });

  it.each([{ status: 'cancelled' } as const, FAILURE])(
    'gives the print back for a $status job',
    async result => {
      const app = await launchApp();
      await printPhoto(app, result);
      expect(getRemainingCount(await launchApp(app))).toBe(2);
    },
  );

  it('is not reset by Clear history and a restart', async () => {
    const app = await launchWithUsedAllowance();
    await app.stores.history.getState().clearHistory();
    expect(getRemainingCount(await launchApp(app))).toBe(0);
  });

  it('resets at local midnight', async () => {
    const app = await launchWithUsedAllowance();
    app.services.clock.utcOffsetMinutes = 60;
    app.services.clock.setTime('2027-01-07T22:59:59Z');
    expect(getRemainingCount(app)).toBe(0);
    app.services.clock.advanceTime(1000);
    expect(getRemainingCount(app)).toBe(2);
  });

  it('remembers a day that a change of time zone brings back', async () => {
    const app = await launchWithUsedAllowance();
    app.services.clock.utcOffsetMinutes = 13 * 60;
    await printPhoto(app);
    await app.stores.history.getState().clearHistory();
    expect(getRemainingCount(app)).toBe(1);
    app.services.clock.utcOffsetMinutes = 0;
    expect(getRemainingCount(app)).toBe(0);
  });

  it('does not limit a subscriber', async () => {
    const app = await launchWithUsedAllowance();
    await app.stores.entitlement.getState().purchasePlan('monthly');
    expect(await printPhoto(app)).toEqual({ status: 'completed' });
  });

  it('equals two minus the day’s completed jobs after any sequence of events', async () => {
    const events = fc.array(
      fc.constantFrom('completed', 'cancelled', 'failed', 'clear', 'restart', 'nextDay'),
      { maxLength: 10, size: 'max' },
    );
    const property = fc.asyncProperty(events, async sequence => {
      let app = await launchApp();
      let expectedCount = 2;
      for (const event of sequence) {
        const time = app.services.clock.getTime();
        if (event === 'clear') await app.stores.history.getState().clearHistory();
        else if (event === 'restart') {
          app = await launchApp(app);
          app.services.clock.setTime(time);
        } else if (event === 'nextDay') {
          app.services.clock.advanceTime(MS_PER_DAY);
          expectedCount = 2;
        } else {
          const draftId = await openPhotoDraft(app);
          app.services.printDialog.printFile = async () => ({ ...FAILURE, status: event });
          const outcome = await printOpenDraft(app, draftId);
          expect(outcome.status).toBe(expectedCount > 0 ? event : 'limitReached');
          if (outcome.status === 'completed') expectedCount -= 1;
        }
        expect(getRemainingCount(app)).toBe(expectedCount);
      }
    });
    await fc.assert(property, { seed: 20270107, numRuns: 25 });
  });
});
