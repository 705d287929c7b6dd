import { PDFStream, type PDFDict, type PDFRef } from '@cantoo/pdf-lib';

/** A stream whose data stays in the source file until it is copied or decoded. */
export class FileStream extends PDFStream {
  constructor(
    dict: PDFDict,
    /** The number and generation in the object's header, from which its cipher key derives. */
    readonly ref: PDFRef,
    readonly dataStart: number,
  ) {
    super(dict);
  }
}
