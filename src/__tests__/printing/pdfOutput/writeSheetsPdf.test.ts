import { PDFDocument } from '@cantoo/pdf-lib';
import type { Rotation } from '@/core/geometry';
import { TaskCancelledError, createDetachedTask, type Task } from '@/core/task';
import type { Asset } from '@/printing/asset';
import { layoutSheets } from '@/printing/layoutSheets';
import { loadSourcePages } from '@/printing/loadSourcePages';
import type { PrintPage } from '@/printing/pages';
import type { GetPageImage } from '@/printing/pdfOutput/PageEmbedder';
import { writeSheetsPdf } from '@/printing/pdfOutput/writeSheetsPdf';
import type { SheetLayout } from '@/printing/sheetLayout';
import { StorageFullError } from '@/services/FileStorage';
import { createNodeServices, type NodeServices } from '../../../../dev/node/createNodeServices';
import { readStoredFile, writeStoredFile } from '../../support/files';
import {
  BLACK,
  BLUE,
  GREEN,
  RED,
  WHITE,
  YELLOW,
  createTestImage,
  expectColorAt,
  expectQuadrantColors,
  measureInkCoverage,
  type Rgb,
} from '../../support/images';
import { createCancellingTask, importAssets } from '../../support/imports';
import { inspectPdfPages, renderPdfPage } from '../../support/pdfs';
import { createRedPdf } from '../../support/printContent';
import { createOptions } from '../../support/printPages';
import {
  FILL_PAGE,
  QUADRANTS_CONTENT,
  createPageObjects,
  formatPdf,
  toBinaryString,
  toBytes,
} from '../../support/rawPdfs';

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

const OUTPUT_PATH = 'cache/output.pdf';
const SIDE_RECT = { x: 0, y: 0, width: 200, height: 100 };
const QUADRANTS_PDF = toBytes(formatPdf(createPageObjects()));

async function listPrintPages(assets: Asset[]): Promise<PrintPage[]> {
  const pages = await loadSourcePages(services, assets, createOptions());
  return pages.map(page => ({ ...page, rotation: 0 }));
}

async function importPages(...files: Uint8Array[]): Promise<PrintPage[]> {
  return listPrintPages(await importAssets(services, files));
}

/** One 200 x 100 pt side that `page` covers. */
function createSingleLayout(
  page: PrintPage,
  { clip = SIDE_RECT, isTurned = false } = {},
): SheetLayout {
  const placements = [{ page, rect: SIDE_RECT, clip, isCropped: false }];
  return {
    sides: [{ size: SIDE_RECT, isTurned, placements }],
    copies: 1,
    orientation: isTurned ? 'portrait' : 'landscape',
    paperSize: isTurned ? { width: 100, height: 200 } : SIDE_RECT,
    pageCount: 1,
    sheetCount: 1,
  };
}

async function writeSheets(
  layout: SheetLayout,
  {
    title = 'Sample',
    getPageImage = () => Promise.resolve(undefined),
    task = createDetachedTask(),
  }: { title?: string; getPageImage?: GetPageImage; task?: Task } = {},
): Promise<Uint8Array> {
  await writeSheetsPdf(services, { path: OUTPUT_PATH, title, layout, getPageImage }, task);
  return readStoredFile(services, OUTPUT_PATH);
}

async function createImageProvider(): Promise<GetPageImage> {
  const path = await writeStoredFile(services, await createTestImage(), 'jpg');
  return () => Promise.resolve({ path, widthPx: 400, heightPx: 300 });
}

describe.each(['form', 'image'])('a page as a %s', kind => {
  test.each<[Rotation, [Rgb, Rgb, Rgb, Rgb]]>([
    [0, [RED, GREEN, BLUE, YELLOW]],
    [90, [BLUE, RED, YELLOW, GREEN]],
    [180, [YELLOW, BLUE, GREEN, RED]],
    [270, [GREEN, YELLOW, RED, BLUE]],
  ])('is rotated clockwise by %i degrees', async (rotation, expectedColors) => {
    const [page] = await importPages(QUADRANTS_PDF);
    const getPageImage = kind === 'image' ? await createImageProvider() : undefined;
    const output = await writeSheets(createSingleLayout({ ...page, rotation }), { getPageImage });
    expectQuadrantColors(await renderPdfPage(output), expectedColors);
  });
});

test('nothing prints outside the clip', async () => {
  const [page] = await importPages(QUADRANTS_PDF);
  const clip = { x: 100, y: 0, width: 100, height: 50 };
  const output = await writeSheets(createSingleLayout(page, { clip }));
  expectQuadrantColors(await renderPdfPage(output), [WHITE, GREEN, WHITE, WHITE]);
});

test('a turned side is drawn 90 degrees anticlockwise', async () => {
  const [page] = await importPages(QUADRANTS_PDF);
  const output = await writeSheets(createSingleLayout(page, { isTurned: true }));
  expectQuadrantColors(await renderPdfPage(output), [GREEN, YELLOW, RED, BLUE]);
});

test.each(['Q Q Q', 'q q 0.1 0 0 0.1 0 0 cm'])(
  'a page that ends with %s does not move the next',
  async ending => {
    const unbalancedPdf = toBytes(
      formatPdf(createPageObjects({ content: `${QUADRANTS_CONTENT} ${ending}` })),
    );
    const renderSheet = async (firstFile: Uint8Array): Promise<Buffer> => {
      const pages = await importPages(firstFile, QUADRANTS_PDF);
      const output = await writeSheets(layoutSheets(pages, createOptions({ perSheet: 2 })));
      return Buffer.from((await renderPdfPage(output, 0, 0.25)).pixels);
    };
    expect((await renderSheet(unbalancedPdf)).equals(await renderSheet(QUADRANTS_PDF))).toBe(true);
  },
);

test('the blank side of a two-sided copy is an empty page', async () => {
  const layout = layoutSheets(await importPages(QUADRANTS_PDF), createOptions({ duplex: true }));
  expect(measureInkCoverage(await renderPdfPage(await writeSheets(layout), 1))).toBe(0);
});

describe('several PDFs', () => {
  test('print in any order, also without the first', async () => {
    const pages = await importPages(QUADRANTS_PDF, await createRedPdf(1), await createRedPdf(2));
    const output = await writeSheets(layoutSheets([pages[3], pages[1]], createOptions()));
    expect((await inspectPdfPages(output)).map(page => page.text)).toEqual(['Page 2', 'Page 1']);
  });

  test('each keep the state of their layers', async () => {
    const createLayerPdf = (configuration: string): Uint8Array => {
      const objects = createPageObjects({
        catalogEntries: `/OCProperties<</OCGs[5 0 R]/D<<${configuration}>>>>`,
        pageEntries: '/Resources<</Properties<</L 5 0 R>>>>',
        content: `/OC /L BDC ${FILL_PAGE} EMC`,
      });
      return toBytes(formatPdf({ ...objects, 5: '<</Type/OCG>>' }));
    };
    const pages = await importPages(createLayerPdf(''), createLayerPdf('/OFF[5 0 R]'));
    const output = await writeSheets(layoutSheets(pages, createOptions()));
    expectColorAt(await renderPdfPage(output, 0), 0.5, 0.5, BLACK);
    expectColorAt(await renderPdfPage(output, 1), 0.5, 0.5, WHITE);
  });

  test('imported without knowledge of each other are refused, not mixed up', async () => {
    const pages = [...(await importPages(QUADRANTS_PDF)), ...(await importPages(QUADRANTS_PDF))];
    await expect(writeSheets(layoutSheets(pages, createOptions()))).rejects.toThrow(
      'already in use',
    );
  });
});

test('each cross-reference holds the offset of its object', async () => {
  const pages = await importPages(await createRedPdf(2), QUADRANTS_PDF, await createRedPdf(1));
  const imageProvider = await createImageProvider();
  const getPageImage: GetPageImage = async ({ page }) =>
    page === pages[2] ? imageProvider(page) : undefined;
  const output = toBinaryString(
    await writeSheets(layoutSheets(pages, createOptions()), { getPageImage }),
  );

  const table = output.slice(Number(/(\d+)\n%%EOF\n$/.exec(output)?.[1]));
  const listedObjects = [...table.matchAll(/^(\d{10}) \d{5} ([nf]) $/gm)].flatMap(
    ([, offset, type], objectNumber) => (type === 'n' ? [[objectNumber, Number(offset)]] : []),
  );
  const writtenObjects = [...output.matchAll(/^(\d+) 0 obj$/gm)].map(match => [
    Number(match[1]),
    match.index,
  ]);
  expect(table).toMatch(/^xref\n/);
  expect(listedObjects).toEqual(writtenObjects.sort(([first], [second]) => first - second));
});

test('an extra copy adds under 300 bytes a sheet', async () => {
  const pages = await importPages(await createRedPdf(4));
  const getPageImage = await createImageProvider();
  const getByteCount = async (copies: number): Promise<number> =>
    (
      await writeSheets(layoutSheets(pages, createOptions({ perSheet: 4, copies })), {
        getPageImage,
      })
    ).length;
  expect(((await getByteCount(99)) - (await getByteCount(1))) / 98).toBeLessThan(300);
});

test('a PDF whose pages are all images is left out', async () => {
  const layout = layoutSheets(await importPages(QUADRANTS_PDF), createOptions());
  const output = await writeSheets(layout, { getPageImage: await createImageProvider() });
  expect(toBinaryString(output)).not.toContain(QUADRANTS_CONTENT);
});

test('the title survives any characters', async () => {
  const title = 'Счёт (1)) \\ >> /JS 🧾\n';
  const layout = layoutSheets(await importPages(QUADRANTS_PDF), createOptions());
  const output = await writeSheets(layout, { title });
  expect((await PDFDocument.load(output, { updateMetadata: false })).getTitle()).toBe(title);
});

describe('no file is left by', () => {
  let layout: SheetLayout;

  beforeEach(async () => {
    layout = layoutSheets(await importPages(await createRedPdf(3)), createOptions());
  });

  async function expectRejection(
    writing: Promise<unknown>,
    expected: string | (new () => Error),
  ): Promise<void> {
    await expect(writing).rejects.toThrow(expected);
    expect(await services.fileStorage.listFiles('cache')).toEqual([]);
  }

  test('a cancel', async () => {
    const task = createCancellingTask(({ label }) => label === 'Preparing page 2 of 3');
    await expectRejection(writeSheets(layout, { task }), TaskCancelledError);
  });

  test('a native append that reports too few bytes', async () => {
    jest.spyOn(services.fileStorage, 'appendFile').mockResolvedValue(-1);
    await expectRejection(writeSheets(layout), 'Appended -1 bytes');
  });

  test('a native append that reports success and writes nothing, as on a full iPhone', async () => {
    const { fileStorage } = services;
    jest
      .spyOn(fileStorage, 'appendFile')
      .mockImplementation((_, source) => fileStorage.getByteCount(source));
    await expectRejection(writeSheets(layout), StorageFullError);
  });
});
