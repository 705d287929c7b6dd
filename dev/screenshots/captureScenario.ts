import { join } from 'node:path';
import type { Page } from 'playwright-core';
import type { AppDriver } from '../../e2e/support/AppDriver';
import { formatViewport, VIEWPORTS, type Viewport } from '../shared/viewports';
import type { Scenario } from './Scenario';

export interface CaptureOptions {
  outputDirectory: string;
  /** Only states whose name contains it are captured. */
  nameFilter: string;
  viewports: Viewport[];
  themes: ('light' | 'dark')[];
}

const IDLE_DURATION_MS = 300;
/** An animation such as a spinner never lets the page become idle. */
const IDLE_TIMEOUT_MS = 3000;

/** Waits until the DOM has not changed for IDLE_DURATION_MS. */
async function waitForIdle(page: Page): Promise<void> {
  await page.evaluate(
    ([idleDurationMs, timeoutMs]) =>
      new Promise(resolve => {
        let idleTimer = setTimeout(resolve, idleDurationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleDurationMs);
        });
        observer.observe(document, { subtree: true, childList: true, attributes: true });
        setTimeout(() => resolve(observer.disconnect()), timeoutMs);
      }),
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  );
}

async function captureState(page: Page, name: string, options: CaptureOptions): Promise<void> {
  for (const viewport of options.viewports) {
    await page.setViewportSize(viewport);
    for (const theme of options.themes) {
      await page.emulateMedia({ colorScheme: theme });
      await waitForIdle(page);
      const fileName = `${name}-${formatViewport(viewport)}-${theme}.png`;
      await page.screenshot({ path: join(options.outputDirectory, fileName) });
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await waitForIdle(page);
  console.log(name);
}

/** Returns the steps up to the last one whose name contains `nameFilter`. */
export function selectSteps(scenario: Scenario, nameFilter: string): [string, Scenario[string]][] {
  const steps = Object.entries(scenario);
  return steps.slice(0, steps.findLastIndex(([name]) => name.includes(nameFilter)) + 1);
}

/** A step that fails leaves a picture of the page, named NAME-failed.png. */
export async function captureScenario(
  app: AppDriver,
  scenario: Scenario,
  options: CaptureOptions,
): Promise<void> {
  for (const [name, reachState] of selectSteps(scenario, options.nameFilter)) {
    try {
      await reachState(app);
    } catch (error) {
      await app.page.screenshot({ path: join(options.outputDirectory, `${name}-failed.png`) });
      throw new Error(`The step ${name} failed.`, { cause: error });
    }
    if (name.includes(options.nameFilter)) await captureState(app.page, name, options);
  }
}
