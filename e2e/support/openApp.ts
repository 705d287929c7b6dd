import type { Browser } from 'playwright-core';
import { AppDriver, type AppOptions } from './AppDriver';
import { launchChromium } from './chromium';

let browser: Browser;
const openApps: AppDriver[] = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(() => Promise.all(openApps.splice(0).map(app => app.close())));

afterAll(() => browser.close());

/** Opens the app for one test. An uncaught exception or console error in the page fails the test. */
export async function openApp(options?: AppOptions): Promise<AppDriver> {
  const app = await AppDriver.open(browser, process.env.PREVIEW_URL!, options);
  openApps.push(app);
  return app;
}
