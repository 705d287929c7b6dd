import { TaskCancelledError } from '@/core/task';
import { createNoteAsset } from '@/notes/createNoteAsset';
import { loadSourcePages } from '@/printing/loadSourcePages';
import type { SourcePage } from '@/printing/pages';
import { deletePageImages, renderPageImage } from '@/printing/renderPageImage';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { readStoredFile } from '../support/files';
import {
  BLUE,
  createTestImage,
  decodeImage,
  expectColorAt,
  expectQuadrantColors,
  GREEN,
  RED,
  YELLOW,
} from '../support/images';
import { importAssets } from '../support/imports';
import { createRedPdf } from '../support/printContent';
import { createOptions } from '../support/printPages';
import { injectWriteFault } from '../support/writeFaults';

const THUMBNAIL = { longEdgePx: 200, color: 'color' } as const;

let services: NodeServices;
let photoPage: SourcePage;
let pdfPages: SourcePage[];

beforeEach(async () => {
  services = await createNodeServices();
  const photo = await createTestImage({ exifOrientation: 6 });
  const assets = await importAssets(services, [photo, await createRedPdf(3)]);
  [photoPage, ...pdfPages] = await loadSourcePages(services, assets, createOptions());
});

test("a photo's thumbnail is upright at the requested size", async () => {
  const { path, ...size } = await renderPageImage(services, photoPage, THUMBNAIL);
  expect(size).toEqual({ widthPx: 150, heightPx: 200 });
  const image = await decodeImage(await readStoredFile(services, path));
  expectQuadrantColors(image, [BLUE, RED, YELLOW, GREEN]);
});

test('black and white turns red into the gray of its brightness', async () => {
  const { path } = await renderPageImage(services, pdfPages[0], { ...THUMBNAIL, color: 'mono' });
  expectColorAt(await decodeImage(await readStoredFile(services, path)), 0.5, 0.5, [76, 76, 76], 2);
});

test('equal requests render once, whether concurrent or later', async () => {
  const rasterizePage = jest.spyOn(services.pdfRasterizer, 'rasterizePage');
  const render = () => renderPageImage(services, pdfPages[0], THUMBNAIL);
  const [first, concurrent] = await Promise.all([render(), render()]);
  expect([concurrent, await render()]).toEqual([first, first]);
  expect(rasterizePage).toHaveBeenCalledTimes(1);
});

test('an image that the system deleted is rendered again', async () => {
  const { path } = await renderPageImage(services, photoPage, THUMBNAIL);
  await services.fileStorage.deleteFile(path);
  const image = await renderPageImage(services, photoPage, THUMBNAIL);
  expect(await services.fileStorage.exists(image.path)).toBe(true);
});

test("a note's image is not reused for another text size", async () => {
  const note = await createNoteAsset(services, { title: '', body: 'Milk' });
  const renderNote = async (textSize: 'small' | 'large') => {
    const [page] = await loadSourcePages(services, [note], createOptions({ textSize }));
    return readStoredFile(services, (await renderPageImage(services, page, THUMBNAIL)).path);
  };
  expect(await renderNote('large')).not.toEqual(await renderNote('small'));
});

test('pages render one at a time', async () => {
  const { pdfRasterizer } = services;
  const events: string[] = [];
  services.pdfRasterizer = {
    rasterizePage: request => {
      events.push('start');
      return pdfRasterizer.rasterizePage(request).finally(() => events.push('end'));
    },
  };
  await Promise.all(pdfPages.map(page => renderPageImage(services, page, THUMBNAIL)));
  expect(events).toEqual(['start', 'end', 'start', 'end', 'start', 'end']);
});

test('an abandoned request is not rendered', async () => {
  const controller = new AbortController();
  const request = renderPageImage(services, photoPage, { ...THUMBNAIL, signal: controller.signal });
  controller.abort();
  await expect(request).rejects.toThrow(TaskCancelledError);
  expect(await services.fileStorage.listFiles('cache')).toEqual([]);
});

test.each([
  ['the colour raster', 0],
  ['the gray image', 1],
])('a failed write of %s caches nothing', async (_step, writeIndex) => {
  injectWriteFault(services, writeIndex, 'storageFull');
  const request = renderPageImage(services, photoPage, { ...THUMBNAIL, color: 'mono' });
  await expect(request).rejects.toThrow('ENOSPC');
  expect(await services.fileStorage.listFiles('cache')).toEqual([]);
});

test("deletePageImages deletes one asset's images and keeps another's", async () => {
  const photoImage = await renderPageImage(services, photoPage, THUMBNAIL);
  for (const page of pdfPages) await renderPageImage(services, page, THUMBNAIL);
  await deletePageImages(services.fileStorage, [pdfPages[0].asset.uri]);
  expect(await services.fileStorage.listFiles('cache')).toEqual([photoImage.path]);
});
