import { PDFString } from '@cantoo/pdf-lib';
import {
  expectInkBounds,
  expectPageColor,
  flattenAnnotation,
  flattenPage,
  getInkBounds,
} from '../../support/annotatedPages';
import { BLACK, BLUE, RED, WHITE, YELLOW } from '../../support/images';

const RECT_BOUNDS = { left: 50, bottom: 80, right: 150, top: 120 };
const THICK_RED = { C: [1, 0, 0], BS: { W: 6 } };
const ACROBAT_QUAD = [50, 120, 150, 120, 50, 80, 150, 80];
const ISO_QUAD = [50, 80, 150, 80, 150, 120, 50, 120];

describe('ink without an appearance', () => {
  it('draws each stroke separately, in its colour and width', async () => {
    const page = await flattenAnnotation({
      Subtype: 'Ink',
      ...THICK_RED,
      InkList: [
        [60, 90, 60, 110],
        [140, 90, 140, 110],
      ],
    });
    expectInkBounds(page, { left: 57, bottom: 87, right: 143, top: 113 });
    expectPageColor(page, 140, 100, RED);
    expectPageColor(page, 100, 100, WHITE);
  });

  it('draws a stroke of one point as a dot', async () => {
    const page = await flattenAnnotation({ Subtype: 'Ink', ...THICK_RED, InkList: [[100, 100]] });
    expectPageColor(page, 100, 100, RED);
  });

  it('is black if it has no colour, and is not cut off by its rectangle', async () => {
    const page = await flattenAnnotation({
      Subtype: 'Ink',
      BS: { W: 6 },
      InkList: [[10, 10, 190, 10]],
    });
    expectPageColor(page, 100, 10, BLACK);
  });

  it('honours its opacity', async () => {
    const page = await flattenAnnotation({
      Subtype: 'Ink',
      BS: { W: 6 },
      CA: 0.5,
      InkList: [[60, 100, 140, 100]],
    });
    expectPageColor(page, 100, 100, [128, 128, 128]);
  });
});

describe('text markup without an appearance', () => {
  it('highlights without covering the text', async () => {
    const page = await flattenPage(context => ({
      annotations: [{ Subtype: 'Highlight', C: [1, 1, 0], QuadPoints: ACROBAT_QUAD }],
      page: { Contents: context.register(context.stream('90 0 20 200 re f')) },
    }));
    expectPageColor(page, 60, 100, YELLOW);
    expectPageColor(page, 100, 100, BLACK);
  });

  it.each([
    { subtype: 'Underline', bottom: 79.5, top: 80.5 },
    { subtype: 'StrikeOut', bottom: 99.5, top: 100.5 },
    { subtype: 'Squiggly', bottom: 79.5, top: 87 },
  ])('draws $subtype for either corner order, or none', async ({ subtype, bottom, top }) => {
    for (const quadPoints of [ACROBAT_QUAD, ISO_QUAD, undefined]) {
      const page = await flattenAnnotation({ Subtype: subtype, QuadPoints: quadPoints });
      expectInkBounds(page, { left: 50, bottom, right: 150, top }, 2.5);
    }
  });
});

describe('shapes without an appearance', () => {
  it.each([
    { subtype: 'Square', cornerColor: RED },
    { subtype: 'Circle', cornerColor: WHITE },
  ])('fills and outlines a $subtype inside its rectangle', async ({ subtype, cornerColor }) => {
    const page = await flattenAnnotation({ Subtype: subtype, ...THICK_RED, IC: [0, 0, 1] });
    expectInkBounds(page, RECT_BOUNDS);
    expectPageColor(page, 100, 100, BLUE);
    expectPageColor(page, 53, 83, cornerColor);
  });

  it.each([
    { subtype: 'Polygon', expected: RED },
    { subtype: 'PolyLine', expected: WHITE },
  ])('closes a $subtype only if it is a polygon', async ({ subtype, expected }) => {
    const page = await flattenAnnotation({
      Subtype: subtype,
      ...THICK_RED,
      Vertices: [50, 80, 100, 120, 150, 80],
    });
    expectPageColor(page, 75, 100, RED);
    expectPageColor(page, 100, 80, expected);
  });

  it("draws a line's arrowhead at the end that has one", async () => {
    const page = await flattenAnnotation({
      Subtype: 'Line',
      ...THICK_RED,
      IC: [0, 0, 1],
      L: [50, 100, 150, 100],
      LE: ['None', 'ClosedArrow'],
    });
    expectPageColor(page, 122, 107, BLUE);
    expectPageColor(page, 78, 107, WHITE);
  });

  it('offsets a dimension line by its leader lines and prints its caption', async () => {
    const caption = { Cap: true, Contents: PDFString.of('3.5 m') };
    const page = await flattenAnnotation({
      Subtype: 'Line',
      ...THICK_RED,
      L: [50, 80, 150, 80],
      LL: 30,
      ...caption,
    });
    expectPageColor(page, 70, 110, RED);
    expectPageColor(page, 50, 95, RED);
    expect(page.text).toBe('3.5 m');
  });

  it('draws the border that a link declares', async () => {
    const page = await flattenAnnotation({ Subtype: 'Link', Border: [0, 0, 6], C: [0, 0, 1] });
    expectPageColor(page, 53, 100, BLUE);
  });

  it.each([[[0, 0, 0]], [undefined]])(
    'draws no border for a link with /Border %j',
    async border => {
      expect(
        getInkBounds(await flattenAnnotation({ Subtype: 'Link', Border: border })),
      ).toBeUndefined();
    },
  );
});

describe('labels without an appearance', () => {
  it('wraps free text on its background', async () => {
    const page = await flattenAnnotation({
      Subtype: 'FreeText',
      Contents: PDFString.of('Please sign both of the copies'),
      C: [1, 1, 0],
    });
    expect(page.text).toBe('Please sign both of\r\nthe copies');
    expectPageColor(page, 140, 86, YELLOW);
  });

  it('prints free text that has only rich text', async () => {
    const richText =
      '<?xml version="1.0"?><body><p><b>Caf&#xE9;</b> &amp; tea</p><p>&#163;3</p></body>';
    const page = await flattenAnnotation({ Subtype: 'FreeText', RC: PDFString.of(richText) });
    expect(page.text).toBe('Café & tea\r\n£3');
  });

  it.each(['NotApproved', 'SBNotApproved'])('spells out the stamp %s', async name => {
    expect((await flattenAnnotation({ Subtype: 'Stamp', Name: name })).text).toBe('NOT APPROVED');
  });

  it("prints a note's icon and not its text", async () => {
    const page = await flattenAnnotation({
      Subtype: 'Text',
      C: [1, 1, 0],
      Contents: PDFString.of('Private'),
    });
    expectInkBounds(page, { left: 50, bottom: 96, right: 74, top: 120 });
    expect(page.text).toBe('');
  });
});
