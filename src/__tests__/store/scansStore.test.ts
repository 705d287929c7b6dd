import { TaskCancelledError } from '@/core/task';
import { listScanFiles, MAX_SCAN_PAGE_COUNT } from '@/scanning/scanDoc';
import { listStoredFiles, readStoredFile, writeIncomingFile } from '../support/files';
import { BLUE, expectColorAt, isGrayscale } from '../support/images';
import { createCancellingTask } from '../support/imports';
import { launchApp, type HeadlessApp } from '../support/printJobs';
import {
  addPage,
  createPageRecord,
  createPhoto,
  editPages,
  getScan,
  printScan,
  readImage,
  renderPages,
  SCAN_ID,
} from '../support/scans';

let app: HeadlessApp;

beforeEach(async () => {
  app = await launchApp();
});

const getActions = () => app.stores.scans.getState();
const listPageIds = () => getScan(app).pages.map(page => page.id);

async function expectOnlyScanFiles(): Promise<void> {
  const storedFiles = await listStoredFiles(app.services);
  expect(new Set(storedFiles)).toEqual(new Set(listScanFiles(getScan(app))));
}

describe('addPage', () => {
  it('creates the scan under its default title', async () => {
    await addPage(app);

    expect(getScan(app).title).toBe('Scan 7 Jan 2027');
  });

  it('keeps all 46 pages in order when the process ends before Done', async () => {
    const widths = Array.from({ length: 46 }, (_, index) => 20 + index);
    for (const widthPx of widths) await addPage(app, { widthPx });

    const { pages } = getScan(await launchApp(app));

    expect(pages.map(page => page.originalSize.widthPx)).toEqual(widths);
  });

  it('keeps the order of captures that overlap', async () => {
    const photos = [await createPhoto({ widthPx: 2000 }), await createPhoto({ widthPx: 20 })];

    await Promise.all(photos.map(photo => getActions().addPage(SCAN_ID, 'document', photo)));

    expect(getScan(app).pages.map(page => page.originalSize.widthPx)).toEqual([2000, 20]);
  });

  it('stores a capture upright', async () => {
    const page = await addPage(app, { widthPx: 80, heightPx: 60, exifOrientation: 6 });

    expect(page.originalSize).toEqual({ widthPx: 60, heightPx: 80 });
  });

  it('leaves no scan and no file after an unreadable photo', async () => {
    const emptyFile = await writeIncomingFile('photo.jpg', '');

    await expect(getActions().addPage(SCAN_ID, 'document', emptyFile)).rejects.toThrow(
      'File could not be read',
    );

    expect(getActions().scans).toEqual([]);
    expect(await listStoredFiles(app.services)).toEqual([]);
  });

  it('refuses page 201', async () => {
    await addPage(app);
    const pages = Array.from({ length: MAX_SCAN_PAGE_COUNT }, () => createPageRecord());
    app.stores.scans.setState({ scans: [{ ...getScan(app), pages }] });

    await expect(addPage(app)).rejects.toThrow('A scan can have up to 200 pages');
  });

  it('refuses a third side of an ID card', async () => {
    const addSide = async () => getActions().addPage(SCAN_ID, 'idCard', await createPhoto());
    await addSide();
    await addSide();

    await expect(addSide()).rejects.toThrow('An ID card has only a front and a back');
  });

  it('lists the newest scan first, also after an older one changes', async () => {
    await addPage(app, {}, 'older');
    app.services.clock.advanceTime(1000);
    await addPage(app, {}, 'newer');
    app.services.clock.advanceTime(1000);

    await addPage(app, {}, 'older');

    expect(getActions().scans.map(scan => scan.id)).toEqual(['newer', 'older']);
  });
});

describe('savePageUpdates', () => {
  it('shows the edit in the thumbnail', async () => {
    await addPage(app);

    await editPages(app, [{ filter: 'grayscale' }]);

    expect(isGrayscale(await readImage(app, getScan(app).pages[0].thumbnailUri))).toBe(true);
  });

  it('leaves the original untouched', async () => {
    const { originalUri } = await addPage(app);
    const originalBytes = await readStoredFile(app.services, originalUri);

    await editPages(app, [{ filter: 'bw', rotation: 90 }]);
    await renderPages(app);

    expect(await readStoredFile(app.services, originalUri)).toEqual(originalBytes);
  });

  it('deletes the images of the previous edit', async () => {
    await addPage(app);
    await editPages(app, [{ rotation: 90 }]);
    await renderPages(app);

    await editPages(app, [{ rotation: 180 }]);

    expect(await listStoredFiles(app.services)).toHaveLength(3);
  });

  it('saves nothing when it is cancelled', async () => {
    const pages = [await addPage(app), await addPage(app)];
    const task = createCancellingTask(({ label }) => label === 'Saving page 2 of 2');

    await expect(editPages(app, [{ rotation: 90 }, { rotation: 90 }], task)).rejects.toThrow(
      TaskCancelledError,
    );

    expect(getScan(app).pages).toEqual(pages);
    await expectOnlyScanFiles();
  });
});

describe('renderPages', () => {
  it('uses the original of an unedited page', async () => {
    const { originalUri } = await addPage(app);

    expect((await renderPages(app)).pages[0].editedUri).toBe(originalUri);
  });

  it('renders from the original, not from the screen-sized copy', async () => {
    await addPage(app, { widthPx: 2400, heightPx: 100 });
    await editPages(app, [{ rotation: 90 }]);

    expect((await renderPages(app)).pages[0].editedSize).toEqual({ widthPx: 100, heightPx: 2400 });
  });

  it('does not repeat the pages that were rendered before a cancel', async () => {
    await addPage(app);
    await addPage(app);
    await editPages(app, [{ rotation: 90 }, { rotation: 90 }]);
    const task = createCancellingTask(({ label }) => label === 'Preparing page 2 of 2');
    await expect(renderPages(app, task)).rejects.toThrow(TaskCancelledError);
    const { editedUri } = getScan(app).pages[0];

    const { pages } = await renderPages(app);

    expect(pages[0].editedUri).toBe(editedUri);
  });
});

describe('page changes', () => {
  it('moves a page to the target index', async () => {
    const [first, second, third] = [await addPage(app), await addPage(app), await addPage(app)];

    await getActions().movePage(SCAN_ID, first.id, 2);

    expect(listPageIds()).toEqual([second.id, third.id, first.id]);
  });

  it('puts a retake in the position of the old page', async () => {
    const [first] = [await addPage(app), await addPage(app)];

    await getActions().retakePage(SCAN_ID, first.id, await createPhoto({ color: BLUE }));

    expectColorAt(await readImage(app, getScan(app).pages[0].originalUri), 0.25, 0.25, BLUE);
    await expectOnlyScanFiles();
  });

  it('deletes a page with its files', async () => {
    const [first, second] = [await addPage(app), await addPage(app)];

    await getActions().deletePage(SCAN_ID, first.id);

    expect(listPageIds()).toEqual([second.id]);
    await expectOnlyScanFiles();
  });

  it('deletes the scan with its only page', async () => {
    const page = await addPage(app);

    await getActions().deletePage(SCAN_ID, page.id);

    expect(getActions().scans).toEqual([]);
  });
});

describe('a printed scan that is edited again', () => {
  beforeEach(async () => {
    await addPage(app);
    await editPages(app, [{ rotation: 90 }]);
    await printScan(app);
    await editPages(app, [{ rotation: 180 }]);
  });

  it('keeps the printed version for a reprint', async () => {
    const [job] = app.stores.history.getState().jobs;

    expect(await app.services.fileStorage.exists(job.assets[0].uri)).toBe(true);
  });

  it('leaves no image behind when it is deleted', async () => {
    await getActions().deleteScan(SCAN_ID);

    expect(await app.services.fileStorage.listFiles('assets')).toEqual([]);
  });
});
