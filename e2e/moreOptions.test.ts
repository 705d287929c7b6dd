import { PDFDocument, rgb } from '@cantoo/pdf-lib';
import { measureInkCoverage } from '../src/__tests__/support/images';
import { inspectPdfPages, renderPdfPage } from '../src/__tests__/support/pdfs';
import type { AppDriver } from './support/AppDriver';
import { openApp } from './support/openApp';
import { openPhotos, openPrintDialog } from './support/printSteps';

const A4_AREA_PT2 = 595.28 * 841.89;

async function openPdf(document: PDFDocument): Promise<AppDriver> {
  const app = await openApp();
  await app.tap('Documents');
  await app.system.pickFiles({ name: 'Report.pdf', bytes: await document.save() });
  return app;
}

/** Opens A4 pages that read P1, P2 and so on. */
async function openNumberedPages(pageCount: number): Promise<AppDriver> {
  const document = await PDFDocument.create();
  for (let number = 1; number <= pageCount; number++) {
    document.addPage([595.28, 841.89]).drawText(`P${number}`, { x: 100, y: 700 });
  }
  return openPdf(document);
}

async function chooseMoreOption(app: AppDriver, label: string): Promise<void> {
  await app.tap(/^More options/);
  await app.tap(label);
}

/** Returns the page labels on each side, such as "P1 P2". */
async function readSides(pdfBytes: Uint8Array): Promise<string[]> {
  return (await inspectPdfPages(pdfBytes)).map(({ text }) => text.match(/P\d/g)?.join(' ') ?? '');
}

it('prints a typed page range', async () => {
  const app = await openNumberedPages(8);
  await app.tap('All 8 pages');
  await app.getField('Page range').fill('3 – 5; 8');
  await app.tap('Apply');
  await app.tap('Done');
  expect(await readSides((await openPrintDialog(app, 4)).pdfBytes)).toEqual([
    'P3',
    'P4',
    'P5',
    'P8',
  ]);
});

it('excludes and reorders pages in the grid', async () => {
  const app = await openNumberedPages(3);
  await app.tap('All 3 pages');
  await app.tap('Page 3');
  await app.tap('Move page 2 earlier');
  await app.tap('Done');
  expect(await readSides((await openPrintDialog(app, 2)).pdfBytes)).toEqual(['P2', 'P1']);
});

it('rotates a page', async () => {
  const app = await openNumberedPages(1);
  await app.tap('1 page');
  await app.tap('Rotate page 1');
  await app.tap('Done');
  const { pdfBytes } = await openPrintDialog(app, 1);
  expect(await inspectPdfPages(pdfBytes)).toMatchObject([{ widthPt: 842, heightPt: 595 }]);
});

it('adds a photo to an open job', async () => {
  const app = await openNumberedPages(1);
  await app.tap('1 page');
  await app.tap('Add');
  await openPhotos(app, 'Night.jpg');
  await app.getControl('Page 2').waitFor();
  await app.tap('Done');

  const { pdfBytes } = await openPrintDialog(app, 2);
  expect(await readSides(pdfBytes)).toEqual(['P1', '']);
  expect(measureInkCoverage(await renderPdfPage(pdfBytes, 1))).toBeGreaterThan(0.5);
});

it.each([
  ['A5', 'A5', 420, 595],
  ['Legal', 'Legal', 612, 1008],
  ['4 × 6 in', '4x6', 288, 432],
  ['5 × 7 in', '5x7', 360, 504],
])('prints on %s paper', async (label, paperName, widthPt, heightPt) => {
  const app = await openNumberedPages(1);
  await chooseMoreOption(app, label);
  const { pdfBytes, request } = await openPrintDialog(app, 1);
  expect(await inspectPdfPages(pdfBytes)).toMatchObject([{ widthPt, heightPt }]);
  expect(request.paper.name).toBe(paperName);
});

it('fills the sheet edge to edge, and says that edges are cut off', async () => {
  const app = await openApp();
  await openPhotos(app, 'Night.jpg');
  await chooseMoreOption(app, 'Fill');
  await app.waitForText('Faded edges will be cut off');
  const { pdfBytes } = await openPrintDialog(app, 1);
  expect(measureInkCoverage(await renderPdfPage(pdfBytes))).toBeGreaterThan(0.98);
});

it('prints a 4 × 6 in label on A4 at its actual size', async () => {
  const document = await PDFDocument.create();
  document.addPage([288, 432]).drawRectangle({ width: 288, height: 432, color: rgb(0, 0, 0) });
  const app = await openPdf(document);
  await chooseMoreOption(app, 'Actual size');
  const { pdfBytes } = await openPrintDialog(app, 1);
  const coverage = measureInkCoverage(await renderPdfPage(pdfBytes, 0, 4));
  expect(coverage).toBeCloseTo((288 * 432) / A4_AREA_PT2, 2);
});

it('prints 4 pages on a sheet', async () => {
  const app = await openNumberedPages(5);
  await app.tap('4');
  expect(await readSides((await openPrintDialog(app, 2)).pdfBytes)).toEqual(['P1 P2 P3 P4', 'P5']);
});

it('starts each two-sided copy on a new sheet', async () => {
  const app = await openNumberedPages(3);
  await app.tap('More copies');
  await chooseMoreOption(app, 'Two-sided');
  const { pdfBytes, request } = await openPrintDialog(app, 4);
  expect(await readSides(pdfBytes)).toEqual(['P1', 'P2', 'P3', '', 'P1', 'P2', 'P3', '']);
  expect(request.isDuplex).toBe(true);
});

it('keeps the pages and options on a reprint', async () => {
  const app = await openNumberedPages(3);
  await app.tap('All 3 pages');
  await app.tap('Page 1');
  await app.tap('Done');
  await chooseMoreOption(app, 'A5');
  await app.tap('Print 2 sheets');
  await app.system.closeWith('Print');
  await app.waitForText('Recent');
  await app.restart();
  await app.tap(/^Report.pdf, Completed/);

  const { pdfBytes, request } = await openPrintDialog(app, 2);
  expect(await readSides(pdfBytes)).toEqual(['P2', 'P3']);
  expect(request.paper.name).toBe('A5');
});

it('shares one copy as a PDF without using a free print', async () => {
  const app = await openNumberedPages(2);
  await app.tap('More copies');
  await app.tap('Share as PDF');
  const { name, bytes } = await app.system.readPdf();
  await app.system.closeWith('Close');
  await app.tap('Back');

  expect([name, ...(await readSides(bytes))]).toEqual(['Report.pdf', 'P1', 'P2']);
  expect(await app.getControl('2 free prints left').isVisible()).toBe(true);
});
