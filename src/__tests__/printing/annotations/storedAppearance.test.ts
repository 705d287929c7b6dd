import { AnnotationFlags, PDFString, type PDFContext } from '@cantoo/pdf-lib';
import {
  createAppearance,
  expectInkBounds,
  expectPageColor,
  flattenPage,
  getInkBounds,
  type Entries,
  type FlattenedPage,
} from '../../support/annotatedPages';
import { BLACK, BLUE, RED, WHITE, YELLOW } from '../../support/images';

const RED_FILL = '1 0 0 rg 0 0 10 10 re f';
const BLUE_FILL = '0 0 1 rg 0 0 10 10 re f';
const RECT_BOUNDS = { left: 50, bottom: 80, right: 150, top: 120 };

function flattenStamp(
  operators: string,
  streamEntries: Entries = {},
  entries: Entries = {},
  page: Entries = {},
): Promise<FlattenedPage> {
  return flattenPage(context => ({
    annotations: [
      {
        Subtype: 'Stamp',
        AP: { N: createAppearance(context, operators, streamEntries) },
        ...entries,
      },
    ],
    page,
  }));
}

function createStates(context: PDFContext): Entries {
  return {
    N: { Yes: createAppearance(context, RED_FILL), Off: createAppearance(context, BLUE_FILL) },
  };
}

describe('placement', () => {
  it('stretches a bounding box with any origin to the rectangle', async () => {
    const page = await flattenStamp('300 400 10 10 re f', { BBox: [300, 400, 310, 410] });
    expectInkBounds(page, RECT_BOUNDS);
  });

  it('applies the matrix before it fits the box', async () => {
    const page = await flattenStamp('0 0 5 10 re f', { Matrix: [0, 1, -1, 0, 0, 0] });
    expectInkBounds(page, { ...RECT_BOUNDS, top: 100 });
  });

  it('accepts a rectangle given by its other corners', async () => {
    expectInkBounds(await flattenStamp(RED_FILL, {}, { Rect: [150, 120, 50, 80] }), RECT_BOUNDS);
  });

  it('turns an annotation with its page', async () => {
    const page = await flattenStamp(RED_FILL, {}, {}, { Rotate: 90 });
    expectInkBounds(page, { left: 80, bottom: 50, right: 120, top: 150 });
  });

  it('keeps a NoRotate annotation upright at its top left corner', async () => {
    const entries = {
      F: AnnotationFlags.Print | AnnotationFlags.NoRotate,
      Rect: [50, 80, 110, 120],
    };
    const page = await flattenStamp(RED_FILL, {}, entries, { Rotate: 90 });
    expectInkBounds(page, { left: 120, bottom: 110, right: 180, top: 150 });
  });

  it('draws nothing for an empty bounding box', async () => {
    expect(getInkBounds(await flattenStamp(RED_FILL, { BBox: [0, 0, 0, 0] }))).toBeUndefined();
  });
});

describe('states', () => {
  it.each([
    { entries: { AS: 'Yes' }, expected: RED },
    { entries: { AS: 'Off' }, expected: BLUE },
    { entries: { V: 'Yes' }, expected: RED },
    { entries: {}, expected: BLUE },
    { entries: { AS: 'Other' }, expected: WHITE },
  ])('selects the state of a button with $entries', async ({ entries, expected }) => {
    const page = await flattenPage(context => ({
      annotations: [{ Subtype: 'Widget', FT: 'Btn', AP: createStates(context), ...entries }],
    }));
    expectPageColor(page, 100, 100, expected);
  });
});

describe('incomplete streams', () => {
  it('draws a stream that has neither Subtype nor BBox', async () => {
    const page = await flattenStamp('0 0 100 40 re f', { Subtype: undefined, BBox: undefined });
    expectInkBounds(page, RECT_BOUNDS);
  });

  it("takes missing resources from the form's defaults", async () => {
    const page = await flattenPage(context => ({
      annotations: [
        {
          Subtype: 'Widget',
          FT: 'Tx',
          AP: { N: createAppearance(context, '/Half gs 0 0 10 10 re f') },
        },
      ],
      form: { DR: { ExtGState: { Half: { ca: 0.5 } } } },
    }));
    expectPageColor(page, 100, 100, [128, 128, 128]);
  });

  it('supplies a font that the stream selects and nothing declares', async () => {
    const page = await flattenPage(context => ({
      annotations: [
        {
          Subtype: 'Widget',
          FT: 'Btn',
          AP: { N: createAppearance(context, 'BT /ZaDb 10 Tf 1 1 Td (n) Tj ET') },
        },
      ],
    }));
    expect(page.text).toBe('■');
  });
});

describe('a ZapfDingbats font with a Latin encoding', () => {
  it('is replaced, so that its code still means a tick', async () => {
    const font = {
      Type: 'Font',
      Subtype: 'Type1',
      BaseFont: 'ZapfDingbats',
      Encoding: 'WinAnsiEncoding',
    };
    const page = await flattenPage(context => {
      const appearance = createAppearance(context, 'BT /F1 10 Tf 1 1 Td (4) Tj ET', {
        Resources: { Font: { F1: font } },
      });
      return { annotations: [{ Subtype: 'Widget', FT: 'Btn', AP: { N: appearance } }] };
    });
    expect(page.text).toBe('✔');
  });
});

describe('blending', () => {
  const flattenOverBlackBar = (operators: string, streamEntries: Entries, entries: Entries) =>
    flattenPage(context => ({
      annotations: [
        {
          Subtype: 'Highlight',
          AP: {
            N: createAppearance(context, `${operators} 1 1 0 rg 0 0 10 10 re f`, streamEntries),
          },
          ...entries,
        },
      ],
      page: { Contents: context.register(context.stream('90 0 20 200 re f')) },
    }));

  it("keeps the text under a highlight that sets the annotation's blend mode", async () => {
    const page = await flattenOverBlackBar('', {}, { BM: 'Multiply' });
    expectPageColor(page, 100, 100, BLACK);
    expectPageColor(page, 60, 100, YELLOW);
  });

  it('keeps the text under a highlight that multiplies inside an isolated group', async () => {
    const streamEntries = {
      Group: { S: 'Transparency', I: true },
      Resources: { ExtGState: { Blend: { BM: 'Multiply' } } },
    };
    expectPageColor(await flattenOverBlackBar('/Blend gs', streamEntries, {}), 100, 100, BLACK);
  });
});

describe('NeedAppearances', () => {
  const flattenField = (entries: Entries, needsAppearances: boolean) =>
    flattenPage(context => ({
      annotations: [
        { Subtype: 'Widget', AP: { N: createAppearance(context, RED_FILL) }, ...entries },
      ],
      form: { NeedAppearances: needsAppearances },
    }));
  const TEXT_FIELD = { FT: 'Tx', V: PDFString.of('New') };

  it("replaces a text field's stale appearance", async () => {
    expect((await flattenField(TEXT_FIELD, true)).text).toBe('New');
  });

  it("keeps a text field's appearance when it is false", async () => {
    expectPageColor(await flattenField(TEXT_FIELD, false), 100, 100, RED);
  });

  it("draws the frame that a button's stored mark lacks", async () => {
    const page = await flattenPage(context => ({
      annotations: [
        {
          Subtype: 'Widget',
          FT: 'Btn',
          MK: { BG: [0, 0, 1] },
          AP: { N: createAppearance(context, '4 4 2 2 re f') },
        },
      ],
      form: { NeedAppearances: true },
    }));
    expectPageColor(page, 60, 100, BLUE);
    expectPageColor(page, 100, 100, BLACK);
  });

  it("never replaces a signature's appearance", async () => {
    expectPageColor(await flattenField({ FT: 'Sig' }, true), 100, 100, RED);
  });
});
