import { grayscale, translate, type PDFOperator } from '@cantoo/pdf-lib';
import type { Annotation } from '../annotation';
import { getColor } from '../dictionaryValues';
import { paintPath, traceBox, traceEllipse, tracePolyline } from '../paths';

// A pinned sheet of paper, in points from the icon's bottom left corner.
const ICON_BOX = { x: 0, y: 0, width: 24, height: 24 };
const SHEET_BOX = { x: 3.5, y: 4, width: 15, height: 15 };
const PIN_BOX = { x: 11, y: 19, width: 5, height: 5 };
const RULES = [8.5, 11.5, 14.5].map(y => [6, 16].map(x => ({ x, y })));

const ICON_COLOR = grayscale(0.66);

/** Viewers print the icon of a note or an attachment, and not its text. */
export function drawNoteIcon({ dictionary, rect }: Annotation): PDFOperator[] {
  return [
    translate(rect.x, rect.y + rect.height - ICON_BOX.height),
    ...paintPath(traceBox(ICON_BOX), { fillColor: getColor(dictionary, 'C') }),
    ...paintPath(traceBox(SHEET_BOX), { strokeColor: ICON_COLOR, lineWidth: 2 }),
    ...paintPath(RULES.flatMap(tracePolyline), { strokeColor: ICON_COLOR, lineWidth: 1.5 }),
    ...paintPath(traceEllipse(PIN_BOX), { fillColor: ICON_COLOR }),
  ];
}
