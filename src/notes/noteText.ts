import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Both limits count Unicode code points. */
export const MAX_BODY_CHARACTER_COUNT = 100_000;
export const MAX_TITLE_CHARACTER_COUNT = 80;

export interface LimitedText {
  text: string;
  isTruncated: boolean;
}

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const isLowSurrogate = (codeUnit: number): boolean => codeUnit >= 0xdc00 && codeUnit <= 0xdfff;

/** Counts code points. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

export function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Cuts between grapheme clusters, so that an accented letter or a joined emoji stays whole. */
export function truncateText(text: string, maxCharacterCount: number): LimitedText {
  if (countCharacters(text) <= maxCharacterCount) return { text, isTruncated: false };
  let characterCount = 0;
  let end = 0;
  for (const grapheme of splitGraphemes(text)) {
    characterCount += countCharacters(grapheme);
    if (characterCount > maxCharacterCount) break;
    end += grapheme.length;
  }
  return { text: text.slice(0, end), isTruncated: true };
}

/** Applies the limit to an edit by shortening only the text that the edit inserted. */
export function limitEdit(previous: string, next: string, maxCharacterCount: number): LimitedText {
  if (countCharacters(next) <= maxCharacterCount) return { text: next, isTruncated: false };
  const { start, end } = findInsertedRange(previous, next);
  const prefix = next.slice(0, start);
  const suffix = next.slice(end);
  const freeCount = maxCharacterCount - countCharacters(prefix) - countCharacters(suffix);
  const inserted = truncateText(next.slice(start, end), freeCount).text;
  return { text: prefix + inserted + suffix, isTruncated: true };
}

/** Returns the part of `next` between the prefix and the suffix that it shares with `previous`. */
function findInsertedRange(previous: string, next: string): { start: number; end: number } {
  const sharedLength = Math.min(previous.length, next.length);
  let start = 0;
  while (start < sharedLength && previous[start] === next[start]) start += 1;
  if (isLowSurrogate(next.charCodeAt(start))) start -= 1;

  let suffixLength = 0;
  while (
    suffixLength < sharedLength - start &&
    previous[previous.length - 1 - suffixLength] === next[next.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  const end = next.length - suffixLength;
  return { start, end: isLowSurrogate(next.charCodeAt(end)) ? end + 1 : end };
}

/** Adds `addition` after `body`, with a blank line between them. */
export function appendText(body: string, addition: string): LimitedText {
  const separator = body === '' || body.endsWith('\n\n') ? '' : body.endsWith('\n') ? '\n' : '\n\n';
  const freeCount = MAX_BODY_CHARACTER_COUNT - countCharacters(body);
  const { text, isTruncated } = truncateText(separator + addition, freeCount);
  return { text: body + text, isTruncated };
}
