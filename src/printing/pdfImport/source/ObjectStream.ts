import type { PDFDict, PDFObject } from '@cantoo/pdf-lib';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { Task } from '@/core/task';
import { getNumber } from '../../annotations/dictionaryValues';
import { MAX_VALUE_BYTE_COUNT, parseValue } from './parseValue';
import { PdfFormatError } from './PdfFormatError';

const MAX_HEADER_BYTE_COUNT = 1024 * 1024;

/** A decoded object stream. Its objects are parsed on demand. */
export class ObjectStream {
  /** By object number. */
  readonly ranges = new Map<number, { start: number; end: number }>();

  constructor(
    private readonly dictionary: PDFDict,
    private readonly bytes: Uint8Array,
  ) {
    const firstOffset = getNumber(dictionary, 'First') ?? 0;
    const header = latin1toString(bytes.subarray(0, Math.min(firstOffset, MAX_HEADER_BYTE_COUNT)));
    // Pairs of an object number and an offset.
    const numbers = header.match(/\d+/g)?.map(Number) ?? [];
    for (let index = 0; index + 1 < numbers.length; index += 2) {
      const [offset, nextOffset] = [numbers[index + 1], numbers[index + 3]];
      const byteCount = nextOffset > offset ? nextOffset - offset : Infinity;
      const start = firstOffset + offset;
      const end = start + Math.min(byteCount, MAX_VALUE_BYTE_COUNT);
      this.ranges.set(numbers[index], { start, end });
    }
  }

  async parseObject(objectNumber: number, task: Task): Promise<PDFObject> {
    const range = this.ranges.get(objectNumber);
    if (!range) throw new PdfFormatError(`Object ${objectNumber} is not in its object stream.`);
    const text = latin1toString(this.bytes.subarray(range.start, range.end));
    return parseValue(text, this.dictionary.context, task);
  }
}
