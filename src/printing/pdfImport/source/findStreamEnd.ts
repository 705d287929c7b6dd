import { PDFNumber, type PDFObject } from '@cantoo/pdf-lib';
import type { BlockReader } from './BlockReader';
import type { FileStream } from './FileStream';
import { PdfFormatError } from './PdfFormatError';

const MAX_KEYWORD_BYTE_COUNT = 32;

/** Returns the offset after the stream's data. Searches for it if `length` is absent or wrong. */
export async function findStreamEnd(
  reader: BlockReader,
  { ref, dataStart }: FileStream,
  length: PDFObject | undefined,
): Promise<number> {
  const byteCount = length instanceof PDFNumber ? length.asNumber() : -1;
  if (Number.isInteger(byteCount) && byteCount >= 0) {
    const end = dataStart + byteCount;
    const followingText = await reader.readText(end, end + MAX_KEYWORD_BYTE_COUNT);
    if (/^[\s\0]*end(stream|obj)/.test(followingText)) return end;
  }
  const keywordStart = await reader.findPattern(/end(stream|obj)/, dataStart);
  if (keywordStart === undefined) throw new PdfFormatError(`The stream ${ref.tag} does not end.`);
  const precedingText = await reader.readText(Math.max(dataStart, keywordStart - 2), keywordStart);
  return keywordStart - (/\r?\n$|\r$/.exec(precedingText)?.[0].length ?? 0);
}
