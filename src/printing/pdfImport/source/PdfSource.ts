import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFRawStream,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { yieldToUi } from '@/core/task';
import type { FileRange } from '../../pdfOutput/PdfFileWriter';
import type { Decryptor } from '../encryption/Decryptor';
import type { BlockReader } from './BlockReader';
import type { CrossReferences } from './crossReferences';
import { FileStream } from './FileStream';
import { findStreamEnd } from './findStreamEnd';
import { ObjectStream } from './ObjectStream';
import { parseIndirectObject } from './parseObjects';
import { PdfFormatError } from './PdfFormatError';
import type { CrossReferenceInput } from './readCrossReferences';
import type { StreamDecoder } from './StreamDecoder';

/** `loadGraph` reads the data of a stream up to this size. */
const MAX_LOADED_STREAM_BYTE_COUNT = 64 * 1024;

const DOCUMENT_NODE_TYPES: unknown[] = ['Page', 'Pages', 'Catalog'].map(type => PDFName.of(type));

/** True for the nodes that link to the whole document. A graph of objects ends at them. */
export function isDocumentNode(object: PDFObject): boolean {
  return object instanceof PDFDict && DOCUMENT_NODE_TYPES.includes(object.get(PDFName.Type));
}

/** Loads a PDF's objects on demand into a pdf-lib context, where synchronous lookups find them. */
export class PdfSource {
  readonly reader: BlockReader;
  readonly context: PDFContext;
  /** Set once the encryption dictionary, which is itself not encrypted, is loaded. */
  decryptor: Decryptor | undefined;
  private readonly decoder: StreamDecoder;
  private readonly objectStreams = new Map<number, ObjectStream | 'loading'>();
  private readonly graphRefs = new Set<PDFRef>();

  constructor(
    input: CrossReferenceInput,
    readonly crossReferences: CrossReferences,
  ) {
    this.reader = input.reader;
    this.context = input.context;
    this.decoder = input.decoder;
  }

  /** Loads the target of a reference. An object that the file does not define is null. */
  async resolveObject(value: PDFObject | undefined): Promise<PDFObject> {
    if (!(value instanceof PDFRef)) return value ?? PDFNull;
    const loadedObject = this.context.lookup(value);
    if (loadedObject) return loadedObject;
    const object = await this.readObject(value.objectNumber);
    if (object) this.context.assign(value, object);
    else if (this.crossReferences.repair?.hasLostData) {
      throw new PdfFormatError(`${value.tag} is in the part of the file that is lost.`);
    }
    return object ?? PDFNull;
  }

  resolveEntry(dictionary: PDFDict, key: string): Promise<PDFObject> {
    return this.resolveObject(dictionary.get(PDFName.of(key)));
  }

  /** Loads everything that `root` refers to, short of other pages. */
  async loadGraph(root: PDFObject | undefined): Promise<void> {
    const pending = root ? [root] : [];
    for (let value = pending.pop(); value; value = pending.pop()) {
      if (value instanceof PDFStream) pending.push(value.dict);
      else if (value instanceof PDFArray) value.asArray().forEach(item => pending.push(item));
      else if (value instanceof PDFDict) value.values().forEach(item => pending.push(item));
      else if (value instanceof PDFRef && !this.graphRefs.has(value)) {
        this.graphRefs.add(value);
        const object = await this.resolveObject(value);
        if (object instanceof FileStream) await this.loadSmallStream(value, object);
        if (!isDocumentNode(object)) pending.push(object);
      }
    }
  }

  async locateStreamData(stream: FileStream): Promise<FileRange> {
    const length = await this.resolveEntry(stream.dict, 'Length');
    const end = await findStreamEnd(this.reader, stream, length);
    return { path: this.reader.path, start: stream.dataStart, end };
  }

  /** Returns the stream's data decrypted, with its filters still applied. */
  async readStreamData(stream: PDFStream): Promise<Uint8Array> {
    if (!(stream instanceof FileStream)) return stream.getContents();
    const { start, end } = await this.locateStreamData(stream);
    const bytes = await this.reader.readBytes(start, end);
    return this.decryptor ? this.decryptor.decryptStream(bytes, stream) : bytes;
  }

  async decodeStream(stream: PDFStream, decoder = this.decoder): Promise<Uint8Array> {
    await this.loadGraph(stream.dict.get(PDFName.of('Filter')));
    await this.loadGraph(stream.dict.get(PDFName.of('DecodeParms')));
    return decoder.decodeStream(stream.dict, await this.readStreamData(stream));
  }

  async loadObjectStream(streamNumber: number): Promise<ObjectStream> {
    const cached = this.objectStreams.get(streamNumber);
    if (cached instanceof ObjectStream) return cached;
    if (cached) throw new PdfFormatError(`Object stream ${streamNumber} is cyclic or damaged.`);
    this.objectStreams.set(streamNumber, 'loading');
    const stream = await this.readObject(streamNumber);
    if (!(stream instanceof FileStream)) {
      throw new PdfFormatError(`Object ${streamNumber} is not an object stream.`);
    }
    const objectStream = new ObjectStream(stream.dict, await this.decodeStream(stream));
    this.objectStreams.set(streamNumber, objectStream);
    return objectStream;
  }

  private async readObject(objectNumber: number): Promise<PDFObject | undefined> {
    const location = this.crossReferences.locations.get(objectNumber);
    if (location?.kind === 'objectStream') {
      await yieldToUi(this.reader.task);
      const objectStream = await this.loadObjectStream(location.streamNumber);
      return objectStream.parseObject(objectNumber, this.reader.task);
    }
    if (location?.kind !== 'file') return undefined;
    const { ref, object } = await parseIndirectObject(this.reader, this.context, location.offset);
    if (ref.objectNumber !== objectNumber) {
      throw new PdfFormatError(`Object ${objectNumber} is not at offset ${location.offset}.`);
    }
    return this.decryptor ? this.decryptor.decryptStrings(object, ref) : object;
  }

  private async loadSmallStream(ref: PDFRef, stream: FileStream): Promise<void> {
    const { start, end } = await this.locateStreamData(stream);
    if (end - start > MAX_LOADED_STREAM_BYTE_COUNT) return;
    this.context.assign(ref, PDFRawStream.of(stream.dict, await this.readStreamData(stream)));
  }
}
