import { UNREADABLE_FILE_MESSAGE } from '@/printing/messages';
import { createNodeServices, type NodeServices } from '../../../../dev/node/createNodeServices';
import {
  BLUE,
  GREEN,
  RED,
  YELLOW,
  expectColorAt,
  expectQuadrantColors,
} from '../../support/images';
import { createRedPdf } from '../../support/printContent';
import {
  FILL_PAGE,
  QUADRANTS_CONTENT,
  createPageObjects,
  formatFlateStream,
  formatPdf,
  formatStream,
  getImportMessage,
  renderImportedPage,
  toBinaryString,
  type RawObjects,
} from '../../support/rawPdfs';

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

const VALID_FILE = formatPdf(createPageObjects());
const BLUE_CONTENT = formatStream(`0 0 1 rg ${FILL_PAGE}`);

async function expectQuadrants(file: string): Promise<void> {
  expectQuadrantColors(await renderImportedPage(services, file), [RED, GREEN, BLUE, YELLOW]);
}

function breakStartOffset(file: string): string {
  return file.replace(/\d+(?=\n%%EOF\n?$)/, '1');
}

function formatObjectStream(objectNumber: number, value: string): string {
  const header = `${objectNumber} 0 `;
  return formatFlateStream(header + value, `/Type/ObjStm/N 1/First ${header.length}`);
}

/** Object 9 is a cross-reference stream that locates the page, object 3, in object stream 8. */
function createCompressedPageObjects(page: string): RawObjects {
  const pngUpRow = [2, 2, 8, 0];
  return {
    8: formatObjectStream(3, page),
    9: formatFlateStream(
      Uint8Array.from(pngUpRow),
      '/Type/XRef/Size 10/Index[3 1]/W[1 1 1]/DecodeParms<</Predictor 12/Columns 3>>',
    ),
  };
}

/** Appends a hybrid section: a table, and a cross-reference stream for the compressed page. */
function appendCompressedPage(previousFile: string, page: string): string {
  const objects = { 5: BLUE_CONTENT, ...createCompressedPageObjects(page) };
  const streamOffset = formatPdf(objects, previousFile).indexOf('9 0 obj');
  return formatPdf(objects, previousFile, `/XRefStm ${streamOffset}`);
}

describe.each([
  ['valid cross-references', (file: string) => file],
  ['rebuilt cross-references', breakStartOffset],
])('with %s', (_, alterFile) => {
  const BLUE_PAGE = '<</Type/Page/Parent 2 0 R/Contents 5 0 R>>';

  test('objects in object streams are read', async () => {
    const file = alterFile(toBinaryString(await createRedPdf(1)));
    expectColorAt(await renderImportedPage(services, file), 0.5, 0.5, RED);
  });

  test('an incremental update replaces an object', async () => {
    const file = alterFile(formatPdf({ 4: BLUE_CONTENT }, VALID_FILE));
    expectColorAt(await renderImportedPage(services, file), 0.1, 0.1, BLUE);
  });

  test('a newer compressed object replaces an uncompressed one', async () => {
    const file = alterFile(appendCompressedPage(VALID_FILE, BLUE_PAGE));
    expectColorAt(await renderImportedPage(services, file), 0.1, 0.1, BLUE);
  });

  test('a newer uncompressed object replaces a compressed one', async () => {
    const previousFile = appendCompressedPage(VALID_FILE, BLUE_PAGE);
    await expectQuadrants(alterFile(formatPdf({ 3: createPageObjects()[3] }, previousFile)));
  });

  test('an attached PDF does not replace the objects of the file', async () => {
    const attachment = formatStream(formatPdf({ ...createPageObjects(), 4: BLUE_CONTENT }));
    await expectQuadrants(alterFile(formatPdf({ ...createPageObjects(), 5: attachment })));
  });

  test('keywords inside a string do not end its object', async () => {
    const pageEntries = '/Note(endobj 7 0 obj >> stream\n xref)';
    await expectQuadrants(alterFile(formatPdf(createPageObjects({ pageEntries }))));
  });
});

test('the cross-references win over a later object that they do not list', async () => {
  await expectQuadrants(
    VALID_FILE.replace('startxref', `4 0 obj\n${BLUE_CONTENT}\nendobj\nstartxref`),
  );
});

test.each([
  ['bytes before the header', `HTTP/1.1 200 OK\r\n\r\n${VALID_FILE}`],
  ['padding after the end', VALID_FILE + '\0'.repeat(5000)],
  ['shifted object offsets', VALID_FILE.replace('1 0 obj', '% comment\n1 0 obj')],
  ['no cross-reference table', VALID_FILE.replace(/xref\n0 1[^t]*/, '')],
  ['no endobj', VALID_FILE.replaceAll('endobj', '      ')],
  ['no startxref', VALID_FILE.slice(0, VALID_FILE.indexOf('startxref'))],
  [
    'a /Prev cycle',
    formatPdf(createPageObjects(), undefined, `/Prev ${VALID_FILE.indexOf('xref')}`),
  ],
  ['a stray parenthesis', formatPdf(createPageObjects({ pageEntries: ' )' }))],
  ['a key without a value', formatPdf(createPageObjects({ pageEntries: '/Thumb' }))],
  ['a space in a name', formatPdf(createPageObjects({ treeEntries: '/Title/Two words' }))],
])('a file with %s prints', async (_, file) => {
  await expectQuadrants(file);
});

test.each([
  ['too short', '/Length 5'],
  ['too long', '/Length 99999'],
  ['missing', ''],
  ['indirect', '/Length 5 0 R'],
  ['the stream itself', '/Length 4 0 R'],
])('a stream whose /Length is %s prints whole', async (_, entry) => {
  const stream = `<<${entry}>>stream\r\n${QUADRANTS_CONTENT}\r\nendstream`;
  const length = String(QUADRANTS_CONTENT.length);
  await expectQuadrants(formatPdf({ ...createPageObjects(), 4: stream, 5: length }));
});

test.each([
  ['only a header', '%PDF-1.7\n'],
  ['no trailer', VALID_FILE.slice(0, VALID_FILE.indexOf('xref'))],
  ['no pages', formatPdf({ ...createPageObjects(), 2: '<</Type/Pages/Count 0/Kids[]>>' })],
  ['a page tree cycle', formatPdf({ ...createPageObjects(), 3: '<</Type/Pages/Kids[2 0 R]>>' })],
  ['a lost page', VALID_FILE.replace('3 0 obj', 'garbage')],
  ['a lost content stream', VALID_FILE.replace('4 0 obj', 'garbage')],
  [
    'a damaged resource',
    formatPdf({ ...createPageObjects({ pageEntries: '/Resources 5 0 R' }), 5: '<</Font<<' }),
  ],
  [
    'an update cut off inside an object',
    formatPdf({ 4: BLUE_CONTENT }, VALID_FILE).slice(0, VALID_FILE.length + 40),
  ],
])('a file with %s could not be read', async (_, file) => {
  expect(await getImportMessage(services, file)).toBe(UNREADABLE_FILE_MESSAGE);
});

test('a file that is cut off before a resource could not be read', async () => {
  const firstSection = formatPdf(createPageObjects({ pageEntries: '/Resources 6 0 R' }));
  const file = formatPdf({ 5: 'null', 6: '<<>>' }, firstSection);
  const message = await getImportMessage(services, file.slice(0, file.indexOf('6 0 obj')));
  expect(message).toBe(UNREADABLE_FILE_MESSAGE);
});
