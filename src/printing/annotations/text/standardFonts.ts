import { StandardFonts, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

export interface Glyph {
  code: number;
  /** In ems. */
  width: number;
}

export interface StandardFont {
  reference: PDFRef;
  /** By character. */
  glyphs: Map<string, Glyph>;
}

/** Regular, bold, italic and bold italic. The patterns include Acrobat's abbreviations. */
const FONT_FAMILIES: [RegExp, StandardFonts[]][] = [
  [/^ZaDb|Dingbats/i, [StandardFonts.ZapfDingbats]],
  [
    /^Co(Bo|Ob|BO)$|Cour|Mono/i,
    [
      StandardFonts.Courier,
      StandardFonts.CourierBold,
      StandardFonts.CourierOblique,
      StandardFonts.CourierBoldOblique,
    ],
  ],
  [
    /^Ti(Ro|Bo|It|BI)$|Times|Georgia|Garamond|Minion|(?<!Sans-?)Serif/i,
    [
      StandardFonts.TimesRoman,
      StandardFonts.TimesRomanBold,
      StandardFonts.TimesRomanItalic,
      StandardFonts.TimesRomanBoldItalic,
    ],
  ],
];
const DEFAULT_FAMILY = [
  StandardFonts.Helvetica,
  StandardFonts.HelveticaBold,
  StandardFonts.HelveticaOblique,
  StandardFonts.HelveticaBoldOblique,
];

const standardFonts = new WeakMap<PDFDocument, Map<StandardFonts, StandardFont>>();

/** Returns the standard font that most resembles `fontName`, embedded once for each document. */
export function getStandardFont(document: PDFDocument, fontName: string): StandardFont {
  const family = FONT_FAMILIES.find(([pattern]) => pattern.test(fontName))?.[1] ?? DEFAULT_FAMILY;
  const isBold = /Bold|^..B[oOI]$/.test(fontName);
  const isItalic = /Italic|Oblique|^..(It|Ob|BO|BI)$/.test(fontName);
  const name = family[Number(isBold) + 2 * Number(isItalic)] ?? family[0];

  const fonts = standardFonts.get(document) ?? new Map<StandardFonts, StandardFont>();
  standardFonts.set(document, fonts);
  const font = fonts.get(name) ?? embedStandardFont(document, name);
  fonts.set(name, font);
  return font;
}

function embedStandardFont(document: PDFDocument, name: StandardFonts): StandardFont {
  const font = document.embedStandardFont(name);
  const glyphs = new Map<string, Glyph>();
  for (const codePoint of font.getCharacterSet()) {
    const character = String.fromCodePoint(codePoint);
    const [code] = font.encodeText(character).asBytes();
    const glyph = { code, width: font.widthOfTextAtSize(character, 1) };
    glyphs.set(character, glyph);
    // A form stores a dingbat as the character with its code: a tick is "4".
    if (name === StandardFonts.ZapfDingbats) glyphs.set(String.fromCharCode(code), glyph);
  }
  return { reference: font.ref, glyphs };
}
