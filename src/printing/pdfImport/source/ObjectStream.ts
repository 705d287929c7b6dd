import type { PDFDict, PDFObject } from '@cantoo/pdf-lib';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { getNumber } from '../../annotations/dictionaryValues';
import { MAX_VALUE_BYTE_COUNT, parseValue } from './parseObjects';
import { PdfFormatError } from './PdfFormatError';

const MAX_HEADER_BYTE_COUNT = 1024 * 1024;

/** A decoded object stream. Its objects are parsed on demand. */
export class ObjectStream {
  /** By object number. */
  readonly offsets = new Map<number, number>();

  constructor(
    private readonly dictionary: PDFDict,
    private readonly bytes: Uint8Array,
  ) {
    const firstOffset = getNumber(dictionary, 'First') ?? 0;
    const header = latin1toString(bytes.subarray(0, Math.min(firstOffset, MAX_HEADER_BYTE_COUNT)));
    const numbers = header.match(/\d+/g) ?? [];
    for (let index = 0; index + 1 < numbers.length; index += 2) {
      this.offsets.set(Number(numbers[index]), firstOffset + Number(numbers[index + 1]));
    }
  }

  parseObject(objectNumber: number): PDFObject {
    const offset = this.offsets.get(objectNumber);
    if (offset === undefined) {
      throw new PdfFormatError(`Object ${objectNumber} is not in its object stream.`);
    }
    const bytes = this.bytes.subarray(offset, offset + MAX_VALUE_BYTE_COUNT);
    return parseValue(bytes, this.dictionary.context);
  }
}
