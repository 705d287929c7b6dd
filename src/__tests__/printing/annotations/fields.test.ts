import {
  AcroButtonFlags,
  AcroChoiceFlags,
  AcroTextFlags,
  PDFHexString,
  PDFString,
} from '@cantoo/pdf-lib';
import {
  expectInkBounds,
  expectPageColor,
  flattenAnnotation,
  flattenPage,
  getInkBounds,
  type Entries,
} from '../../support/annotatedPages';
import { BLACK, BLUE, measureCoverage, RED, WHITE, YELLOW } from '../../support/images';

const encodeText = PDFHexString.fromText;

function flattenField(entries: Entries, form?: Entries) {
  return flattenAnnotation(
    { Subtype: 'Widget', DA: PDFString.of('/Helv 10 Tf 0 g'), ...entries },
    form,
  );
}

function flattenTextField(value: string, entries: Entries = {}) {
  return flattenField({ FT: 'Tx', V: encodeText(value), ...entries });
}

describe('a text field without an appearance', () => {
  it('prints its value as text, accents included', async () => {
    expect((await flattenTextField('Zoë (£5 – €6)')).text).toBe('Zoë (£5 – €6)');
  });

  it('decodes a UTF-8 value', async () => {
    expect((await flattenField({ FT: 'Tx', V: PDFHexString.of('EFBBBF5A6FC3AB') })).text).toBe(
      'Zoë',
    );
  });

  it("inherits its parent's value and the form's style", async () => {
    const widget = { Subtype: 'Widget', Parent: { FT: 'Tx', V: encodeText('HHH') } };
    const page = await flattenAnnotation(widget, { DA: PDFString.of('/Helv 20 Tf 0 g'), Q: 2 });
    expect(page.text).toBe('HHH');
    expectInkBounds(page, { bottom: 92, right: 147, top: 106.5 });
  });

  it.each([
    { alignment: 0, expected: { left: 53 } },
    { alignment: 1, expected: { left: 93.5, right: 106.5 } },
    { alignment: 2, expected: { right: 147 } },
  ])('honours alignment $alignment', async ({ alignment, expected }) => {
    expectInkBounds(await flattenTextField('HH', { Q: alignment }), expected);
  });

  it('shrinks an auto-sized value to fit', async () => {
    const page = await flattenTextField('H'.repeat(22), { DA: PDFString.of('/Helv 0 Tf') });
    expectInkBounds(page, { left: 52.5, right: 147 });
  });

  it('wraps a multiline value at spaces and line ends', async () => {
    const page = await flattenTextField('Flat 2, The Old Bakery, Mill Lane\rLeeds', {
      Ff: AcroTextFlags.Multiline,
    });
    expect(page.text.split('\r\n')).toEqual(['Flat 2, The Old', 'Bakery, Mill Lane', 'Leeds']);
  });

  it('breaks a word that is wider than a multiline field', async () => {
    const page = await flattenTextField('H'.repeat(20), { Ff: AcroTextFlags.Multiline });
    expect(page.text.split('\r\n')).toEqual(['H'.repeat(13), 'H'.repeat(7)]);
  });

  it('centres each character of a comb in its cell', async () => {
    const page = await flattenTextField('III', { Ff: AcroTextFlags.Comb, MaxLen: 5 });
    expectInkBounds(page, { left: 59.5, right: 100.5 });
  });

  it('never prints a password', async () => {
    expect((await flattenTextField('secret', { Ff: AcroTextFlags.Password })).text).toBe('******');
  });

  it('turns its text by /MK /R', async () => {
    const page = await flattenTextField('HHHH', { MK: { R: 90 } });
    expectInkBounds(page, { left: 97, bottom: 83, right: 104, top: 110 });
  });

  it('draws its background and border', async () => {
    const page = await flattenTextField('', { MK: { BG: [1, 1, 0], BC: [0, 0, 1] }, BS: { W: 6 } });
    expectPageColor(page, 100, 100, YELLOW);
    expectPageColor(page, 53, 100, BLUE);
  });

  it("uses the form's own font", async () => {
    const wideFont = {
      Type: 'Font',
      Subtype: 'Type1',
      BaseFont: 'Wide',
      Encoding: 'WinAnsiEncoding',
      FirstChar: 73,
      LastChar: 73,
      Widths: [3000],
    };
    const entries = { FT: 'Tx', V: encodeText('III'), DA: PDFString.of('/Wide 10 Tf') };
    expectInkBounds(
      await flattenField(entries, { DR: { Font: { Wide: wideFont } } }),
      { right: 114 },
      3,
    );
  });
});

describe('text that no standard font can encode', () => {
  it.each([
    ['Polish', 'Łódź', 'Łóźd'],
    ['Cyrillic', 'Иван', 'Пётр'],
    ['Arabic', 'محمد', 'سلام'],
    ['Chinese', '王明', '李华'],
  ])('is drawn with the system fonts: %s', async (_script, value, otherValue) => {
    const page = await flattenTextField(value);
    expectInkBounds(page, { left: 52.5 });
    expect(page.text).toBe('');
    // Placeholder glyphs would make two values of one length look the same.
    expect(page.image.pixels).not.toEqual((await flattenTextField(otherValue)).image.pixels);
  });

  it('keeps its size, baseline and colour', async () => {
    const page = await flattenTextField('НПН', { DA: PDFString.of('/Helv 30 Tf 1 0 0 rg') });
    expectInkBounds(page, { bottom: 88, top: 109.5 });
    expect(measureCoverage(page.image, ([red]) => red < 150)).toBe(0);
  });
});

describe('a button without an appearance', () => {
  it.each([
    ['4', '✔'],
    ['8', '✘'],
  ])('draws the check mark with caption %s', async (caption, expected) => {
    const page = await flattenField({ FT: 'Btn', AS: 'Yes', MK: { CA: PDFString.of(caption) } });
    expect(page.text).toBe(expected);
  });

  it('leaves an unticked box empty', async () => {
    expect(getInkBounds(await flattenField({ FT: 'Btn', AS: 'Off' }))).toBeUndefined();
  });

  it('marks only the selected radio button of a group', async () => {
    const button = {
      Subtype: 'Widget',
      Parent: { FT: 'Btn', Ff: AcroButtonFlags.Radio, V: 'B', DA: PDFString.of('1 0 0 rg') },
    };
    const page = await flattenPage({
      annotations: [
        { ...button, AS: 'Off', Rect: [20, 20, 60, 60] },
        { ...button, AS: 'B', Rect: [80, 20, 120, 60] },
      ],
    });
    expectPageColor(page, 40, 40, WHITE);
    expectPageColor(page, 100, 40, RED);
  });

  it("prints a push button's caption", async () => {
    const page = await flattenField({
      FT: 'Btn',
      Ff: AcroButtonFlags.PushButton,
      MK: { CA: encodeText('Send') },
    });
    expect(page.text).toBe('Send');
  });
});

describe('a choice field without an appearance', () => {
  const CHOICES = {
    FT: 'Ch',
    Opt: [
      ['fr', 'France'],
      ['de', 'Germany'],
      ['es', 'Spain'],
    ].map(option => option.map(encodeText)),
    V: encodeText('de'),
  };

  it("prints the label of a combo box's value", async () => {
    expect((await flattenField({ ...CHOICES, Ff: AcroChoiceFlags.Combo })).text).toBe('Germany');
  });

  it('prints a list from its top index, with the selected row inverted', async () => {
    const page = await flattenField({ ...CHOICES, TI: 1 });
    expect(page.text).toBe('Germany\r\nSpain');
    expectPageColor(page, 140, 112, BLACK);
    expectPageColor(page, 140, 101, WHITE);
  });
});
