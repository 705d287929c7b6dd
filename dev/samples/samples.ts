import { createSampleDocx } from './createSampleDocx';
import { createSamplePdf } from './createSamplePdf';
import { drawCardOnDesk, drawPaperOnDesk } from './deskPhotos';
import { ITINERARY_PAGES, LEASE_PAGES, PACKING_LIST, WARRANTY_PAGE } from './documentContent';
import { drawLandscape, LANDSCAPES } from './landscapes';

const LONG_EDGE_PX = 1600;
const SHORT_EDGE_PX = 1200;

/** SVG sources. A sample reaches the app in the format of its extension. */
const LIBRARY_PHOTOS = {
  'Sunset.jpg': drawLandscape(LANDSCAPES.sunset, LONG_EDGE_PX, SHORT_EDGE_PX),
  'Valley.jpg': drawLandscape(LANDSCAPES.valley, LONG_EDGE_PX, SHORT_EDGE_PX),
  'Coast.jpg': drawLandscape(LANDSCAPES.coast, LONG_EDGE_PX, SHORT_EDGE_PX),
  'Night.jpg': drawLandscape(LANDSCAPES.night, SHORT_EDGE_PX, LONG_EDGE_PX),
  'Desert.jpg': drawLandscape(LANDSCAPES.desert, SHORT_EDGE_PX, LONG_EDGE_PX),
  'Glacier.png': drawLandscape(LANDSCAPES.glacier, LONG_EDGE_PX, SHORT_EDGE_PX),
};

export const CAMERA_PHOTOS = {
  'Lease on desk.jpg': drawPaperOnDesk(LEASE_PAGES[0], -4),
  'Itinerary on desk.jpg': drawPaperOnDesk(ITINERARY_PAGES[0], 3),
  'Warranty on desk.jpg': drawPaperOnDesk(WARRANTY_PAGE, -2),
  'ID card front.jpg': drawCardOnDesk('front', -3),
  'ID card back.jpg': drawCardOnDesk('back', 2),
};

export const IMAGES = { ...LIBRARY_PHOTOS, ...CAMERA_PHOTOS };

const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

export const DOCUMENTS = {
  'Lease agreement.pdf': () => createSamplePdf(LEASE_PAGES),
  'Itinerary.pdf': () => createSamplePdf(ITINERARY_PAGES),
  'Protected.pdf': () => createSamplePdf([WARRANTY_PAGE], 'sample'),
  'Corrupt.pdf': () => encodeText('%PDF-1.7\n1 0 obj\n<< /Type /Cata'),
  'Empty.pdf': () => new Uint8Array(),
  'Letter.docx': () => createSampleDocx('Please find the signed lease enclosed.'),
  'Packing list.txt': () => encodeText(PACKING_LIST),
};

export type ImageSampleName = keyof typeof IMAGES;
export type SampleName = ImageSampleName | keyof typeof DOCUMENTS;

export const SAMPLE_NAMES = Object.keys({ ...DOCUMENTS, ...IMAGES }) as SampleName[];

export type SvgRasterizer = (svg: string, format: 'jpeg' | 'png') => Promise<Uint8Array>;

export function isImageSample(name: string): name is ImageSampleName {
  return name in IMAGES;
}

export async function createSampleBytes(
  name: SampleName,
  rasterizeSvg: SvgRasterizer,
): Promise<Uint8Array> {
  if (!isImageSample(name)) return DOCUMENTS[name]();
  return rasterizeSvg(IMAGES[name], name.endsWith('.png') ? 'png' : 'jpeg');
}
