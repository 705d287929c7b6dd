import { toUserError } from '@/core/errors';
import { listJobFiles } from '@/printing/printJob';
import { printDraft } from '@/store/printDraft';
import { readSampleBytes } from '../../../dev/node/createSampleFile';
import { failEachWrite } from '../support/failEachWrite';
import { listStoredFiles } from '../support/files';
import { createTestImage } from '../support/images';
import { importAssets } from '../support/imports';
import {
  getRemainingCount,
  printPhoto,
  runDetachedTask,
  type HeadlessApp,
} from '../support/printJobs';

async function importAndPrint({ services, stores }: HeadlessApp): Promise<void> {
  const contents = [
    await createTestImage({ widthPx: 40, heightPx: 30 }),
    await readSampleBytes('Itinerary.pdf'),
  ];
  const assets = await importAssets(services, contents);
  const draftId = stores.drafts
    .getState()
    .createDraft({ title: 'Trip', sourceType: 'document', assets });
  await printDraft(services, stores, draftId, runDetachedTask);
}

/** No record points to a missing file, and no file is left without a record. */
async function expectFilesToMatchRecords({ services, stores }: HeadlessApp): Promise<void> {
  const referencedFiles = stores.history.getState().jobs.flatMap(listJobFiles);
  expect((await listStoredFiles(services)).sort()).toEqual(referencedFiles.sort());
}

describe.each(['storageFull', 'exit'] as const)('a %s fault at each write', kind => {
  it('of import and print keeps History, its files and the allowance in step', async () => {
    for await (const { app, restartedApp } of failEachWrite(kind, printPhoto, importAndPrint)) {
      const dialogCount = app.services.printDialog.requests.length;
      expect(restartedApp.stores.history.getState().jobs).toHaveLength(dialogCount);
      expect(getRemainingCount(restartedApp)).toBe(2 - dialogCount);
      await expectFilesToMatchRecords(restartedApp);
    }
  });

  it('of Clear history gives no print back and breaks no job', async () => {
    for await (const { restartedApp } of failEachWrite(kind, printPhoto, app =>
      app.stores.history.getState().clearHistory(),
    )) {
      expect(getRemainingCount(restartedApp)).toBe(1);
      await expectFilesToMatchRecords(restartedApp);
    }
  });
});

it('names a full disk as the cause whenever it stops a print', async () => {
  const messages = new Set<string>();
  for await (const { error } of failEachWrite('storageFull', printPhoto, importAndPrint)) {
    if (error) messages.add(toUserError(error, 'Unexpected error').message);
  }
  expect([...messages]).toEqual(['Your device is out of storage']);
});
