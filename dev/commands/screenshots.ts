import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { AppDriver } from '../../e2e/support/AppDriver';
import { launchChromium } from '../../e2e/support/chromium';
import { servePreview } from '../../e2e/support/previewServer';
import { captureScenario, selectSteps, type CaptureOptions } from '../screenshots/captureScenario';
import type { Scenario } from '../screenshots/Scenario';
import { VIEWPORTS, type Viewport } from '../shared/viewports';

const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [--only SUBSTRING] [--size WxH] [--theme light|dark] [--scale N] [--font-scale N]';
const SCENARIO_DIRECTORY = join(__dirname, '../screenshots/scenarios');
const THEMES = ['light', 'dark'] as const;

function parseViewport(size: string): Viewport {
  const match = /^(\d+)x(\d+)$/.exec(size);
  if (!match) throw new Error(`--size is "${size}"; expected WxH, such as 390x844.`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

function parseOptions(): CaptureOptions & { deviceScaleFactor: number; fontScale: number } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      size: { type: 'string', multiple: true },
      theme: { type: 'string' },
      scale: { type: 'string', default: '1' },
      'font-scale': { type: 'string', default: '1' },
    },
  });
  const themes = THEMES.filter(theme => theme === (values.theme ?? theme));
  const deviceScaleFactor = Number(values.scale);
  const fontScale = Number(values['font-scale']);
  if (positionals.length !== 1 || themes.length === 0 || !(deviceScaleFactor > 0 && fontScale > 0))
    throw new Error(USAGE);
  return {
    outputDirectory: positionals[0],
    nameFilter: values.only,
    viewports: values.size?.map(parseViewport) ?? Object.values(VIEWPORTS),
    themes,
    deviceScaleFactor,
    fontScale,
  };
}

async function loadScenarios(nameFilter: string): Promise<Scenario[]> {
  const modules = await Promise.all(
    readdirSync(SCENARIO_DIRECTORY).map(
      fileName =>
        import(pathToFileURL(join(SCENARIO_DIRECTORY, fileName)).href) as Promise<{
          scenarios: Scenario[];
        }>,
    ),
  );
  const scenarios = modules
    .flatMap(module => module.scenarios)
    .filter(scenario => selectSteps(scenario, nameFilter).length > 0);
  if (scenarios.length === 0) throw new Error(`No state name contains "${nameFilter}".`);
  return scenarios;
}

function reportFailure(error: unknown): void {
  console.error(error);
  process.exitCode = 1;
}

async function captureScreenshots(): Promise<void> {
  const { deviceScaleFactor, fontScale, ...options } = parseOptions();
  const scenarios = await loadScenarios(options.nameFilter);
  const previewUrl = await servePreview();
  const browser = await launchChromium();
  try {
    for (const scenario of scenarios) {
      const app = await AppDriver.open(browser, previewUrl, { deviceScaleFactor, fontScale });
      await captureScenario(app, scenario, options).catch(reportFailure);
      await app.close().catch(reportFailure);
    }
  } finally {
    await browser.close();
  }
}

captureScreenshots().catch(reportFailure);
