import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { createDetachedTask } from '@/core/task';
import type { Asset, ImageAsset } from '@/printing/asset';
import { exportPdf } from '@/printing/exportPdf';
import type { PrintContent } from '@/printing/printJob';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { readStoredFile } from '../support/files';
import { BLUE, createTestImage, expectColorAt, measureCoverage, RED } from '../support/images';
import { importAssets } from '../support/imports';
import { inspectPdfPages, renderPdfPage } from '../support/pdfs';
import { createContent, createPageChoice, createRedPdf } from '../support/printContent';

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

async function exportBytes(content: PrintContent): Promise<Buffer> {
  const { path } = await exportPdf(services, content, createDetachedTask());
  return Buffer.from(await readStoredFile(services, path));
}

/** Each page shows one of the images, and both pages list both in one resource dictionary. */
async function createPdfWithSharedResources(jpegs: Uint8Array[]): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const { context } = document;
  const XObject = context.obj({});
  const resources = context.register(context.obj({ XObject }));
  for (const [index, jpeg] of jpegs.entries()) {
    XObject.set(PDFName.of(`Image${index}`), (await document.embedJpg(Uint8Array.from(jpeg))).ref);
    const { node } = document.addPage([288, 432]);
    const content = context.stream(`288 0 0 432 0 0 cm /Image${index} Do`);
    node.set(PDFName.of('Resources'), resources);
    node.set(PDFName.of('Contents'), context.register(content));
  }
  return document.save();
}

/** An A4 page at 300 dpi with camera noise. Its strokes are as thin as those of 10 pt text. */
async function importNoisyScan(): Promise<Asset[]> {
  const widthPx = 2480;
  const heightPx = 3508;
  let noiseState = 1;
  const pixels = new Uint8Array(widthPx * heightPx).map((_, index) => {
    noiseState = (noiseState * 16807) % 2147483647;
    const isInk = (index % widthPx) % 20 < 4 && Math.floor(index / widthPx) % 60 < 30;
    return (isInk ? 30 : 220) + (noiseState % 24);
  });
  const jpeg = sharp(pixels, { raw: { width: widthPx, height: heightPx, channels: 1 } }).jpeg();
  const [asset] = await importAssets(services, [await jpeg.toBuffer()]);
  return [{ ...(asset as ImageAsset), kind: 'scanPage' }];
}

test('the file holds one copy and no blank side', async () => {
  const assets = await importAssets(services, [await createRedPdf(1)]);
  const bytes = await exportBytes(createContent(assets, { copies: 3, duplex: true }));
  expect(await inspectPdfPages(bytes)).toMatchObject([{ text: 'Page 1' }]);
});

test('the file is named after the title', async () => {
  const content = createContent(await importAssets(services, [await createRedPdf(1)]));
  const result = await exportPdf(
    services,
    { ...content, title: 'Tax 26/27' },
    createDetachedTask(),
  );
  expect(result.fileName).toBe('Tax 26 27.pdf');
});

test("the file holds nothing of a photo's location", async () => {
  const photo = await sharp(await createTestImage())
    .withExif({ IFD3: { GPSMapDatum: 'PRIVATE-LOCATION' } })
    .toBuffer();
  const bytes = await exportBytes(createContent(await importAssets(services, [photo])));
  expect(photo.includes('PRIVATE-LOCATION')).toBe(true);
  expect(bytes.includes('PRIVATE-LOCATION')).toBe(false);
});

test('the file holds no resource of an excluded page', async () => {
  const publicImage = await createTestImage({ color: BLUE });
  const privateImage = Buffer.from(await createTestImage({ color: RED }));
  const pdf = await createPdfWithSharedResources([publicImage, privateImage]);
  const assets = await importAssets(services, [pdf]);
  const choice = createPageChoice(assets[0], 1, { isIncluded: false });

  const bytes = await exportBytes(createContent(assets, { paper: '4x6' }, [choice]));

  expect(Buffer.from(pdf).includes(privateImage)).toBe(true);
  expect(bytes.includes(privateImage)).toBe(false);
  expectColorAt(await renderPdfPage(bytes), 0.5, 0.5, BLUE);
});

test('a noisy scanned page takes at most 400 kB and keeps its thin strokes', async () => {
  const bytes = await exportBytes(createContent(await importNoisyScan()));
  expect(bytes.length).toBeLessThan(402_000);
  // A tenth of the source is ink.
  const page = await renderPdfPage(bytes, 0, 2);
  expect(measureCoverage(page, ([red]) => red < 128)).toBeGreaterThan(0.07);
});
