import sharp from 'sharp';
import { getBoundingBox, getRectCorners } from '@/core/polygon';
import type { RgbaImage } from '@/imaging/resampling';
import { trimFacingPage } from '@/scanning/detection/trimFacingPage';
import { drawPhoto } from '../../support/editedPages';

const SIZE_PX = 320;
/** Paper that runs out of the right side of the photo. */
const PAPER = { x: 100, y: 50, width: 220, height: 220 };
const BINDING_X = 256;

async function drawPaper(
  markup: string,
  { x, y, width, height } = PAPER,
  degrees = 0,
): Promise<RgbaImage> {
  const photo = await drawPhoto(
    SIZE_PX,
    SIZE_PX,
    `<rect width="100%" height="100%" fill="#543"/>
    <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="#eee"/>${markup}`,
  );
  const data = await sharp(photo).rotate(degrees).ensureAlpha().raw().toBuffer();
  return { width: SIZE_PX, height: SIZE_PX, data };
}

/** Draws a column of dark marks, like the rings of a spiral. */
function drawMarks(x: number, startY = PAPER.y, endY = PAPER.y + PAPER.height): string {
  return `<path d="M${x} ${startY}V${endY}" stroke="#333" stroke-width="8" stroke-dasharray="3 4"/>`;
}

test('ends the page at a spiral', async () => {
  const image = await drawPaper(drawMarks(BINDING_X));

  const page = getBoundingBox(trimFacingPage(image, getRectCorners(PAPER)));

  expect(page.x + page.width).toBeCloseTo(BINDING_X, -1);
});

test('ends the page at a spiral along its top', async () => {
  const image = await drawPaper(drawMarks(BINDING_X), PAPER, -90);

  const page = getBoundingBox(trimFacingPage(image, getRectCorners({ ...PAPER, x: 50, y: 0 })));

  expect(page.y).toBeCloseTo(SIZE_PX - BINDING_X, -1);
});

test('ends the page at the shadow of a gutter', async () => {
  const image = await drawPaper(
    `<linearGradient id="gutter">
      <stop stop-color="#eee"/><stop offset="0.5" stop-color="#999"/><stop offset="1" stop-color="#eee"/>
    </linearGradient>
    <rect x="${BINDING_X - 12}" y="50" width="24" height="220" fill="url(#gutter)"/>`,
  );

  const page = getBoundingBox(trimFacingPage(image, getRectCorners(PAPER)));

  expect(page.x + page.width).toBeCloseTo(BINDING_X, -1);
});

test.each([
  ['a column of print between the margins', drawMarks(BINDING_X, 65, 255)],
  ['a ruled margin line', `<path d="M${BINDING_X} 50V270" stroke="#e88" stroke-width="0.7"/>`],
  ['a slanted cable', '<path d="M240 50L282 270" stroke="#111" stroke-width="5"/>'],
  ['a shadow', `<rect x="${BINDING_X}" width="100" height="100%" opacity="0.4"/>`],
])('keeps the paper beyond %s', async (_, markup) => {
  const corners = getRectCorners(PAPER);

  expect(trimFacingPage(await drawPaper(markup), corners)).toEqual(corners);
});

test('keeps a facing page that is wholly in the photo', async () => {
  const paper = { ...PAPER, x: 60 };
  const corners = getRectCorners(paper);

  expect(trimFacingPage(await drawPaper(drawMarks(216), paper), corners)).toEqual(corners);
});

test('keeps a column of print if the top margin is out of the photo', async () => {
  const paper = { ...PAPER, y: 0 };
  const corners = getRectCorners(paper);
  const image = await drawPaper(drawMarks(BINDING_X, 0, paper.height), paper);

  expect(trimFacingPage(image, corners)).toEqual(corners);
});
