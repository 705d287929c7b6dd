import { readFile } from 'node:fs/promises';
import { inspectPdfPages } from '../src/__tests__/support/pdfs';
import type { AppDriver } from './support/AppDriver';
import { openApp } from './support/openApp';

async function openItinerary(app: AppDriver): Promise<void> {
  await app.tap(/^Documents/);
  await app.system.pickSamples('Itinerary.pdf');
}

describe('the browser preview', () => {
  it('downloads the built PDF from the print dialog', async () => {
    const app = await openApp();
    await openItinerary(app);
    await app.tap('Print 2 sheets');
    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.system.closeWith('Save'),
    ]);
    expect(await inspectPdfPages(await readFile(await download.path()))).toHaveLength(2);
  });

  it('keeps records and files across a reload', async () => {
    const app = await openApp();
    await openItinerary(app);
    await app.tap('Print 2 sheets');
    await app.system.closeWith('Print');
    await app.waitForText(/^completed$/i);
    await app.restart();
    await app.tap(/^Itinerary/);
    await app.tap('Print 2 sheets');
    const { pdfBytes } = await app.system.readPrintJob();
    expect(await inspectPdfPages(pdfBytes)).toHaveLength(2);
  });

  it('applies a dev control to the app in the frame', async () => {
    const { page } = await openApp();
    await page.goto(new URL('/', page.url()).href);
    const frame = page.frameLocator('iframe');
    await frame.getByText('2 free prints left').waitFor();
    await page.getByLabel('Subscription expiry').fill('2099-01-01');
    await page.getByRole('button', { name: 'Restart' }).click();
    expect(await frame.getByText('Premium', { exact: true }).innerText()).toBe('Premium');
  });
});
