import { deflateSync } from 'node:zlib';
import { createNodeServices, type NodeServices } from '../../../../dev/node/createNodeServices';
import { readStoredFile } from '../../support/files';
import {
  BLACK,
  BLUE,
  GREEN,
  RED,
  WHITE,
  YELLOW,
  expectColorAt,
  expectQuadrantColors,
  measureInkCoverage,
} from '../../support/images';
import {
  FILL_PAGE,
  QUADRANTS_CONTENT,
  createPageObjects,
  formatFlateStream,
  formatPdf,
  formatStream,
  importPdfAsset,
  renderImportedPage,
  toBinaryString,
} from '../../support/rawPdfs';

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

describe('content streams', () => {
  test('an operator can take its operands from the previous stream', async () => {
    const file = formatPdf({
      ...createPageObjects({ contents: '[4 0 R 5 0 R]', content: '1 0 0' }),
      5: formatFlateStream(`rg ${FILL_PAGE}`),
    });
    expectColorAt(await renderImportedPage(services, file), 0.5, 0.5, RED);
  });

  test('a stream in an array can have a chain of filters', async () => {
    const hex = `${deflateSync(QUADRANTS_CONTENT).toString('hex')}>`;
    const file = formatPdf({
      ...createPageObjects({ contents: '[4 0 R 5 0 R]', content: '' }),
      5: formatStream(hex, '/Filter[/ASCIIHexDecode/FlateDecode]'),
    });
    expectQuadrantColors(await renderImportedPage(services, file), [RED, GREEN, BLUE, YELLOW]);
  });

  test('a long stream in an array is kept to its end', async () => {
    const comments = Array.from({ length: 20_000 }, (_, index) => `% ${index * index}\n`).join('');
    const file = formatPdf({
      ...createPageObjects({ contents: '[4 0 R 5 0 R]', content: '' }),
      5: formatFlateStream(comments + QUADRANTS_CONTENT),
    });
    expectQuadrantColors(await renderImportedPage(services, file), [RED, GREEN, BLUE, YELLOW]);
  });

  test.each(['null', '[]', '9 0 R'])('/Contents %s is a blank page', async contents => {
    const image = await renderImportedPage(services, formatPdf(createPageObjects({ contents })));
    expect(measureInkCoverage(image)).toBe(0);
  });

  test('content that leaves a matrix and an open q behind does not move an annotation', async () => {
    const file = formatPdf({
      ...createPageObjects({
        content: '0.1 0 0 0.1 0 0 cm q q',
        pageEntries: '/Annots[<</Subtype/Stamp/F 4/Rect[100 50 200 100]/AP<</N 5 0 R>>>>]',
      }),
      5: formatStream(`1 0 0 rg ${FILL_PAGE}`, '/BBox[0 0 200 100]'),
    });
    expectQuadrantColors(await renderImportedPage(services, file), [WHITE, RED, WHITE, WHITE]);
  });
});

describe('resources', () => {
  test('a page draws with inherited resources', async () => {
    const file = formatPdf({
      ...createPageObjects({ treeEntries: '/Resources<</XObject<</X 5 0 R>>>>', content: '/X Do' }),
      5: formatStream(QUADRANTS_CONTENT, '/Subtype/Form/BBox[0 0 200 100]'),
    });
    expectQuadrantColors(await renderImportedPage(services, file), [RED, GREEN, BLUE, YELLOW]);
  });

  test('a page with a transparency group keeps its blend mode', async () => {
    const objects = createPageObjects({
      pageEntries:
        '/Group<</S/Transparency/CS/DeviceRGB>>/Resources<</ExtGState<</G<</BM/Multiply>>>>>>',
      content: `1 1 0 rg ${FILL_PAGE} /G gs 0 1 1 rg ${FILL_PAGE}`,
    });
    expectColorAt(await renderImportedPage(services, formatPdf(objects)), 0.5, 0.5, GREEN);
  });

  test('a value too long to parse in one step is copied unchanged', async () => {
    const widths = `[${Array.from({ length: 5000 }, (_, index) => `${index} [-0.5 (a\\)) /B]`).join(' ')}]`;
    const objects = createPageObjects({ pageEntries: '/Resources<</Font<</F<</W 5 0 R>>>>>>' });
    const asset = await importPdfAsset(services, formatPdf({ ...objects, 5: widths }));
    expect(toBinaryString(await readStoredFile(services, asset.uri)).includes(widths)).toBe(true);
  });

  test('objects that draw nothing are left out', async () => {
    const file = formatPdf({
      ...createPageObjects({
        catalogEntries: '/Names 6 0 R',
        pageEntries: '/Resources<</XObject<</X 5 0 R>>>>',
      }),
      5: formatStream('', '/Subtype/Form/BBox[0 0 1 1]/Metadata 6 0 R'),
      6: formatStream('private'),
    });
    const asset = await importPdfAsset(services, file);
    expect(toBinaryString(await readStoredFile(services, asset.uri))).not.toContain('private');
  });
});

describe('layers', () => {
  const APPLY_USAGE = '/AS[<</Event/Print/Category[/Print]/OCGs[5 0 R]>>]';
  const formatPrintUsage = (state: string): string => `/Usage<</Print<</PrintState/${state}>>>>`;

  test.each([
    ['a visible layer prints', '', '', BLACK],
    ['a hidden layer does not print', '/OFF[5 0 R]', '', WHITE],
    ['a layer that the base state hides does not print', '/BaseState/OFF', '', WHITE],
    ['a print-only layer prints', `/OFF[5 0 R]${APPLY_USAGE}`, formatPrintUsage('ON'), BLACK],
    ['a screen-only layer does not print', APPLY_USAGE, formatPrintUsage('OFF'), WHITE],
  ])('%s', async (_, configuration, usage, expectedColor) => {
    const file = formatPdf({
      ...createPageObjects({
        catalogEntries: `/OCProperties<</OCGs[5 0 R]/D<<${configuration}>>>>`,
        pageEntries: '/Resources<</Properties<</L 5 0 R>>>>',
        content: `/OC /L BDC ${FILL_PAGE} EMC`,
      }),
      5: `<</Type/OCG/Name(Layer)${usage}>>`,
    });
    expectColorAt(await renderImportedPage(services, file), 0.5, 0.5, expectedColor);
  });
});
