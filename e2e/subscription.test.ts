import { inspectPdfPages } from '../src/__tests__/support/pdfs';
import type { AppDriver } from './support/AppDriver';
import { openApp } from './support/openApp';
import { openDocuments, openPrintDialog, printOnePhoto } from './support/printSteps';

async function startThirdPrint(): Promise<AppDriver> {
  const app = await openApp();
  await printOnePhoto(app);
  await printOnePhoto(app);
  await openDocuments(app, 'Itinerary.pdf');
  await app.tap('More copies');
  await app.tap('Print 4 sheets');
  await app.waitForText('Print without limits');
  return app;
}

it('acceptance check 7: a third print opens the Paywall and no dialog', async () => {
  const app = await startThirdPrint();
  expect(await app.getText(/You’ve used today’s 2 free prints/).isVisible()).toBe(true);
  expect(await app.system.sheet.count()).toBe(0);
});

it('acceptance check 9: the monthly plan prints a third job and shows the badge', async () => {
  const app = await startThirdPrint();
  await app.tap(/^Monthly/);
  await app.tap('Subscribe');
  const { pdfBytes } = await openPrintDialog(app, 4);
  await app.system.closeWith('Print');

  expect(await inspectPdfPages(pdfBytes)).toHaveLength(4);
  await app.tap('Premium');
  await app.waitForText(/^Monthly · until/);
});
