import type { AppDriver } from '../../../e2e/support/AppDriver';
import { openDocuments, openPhotos, printAndAnswer } from '../../../e2e/support/printSteps';
import { capturePage, openScanner } from '../../../e2e/support/scanning';
import type { Scenario } from '../Scenario';

async function printOnDay(app: AppDriver, clockOffsetDays: number): Promise<void> {
  await app.device.updateSettings({ clockOffsetDays });
  await printAndAnswer(app, 'Print');
  await app.waitForText(/^Sent/);
  await app.restart();
}

async function deleteOnlyScan(app: AppDriver): Promise<void> {
  await app.tap(/^Your scans/);
  await app.tap(/^More for/);
  await app.tap('Delete');
  await app.tap('Delete scan');
  await app.waitForText(/^No scans/);
  await app.tap('Back');
}

const severalDays: Scenario = {
  'history-empty': app => app.tap(/History/),
  'home-several-days': async app => {
    await app.tap('Print something');
    await openPhotos(app, 'Night.jpg');
    await printOnDay(app, -9);
    await openDocuments(app, 'Itinerary.pdf');
    await app.tap('More copies');
    await app.tap('Black & white');
    await printOnDay(app, -1);
    await openScanner(app);
    await capturePage(app);
    await app.tap('Done');
    await printOnDay(app, -1);
    await deleteOnlyScan(app);
    await openPhotos(app, 'Sunset.jpg', 'Valley.jpg', 'Coast.jpg');
    await app.tap('2');
    await printOnDay(app, 0);
  },
  'history-several-days': app => app.tap('See all'),
  'history-deleted-scan': app => app.tap(/Scan deleted/),
  'history-no-match': async app => {
    await app.tap('OK');
    await app.tap('Failed');
  },
};

export const scenarios: Scenario[] = [severalDays];
