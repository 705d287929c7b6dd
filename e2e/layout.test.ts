import { VIEWPORTS } from '../dev/shared/viewports';
import type { AppDriver } from './support/AppDriver';
import { openApp } from './support/openApp';
import { openDocuments } from './support/printSteps';
import { capturePage, openScanner, waitForEditedPage } from './support/scanning';
import { waitUntil } from './support/waitUntil';

async function waitForOneRowOfPages(app: AppDriver): Promise<void> {
  const readTop = async (name: string) => (await app.getControl(name).boundingBox())?.y;
  await waitUntil(async () => (await readTop('Page 1')) === (await readTop('Page 4')));
}

it('reaches the filters from cropping on a small phone', async () => {
  const app = await openApp({ viewport: VIEWPORTS.smallPhone });
  await openScanner(app);
  await capturePage(app);
  await app.tap('Filters');
  await app.tap('Grayscale');
  await waitForEditedPage(app);
  expect(await app.getControl('Grayscale').isChecked()).toBe(true);
});

it('keeps a typed page range when the phone is rotated', async () => {
  const app = await openApp();
  await openDocuments(app, 'Lease agreement.pdf');
  await app.tap('All 4 pages');
  await app.getField('Page range').fill('2-3');
  await app.page.setViewportSize(VIEWPORTS.landscapePhone);
  await waitForOneRowOfPages(app);
  expect(await app.getField('Page range').inputValue()).toBe('2-3');
});
