import type { Browser, Locator, Page } from 'playwright-core';
import { VIEWPORTS, type Viewport } from '../../dev/shared/viewports';
import { Device } from './Device';
import { SystemSheets } from './SystemSheets';

export interface AppOptions {
  viewport?: Viewport;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  fontScale?: number;
  locale?: string;
}

const ACTION_TIMEOUT_MS = 30_000;
const LAUNCH_TIMEOUT_MS = 120_000;
const CONTROL_ROLES = ['tab', 'radio', 'switch', 'checkbox', 'link', 'menuitem'] as const;
const LAUNCH_POLL_INTERVAL_MS = 100;
const DRAG_STEP_COUNT = 10;

/** Drives the app in the preview as a user does. Each instance starts with no data. */
export class AppDriver {
  readonly device: Device;
  readonly system: SystemSheets;
  /** Uncaught exceptions and console errors. */
  readonly pageErrors: string[] = [];

  private constructor(readonly page: Page) {
    this.device = new Device(page);
    this.system = new SystemSheets(page);
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.setDefaultNavigationTimeout(LAUNCH_TIMEOUT_MS);
    page.on('pageerror', error => this.pageErrors.push(error.stack ?? error.message));
    page.on('console', message => {
      // An image can be requested just after the app deletes its file; a phone ignores that too.
      if (message.type() === 'error' && !message.location().url.startsWith('blob:')) {
        this.pageErrors.push(message.text());
      }
    });
  }

  static async open(
    browser: Browser,
    previewUrl: string,
    { fontScale, ...options }: AppOptions = {},
  ): Promise<AppDriver> {
    const page = await browser.newPage({ viewport: VIEWPORTS.phone, locale: 'en-GB', ...options });
    const app = new AppDriver(page);
    await page.goto(new URL(`app.html?fontScale=${fontScale ?? ''}`, previewUrl).href);
    await app.waitForLaunch();
    return app;
  }

  /** Ends the app without warning and launches it again, with its stored data. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** A string matches the whole accessible name. Of several matches, the last is the topmost. */
  getControl(name: string | RegExp): Locator {
    const root = this.page.locator('#root');
    const options = { name, exact: true };
    return CONTROL_ROLES.reduce(
      (locator, role) => locator.or(root.getByRole(role, options)),
      root.getByRole('button', options),
    ).last();
  }

  /** A string matches the whole text of an element. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getField(label: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.getControl(name).click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.getText(text).waitFor();
  }

  async drag(target: Locator, offset: { x: number; y: number }): Promise<void> {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, {
      steps: DRAG_STEP_COUNT,
    });
    await this.page.mouse.up();
  }

  /** Closes the page, and throws if it reported an error. */
  async close(): Promise<void> {
    await this.page.close();
    this.assertNoPageErrors();
  }

  private assertNoPageErrors(): void {
    if (this.pageErrors.length > 0) {
      throw new Error(`The page reported errors:\n${[...new Set(this.pageErrors)].join('\n')}`);
    }
  }

  private async waitForLaunch(): Promise<void> {
    const firstControl = this.page.locator('#root [role]').first();
    const deadlineMs = Date.now() + LAUNCH_TIMEOUT_MS;
    while ((await firstControl.count()) === 0) {
      this.assertNoPageErrors();
      if (Date.now() > deadlineMs)
        throw new Error(`The app did not launch in ${LAUNCH_TIMEOUT_MS} ms.`);
      await this.page.waitForTimeout(LAUNCH_POLL_INTERVAL_MS);
    }
  }
}
