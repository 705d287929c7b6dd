import { TextAlignment, type Color, type PDFOperator } from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { findOwner, getNumber, type Box } from '../dictionaryValues';
import { readDefaultAppearance } from './defaultAppearance';
import { selectFont } from './selectFont';
import type { TextFont } from './textFont';
import { cacheTextWidths, wrapText } from './wrapText';

// The sizes and offsets are poppler's, so that a form looks as it does when a desktop prints it.

export interface StyledText {
  /** Lines end in LF. Has no other control character. */
  text: string;
  font: TextFont;
  /** Undefined if the text is sized to fit. */
  fontSize: number | undefined;
  color: Color;
  alignment: TextAlignment;
}

const MIN_AUTO_FONT_SIZE = 2;
const MAX_MULTILINE_FONT_SIZE = 20;

/** From the middle of a line down to its baseline, and from there to its bottom, in ems. */
const BASELINE_OFFSET_EM = 0.4;
const DESCENT_EM = 0.33;

/** Styles `source` with the annotation's /DA and /Q, unless `overrides` replaces them. */
export function styleText(
  annotation: Annotation,
  source: string,
  overrides: {
    fontName?: string;
    fontSize?: number;
    color?: Color;
    alignment?: TextAlignment;
  } = {},
): StyledText {
  const { fontName, ...style } = {
    ...readDefaultAppearance(annotation),
    alignment: getNumber(findOwner(annotation.dictionary, 'Q') ?? annotation.form, 'Q') ?? 0,
    ...overrides,
  };
  const text = source
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/(?!\n)\p{Cc}|\ufeff/gu, '');
  return { ...style, text, font: selectFont(annotation, fontName, text) };
}

/** Draws one line, centred vertically in `box`. */
export function drawSingleLine(styledText: StyledText, box: Box): PDFOperator[] {
  const text = styledText.text.replace(/\n/g, ' ');
  const fittingSize = Math.min(box.height, box.width / (styledText.font.measureText(text) || 1));
  const fontSize = styledText.fontSize ?? roundAutoFontSize(fittingSize);
  const baseline = box.y + box.height / 2 - BASELINE_OFFSET_EM * fontSize;
  return drawAlignedLine({ ...styledText, text, fontSize }, box, baseline);
}

/** Draws wrapped lines from the top of `box`. */
export function drawMultiline(styledText: StyledText, box: Box): PDFOperator[] {
  const measureText = cacheTextWidths(styledText.font);
  const wrapAtSize = (size: number): string[] =>
    wrapText(styledText.text, box.width / size, measureText);
  let fontSize = styledText.fontSize ?? MAX_MULTILINE_FONT_SIZE;
  const isTooTall = (): boolean =>
    (wrapAtSize(fontSize).length + DESCENT_EM) * fontSize > box.height;
  while (!styledText.fontSize && fontSize > MIN_AUTO_FONT_SIZE && isTooTall()) fontSize -= 1;

  const visibleLineCount = Math.max(Math.ceil(box.height / fontSize) + 1, 1);
  return wrapAtSize(fontSize)
    .slice(0, visibleLineCount)
    .flatMap((text, index) => {
      const baseline = box.y + box.height - (index + 1) * fontSize;
      return drawAlignedLine({ ...styledText, text, fontSize }, box, baseline);
    });
}

/** Draws each character in the middle of one of `cellCount` equal cells. */
export function drawComb(styledText: StyledText, box: Box, cellCount: number): PDFOperator[] {
  const characters = Array.from(styledText.text).slice(0, cellCount);
  const width = box.width / cellCount;
  const fontSize = styledText.fontSize ?? roundAutoFontSize(Math.min(box.height, width));
  const firstIndex = Math.floor(getAlignedOffset(styledText, cellCount - characters.length));
  return characters.flatMap((text, index) =>
    drawSingleLine(
      { ...styledText, text, fontSize, alignment: TextAlignment.Center },
      { ...box, x: box.x + (firstIndex + index) * width, width },
    ),
  );
}

export function drawAlignedLine(
  line: StyledText & { fontSize: number },
  box: Box,
  baseline: number,
): PDFOperator[] {
  const { text, font, fontSize, color } = line;
  if (text.trim() === '') return [];
  const x = box.x + getAlignedOffset(line, box.width - font.measureText(text) * fontSize);
  return font.drawLine({ text, origin: { x, y: baseline }, fontSize, color });
}

function roundAutoFontSize(fontSize: number): number {
  return Math.max(Math.floor(fontSize), MIN_AUTO_FONT_SIZE);
}

function getAlignedOffset({ alignment }: StyledText, freeSpace: number): number {
  if (alignment === TextAlignment.Center) return freeSpace / 2;
  return alignment === TextAlignment.Right ? freeSpace : 0;
}
