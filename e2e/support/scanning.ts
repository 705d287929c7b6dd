import type { Locator } from 'playwright-core';
import type { AppDriver } from './AppDriver';

export async function openScanner(app: AppDriver): Promise<void> {
  await app.tap(/^Scan\b/);
  await app.getControl('Torch').waitFor();
}

/** Takes a photo and waits until Scan Edit has placed its quad. */
export async function capturePage(app: AppDriver): Promise<void> {
  await app.tap('Take photo');
  await getCropHandle(app, 'Top left corner').waitFor();
  await app.getText('Finding the edges…').waitFor({ state: 'hidden' });
}

/** Turns Batch on and takes the first `pageCount` pages of a scan. */
export async function captureBatch(app: AppDriver, pageCount: number): Promise<void> {
  await app.tap('Batch');
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await app.tap('Take photo');
    await app.waitForText(`Page ${pageNumber + 1}`);
  }
}

export function getCropHandle(app: AppDriver, name: string): Locator {
  return app.page.getByRole('slider', { name });
}

export async function waitForEditedPage(app: AppDriver): Promise<void> {
  await app.page.locator('[aria-label="The edited page"]:not([aria-busy=true])').waitFor();
}
