import {
  beginText,
  endText,
  moveText,
  setFillingColor,
  setFontAndSize,
  showText,
  type PDFDict,
  type PDFFont,
  type PDFObject,
} from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { findOwner, getDictionary, getName, getNumber, getNumbers } from '../dictionaryValues';
import type { PageOverlay } from '../pageOverlay';
import { getStandardFont } from './standardFonts';
import type { TextFont } from './textFont';

interface SimpleFont {
  resource: PDFObject;
  /** A standard font with the same encoding as `resource`. */
  encoder: PDFFont;
  getWidth: (character: string) => number;
}

const GLYPH_UNITS_PER_EM = 1000;

export function findFormFont(
  { dictionary, form }: Annotation,
  fontName: string,
): PDFDict | undefined {
  const [fieldFont, formFont] = [findOwner(dictionary, 'DR'), form].map(owner =>
    getDictionary(getDictionary(getDictionary(owner, 'DR'), 'Font'), fontName),
  );
  return fieldFont ?? formFont;
}

/**
 * Returns a font that has every character of `text`: the form's own, or else a standard font, or
 * else the system's. pdf-lib would write a question mark for each character that its font lacks.
 */
export function selectFont(
  annotation: Annotation,
  fontName: string | undefined,
  text: string,
): TextFont {
  const { overlay } = annotation;
  const formFont = fontName === undefined ? undefined : findFormFont(annotation, fontName);
  const baseName = getName(formFont, 'BaseFont') ?? fontName ?? '';
  const { font, codePoints } = getStandardFont(overlay.page.doc, baseName);
  const characters = Array.from(new Set(text.replace(/\n/g, '')));
  if (!characters.every(character => codePoints.has(character.codePointAt(0) ?? 0))) {
    return overlay.systemFont;
  }

  const getGlyphWidth = readGlyphWidths(formFont);
  const getFormWidth = (character: string): number =>
    getGlyphWidth(font.encodeText(character).asBytes()[0]);
  if (formFont && characters.every(character => getFormWidth(character) > 0)) {
    return createPdfFont(overlay, { resource: formFont, encoder: font, getWidth: getFormWidth });
  }
  const getWidth = (character: string): number => font.widthOfTextAtSize(character, 1);
  return createPdfFont(overlay, { resource: font.ref, encoder: font, getWidth });
}

/** Every width is 0 unless `font` is WinAnsi-encoded and complete: a subset can lack any glyph. */
function readGlyphWidths(font: PDFDict | undefined): (code: number) => number {
  const isSubset = /^[A-Z]{6}\+/.test(getName(font, 'BaseFont') ?? '');
  const isUsable = !isSubset && getName(font, 'Encoding') === 'WinAnsiEncoding';
  const widths = isUsable ? getNumbers(font, 'Widths') : [];
  const firstCode = getNumber(font, 'FirstChar') ?? 0;
  return code => (widths[code - firstCode] ?? 0) / GLYPH_UNITS_PER_EM;
}

function createPdfFont(
  overlay: PageOverlay,
  { resource, encoder, getWidth }: SimpleFont,
): TextFont {
  return {
    // pdf-lib measures a whole string with kerning, which the Tj operator does not apply.
    measureText: text => Array.from(text).reduce((sum, character) => sum + getWidth(character), 0),
    drawLine: ({ text, origin, fontSize, color }) => [
      beginText(),
      setFillingColor(color),
      setFontAndSize(overlay.addResource('Font', resource), fontSize),
      moveText(origin.x, origin.y),
      showText(encoder.encodeText(text)),
      endText(),
    ],
  };
}
