import type { TextFormat, TextRun } from './notePage';
import type { Typesetter } from './typesetter';

/** One line of a cell: the text of a paragraph between two tabs. */
export interface CellLine extends TextRun {
  /** `tab` continues the current line of the page; `wrap` continues the previous line's text. */
  startsAfter: 'break' | 'tab' | 'wrap';
}

interface MeasuredLine {
  text: string;
  /** Includes the indent. */
  widthPt: number;
}

/** Fits a word of eight letters, as the tab stops of a text editor do. */
const TAB_WIDTH_EM = 5;

/** The most UTF-16 code units in one Skia call, which blocks the JavaScript thread. */
const WINDOW_LENGTH = 2_000;

/** No printable ASCII glyph of a system font is wider. */
const MAX_ASCII_WIDTH_EM = 1.1;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Yields the lines of one paragraph. Skia has no tab stops, so each cell is laid out by itself. */
export function* breakParagraph(
  typesetter: Typesetter,
  text: string,
  format: TextFormat,
  widthPt: number,
): Generator<CellLine> {
  // Spares a list of short items one Skia call for each line.
  const maxTextWidthPt = text.length * format.fontSizePt * MAX_ASCII_WIDTH_EM;
  if (maxTextWidthPt <= widthPt && PRINTABLE_ASCII.test(text)) {
    yield { text, format, indentPt: 0, startsAfter: 'break' };
    return;
  }

  const tabWidthPt = format.fontSizePt * TAB_WIDTH_EM;
  let tabStopIndex = 0;
  for (const cell of text.split('\t')) {
    if ((tabStopIndex + 1) * tabWidthPt > widthPt) tabStopIndex = 0;
    let indentPt = tabStopIndex * tabWidthPt;
    let startsAfter: CellLine['startsAfter'] = indentPt > 0 ? 'tab' : 'break';
    for (const line of measureLines(typesetter, { text: cell, format, indentPt })) {
      yield { text: line.text, format, indentPt, startsAfter };
      indentPt = 0;
      startsAfter = 'wrap';
      // Half an em keeps a cell from touching the next one.
      tabStopIndex = Math.ceil((line.widthPt + format.fontSizePt / 2) / tabWidthPt);
    }
  }
}

function* measureLines(typesetter: Typesetter, run: TextRun): Generator<MeasuredLine> {
  let { text, indentPt } = run;
  while (text.length > WINDOW_LENGTH) {
    const lines = measureWindow(typesetter, { ...run, indentPt, text: cutWindow(text) });
    // The window cuts its last line short, so the next window starts with that line.
    if (lines.length > 1) lines.pop();
    yield* lines;
    text = text.slice(lines.reduce((length, line) => length + line.text.length, 0));
    indentPt = 0;
  }
  yield* measureWindow(typesetter, { ...run, indentPt, text });
}

function cutWindow(text: string): string {
  return text.slice(0, WINDOW_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

function measureWindow(typesetter: Typesetter, run: TextRun): MeasuredLine[] {
  const { text, indentPt } = run;
  const metrics = text === '' ? [] : typesetter(run, paragraph => paragraph.getLineMetrics());
  if (metrics.length === 0) return [{ text, widthPt: indentPt }];

  // The indices are UTF-16 code units, and the indent's placeholder takes one.
  const offset = indentPt > 0 ? 1 : 0;
  const starts = metrics.map((line, index) => (index === 0 ? 0 : line.startIndex - offset));
  return metrics.map((line, index) => ({
    text: text.slice(starts[index], starts[index + 1]),
    widthPt: line.width,
  }));
}
