import type { PDFDict } from '@cantoo/pdf-lib';
import { getText } from '../dictionaryValues';

const MAX_CODE_POINT = 0x10ffff;

const NAMED_ENTITIES = new Map([
  ['amp', '&'],
  ['apos', "'"],
  ['gt', '>'],
  ['lt', '<'],
  ['nbsp', '\u00a0'],
  ['quot', '"'],
]);

/** Returns the plain text of an XHTML entry, which some writers store without its plain twin. */
export function getRichText(dictionary: PDFDict | undefined, key: 'RC' | 'RV'): string {
  return (getText(dictionary, key) ?? '')
    .replace(/<\/p>\s*|<br\b[^<>]*>/g, '\n')
    .replace(/<[^<>]*>/g, '')
    .replace(/&(#?\w+);/g, (entity, name: string) => decodeEntity(name) ?? entity)
    .trim();
}

function decodeEntity(name: string): string | undefined {
  if (!name.startsWith('#')) return NAMED_ENTITIES.get(name);
  // "#233" and "#xE9" become the numeric literals "0233" and "0xE9".
  const codePoint = Number(name.replace('#', '0'));
  const isValid = Number.isInteger(codePoint) && codePoint <= MAX_CODE_POINT;
  return isValid ? String.fromCodePoint(codePoint) : undefined;
}
