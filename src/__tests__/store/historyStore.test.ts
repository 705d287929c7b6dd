import { listJobFiles } from '@/printing/printJob';
import { MAX_HISTORY_LENGTH } from '@/store/historyStore';
import { listStoredFiles } from '../support/files';
import {
  createJobRecord,
  getRemainingCount,
  launchApp,
  printPhoto,
  type HeadlessApp,
} from '../support/printJobs';

/** Prints one photo, then fills History with newer cancelled jobs. */
async function fillHistory(app: HeadlessApp): Promise<void> {
  await printPhoto(app);
  for (let index = 1; index < MAX_HISTORY_LENGTH; index++) {
    await app.stores.history
      .getState()
      .addJob(createJobRecord({ id: `job-${index}`, status: 'cancelled' }));
  }
}

it('lists the newest job first after a restart', async () => {
  const app = await launchApp();
  for (const day of ['05', '07', '06']) {
    await app.stores.history
      .getState()
      .addJob(createJobRecord({ id: day, createdAt: `2027-01-${day}T09:00:00Z` }));
  }
  const { jobs } = (await launchApp(app)).stores.history.getState();
  expect(jobs.map(job => job.id)).toEqual(['07', '06', '05']);
});

it('prunes the oldest job past 200, with its files', async () => {
  const app = await launchApp();
  await fillHistory(app);
  await printPhoto(app, { status: 'cancelled' });

  const { jobs } = app.stores.history.getState();
  expect(jobs).toHaveLength(200);
  expect((await listStoredFiles(app.services)).sort()).toEqual(listJobFiles(jobs[0]).sort());
});

it('still counts the print of a pruned job', async () => {
  const app = await launchApp();
  await fillHistory(app);
  await printPhoto(app, { status: 'cancelled' });
  expect(getRemainingCount(await launchApp(app))).toBe(1);
});

it('deletes every file on Clear history', async () => {
  const app = await launchApp();
  await printPhoto(app);
  await app.stores.history.getState().clearHistory();
  expect(await listStoredFiles(app.services)).toEqual([]);
});

it('keeps the files of an open reprint on Clear history', async () => {
  const app = await launchApp();
  await printPhoto(app);
  const [job] = app.stores.history.getState().jobs;
  app.stores.drafts.getState().createDraft(job);
  await app.stores.history.getState().clearHistory();
  expect(await listStoredFiles(app.services)).toEqual([job.assets[0].uri]);
});
