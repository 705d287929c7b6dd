import { readPdfIndex } from '@/printing/pdfImport/pdfIndex';
import { createNodeServices, type NodeServices } from '../../../../dev/node/createNodeServices';
import { BLUE, GREEN, RED, YELLOW, expectQuadrantColors, type Rgb } from '../../support/images';
import {
  QUADRANTS_CONTENT,
  createPageObjects,
  formatPdf,
  importPdfAsset,
  renderImportedPage,
} from '../../support/rawPdfs';

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

const createPdf = (options: Parameters<typeof createPageObjects>[0]): string =>
  formatPdf(createPageObjects(options));

test.each<[number, [Rgb, Rgb, Rgb, Rgb]]>([
  [0, [RED, GREEN, BLUE, YELLOW]],
  [90, [BLUE, RED, YELLOW, GREEN]],
  [180, [YELLOW, BLUE, GREEN, RED]],
  [270, [GREEN, YELLOW, RED, BLUE]],
  [-90, [GREEN, YELLOW, RED, BLUE]],
  [450, [BLUE, RED, YELLOW, GREEN]],
  [45, [RED, GREEN, BLUE, YELLOW]],
])('/Rotate %i with a non-zero origin gives an upright page', async (rotation, expectedColors) => {
  const file = createPdf({
    pageEntries: `/MediaBox[-300 400 -100 500]/Rotate ${rotation}`,
    content: `1 0 0 1 -300 400 cm ${QUADRANTS_CONTENT}`,
  });
  expectQuadrantColors(await renderImportedPage(services, file), expectedColors);
});

test('/CropBox selects the visible area', async () => {
  const image = await renderImportedPage(
    services,
    createPdf({ pageEntries: '/CropBox[100 0 200 100]' }),
  );
  expectQuadrantColors(image, [GREEN, GREEN, YELLOW, YELLOW]);
});

test('/UserUnit scales the content with the page', async () => {
  const image = await renderImportedPage(services, createPdf({ pageEntries: '/UserUnit 3' }));
  expectQuadrantColors(image, [RED, GREEN, BLUE, YELLOW]);
});

test.each([
  ['an inherited /Rotate', { treeEntries: '/Rotate 90' }, [100, 200]],
  ["a page's own /Rotate", { treeEntries: '/Rotate 90', pageEntries: '/Rotate 0' }, [200, 100]],
  ['an inherited /CropBox', { treeEntries: '/CropBox[0 0 50 60]' }, [50, 60]],
  ['a /CropBox past the /MediaBox', { pageEntries: '/CropBox[50 -20 900 900]' }, [150, 100]],
  ['a /CropBox outside the /MediaBox', { pageEntries: '/CropBox[500 500 600 600]' }, [200, 100]],
  ['swapped corners', { pageEntries: '/MediaBox[300 400 0 0]' }, [300, 400]],
  ['an empty /MediaBox', { pageEntries: '/MediaBox[0 0 0 0]' }, [612, 792]],
  ['/UserUnit', { pageEntries: '/UserUnit 3' }, [600, 300]],
])('the size of a page with %s', async (_, options, [width, height]) => {
  const asset = await importPdfAsset(services, createPdf(options));
  expect((await readPdfIndex(services.fileStorage, asset)).pages).toMatchObject([
    { width, height },
  ]);
});

test('a box can be an indirect array of indirect numbers', async () => {
  const objects = createPageObjects({ pageEntries: '/MediaBox 5 0 R' });
  const asset = await importPdfAsset(
    services,
    formatPdf({ ...objects, 5: '[0 0 6 0 R 70]', 6: '80' }),
  );
  const { pages } = await readPdfIndex(services.fileStorage, asset);
  expect(pages).toMatchObject([{ width: 80, height: 70 }]);
});

test('pages of a nested tree keep their order and their own sizes', async () => {
  const file = formatPdf({
    ...createPageObjects(),
    2: '<</Type/Pages/Count 3/Kids[5 0 R 3 0 R]/MediaBox[0 0 30 30]>>',
    5: '<</Type/Pages/Count 2/Kids[6 0 R 7 0 R]/MediaBox[0 0 10 10]>>',
    6: '<</Type/Page>>',
    7: '<</Type/Page/MediaBox[0 0 20 20]>>',
  });
  const { pages } = await readPdfIndex(services.fileStorage, await importPdfAsset(services, file));
  expect(pages.map(page => page.width)).toEqual([10, 20, 30]);
});
