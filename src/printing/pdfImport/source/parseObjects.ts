import { PDFDict, PDFRef, type PDFContext, type PDFObject } from '@cantoo/pdf-lib';
import type { BlockReader } from './BlockReader';
import { FileStream } from './FileStream';
import { MAX_VALUE_BYTE_COUNT, parseValue } from './parseValue';
import { PdfFormatError, ignoreFormatError } from './PdfFormatError';

export interface IndirectObject {
  ref: PDFRef;
  object: PDFObject;
  /** The offset of the keyword that follows the value, or of the data of a stream. */
  end: number;
}

/** Most values fit the first window. */
const WINDOW_BYTE_COUNTS = [1024, 16 * 1024, 256 * 1024, MAX_VALUE_BYTE_COUNT];

/** A keyword inside a string ends no value, so parsing is tried again at the next keyword. */
const MAX_PARSE_ATTEMPT_COUNT = 16;

/** The next header or `xref` ends an object whose `endobj` is missing. */
const VALUE_END = /endobj|[\s>]stream(?: *\r\n| *\n|\r)?|\s\d{1,10}\s+\d{1,5}\s+obj\b|xref\b/g;

const OBJECT_HEADER = /^[\s\0]*(\d{1,10})\s+(\d{1,5})\s*obj/;
const MAX_HEADER_BYTE_COUNT = 64;

/** Resolves undefined if no `N G obj` header is at `offset`. */
export async function readObjectHeader(
  reader: BlockReader,
  offset: number,
): Promise<{ ref: PDFRef; end: number } | undefined> {
  const match = OBJECT_HEADER.exec(await reader.readText(offset, offset + MAX_HEADER_BYTE_COUNT));
  if (!match) return undefined;
  return { ref: PDFRef.of(Number(match[1]), Number(match[2])), end: offset + match[0].length };
}

/** Parses the object whose header is at `offset`. Reads no stream data. */
export async function parseIndirectObject(
  reader: BlockReader,
  context: PDFContext,
  offset: number,
): Promise<IndirectObject> {
  const header = await readObjectHeader(reader, offset);
  if (!header) throw new PdfFormatError(`No object header at offset ${offset}.`);
  const { ref } = header;
  const { value, keyword, keywordStart } = await readValue(reader, context, header.end);
  if (!(value instanceof PDFDict && keyword.includes('stream'))) {
    return { ref, object: value, end: keywordStart };
  }
  const dataStart = keywordStart + keyword.length;
  return { ref, object: new FileStream(value, ref, dataStart), end: dataStart };
}

/** Parses the dictionary after the `trailer` keyword at `offset`. */
export async function parseTrailer(
  reader: BlockReader,
  context: PDFContext,
  offset: number,
): Promise<PDFDict> {
  const { value } = await readValue(reader, context, offset + 'trailer'.length);
  if (value instanceof PDFDict) return value;
  throw new PdfFormatError(`The trailer at offset ${offset} is not a dictionary.`);
}

/** pdf-lib does not report where a value ends, so it gets the text up to the next keyword. */
async function readValue(
  reader: BlockReader,
  context: PDFContext,
  start: number,
): Promise<{ value: PDFObject; keyword: string; keywordStart: number }> {
  let attemptCount = 0;
  for (const windowByteCount of WINDOW_BYTE_COUNTS) {
    const text = await reader.readText(start, start + windowByteCount);
    const isLastWindow = text.length < windowByteCount;
    // The end of the file counts as a keyword, for a trailer without `startxref`.
    for (const match of (isLastWindow ? `${text} endobj` : text).matchAll(VALUE_END)) {
      const { 0: keyword, index } = match;
      // The window can cut off the line end that belongs to `stream`.
      if (!isLastWindow && index + keyword.length + 2 >= text.length) break;
      if (++attemptCount > MAX_PARSE_ATTEMPT_COUNT) break;
      const valueText = text.slice(0, keyword.startsWith('>') ? index + 1 : index);
      const value = await ignoreFormatError(parseValue(valueText, context, reader.task));
      if (value) return { value, keyword, keywordStart: start + index };
    }
    if (isLastWindow || attemptCount > MAX_PARSE_ATTEMPT_COUNT) break;
  }
  throw new PdfFormatError(`The value at offset ${start} does not end.`);
}
