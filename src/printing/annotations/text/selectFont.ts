import {
  PDFHexString,
  beginText,
  endText,
  moveText,
  setFillingColor,
  setFontAndSize,
  showText,
  type PDFDict,
  type PDFObject,
} from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { findOwner, getDictionary, getName, getNumber, getNumbers } from '../dictionaryValues';
import type { PageOverlay } from '../pageOverlay';
import { getStandardFont, type Glyph } from './standardFonts';
import type { TextFont } from './textFont';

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
  const { reference, glyphs } = getStandardFont(overlay.page.doc, baseName);
  const characters = Array.from(new Set(text.replace(/\n/g, ' ')));
  if (!characters.every(character => glyphs.has(character))) return overlay.systemFont;

  const formGlyphs = formFont && readFormGlyphs(formFont, glyphs, characters);
  if (formFont && formGlyphs) return createPdfFont(overlay, formFont, formGlyphs);
  return createPdfFont(overlay, reference, glyphs);
}

/** Returns undefined unless `font` is WinAnsi-encoded and certain to have all of `characters`. */
function readFormGlyphs(
  font: PDFDict,
  standardGlyphs: Map<string, Glyph>,
  characters: string[],
): Map<string, Glyph> | undefined {
  // A subset can list the width of a glyph that it lacks.
  const isSubset = /^[A-Z]{6}\+/.test(getName(font, 'BaseFont') ?? '');
  if (isSubset || getName(font, 'Encoding') !== 'WinAnsiEncoding') return undefined;

  const widths = getNumbers(font, 'Widths');
  const firstCode = getNumber(font, 'FirstChar') ?? 0;
  const glyphs = new Map<string, Glyph>();
  for (const character of characters) {
    const code = standardGlyphs.get(character)?.code ?? 0;
    const width = widths[code - firstCode];
    if (!width) return undefined;
    glyphs.set(character, { code, width: width / GLYPH_UNITS_PER_EM });
  }
  return glyphs;
}

function createPdfFont(
  overlay: PageOverlay,
  font: PDFObject,
  glyphs: Map<string, Glyph>,
): TextFont {
  const listGlyphs = (text: string): Glyph[] =>
    Array.from(text).flatMap(character => glyphs.get(character) ?? []);
  return {
    measureText: text => listGlyphs(text).reduce((sum, { width }) => sum + width, 0),
    drawLine: ({ text, origin, fontSize, color }) => [
      beginText(),
      setFillingColor(color),
      setFontAndSize(overlay.addResource('Font', font), fontSize),
      moveText(origin.x, origin.y),
      showText(PDFHexString.fromBytes(Uint8Array.from(listGlyphs(text), ({ code }) => code))),
      endText(),
    ],
  };
}
