import { convertMmToPt } from '@/core/geometry';
import { decodeImage, findInkBounds, isGrayscale } from '../src/__tests__/support/images';
import { inspectPdfPages, renderPdfPage } from '../src/__tests__/support/pdfs';
import type { AppDriver } from './support/AppDriver';
import { openApp } from './support/openApp';
import { captureBatch, capturePage, getCropHandle, openScanner } from './support/scanning';

/** Decodes the image file that a control shows. */
async function readThumbnail(app: AppDriver, controlName: string | RegExp) {
  const bytes = await app
    .getControl(controlName)
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => {
      const response = await fetch(image.src);
      return new Uint8Array(await response.arrayBuffer());
    });
  return decodeImage(bytes);
}

it('acceptance check 3: two pages, with Grayscale on the first, are one saved scan', async () => {
  const app = await openApp();
  await app.device.updateSettings({ cameraScene: 'Itinerary on desk.jpg' });
  await openScanner(app);
  await capturePage(app);
  await app.drag(getCropHandle(app, 'Top left corner'), { x: 20, y: 20 });
  await app.tap('Add page');
  await capturePage(app);

  await app.tap('Previous page');
  await app.tap('Grayscale');
  await app.tap('Save');

  await app.waitForText('2 pages · Today');
  expect(await app.page.getByRole('button', { name: /^More for Scan/ }).count()).toBe(1);
  await app.tap(/, 2 pages · Today$/);
  expect(isGrayscale(await readThumbnail(app, 'Edit page 1'))).toBe(true);
  expect(isGrayscale(await readThumbnail(app, 'Edit page 2'))).toBe(false);
});

it('acceptance check 11: a denied camera shows the explanation and Open Settings', async () => {
  const app = await openApp();
  await app.device.updateSettings({ cameraPermission: 'ask' });

  await app.tap(/^Scan\b/);
  await app.system.closeWith('Don’t allow');

  await app.waitForText('Camera access is off');
  expect(await app.getText(/^Platen needs the camera to scan pages/).isVisible()).toBe(true);
  expect(await app.getControl('Open Settings').isVisible()).toBe(true);
});

it('starts the camera after access is granted in Settings', async () => {
  const app = await openApp();
  await app.device.updateSettings({ cameraPermission: 'denied' });
  await app.tap(/^Scan\b/);

  await app.tap('Open Settings');
  await app.system.grantInSettings('Camera');

  await app.getControl('Torch').waitFor();
  expect(await app.getControl('Take photo').isEnabled()).toBe(true);
});

it('crops to the quad that the user drags', async () => {
  const app = await openApp();
  await openScanner(app);
  await capturePage(app);
  await app.tap('Reset');
  const photo = (await app.page.getByTestId('crop-photo').boundingBox())!;

  await app.drag(getCropHandle(app, 'Bottom edge'), { x: 0, y: -photo.height / 2 });
  await app.tap('Save');

  const { widthPx, heightPx } = await readThumbnail(app, /, 1 page · Today$/);
  expect(heightPx / widthPx).toBeCloseTo(photo.height / 2 / photo.width, 2);
});

it('shows the magnifier only during a drag', async () => {
  const app = await openApp();
  await openScanner(app);
  await capturePage(app);
  const findMagnifier = (opacity: number) =>
    app.page.locator(`[data-testid=magnifier][style*="opacity: ${opacity}"]`);

  await getCropHandle(app, 'Top left corner').hover();
  await app.page.mouse.down();
  await findMagnifier(1).waitFor();
  await app.page.mouse.up();

  await findMagnifier(0).waitFor();
});

it('lists every page of a scan that was interrupted', async () => {
  const app = await openApp();
  await openScanner(app);
  await captureBatch(app, 3);

  await app.restart();

  await app.tap(/^Your scans/);
  await app.waitForText('3 pages · Today');
});

it('prints both sides of an ID card on one sheet at 85.6 x 54 mm', async () => {
  const app = await openApp();
  await app.device.updateSettings({ cameraScene: 'ID card front.jpg' });
  await openScanner(app);
  await app.tap('ID card');
  await capturePage(app);
  await app.device.updateSettings({ cameraScene: 'ID card back.jpg' });
  await app.tap('Scan back');
  await capturePage(app);

  await app.tap('Done');
  await app.tap('Print 1 sheet');

  const { pdfBytes } = await app.system.readPrintJob();
  const pixelsPerPt = 4;
  const pixelsPerMm = convertMmToPt(1) * pixelsPerPt;
  const sheet = await renderPdfPage(pdfBytes, 0, pixelsPerPt);
  expect(await inspectPdfPages(pdfBytes)).toHaveLength(1);
  for (const side of [findInkBounds(sheet, 0, 0.5), findInkBounds(sheet, 0.5, 1)]) {
    expect(side.width / pixelsPerMm).toBeCloseTo(85.6, 0);
    expect(side.height / pixelsPerMm).toBeCloseTo(54, 0);
  }
});

describe('Share as PDF', () => {
  async function shareTwoPages(app: AppDriver) {
    await openScanner(app);
    await captureBatch(app, 2);
    await app.tap('Done');
    await app.tap('Crop all');
    await app.getControl('Print 2 sheets').waitFor();
    await app.tap('Back');
    await app.tap('More');
    await app.tap('Rename');
    await app.getField('Name').fill('Lease 2026/27');
    await app.tap('Save');
    await app.waitForText('Lease 2026/27');
    await app.tap('Share as PDF');
    return app.system.readPdf();
  }

  it('shares each page once, at 400 kB or less, under a safe name', async () => {
    const { name, bytes } = await shareTwoPages(await openApp());

    expect(name).toBe('Lease 2026 27.pdf');
    expect(await inspectPdfPages(bytes)).toMatchObject([
      { widthPt: 595, heightPt: 842 },
      { widthPt: 595, heightPt: 842 },
    ]);
    expect(bytes.length).toBeLessThan(2 * 400_000);
  });

  it('uses no free print', async () => {
    const app = await openApp();
    await shareTwoPages(app);

    await app.restart();

    await app.waitForText('2 free prints left');
  });
});
