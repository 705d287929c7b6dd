import { createDetachedTask, TaskCancelledError } from '@/core/task';
import type { PdfAsset } from '@/printing/asset';
import { buildPrintFile } from '@/printing/buildPrintFile';
import { readPdfIndex, writePdfIndex } from '@/printing/pdfImport/pdfIndex';
import type { PrintContent } from '@/printing/printJob';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { readStoredFile } from '../support/files';
import {
  BLUE,
  createTestImage,
  expectQuadrantColors,
  GREEN,
  isGrayscale,
  measureInkCoverage,
  RED,
  YELLOW,
} from '../support/images';
import { createCancellingTask, importAssets, trackReadByteCount } from '../support/imports';
import { inspectPdfPages, renderPdfPage } from '../support/pdfs';
import { createContent, createPageChoice, createRedPdf } from '../support/printContent';

/** Small paper keeps the 300 dpi rasters quick. */
const MONO_OPTIONS = { color: 'mono', paper: '4x6' } as const;

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

async function buildBytes(content: PrintContent, task = createDetachedTask()): Promise<Uint8Array> {
  return readStoredFile(services, (await buildPrintFile(services, content, task)).path);
}

async function buildPageTexts(content: PrintContent): Promise<string[]> {
  return (await inspectPdfPages(await buildBytes(content))).map(page => page.text);
}

describe('photos', () => {
  test('a 4000 x 3000 photo on A4 gives a page of 842 x 595 pt', async () => {
    const photo = await createTestImage({ widthPx: 4000, heightPx: 3000 });
    const bytes = await buildBytes(createContent(await importAssets(services, [photo])));
    expect(await inspectPdfPages(bytes)).toMatchObject([{ widthPt: 842, heightPt: 595 }]);
  });

  test('a photo with an EXIF orientation prints upright', async () => {
    const assets = await importAssets(services, [await createTestImage({ exifOrientation: 6 })]);
    const page = await renderPdfPage(await buildBytes(createContent(assets)));
    expectQuadrantColors(page, [BLUE, RED, YELLOW, GREEN]);
  });

  test("the user's rotation turns the photo clockwise", async () => {
    const assets = await importAssets(services, [await createTestImage()]);
    const content = createContent(assets, {}, [createPageChoice(assets[0], 0, { rotation: 90 })]);
    expectQuadrantColors(await renderPdfPage(await buildBytes(content)), [
      BLUE,
      RED,
      YELLOW,
      GREEN,
    ]);
  });

  test("a colour photo's bytes do not enter JavaScript", async () => {
    const assets = await importAssets(services, [await createTestImage()]);
    const getReadByteCount = trackReadByteCount(services);
    await buildBytes(createContent(assets));
    expect(getReadByteCount()).toBe(0);
  });
});

describe('pass-through', () => {
  test('an unchanged PDF goes to the dialog byte for byte, as a cache file', async () => {
    const pdf = await createRedPdf(2);
    const content = createContent(await importAssets(services, [pdf]));
    const { path } = await buildPrintFile(services, content, createDetachedTask());
    expect(path).toMatch(/^cache\//);
    expect(await readStoredFile(services, path)).toEqual(Buffer.from(pdf));
  });

  test.each([
    { copies: 2 },
    { perSheet: 2 },
    { paper: 'Letter' },
    { orientation: 'landscape' },
  ] as const)('%j rebuilds the PDF and keeps its text', async options => {
    const pdf = await createRedPdf(1);
    const bytes = await buildBytes(createContent(await importAssets(services, [pdf]), options));
    expect(bytes).not.toEqual(Buffer.from(pdf));
    expect((await inspectPdfPages(bytes))[0].text).toBe('Page 1');
  });

  test('a PDF that is too large to decrypt is passed through on any paper', async () => {
    const pdf = await createRedPdf(1);
    const [asset] = (await importAssets(services, [pdf])) as PdfAsset[];
    const index = await readPdfIndex(services.fileStorage, asset);
    await writePdfIndex(services.fileStorage, asset.indexUri, {
      ...index,
      isPassThroughOnly: true,
    });
    expect(await buildBytes(createContent([asset], { paper: 'Letter' }))).toEqual(Buffer.from(pdf));
  });

  test('reordered pages are not passed through', async () => {
    const assets = await importAssets(services, [await createRedPdf(2)]);
    const content = createContent(assets, {}, [createPageChoice(assets[0], 1)]);
    expect(await buildPageTexts(content)).toEqual(['Page 2', 'Page 1']);
  });

  test('an excluded last page is not passed through', async () => {
    const assets = await importAssets(services, [await createRedPdf(2)]);
    const choice = createPageChoice(assets[0], 1, { isIncluded: false });
    expect(await buildPageTexts(createContent(assets, {}, [choice]))).toEqual(['Page 1']);
  });
});

test('two-sided copies are collated, and each starts on a new sheet', async () => {
  const assets = await importAssets(services, [await createRedPdf(3)]);
  const copy = ['Page 1', 'Page 2', 'Page 3', ''];
  const content = createContent(assets, { duplex: true, copies: 2 });
  expect(await buildPageTexts(content)).toEqual([...copy, ...copy]);
});

describe('black and white', () => {
  test('PDF pages and photos are gray', async () => {
    const assets = await importAssets(services, [await createRedPdf(1), await createTestImage()]);
    const bytes = await buildBytes(createContent(assets, { ...MONO_OPTIONS, perSheet: 2 }));
    const page = await renderPdfPage(bytes);
    expect(measureInkCoverage(page)).toBeGreaterThan(0.5);
    expect(isGrayscale(page)).toBe(true);
  });

  test.each([
    ['its printed size if it is scaled up', { width: 144, height: 216 }, 1800],
    ['its own size if it is scaled down', { width: 360, height: 540 }, 2250],
    ['Legal paper at most', { width: 200, height: 2000 }, 4200],
  ])('a PDF page is rasterised at 300 dpi of %s', async (_, size, longEdgePx) => {
    const assets = await importAssets(services, [await createRedPdf(1, size)]);
    const rasterizePage = jest.spyOn(services.pdfRasterizer, 'rasterizePage');
    await buildBytes(createContent(assets, MONO_OPTIONS));
    expect(rasterizePage.mock.calls).toMatchObject([[{ longEdgePx }]]);
  });

  test('cancel leaves no PDF, and a retry reuses the finished page', async () => {
    const content = createContent(
      await importAssets(services, [await createRedPdf(2)]),
      MONO_OPTIONS,
    );
    const rasterizePage = jest.spyOn(services.pdfRasterizer, 'rasterizePage');
    const task = createCancellingTask(({ label }) => label === 'Preparing page 2 of 2');
    await expect(buildBytes(content, task)).rejects.toThrow(TaskCancelledError);
    expect(await services.fileStorage.listFiles('cache')).toEqual([expect.stringMatching(/jpg$/)]);

    await buildBytes(content);
    expect(rasterizePage.mock.calls).toMatchObject([[{ pageIndex: 0 }], [{ pageIndex: 1 }]]);
  });
});

describe('limits', () => {
  test('over 10,000 sheets is refused before any page is rendered', async () => {
    const assets = await importAssets(services, [await createRedPdf(102)]);
    await expect(buildBytes(createContent(assets, { copies: 99, color: 'mono' }))).rejects.toThrow(
      'One job can print up to 10,000 sheets',
    );
    expect(await services.fileStorage.listFiles('cache')).toEqual([]);
  });

  test('a job without an included page is refused', async () => {
    const assets = await importAssets(services, [await createRedPdf(1)]);
    const choice = createPageChoice(assets[0], 0, { isIncluded: false });
    await expect(buildBytes(createContent(assets, {}, [choice]))).rejects.toThrow(
      'No pages are selected',
    );
  });
});
