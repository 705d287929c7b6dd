import { measureInkCoverage } from '../src/__tests__/support/images';
import { renderPdfPage } from '../src/__tests__/support/pdfs';
import { openApp } from './support/openApp';
import { openPrintDialog } from './support/printSteps';

it('acceptance check 10: a shared JPEG opens in Print Preview', async () => {
  const app = await openApp();
  await app.device.shareFiles('Sunset.jpg');
  await app.waitForText('Sunset.jpg');
  const { pdfBytes } = await openPrintDialog(app, 1);
  expect(measureInkCoverage(await renderPdfPage(pdfBytes))).toBeGreaterThan(0.5);
});
