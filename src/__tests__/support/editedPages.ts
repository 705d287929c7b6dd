import sharp from 'sharp';
import { FULL_QUAD, type PageEdit } from '@/scanning/pageEdit';
import { renderEditedPage } from '@/scanning/rendering/renderEditedPage';
import { createNodeServices } from '../../../dev/node/createNodeServices';
import type { RgbaImage } from '../../../dev/shared/PdfiumRenderer';
import { readStoredFile, writeStoredFile } from './files';
import { decodeImage } from './images';

const DESTINATION = 'cache/page.jpg';

/** Returns a PNG of SVG `markup`, whose units are pixels. */
export function drawPhoto(widthPx: number, heightPx: number, markup: string): Promise<Uint8Array> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}">${markup}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Renders `photo` with `changes` to an edit that does nothing, and decodes the written file. */
export async function renderEdit(
  photo: Uint8Array,
  changes: Partial<PageEdit>,
  maxLongEdgePx = 4000,
): Promise<RgbaImage> {
  const services = await createNodeServices();
  const size = await renderEditedPage(services, {
    source: await writeStoredFile(services, photo, 'jpg'),
    destination: DESTINATION,
    edit: {
      quad: FULL_QUAD,
      perspectiveCorrection: false,
      rotation: 0,
      filter: 'original',
      ...changes,
    },
    maxLongEdgePx,
  });
  const page = await decodeImage(await readStoredFile(services, DESTINATION));
  expect(page).toMatchObject({ ...size });
  return page;
}
