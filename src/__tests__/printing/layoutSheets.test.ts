import { convertMmToPt, type Size } from '@/core/geometry';
import { NOTE_MARGIN_PT } from '@/notes/notePage';
import { layoutSheets } from '@/printing/layoutSheets';
import type { PrintPage } from '@/printing/pages';
import type { PrintOptions } from '@/printing/printOptions';
import { getNotePageSize } from '@/printing/sheetCells';
import type { PagePlacement, SheetSide } from '@/printing/sheetLayout';
import { createOptions, createPages, SAMPLE_ASSETS } from '../support/printPages';

const A4 = { width: 595.28, height: 841.89 };
const A4_LANDSCAPE = { width: A4.height, height: A4.width };
const LETTER = { width: 612, height: 792 };
const LABEL = { width: 288, height: 432 };
const LANDSCAPE_PHOTO = { width: 960, height: 720 };
const PORTRAIT_PHOTO = { width: 720, height: 960 };

function layoutFirstSide(pages: PrintPage[], options: Partial<PrintOptions> = {}): SheetSide {
  return layoutSheets(pages, createOptions(options)).sides[0];
}

function placeFirstPage(pages: PrintPage[], options: Partial<PrintOptions> = {}): PagePlacement {
  return layoutFirstSide(pages, options).placements[0];
}

function matchSize({ width, height }: Size): object {
  return { width: expect.closeTo(width, 1), height: expect.closeTo(height, 1) };
}

describe('sheet count', () => {
  test('3 photos at 2 per sheet take 2 sheets', () => {
    const pages = createPages('image', LANDSCAPE_PHOTO, { count: 3 });
    expect(layoutSheets(pages, createOptions({ perSheet: 2 })).sheetCount).toBe(2);
  });

  test('each copy starts on a new sheet', () => {
    const pages = createPages('pdf', A4, { count: 3 });
    expect(layoutSheets(pages, createOptions({ perSheet: 2, copies: 2 })).sheetCount).toBe(4);
  });

  test('a two-sided copy with an odd number of sides ends with a blank side', () => {
    const pages = createPages('pdf', A4, { count: 3 });
    const layout = layoutSheets(pages, createOptions({ duplex: true, copies: 2 }));
    expect(layout.sides.map(side => side.placements.length)).toEqual([1, 1, 1, 0]);
    expect(layout.sheetCount).toBe(4);
  });

  test('no pages give no sheets', () => {
    expect(layoutSheets([], createOptions({ duplex: true }))).toMatchObject({
      sides: [],
      sheetCount: 0,
    });
  });
});

describe('orientation', () => {
  test('Auto puts a landscape photo on a landscape sheet', () => {
    expect(layoutFirstSide(createPages('image', LANDSCAPE_PHOTO)).size).toEqual(
      matchSize(A4_LANDSCAPE),
    );
  });

  test('Auto turns the sides that differ from the first', () => {
    const pages = [...createPages('image', PORTRAIT_PHOTO), ...createPages('pdf', A4_LANDSCAPE)];
    const layout = layoutSheets(pages, createOptions());
    expect(layout.orientation).toBe('portrait');
    expect(layout.sides.map(side => side.isTurned)).toEqual([false, true]);
  });

  test('Auto does not turn a square page', () => {
    const square = createPages('image', { width: 500, height: 500 });
    const pages = [...createPages('image', LANDSCAPE_PHOTO), ...square];
    expect(layoutSheets(pages, createOptions()).sides[1].isTurned).toBe(false);
  });

  test("Auto follows the user's rotation of a page", () => {
    const pages = createPages('pdf', A4, { rotation: 90 });
    expect(placeFirstPage(pages).rect).toMatchObject(matchSize(A4_LANDSCAPE));
  });

  test('Portrait shrinks a landscape page and does not rotate it', () => {
    const { rect } = placeFirstPage(createPages('pdf', A4_LANDSCAPE), { orientation: 'portrait' });
    expect(rect).toMatchObject(matchSize({ width: A4.width, height: A4.width ** 2 / A4.height }));
  });
});

describe('pages per sheet', () => {
  const pages = createPages('pdf', A4, { count: 4 });
  const getCellOrigins = (options: Partial<PrintOptions>): number[][] =>
    layoutFirstSide(pages, options).placements.map(({ clip }) => [clip.x, clip.y].map(Math.round));

  test('2 pages are side by side in landscape', () => {
    expect(getCellOrigins({ perSheet: 2, orientation: 'landscape' })).toEqual([
      [0, 0],
      [421, 0],
    ]);
  });

  test('2 pages are stacked in portrait', () => {
    expect(getCellOrigins({ perSheet: 2, orientation: 'portrait' })).toEqual([
      [0, 0],
      [0, 421],
    ]);
  });

  test('4 pages are in reading order', () => {
    expect(getCellOrigins({ perSheet: 4 })).toEqual([
      [0, 0],
      [298, 0],
      [0, 421],
      [298, 421],
    ]);
  });
});

describe('scale', () => {
  test('Fit keeps an image 6 mm from the paper edge', () => {
    const { rect } = placeFirstPage(createPages('image', LANDSCAPE_PHOTO));
    expect(rect.y).toBeCloseTo(convertMmToPt(6));
  });

  test.each(['fit', 'fill', 'actual'] as const)(
    'a PDF page that matches the paper prints whole at 100%% with %s',
    scale => {
      const roundedA4 = { width: 596, height: 843 };
      expect(placeFirstPage(createPages('pdf', roundedA4), { scale })).toMatchObject({
        rect: roundedA4,
        isCropped: false,
      });
    },
  );

  test('Fit scales a Letter page to the width of A4', () => {
    expect(placeFirstPage(createPages('pdf', LETTER)).rect.width).toBeCloseTo(A4.width, 1);
  });

  test('Fill covers the paper and reports the crop', () => {
    const options = { scale: 'fill', paper: '4x6' } as const;
    expect(placeFirstPage(createPages('image', LANDSCAPE_PHOTO), options)).toMatchObject({
      rect: { x: 0, y: expect.closeTo(-18), ...matchSize({ width: 432, height: 324 }) },
      clip: { x: 0, y: 0, width: 432, height: 288 },
      isCropped: true,
    });
  });

  test('Actual size keeps a 4 x 6 in label at 4 x 6 in on A4', () => {
    expect(placeFirstPage(createPages('pdf', LABEL), { scale: 'actual' })).toMatchObject({
      rect: LABEL,
      isCropped: false,
    });
  });

  test('Actual size reports the crop of a page that is larger than the paper', () => {
    const options = { scale: 'actual', paper: 'A5' } as const;
    expect(placeFirstPage(createPages('pdf', A4), options).isCropped).toBe(true);
  });

  test('both sides of an ID card share one portrait sheet at 85.6 x 54 mm', () => {
    const card = { width: convertMmToPt(85.6), height: convertMmToPt(54) };
    const pages = createPages('image', card, { count: 2 });
    const layout = layoutSheets(pages, createOptions({ perSheet: 2, scale: 'actual' }));
    expect(layout).toMatchObject({ sheetCount: 1, orientation: 'portrait' });
    expect(layout.sides[0].placements).toMatchObject([{ rect: card }, { rect: card }]);
  });
});

describe('notes', () => {
  const placeNote = (overrides: Partial<PrintOptions>): PagePlacement => {
    const size = getNotePageSize(SAMPLE_ASSETS.note, createOptions(overrides));
    return placeFirstPage(createPages('note', size), overrides);
  };

  test('a note page has the size of the paper in the chosen orientation', () => {
    const { page } = placeNote({ paper: 'Letter', orientation: 'landscape' });
    expect(page.size).toEqual({ width: LETTER.height, height: LETTER.width });
  });

  test.each([1, 2, 4] as const)('text is 18 mm from the paper edge at %i per sheet', perSheet => {
    const { rect, page } = placeNote({ perSheet });
    const innerMarginPt = (NOTE_MARGIN_PT * rect.width) / page.size.width;
    expect(rect.x + innerMarginPt).toBeCloseTo(convertMmToPt(18));
    expect(rect.y + innerMarginPt).toBeCloseTo(convertMmToPt(18));
  });

  test('Actual size does not crop a note at 2 per sheet', () => {
    expect(placeNote({ perSheet: 2, scale: 'actual' }).isCropped).toBe(false);
  });
});
