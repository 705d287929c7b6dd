import { UserError } from '@/core/errors';
import { formatCount } from '@/core/text';

/** A hyphen, any Unicode dash or a minus sign, with the spaces around it. */
const DASH_PATTERN = /\s*[-\u2010-\u2015\u2212]\s*/g;
const SEPARATOR_PATTERN = /[\s,;]+/;
const SPAN_PATTERN = /^(\d+)(?:-(\d*))?$/;

/**
 * Parses text such as "3-5, 8" to zero-based indices, in the typed order and without repeats.
 * "3-" runs to the last page.
 */
export function parsePageRange(text: string, pageCount: number): number[] {
  const spans = text.replace(DASH_PATTERN, '-').split(SEPARATOR_PATTERN).filter(Boolean);
  if (spans.length === 0) throw createSyntaxError();
  return [...new Set(spans.flatMap(span => parseSpan(span, pageCount)))];
}

function parseSpan(span: string, pageCount: number): number[] {
  const [, firstText, lastText = firstText] = SPAN_PATTERN.exec(span) ?? [];
  if (firstText === undefined) throw createSyntaxError();
  const first = parsePageNumber(firstText, pageCount);
  const last = lastText ? parsePageNumber(lastText, pageCount) : pageCount;
  if (first > last) throw new UserError(`Put the lower page first, like ${last}-${first}`);
  return Array.from({ length: last - first + 1 }, (_, offset) => first - 1 + offset);
}

function parsePageNumber(digits: string, pageCount: number): number {
  const pageNumber = Number(digits);
  if (pageNumber < 1 || pageNumber > pageCount) {
    throw new UserError(
      `There is no page ${digits}. This job has ${formatCount(pageCount, 'page')}`,
    );
  }
  return pageNumber;
}

function createSyntaxError(): UserError {
  return new UserError('Enter page numbers or ranges, like 3-5, 8');
}
