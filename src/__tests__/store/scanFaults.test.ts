import { toUserError } from '@/core/errors';
import { listJobFiles } from '@/printing/printJob';
import { listScanFiles } from '@/scanning/scanDoc';
import { failEachWrite } from '../support/failEachWrite';
import { listStoredFiles } from '../support/files';
import type { HeadlessApp } from '../support/printJobs';
import {
  addPage,
  createPhoto,
  editPages,
  getScan,
  printScan,
  renderPages,
  SCAN_ID,
} from '../support/scans';

/** Two pages that were printed; the first has been edited since. */
async function prepareScan(app: HeadlessApp): Promise<void> {
  await addPage(app);
  await addPage(app);
  await editPages(app, [{ rotation: 90 }]);
  await printScan(app);
  await editPages(app, [{ rotation: 180 }]);
}

const getActions = ({ stores }: HeadlessApp) => stores.scans.getState();
const getFirstPageId = (app: HeadlessApp) => getScan(app).pages[0].id;

const OPERATIONS: Record<string, (app: HeadlessApp) => Promise<unknown>> = {
  'a capture': app => addPage(app),
  'a retake': async app =>
    getActions(app).retakePage(SCAN_ID, getFirstPageId(app), await createPhoto()),
  'saving edits': app => editPages(app, [{ filter: 'grayscale' }, { filter: 'grayscale' }]),
  'the full-size render': app => renderPages(app),
  'moving a page': app => getActions(app).movePage(SCAN_ID, getFirstPageId(app), 1),
  'deleting a page': app => getActions(app).deletePage(SCAN_ID, getFirstPageId(app)),
  renaming: app => getActions(app).renameScan(SCAN_ID, 'Lease'),
  'deleting the scan': app => getActions(app).deleteScan(SCAN_ID),
};

/** No record points to a missing file, and no file is left without a record. */
async function expectFilesToMatchRecords({ services, stores }: HeadlessApp): Promise<void> {
  const referencedFiles = [
    ...stores.scans.getState().scans.flatMap(listScanFiles),
    ...stores.history.getState().jobs.flatMap(listJobFiles),
  ];
  expect(new Set(await listStoredFiles(services))).toEqual(new Set(referencedFiles));
}

describe.each(['storageFull', 'exit'] as const)('a %s fault at each write', kind => {
  it.each(Object.entries(OPERATIONS))(
    'of %s changes the scan whole or not at all',
    async (_, operation) => {
      let scansBefore: unknown;
      const prepare = async (app: HeadlessApp): Promise<void> => {
        await prepareScan(app);
        scansBefore = getActions(app).scans;
      };

      for await (const { app, error, restartedApp } of failEachWrite(kind, prepare, operation)) {
        const { scans } = getActions(restartedApp);
        expect(scans).toEqual(error ? scansBefore : getActions(app).scans);
        await expectFilesToMatchRecords(restartedApp);
      }
    },
  );
});

it('names a full disk as the cause whenever it stops a capture', async () => {
  const messages = new Set<string>();
  for await (const { error } of failEachWrite('storageFull', addPage, addPage)) {
    if (error) messages.add(toUserError(error, 'Unexpected error').message);
  }
  expect([...messages]).toEqual(['Your device is out of storage']);
});
