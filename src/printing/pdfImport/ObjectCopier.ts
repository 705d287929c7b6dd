import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFRef,
  PDFStream,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { BYTES_PER_MB } from '../limits';
import { createUnreadableFileError } from '../messages';
import type { PdfFileWriter } from '../pdfOutput/PdfFileWriter';
import { FileStream } from './source/FileStream';
import { isDocumentNode, type PdfSource } from './source/PdfSource';

/** Below this size, base64 costs less than the native calls that slice and append a file. */
const MIN_NATIVE_COPY_BYTE_COUNT = 128 * 1024;

/** Pages that share one content stream each get a copy, which a hostile file can multiply. */
const MAX_NORMALIZED_BYTE_COUNT = 400 * BYTES_PER_MB;

/** The writer sets /Length. The rest draws nothing, and can be large or private. */
const OMITTED_STREAM_KEYS = ['Length', 'Metadata', 'PieceInfo', 'AF', 'Alternates'].map(key =>
  PDFName.of(key),
);

/** Copies objects from the source to the writer under new numbers, each one once. */
export class ObjectCopier {
  private readonly objectNumbers = new Map<PDFRef, number>();
  private pendingObjects: [PDFRef, number][] = [];

  constructor(
    private readonly source: PdfSource,
    private readonly writer: PdfFileWriter,
  ) {}

  /** Writes `value` in the place of `ref`, which no copied object may refer to yet. */
  replaceObject(ref: PDFRef, value: string): number {
    const objectNumber = this.writer.writeObject(value);
    this.objectNumbers.set(ref, objectNumber);
    return objectNumber;
  }

  /** Returns the PDF syntax of a direct object, and queues the objects that it refers to. */
  formatValue(value: PDFObject): string {
    if (value instanceof PDFRef) return `${this.getObjectNumber(value)} 0 R`;
    if (value instanceof PDFDict) return `<<${this.formatEntries(value.entries())}>>`;
    if (value instanceof PDFStream) return this.formatValue(value.dict.context.register(value));
    if (!(value instanceof PDFArray)) return value.toString();
    const items = value.asArray().map(item => this.formatValue(item));
    return `[${items.join(' ')}]`;
  }

  /** Formats those of `keys` that `dictionary` has. */
  pickEntries(dictionary: PDFDict, keys: PDFName[]): string {
    return this.formatEntries(dictionary.entries().filter(([key]) => keys.includes(key)));
  }

  async copyPendingObjects(): Promise<void> {
    while (this.pendingObjects.length > 0) {
      const batch = this.pendingObjects;
      this.pendingObjects = [];
      for (const [ref, objectNumber] of batch) await this.copyObject(ref, objectNumber);
    }
    if (this.writer.byteCount > MAX_NORMALIZED_BYTE_COUNT) {
      throw createUnreadableFileError(new Error('The normalised file exceeds its size limit.'));
    }
  }

  /** Writes the data of `stream`, decrypted but still encoded, under the dictionary `entries`. */
  async copyStreamData(stream: PDFStream, entries: string, objectNumber?: number): Promise<number> {
    const { source, writer } = this;
    if (!(stream instanceof FileStream) || source.decryptor) {
      const data = latin1toString(await source.readStreamData(stream));
      return writer.writeStream(entries, data, objectNumber);
    }
    const range = await source.locateStreamData(stream);
    if (range.end - range.start >= MIN_NATIVE_COPY_BYTE_COUNT) {
      return writer.copyStream(entries, range, objectNumber);
    }
    const data = await source.reader.readText(range.start, range.end);
    return writer.writeStream(entries, data, objectNumber);
  }

  /** Returns the new number of `ref`, and queues it for `copyPendingObjects`. */
  private getObjectNumber(ref: PDFRef): number {
    let objectNumber = this.objectNumbers.get(ref);
    if (objectNumber === undefined) {
      objectNumber = this.writer.allocateObjectNumber();
      this.objectNumbers.set(ref, objectNumber);
      this.pendingObjects.push([ref, objectNumber]);
    }
    return objectNumber;
  }

  private async copyObject(ref: PDFRef, objectNumber: number): Promise<void> {
    const object = await this.source.resolveObject(ref);
    if (object instanceof PDFStream) {
      // A stream that pdf-lib generates sets its /Filter here.
      if (!(object instanceof FileStream)) object.updateDict();
      const entries = object.dict.entries().filter(([key]) => !OMITTED_STREAM_KEYS.includes(key));
      await this.copyStreamData(object, this.formatEntries(entries), objectNumber);
    } else {
      const isOmitted = isDocumentNode(object) || object instanceof PDFRef;
      this.writer.writeObject(this.formatValue(isOmitted ? PDFNull : object), objectNumber);
    }
    await this.writer.flushIfFull();
  }

  private formatEntries(entries: [PDFName, PDFObject][]): string {
    return entries.map(([key, value]) => `${key.asString()} ${this.formatValue(value)}`).join('');
  }
}
