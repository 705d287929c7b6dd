import { createFilePath } from '@/core/paths';
import { NOTE_MARGIN_PT } from '@/notes/notePage';
import { paginateNote } from '@/notes/paginateNote';
import { renderNotePage } from '@/notes/renderNotePage';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import type { RgbaImage } from '../../../dev/shared/PdfiumRenderer';
import { readStoredFile } from '../support/files';
import { decodeImage, isGrayscale } from '../support/images';
import { createNumberedLines } from '../support/notes';

const A4 = { width: 595, height: 842 };
const MAX_INK_LEVEL = 160;
/** Antialiasing and side bearings. */
const TOLERANCE_PT = 1;

let services: NodeServices;
beforeAll(async () => {
  services = await createNodeServices();
});

/** Renders at one pixel a point. */
async function renderFirstPage(text: string, color: 'color' | 'mono' = 'color') {
  const [page] = await paginateNote(services, text, { size: A4, textSize: 'medium' });
  const destination = createFilePath('cache', 'jpg');
  await renderNotePage(services, page, { destination, longEdgePx: A4.height, color });
  return decodeImage(await readStoredFile(services, destination));
}

function measureInkBounds({ pixels, widthPx }: RgbaImage) {
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let index = 0; index < pixels.length / 4; index += 1) {
    if (pixels[index * 4] > MAX_INK_LEVEL) continue;
    const [x, y] = [index % widthPx, Math.floor(index / widthPx)];
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

describe('renderNotePage', () => {
  it.each([
    ['a 300-character word and 200 lines', `${'x'.repeat(300)}\n${createNumberedLines(200)}`],
    ['a line of tabs', 'cell\t'.repeat(60)],
    ['right-to-left text with tabs', 'שלום עולם\t'.repeat(60)],
  ])('keeps %s inside the side margins', async (_name, text) => {
    const { left, right } = measureInkBounds(await renderFirstPage(text));
    expect(right - left).toBeGreaterThan(A4.width / 2);
    expect(left).toBeGreaterThanOrEqual(NOTE_MARGIN_PT - TOLERANCE_PT);
    expect(right).toBeLessThanOrEqual(A4.width - NOTE_MARGIN_PT + TOLERANCE_PT);
  });

  it('leaves the bottom margin of a single full page blank', async () => {
    const { bottom } = measureInkBounds(await renderFirstPage('你好 हिन्दी 😀 مرحبا '.repeat(140)));
    expect(bottom).toBeLessThanOrEqual(A4.height - NOTE_MARGIN_PT);
  });

  it('numbers the page in the bottom margin when there are several', async () => {
    const { bottom } = measureInkBounds(await renderFirstPage(createNumberedLines(200)));
    expect(bottom).toBeGreaterThan(A4.height - NOTE_MARGIN_PT);
  });

  it('sets a right-to-left paragraph against the right margin', async () => {
    const { left } = measureInkBounds(await renderFirstPage('جاهز للطباعة'));
    expect(left).toBeGreaterThan(A4.width / 2);
  });

  it('draws emoji in colour', async () => {
    expect(isGrayscale(await renderFirstPage('✅😀'))).toBe(false);
  });

  it.each(['✅', '🖨️', '🇬🇧', '🏽', '1️⃣'])('draws %s in gray for black and white', async emoji => {
    const image = await renderFirstPage(emoji, 'mono');
    expect(measureInkBounds(image).right).toBeGreaterThan(NOTE_MARGIN_PT);
    expect(isGrayscale(image)).toBe(true);
  });
});
