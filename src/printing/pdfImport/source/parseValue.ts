import {
  PDFDict,
  PDFName,
  PDFNull,
  PDFObjectParser,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { yieldToUi, type Task } from '@/core/task';
import { PdfFormatError } from './PdfFormatError';

/** The longest dictionary or array that is parsed. Stream data does not count. */
export const MAX_VALUE_BYTE_COUNT = 4 * 1024 * 1024;

/** pdf-lib takes about 30 ms for this much. The widths of a CJK font can be 15 times as long. */
const MAX_SINGLE_STEP_BYTE_COUNT = 16 * 1024;
const TOKENS_PER_YIELD = 256;
const MAX_NESTING_DEPTH = 100;

/** In order: a bracket, a hexadecimal string, a comment, a reference, a name, any other word. */
const TOKEN =
  /<<|>>|[[\](]|<[^<>]*>|%[^\r\n]*|\d+\s+\d+\s+R\b|\/[^\s\0()<>[\]{}/%]*|[^\s\0()<>[\]{}/%]+/g;

/** Parses the first value in the binary string `text`. */
export async function parseValue(
  text: string,
  context: PDFContext,
  task: Task,
): Promise<PDFObject> {
  const value = text.length <= MAX_SINGLE_STEP_BYTE_COUNT && parseStrictly(text, context);
  return value || parseByToken(text, context, task);
}

function parseStrictly(text: string, context: PDFContext): PDFObject | undefined {
  try {
    return PDFObjectParser.forBytes(latin1fromString(text), context).parseObject();
  } catch {
    return undefined;
  }
}

/**
 * Gives pdf-lib one token at a time. That yields inside a long value, and skips the mistakes that
 * viewers skip: a space in a name, a stray word or parenthesis, a key without a value.
 */
async function parseByToken(text: string, context: PDFContext, task: Task): Promise<PDFObject> {
  const openContainers: { isDictionary: boolean; items: PDFObject[] }[] = [];
  const pattern = new RegExp(TOKEN);
  let tokenCount = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    if (++tokenCount % TOKENS_PER_YIELD === 0) await yieldToUi(task);
    const token = match[0];
    if (token.startsWith('%')) continue;
    if (token === '<<' || token === '[') {
      openContainers.push({ isDictionary: token === '<<', items: [] });
      if (openContainers.length > MAX_NESTING_DEPTH) break;
      continue;
    }
    let value: PDFObject;
    if (token === '>>' || token === ']') {
      const { isDictionary, items = [] } = openContainers.pop() ?? {};
      value = isDictionary ? createDictionary(items, context) : context.obj(items);
    } else {
      if (token === '(') pattern.lastIndex = findStringEnd(text, match.index);
      value = parseStrictly(text.slice(match.index, pattern.lastIndex), context) ?? PDFNull;
    }
    if (openContainers.length === 0) return value;
    openContainers[openContainers.length - 1].items.push(value);
  }
  if (openContainers.length > 0) throw new PdfFormatError('A dictionary or an array does not end.');
  return PDFNull;
}

/** Keeps each name that a value follows. */
function createDictionary(items: PDFObject[], context: PDFContext): PDFDict {
  const dictionary = PDFDict.withContext(context);
  for (let index = 0; index + 1 < items.length; index++) {
    const key = items[index];
    if (key instanceof PDFName) dictionary.set(key, items[++index]);
  }
  return dictionary;
}

function findStringEnd(text: string, start: number): number {
  let depth = 0;
  for (let index = start; index < text.length; index++) {
    if (text[index] === '\\') index++;
    else if (text[index] === '(') depth++;
    else if (text[index] === ')' && --depth === 0) return index + 1;
  }
  throw new PdfFormatError('A string does not end.');
}
