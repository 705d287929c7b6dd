import { decodeImage, isGrayscale, measureInkCoverage } from '../src/__tests__/support/images';
import { inspectPdfPages, renderPdfPage } from '../src/__tests__/support/pdfs';
import { readSampleBytes } from '../dev/node/createSampleFile';
import { openApp } from './support/openApp';
import { openDocuments, openPhotos, openPrintDialog, printOnePhoto } from './support/printSteps';
import { waitUntil } from './support/waitUntil';

it('acceptance check 1: a fresh install shows no prints and 2 free prints left', async () => {
  const app = await openApp();
  expect(await app.getText('Nothing printed yet').isVisible()).toBe(true);
  expect(await app.getControl('2 free prints left').isVisible()).toBe(true);
});

it('acceptance check 2: 3 photos at 2 per sheet make 2 sheets', async () => {
  const app = await openApp();
  await openPhotos(app, 'Sunset.jpg', 'Valley.jpg', 'Coast.jpg');
  await app.tap('2');
  await app.waitForText('Sheet 1 of 2');
  const { pdfBytes } = await openPrintDialog(app, 2);

  const portraitA4 = { widthPt: 595, heightPt: 842 };
  expect(await inspectPdfPages(pdfBytes)).toMatchObject([portraitA4, portraitA4]);
  const firstCoverage = measureInkCoverage(await renderPdfPage(pdfBytes, 0));
  expect(measureInkCoverage(await renderPdfPage(pdfBytes, 1))).toBeCloseTo(firstCoverage / 2, 1);
});

it.each([
  ['acceptance check 4: a .docx', 'Letter.docx', 'Only PNG, JPEG and PDF can be printed'],
  ['a protected PDF', 'Protected.pdf', 'This PDF is protected and cannot be printed'],
  ['a corrupt PDF', 'Corrupt.pdf', 'File could not be read'],
  ['an empty file', 'Empty.pdf', 'File could not be read'],
] as const)('%s is rejected and no preview opens', async (_, sampleName, expectedMessage) => {
  const app = await openApp();
  await openDocuments(app, sampleName);
  await app.waitForText(expectedMessage);
  await app.tap('OK');
  expect(await app.getText('Nothing printed yet').isVisible()).toBe(true);
});

it('acceptance check 5: 3 black and white copies of a 2-page PDF make 6 gray sheets', async () => {
  const app = await openApp();
  await openDocuments(app, 'Itinerary.pdf');
  await app.getField('Copies').fill('3');
  await app.tap('Black & white');

  const firstSheet = app.getControl('Sheet 1 of 6');
  await firstSheet.locator('img').waitFor({ state: 'attached' });
  await waitUntil(async () => isGrayscale(await decodeImage(await firstSheet.screenshot())));

  const { pdfBytes } = await openPrintDialog(app, 6);
  expect(await inspectPdfPages(pdfBytes)).toHaveLength(6);
  for (let pageIndex = 0; pageIndex < 6; pageIndex++) {
    const page = await renderPdfPage(pdfBytes, pageIndex);
    expect(isGrayscale(page)).toBe(true);
    expect(measureInkCoverage(page)).toBeGreaterThan(0.01);
  }
});

it('acceptance check 8: a cancelled dialog shows Cancelled and uses no free print', async () => {
  const app = await openApp();
  await openPhotos(app, 'Sunset.jpg');
  await app.tap('Print 1 sheet');
  await app.system.closeWith('Cancel');
  await app.waitForText('Printing cancelled');
  await app.tap('Back');

  await app.getControl(/^1 photo, Cancelled/).waitFor();
  expect(await app.getControl('2 free prints left').isVisible()).toBe(true);
});

it('prints in three taps, passing a plain PDF through byte for byte', async () => {
  const app = await openApp();
  const bytes = await readSampleBytes('Lease agreement.pdf');
  await app.tap('Documents');
  await app.system.pickFiles({ name: 'Lease.pdf', bytes });
  const { pdfBytes } = await openPrintDialog(app, 4);
  expect(Buffer.compare(pdfBytes, bytes)).toBe(0);
});

it('reprints a job after a restart', async () => {
  const app = await openApp();
  await printOnePhoto(app);
  await app.restart();
  await app.tap(/^1 photo, Completed/);
  const { pdfBytes } = await openPrintDialog(app, 1);
  expect(measureInkCoverage(await renderPdfPage(pdfBytes))).toBeGreaterThan(0.5);
});

it('magnifies a sheet on a double tap', async () => {
  const app = await openApp();
  await openPhotos(app, 'Sunset.jpg');
  await app.tap('Sheet 1 of 1');
  await app.waitForText('Pinch or double-tap to zoom');
  const image = app.page.locator('#root img').last();
  await waitUntil(async () => (await image.boundingBox()) !== null);
  const { width } = (await image.boundingBox())!;

  await app.page.mouse.dblclick(195, 420, { delay: 30 });
  await waitUntil(async () => (await image.boundingBox())!.width > 2.4 * width);
  expect((await image.boundingBox())!.width).toBeLessThan(2.6 * width);
});
