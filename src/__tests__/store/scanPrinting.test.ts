import {
  BLUE,
  GREEN,
  measureCoverage,
  measureInkCoverage,
  RED,
  YELLOW,
  expectQuadrantColors,
} from '../support/images';
import { renderPdfPage } from '../support/pdfs';
import { launchApp } from '../support/printJobs';
import { addPage, editPages, printScan } from '../support/scans';

it('prints pages rotated by 270° and 90° whole on their sheets', async () => {
  const app = await launchApp();
  await addPage(app, { widthPx: 400, heightPx: 300 });
  await addPage(app, { widthPx: 400, heightPx: 300 });
  await editPages(app, [{ rotation: 270 }, { rotation: 90 }]);

  const pdfBytes = await printScan(app, { paper: 'A4' });

  const sheets = [await renderPdfPage(pdfBytes, 0), await renderPdfPage(pdfBytes, 1)];
  expectQuadrantColors(sheets[0], [GREEN, YELLOW, RED, BLUE]);
  expectQuadrantColors(sheets[1], [BLUE, RED, YELLOW, GREEN]);
  // A whole 3:4 page inside the 6 mm margins measures 198 x 264 mm.
  const expectedCoverage = (198 * 264) / (210 * 297);
  for (const sheet of sheets) expect(measureInkCoverage(sheet)).toBeCloseTo(expectedCoverage, 2);
});

it('prints a red page with Grayscale as R = G = B in colour mode', async () => {
  const app = await launchApp();
  await addPage(app, { color: RED });
  await editPages(app, [{ filter: 'grayscale' }]);

  const sheet = await renderPdfPage(await printScan(app, { color: 'color' }));

  expect(measureInkCoverage(sheet)).toBeGreaterThan(0.5);
  expect(measureCoverage(sheet, ([red, green, blue]) => red === green && green === blue)).toBe(1);
});
