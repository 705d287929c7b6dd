import fc from 'fast-check';
import { convertMmToPt, rotateSize, type Rect } from '@/core/geometry';
import { layoutSheets } from '@/printing/layoutSheets';
import type { PrintPage } from '@/printing/pages';
import type { PrintOptions } from '@/printing/printOptions';
import type { SheetLayout } from '@/printing/sheetLayout';
import { PAPER_NAMES } from '@/services/PrintDialog';
import { SAMPLE_ASSETS } from '../support/printPages';

const SEED = 20270107;
const EPSILON_PT = 1e-6;
/** A PDF page that matches the paper can overhang it by half of the 2 pt tolerance. */
const PDF_OVERHANG_PT = 1;

const lengthArbitrary = fc.integer({ min: 3, max: 5000 });
const pageArbitrary: fc.Arbitrary<PrintPage> = fc.record({
  asset: fc.constantFrom(SAMPLE_ASSETS.image, SAMPLE_ASSETS.pdf),
  pageIndex: fc.nat(),
  size: fc.oneof(
    fc.record({ width: lengthArbitrary, height: lengthArbitrary }),
    fc.constantFrom({ width: 595, height: 842 }, { width: 612, height: 792 }),
  ),
  rotation: fc.constantFrom(0, 90, 180, 270),
});
const optionsArbitrary: fc.Arbitrary<PrintOptions> = fc.record({
  orientation: fc.constantFrom('auto', 'portrait', 'landscape'),
  perSheet: fc.constantFrom(1, 2, 4),
  copies: fc.integer({ min: 1, max: 99 }),
  color: fc.constant('color'),
  paper: fc.constantFrom(...PAPER_NAMES),
  scale: fc.constantFrom('fit', 'fill', 'actual'),
  duplex: fc.boolean(),
  textSize: fc.constant('medium'),
});

function checkLayouts(
  overrides: Partial<PrintOptions>,
  check: (layout: SheetLayout, pages: PrintPage[], options: PrintOptions) => void,
): void {
  const property = fc.property(fc.array(pageArbitrary), optionsArbitrary, (pages, generated) => {
    const options = { ...generated, ...overrides };
    check(layoutSheets(pages, options), pages, options);
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
}

/** Returns the smallest distance from `inner` to an edge of `outer`; negative if it overhangs. */
function getClearance(inner: Rect, outer: Rect): number {
  return Math.min(
    inner.x - outer.x,
    inner.y - outer.y,
    outer.x + outer.width - inner.x - inner.width,
    outer.y + outer.height - inner.y - inner.height,
  );
}

function getOverlapArea(first: Rect, second: Rect): number {
  const getOverlap = (start: 'x' | 'y', length: 'width' | 'height'): number =>
    Math.min(first[start] + first[length], second[start] + second[length]) -
    Math.max(first[start], second[start]);
  return Math.max(0, getOverlap('x', 'width')) * Math.max(0, getOverlap('y', 'height'));
}

const listPlacements = (layout: SheetLayout) => layout.sides.flatMap(side => side.placements);

test('sheets = ceil(pages / perSheet) x copies, with two sides to a two-sided sheet', () => {
  checkLayouts({}, (layout, pages, { perSheet, copies, duplex }) => {
    const sideCount = Math.ceil(pages.length / perSheet);
    expect(layout.sheetCount).toBe(Math.ceil(sideCount / (duplex ? 2 : 1)) * copies);
  });
});

test('every page is placed once, in order', () => {
  checkLayouts({}, (layout, pages) => {
    expect(listPlacements(layout).map(({ page }) => page)).toEqual(pages);
  });
});

test('a fitted page stays inside its margins', () => {
  checkLayouts({ scale: 'fit' }, layout => {
    for (const { page, rect, clip } of listPlacements(layout)) {
      const marginPt = page.asset.mime === 'image/jpeg' ? convertMmToPt(6) : -PDF_OVERHANG_PT;
      expect(getClearance(rect, clip)).toBeGreaterThan(marginPt - EPSILON_PT);
    }
  });
});

test('a filled page covers its cell', () => {
  checkLayouts({ scale: 'fill' }, layout => {
    for (const { rect, clip } of listPlacements(layout)) {
      expect(getClearance(clip, rect)).toBeGreaterThan(-PDF_OVERHANG_PT - EPSILON_PT);
    }
  });
});

test('cells lie on the paper and do not overlap', () => {
  checkLayouts({}, layout => {
    for (const { size, placements } of layout.sides) {
      placements.forEach(({ clip }, index) => {
        expect(getClearance(clip, { x: 0, y: 0, ...size })).toBeGreaterThan(-EPSILON_PT);
        for (const other of placements.slice(index + 1)) {
          expect(getOverlapArea(clip, other.clip)).toBeCloseTo(0);
        }
      });
    }
  });
});

test('every page keeps its aspect ratio', () => {
  checkLayouts({}, layout => {
    for (const { page, rect } of listPlacements(layout)) {
      const size = rotateSize(page.size, page.rotation);
      expect(rect.width / rect.height).toBeCloseTo(size.width / size.height, 6);
    }
  });
});

test('every side has the size of the paper once it is turned', () => {
  checkLayouts({}, layout => {
    for (const { size, isTurned } of layout.sides) {
      expect(rotateSize(size, isTurned ? 90 : 0)).toEqual(layout.paperSize);
    }
  });
});
