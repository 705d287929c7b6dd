import { createDetachedTask, type RunTask } from '@/core/task';
import type { PrintJob } from '@/printing/printJob';
import type { PrintResult } from '@/services/PrintDialog';
import type { AppStores } from '@/store/createAppStores';
import { getAllowance } from '@/store/getAllowance';
import { loadAppStores } from '@/store/loadAppStores';
import { printDraft, type PrintOutcome } from '@/store/printDraft';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { createTestImage } from './images';
import { importAssets } from './imports';
import { createOptions, SAMPLE_ASSETS } from './printPages';

const NOON = '2027-01-07T12:00:00.000Z';

/** The app without its screens. */
export interface HeadlessApp {
  services: NodeServices;
  stores: AppStores;
}

export const runDetachedTask: RunTask = (_, work) => work(createDetachedTask());

/** Launches at NOON. Passing an earlier app restarts it on the same stored data. */
export async function launchApp(previous?: Pick<HeadlessApp, 'services'>): Promise<HeadlessApp> {
  const services = await createNodeServices({ rootDirectory: previous?.services.rootDirectory });
  services.clock.setTime(NOON);
  return { services, stores: await loadAppStores(services) };
}

export async function openPhotoDraft({ services, stores }: HeadlessApp): Promise<string> {
  const assets = await importAssets(services, [
    await createTestImage({ widthPx: 40, heightPx: 30 }),
  ]);
  return stores.drafts.getState().createDraft({ title: '1 photo', sourceType: 'photos', assets });
}

/** Imports a photo, prints it with the given dialog result, and closes its preview. */
export async function printPhoto(
  app: HeadlessApp,
  result: PrintResult = { status: 'completed' },
): Promise<PrintOutcome> {
  const draftId = await openPhotoDraft(app);
  app.services.printDialog.queueResult(result);
  const outcome = await printDraft(app.services, app.stores, draftId, runDetachedTask);
  await app.stores.drafts.getState().discardDraft(draftId);
  return outcome;
}

export function getRemainingCount({ services, stores }: HeadlessApp): number {
  return getAllowance(stores, services.clock).remainingCount;
}

/** A job record whose file does not exist. */
export function createJobRecord(overrides: Partial<PrintJob> = {}): PrintJob {
  const createdAt = overrides.createdAt ?? NOON;
  return {
    id: 'job',
    title: 'Boarding pass.pdf',
    sourceType: 'document',
    assets: [SAMPLE_ASSETS.pdf],
    options: createOptions(),
    pageChoices: [],
    pageCount: 1,
    sheetCount: 1,
    status: 'completed',
    createdAt,
    localDate: createdAt.slice(0, 10),
    ...overrides,
  };
}

export async function launchWithJobs(jobs: PrintJob[]): Promise<HeadlessApp> {
  const app = await launchApp();
  for (const job of jobs) await app.stores.history.getState().addJob(job);
  return app;
}
