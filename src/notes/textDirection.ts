import type { Direction } from './notePage';

/** A letter, or a left-to-right, right-to-left or Arabic letter mark. */
const STRONG_CHARACTER = /[\p{L}\u200e\u200f\u061c]/u;

/** The right-to-left mark and the blocks that Unicode reserves for right-to-left scripts. */
const RTL_CHARACTER =
  /[\u200f\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Applies the first-strong rule of UAX #9, which Skia's Paragraph leaves to its caller. */
export function getTextDirection(paragraph: string): Direction {
  const strongCharacter = STRONG_CHARACTER.exec(paragraph)?.[0] ?? '';
  return RTL_CHARACTER.test(strongCharacter) ? 'rtl' : 'ltr';
}
