import sharp from 'sharp';
import type { RgbaImage } from '../../../../dev/shared/PdfiumRenderer';
import { drawPhoto, renderEdit } from '../../support/editedPages';
import {
  BLACK,
  createTestImage,
  decodeImage,
  expectColorAt,
  getColorAt,
  measureCoverage,
  measureInkCoverage,
  WHITE,
  type Rgb,
} from '../../support/images';

const EXACT_TOLERANCE = 2;
const SHADOW = '<rect x="400" width="400" height="800" opacity="0.5"/>';

/** An 800 × 800 page. Its text is 4 px strokes at y = 100, 140 and 180, across the shadow's edge. */
function drawPage(paper: string, ink: string, markup = ''): Promise<Uint8Array> {
  const strokes = [100, 140, 180].map(
    y => `<rect x="80" y="${y - 2}" width="640" height="4" fill="${ink}"/>`,
  );
  return drawPhoto(
    800,
    800,
    `<rect width="800" height="800" fill="${paper}"/>${strokes.join('')}${markup}`,
  );
}

function drawShadowedPage(markup = ''): Promise<Uint8Array> {
  return drawPage('rgb(110,110,110)', 'rgb(40,40,40)', markup + SHADOW);
}

/** Returns the rows from `startY`, a fraction of the height, to the bottom. */
function cropBelow({ widthPx, heightPx, pixels }: RgbaImage, startY: number): RgbaImage {
  const startRow = Math.round(startY * heightPx);
  return {
    widthPx,
    heightPx: heightPx - startRow,
    pixels: pixels.subarray(4 * widthPx * startRow),
  };
}

function createSolidImage(color: Rgb): Promise<Uint8Array> {
  return createTestImage({ widthPx: 32, heightPx: 32, color, format: 'png' });
}

test('Original keeps the colours', async () => {
  const page = await renderEdit(await createSolidImage([200, 120, 40]), { filter: 'original' });

  expectColorAt(page, 0.5, 0.5, [200, 120, 40], EXACT_TOLERANCE);
});

test('Grayscale turns a red page into its luma, with R = G = B', async () => {
  const page = await renderEdit(await createSolidImage([255, 0, 0]), { filter: 'grayscale' });

  expectColorAt(page, 0.5, 0.5, [76, 76, 76], EXACT_TOLERANCE);
  expect(measureCoverage(page, ([red, green, blue]) => red === green && green === blue)).toBe(1);
});

test('Enhanced adds 10% brightness, then 20% contrast', async () => {
  const page = await renderEdit(await createSolidImage([200, 120, 40]), { filter: 'enhanced' });

  // (value × 1.1 − 127.5) × 1.2 + 127.5
  expectColorAt(page, 0.5, 0.5, [238, 133, 27], EXACT_TOLERANCE);
});

describe.each(['bw', 'document'] as const)('%s', filter => {
  test('whitens paper at gray 110 that is half in shadow, with no line at the edge', async () => {
    const page = await renderEdit(await drawShadowedPage(), { filter });

    expect(measureInkCoverage(cropBelow(page, 0.3))).toBe(0);
  });

  test('keeps ink at gray 40 dark, in the light and in the shadow', async () => {
    const page = await renderEdit(await drawShadowedPage(), { filter });

    for (const x of [0.25, 0.75]) {
      expect(Math.max(...getColorAt(page, x, 140 / 800))).toBeLessThan(90);
      expectColorAt(page, x, 160 / 800, WHITE);
    }
  });

  test('whitens tinted paper', async () => {
    const page = await renderEdit(await drawPage('rgb(215,195,120)', '#222'), { filter });

    expect(measureInkCoverage(cropBelow(page, 0.3))).toBe(0);
  });

  test('keeps a large dark area dark', async () => {
    const box = '<rect x="200" y="300" width="400" height="400" fill="#222"/>';

    const page = await renderEdit(await drawPage('#ddd', '#222', box), { filter });

    expectColorAt(page, 0.5, 0.6, BLACK);
  });

  test('gives a thumbnail that looks like the full-size page', async () => {
    const photo = await drawShadowedPage('<circle cx="400" cy="500" r="150" fill="#401818"/>');
    const { widthPx, heightPx, pixels } = await renderEdit(photo, { filter });
    const raw = { width: widthPx, height: heightPx, channels: 4 } as const;
    const expected = await decodeImage(await sharp(pixels, { raw }).resize(100).png().toBuffer());

    const thumbnail = await renderEdit(photo, { filter }, 100);

    const totalError = thumbnail.pixels.reduce(
      (sum, value, index) => sum + Math.abs(value - expected.pixels[index]),
      0,
    );
    expect(totalError / thumbnail.pixels.length).toBeLessThan(3);
  });
});

describe('Black & White', () => {
  test('leaves only black and white', async () => {
    const page = await renderEdit(await drawPage('#cdb', '#36c'), { filter: 'bw' });

    const isExtreme = (color: Rgb): boolean => Math.min(...color) > 230 || Math.max(...color) < 25;
    expect(measureCoverage(page, isExtreme)).toBeGreaterThan(0.999);
  });

  test('keeps text on a light coloured box legible', async () => {
    const box = `<rect x="200" y="300" width="400" height="300" fill="#e08080"/>
      <rect x="250" y="398" width="300" height="4" fill="#222"/>`;

    const page = await renderEdit(await drawPage('#eee', '#222', box), { filter: 'bw' });

    expectColorAt(page, 0.5, 0.5, BLACK);
    expectColorAt(page, 0.5, 0.6, WHITE);
  });
});

describe('Document', () => {
  test('keeps a stamp red in a shadow', async () => {
    const stamp = '<circle cx="600" cy="500" r="80" fill="rgb(105,25,25)"/>';

    const page = await renderEdit(await drawShadowedPage(stamp), { filter: 'document' });

    expectColorAt(page, 600 / 800, 500 / 800, [255, 0, 0], 30);
  });

  test('keeps a signature blue', async () => {
    const page = await renderEdit(await drawPage('#ccc', 'rgb(40,60,170)'), { filter: 'document' });

    const [red, , blue] = getColorAt(page, 0.5, 140 / 800);
    expect(blue - red).toBeGreaterThan(100);
  });

  test('keeps the tone of a gray picture', async () => {
    const picture = '<rect x="200" y="300" width="400" height="300" fill="rgb(105,105,105)"/>';

    const page = await renderEdit(await drawPage('rgb(200,200,200)', '#222', picture), {
      filter: 'document',
    });

    expectColorAt(page, 0.5, 0.55, [110, 110, 110]);
  });

  test('keeps a coloured band that runs to the edges of the page', async () => {
    const band = '<rect y="600" width="800" height="200" fill="rgb(30,30,200)"/>';

    const page = await renderEdit(await drawPage('rgb(200,200,200)', '#222', band), {
      filter: 'document',
    });

    expectColorAt(page, 0.5, 0.9, [0, 0, 255]);
  });
});
