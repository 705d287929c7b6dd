import { truncate } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { TaskCancelledError, createDetachedTask, type Progress } from '@/core/task';
import { listAssetFiles } from '@/printing/asset';
import { BYTES_PER_MB, MAX_FILE_BYTE_COUNT } from '@/printing/limits';
import { UNREADABLE_FILE_MESSAGE } from '@/printing/messages';
import { importPdf } from '@/printing/pdfImport/importPdf';
import { createNodeServices, type NodeServices } from '../../../../dev/node/createNodeServices';
import { listStoredFiles, readStoredFile, writeStoredFile } from '../../support/files';
import { createCancellingTask, importContents, trackReadByteCount } from '../../support/imports';
import { createRedPdf } from '../../support/printContent';
import {
  createPageObjects,
  formatFlateStream,
  formatPdf,
  formatStream,
  getImportMessage,
  importPdfAsset,
  toBinaryString,
  toBytes,
} from '../../support/rawPdfs';
import { injectWriteFault } from '../../support/writeFaults';

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

const VALID_FILE = formatPdf(createPageObjects());

/** A page with an image of `data`. */
function createImagePdf(data: string): string {
  const objects = createPageObjects({ pageEntries: '/Resources<</XObject<</X 5 0 R>>>>' });
  return formatPdf({ ...objects, 5: formatStream(data, '/Subtype/Image') });
}

/** Repeats one page. `padding` is the data of a stream that no page uses. */
function createLongPdf(pageCount: number, declaredPageCount: number, padding = ''): string {
  const kids = '3 0 R '.repeat(pageCount);
  const tree = `<</Type/Pages/Count ${declaredPageCount}/Kids[${kids}]/MediaBox[0 0 9 9]>>`;
  return formatPdf({ ...createPageObjects(), 2: tree, 5: formatStream(padding) });
}

describe('the original', () => {
  test.each([
    ['no special feature', VALID_FILE],
    ['/Rotate', formatPdf(createPageObjects({ pageEntries: '/Rotate 90' }))],
    [
      'a link',
      formatPdf(createPageObjects({ pageEntries: '/Annots[<</Subtype/Link/Rect[0 0 9 9]>>]' })),
    ],
  ])('is kept byte for byte for a file with %s', async (_, file) => {
    const { originalUri } = await importPdfAsset(services, file);
    expect(originalUri && toBinaryString(await readStoredFile(services, originalUri))).toBe(file);
  });

  test.each([
    ['bytes before the header', `junk${VALID_FILE}`],
    ['broken cross-references', VALID_FILE.replace('1 0 obj', '% comment\n1 0 obj')],
    ['a smaller /CropBox', formatPdf(createPageObjects({ pageEntries: '/CropBox[0 0 50 50]' }))],
    ['/UserUnit', formatPdf(createPageObjects({ pageEntries: '/UserUnit 2' }))],
    [
      'a printed annotation',
      formatPdf(
        createPageObjects({
          pageEntries: '/Annots[<</Subtype/Square/F 4/C[1 0 0]/Rect[0 0 9 9]>>]',
        }),
      ),
    ],
  ])('is not kept for a file with %s', async (_, file) => {
    expect((await importPdfAsset(services, file)).originalUri).toBeUndefined();
  });
});

describe('a large stream', () => {
  const imageData = Array.from({ length: 400_000 }, (_, index) => `${index}\xff`).join('');

  test('does not enter JavaScript', async () => {
    const getReadByteCount = trackReadByteCount(services);
    await importPdfAsset(services, createImagePdf(imageData));
    expect(getReadByteCount()).toBeLessThan(imageData.length / 10);
  });

  test('is copied unchanged', async () => {
    const asset = await importPdfAsset(services, createImagePdf(imageData));
    const normalizedFile = toBinaryString(await readStoredFile(services, asset.uri));
    expect(normalizedFile.includes(`stream\n${imageData}\nendstream`)).toBe(true);
  });
});

describe('limits', () => {
  const PAGE_LIMIT_MESSAGE = 'PDFs over 2,000 pages cannot be printed';

  test('a file over 100 MB is refused without a read', async () => {
    const path = await writeStoredFile(services, toBytes(VALID_FILE), 'pdf', 'cache');
    await truncate(services.fileStorage.getAbsolutePath(path), MAX_FILE_BYTE_COUNT + 1);
    const getReadByteCount = trackReadByteCount(services);
    await expect(
      importPdf(services, { path, name: 'Large', jobAssets: [] }, createDetachedTask()),
    ).rejects.toThrow('Files over 100 MB cannot be printed');
    expect(getReadByteCount()).toBe(0);
  });

  test('2,000 pages are accepted', async () => {
    expect((await importPdfAsset(services, createLongPdf(2000, 2000))).pageCount).toBe(2000);
  });

  test('2,001 pages are refused without reading the whole file', async () => {
    const getReadByteCount = trackReadByteCount(services);
    const file = createLongPdf(2001, 2001, 'x'.repeat(5 * BYTES_PER_MB));
    expect(await getImportMessage(services, file)).toBe(PAGE_LIMIT_MESSAGE);
    expect(getReadByteCount()).toBeLessThan(BYTES_PER_MB / 4);
  });

  test('2,001 pages are refused also when /Count says 1', async () => {
    expect(await getImportMessage(services, createLongPdf(2001, 1))).toBe(PAGE_LIMIT_MESSAGE);
  });
});

describe('a decompression bomb could not be read', () => {
  const bomb = deflateSync(Buffer.alloc(40 * BYTES_PER_MB, ' '));
  const formatBomb = (entries = ''): string =>
    formatStream(toBinaryString(bomb), `/Filter/FlateDecode${entries}`);
  const contentArray = createPageObjects({ contents: '[4 0 R 5 0 R]' });

  test.each([
    ['in a content array', formatPdf({ ...contentArray, 5: formatBomb() })],
    [
      'behind two filters',
      formatPdf({
        ...contentArray,
        5: formatStream(toBinaryString(deflateSync(bomb)), '/Filter[/FlateDecode/FlateDecode]'),
      }),
    ],
    [
      'in an object stream',
      ` ${formatPdf({ ...createPageObjects(), 5: formatBomb('/Type/ObjStm') }).replace('startxref', '')}`,
    ],
    [
      'in a cross-reference stream',
      `%PDF-1.7\n1 0 obj\n${formatBomb('/Type/XRef/W[1 2 1]/Size 9')}\nendobj\nstartxref\n9\n%%EOF`,
    ],
  ])('%s', async (_, file) => {
    const { failures } = await importContents(services, [toBytes(file)]);
    expect(failures[0].error).toMatchObject({
      message: UNREADABLE_FILE_MESSAGE,
      cause: { message: 'The decoded streams exceed their size limit.' },
    });
  });
});

test.each([
  [
    'declares a billion objects',
    `%PDF-1.7\n1 0 obj\n${formatFlateStream('abcd', '/Type/XRef/W[1 2 1]/Size 1000000000')}\nendobj\nstartxref\n9\n%%EOF`,
  ],
  ['nests 100,000 arrays', formatPdf({ ...createPageObjects(), 3: '['.repeat(100_000) })],
])('a file that %s could not be read', async (_, file) => {
  expect(await getImportMessage(services, file)).toBe(UNREADABLE_FILE_MESSAGE);
});

describe('a running import', () => {
  test('reports rising progress up to the last page', async () => {
    const reports: Progress[] = [];
    const task = {
      ...createDetachedTask(),
      reportProgress: (item: Progress) => reports.push(item),
    };
    await importContents(services, [await createRedPdf(3)], { task });
    const fractions = reports.map(report => report.fraction);
    expect(fractions).toEqual([...fractions].sort());
    expect(reports.at(-1)?.label).toBe('Reading page 3 of 3');
  });

  test('leaves no file when it is cancelled after its first write', async () => {
    const task = createCancellingTask(({ label }) => label === 'Reading page 2 of 2');
    const content = formatStream(' '.repeat(BYTES_PER_MB));
    const file = formatPdf({ 4: content }, createLongPdf(2, 2));
    await expect(importContents(services, [toBytes(file)], { task })).rejects.toThrow(
      TaskCancelledError,
    );
    expect(await listStoredFiles(services)).toEqual([]);
  });

  test('either finishes or leaves no asset, whichever write finds the disk full', async () => {
    const file = toBytes(createImagePdf('x'.repeat(BYTES_PER_MB)));
    for (let writeIndex = 0, isTriggered = true; isTriggered; writeIndex++) {
      services = await createNodeServices();
      const fault = injectWriteFault(services, writeIndex, 'storageFull');
      const { assets, failures } = await importContents(services, [file]);
      const storedFiles = await services.fileStorage.listFiles('assets');
      expect(storedFiles.sort()).toEqual(assets.flatMap(listAssetFiles).sort());
      for (const { error } of failures) expect(error.message).toBe('Your device is out of storage');
      ({ isTriggered } = fault);
    }
  });
});
