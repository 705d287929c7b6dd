import { grayscale, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import type { Rect } from '@/core/geometry';
import { createDetachedTask } from '@/core/task';
import { buildPrintFile } from '@/printing/buildPrintFile';
import type { PrintOptions } from '@/printing/printOptions';
import { renderPageImage } from '@/printing/renderPageImage';
import { loadLayout } from '@/printing/writeLayoutFile';
import {
  createSignedForm,
  FORM_MARKS,
  FORM_SIZE,
  MARK_RECTS,
} from '../../../dev/corpus/createSignedForm';
import { createNodeServices } from '../../../dev/node/createNodeServices';
import type { RgbaImage } from '../../../dev/shared/PdfiumRenderer';
import { readStoredFile } from '../support/files';
import { decodeImage } from '../support/images';
import { importAssets } from '../support/imports';
import { createOptions } from '../support/printPages';

/** Returns true if the source page is dark at a point, in its own coordinates. */
type IsDarkAt = (x: number, y: number) => boolean;

const PRINT_MODES = [
  { perSheet: 1, color: 'color' },
  { perSheet: 1, color: 'mono' },
  { perSheet: 2, color: 'color' },
  { perSheet: 2, color: 'mono' },
] as const;

const SAMPLING_DPI = 400;
const PREVIEW_LONG_EDGE_PX = 800;
const SAMPLE_STEP_PT = 0.05;
const MAX_DARK_VALUE = 170;

/** `pageRect` is where the source page lies in `image`, in pixels. */
function createSampler({ widthPx, pixels }: RgbaImage, pageRect: Rect): IsDarkAt {
  return (x, y) => {
    const column = Math.floor(pageRect.x + (x / FORM_SIZE.width) * pageRect.width);
    const row = Math.floor(pageRect.y + (1 - y / FORM_SIZE.height) * pageRect.height);
    return pixels[4 * (row * widthPx + column)] <= MAX_DARK_VALUE;
  };
}

/** Both images come from the rasteriser that, like Android's, draws no annotation. */
async function printPdf(
  pdfBytes: Uint8Array,
  mode: Partial<PrintOptions>,
  outputDpi = 200,
): Promise<{ preview: IsDarkAt; output: IsDarkAt }> {
  const services = await createNodeServices();
  const assets = await importAssets(services, [pdfBytes]);
  const content = { title: 'Form', assets, options: createOptions(mode), pageChoices: [] };
  const [side] = (await loadLayout(services, content, createDetachedTask())).sides;
  const [{ page, rect }] = side.placements;

  const thumbnail = await renderPageImage(services, page, {
    longEdgePx: PREVIEW_LONG_EDGE_PX,
    color: content.options.color,
  });
  const preview = await decodeImage(await readStoredFile(services, thumbnail.path));

  const { path } = await buildPrintFile(services, content, createDetachedTask());
  const destination = 'cache/output.jpg';
  await services.pdfRasterizer.rasterizePage({
    source: path,
    destination,
    pageIndex: 0,
    longEdgePx: Math.round((FORM_SIZE.height / 72) * outputDpi),
    quality: 100,
  });
  const output = await decodeImage(await readStoredFile(services, destination));
  const scale = output.widthPx / side.size.width;
  return {
    preview: createSampler(preview, {
      x: 0,
      y: 0,
      width: preview.widthPx,
      height: preview.heightPx,
    }),
    output: createSampler(output, {
      x: rect.x * scale,
      y: rect.y * scale,
      width: rect.width * scale,
      height: rect.height * scale,
    }),
  };
}

/** Counts the separate dark runs that a horizontal line crosses, as a barcode reader does. */
function countDarkRuns(isDarkAt: IsDarkAt, left: number, right: number, y: number): number {
  let runCount = 0;
  for (let x = left; x < right; x += SAMPLE_STEP_PT) {
    if (!isDarkAt(x, y) && isDarkAt(x + SAMPLE_STEP_PT, y)) runCount += 1;
  }
  return runCount;
}

function listVisibleMarks(isDarkAt: IsDarkAt): string[] {
  return FORM_MARKS.filter(mark => {
    const [left, bottom, right, top] = MARK_RECTS[mark];
    return countDarkRuns(isDarkAt, left, right, (bottom + top) / 2) > 0;
  });
}

describe('a form with a filled field, a ticked box and an ink signature, 2 per sheet', () => {
  it.each(['color', 'mono'] as const)(
    'shows all three in the preview and the output in %s',
    async color => {
      const { preview, output } = await printPdf(await createSignedForm(), { perSheet: 2, color });
      expect(listVisibleMarks(preview)).toEqual(FORM_MARKS);
      expect(listVisibleMarks(output)).toEqual(FORM_MARKS);
    },
  );

  it('shows only the marks that the form has', async () => {
    const { output } = await printPdf(await createSignedForm(['tick']), { perSheet: 2 });
    expect(listVisibleMarks(output)).toEqual(['tick']);
  });
});

describe('fine detail', () => {
  const STROKE_COUNT = 40;
  /** A module of 0.25 mm. */
  const MODULE_WIDTH_PT = 0.72;
  const ROWS_Y = { barcode: 700, thinLines: 600, smallText: 500 };

  async function createDetailPdf(): Promise<Uint8Array> {
    const document = await PDFDocument.create();
    const page = document.addPage([FORM_SIZE.width, FORM_SIZE.height]);
    for (let index = 0; index < STROKE_COUNT; index += 1) {
      const barX = 100 + 2 * index * MODULE_WIDTH_PT;
      page.drawRectangle({
        x: barX,
        y: ROWS_Y.barcode - 10,
        width: MODULE_WIDTH_PT,
        height: 20,
        color: grayscale(0),
      });
      const lineX = 100 + 3.1 * index;
      page.drawLine({
        start: { x: lineX, y: ROWS_Y.thinLines - 10 },
        end: { x: lineX, y: ROWS_Y.thinLines + 10 },
        thickness: 0.25,
      });
    }
    // Below its crossbar, each H is two stems.
    const font = await document.embedFont(StandardFonts.Helvetica);
    page.drawText('H'.repeat(STROKE_COUNT / 2), {
      x: 100,
      y: ROWS_Y.smallText - 0.7,
      size: 5,
      font,
    });
    return document.save();
  }

  it.each(PRINT_MODES)(
    'keeps every bar, 0.25 pt line and stem of 5 pt text at $perSheet per sheet in $color',
    async mode => {
      const { output } = await printPdf(await createDetailPdf(), mode, SAMPLING_DPI);
      const strokeCounts = Object.values(ROWS_Y).map(y => countDarkRuns(output, 90, 300, y));
      expect(strokeCounts).toEqual([STROKE_COUNT, STROKE_COUNT, STROKE_COUNT]);
    },
  );
});
