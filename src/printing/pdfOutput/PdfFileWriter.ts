import { CHUNK_BYTE_COUNT } from '@/core/fileBytes';
import { withTemporaryFile } from '@/core/fileCleanup';
import { yieldToUi, type Task } from '@/core/task';
import { StorageFullError, type FileStorage, type StoragePath } from '@/services/FileStorage';
import { encodeBase64 } from './binaryString';

/** Bytes `start` to `end` (exclusive) of a file. */
export interface FileRange {
  path: StoragePath;
  start: number;
  end: number;
}

/** Consecutively numbered objects that one writer wrote and another can append unchanged. */
export interface ObjectBlock {
  firstObjectNumber: number;
  /** The file offset of each object. */
  offsets: number[];
  start: number;
  end: number;
}

/** The comment's high bytes mark the file as binary. */
const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';
const FREE_ENTRY = '0000000000 65535 f \n';
const ENTRIES_PER_YIELD = 4096;

/** Writes a PDF from start to end. It buffers text and copies file data natively. */
export class PdfFileWriter {
  private buffer = HEADER;
  private flushedByteCount = 0;
  /** By object number. A number without an offset is free. */
  private readonly offsets = new Map<number, number>();
  private nextObjectNumber: number;

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly path: StoragePath,
    private readonly firstObjectNumber: number,
    private readonly task: Task,
  ) {
    this.nextObjectNumber = firstObjectNumber;
  }

  get byteCount(): number {
    return this.flushedByteCount + this.buffer.length;
  }

  /** Reserves a number, so that other objects can refer to an object before it is written. */
  allocateObjectNumber(): number {
    return this.nextObjectNumber++;
  }

  /** `value` is a binary string. Returns the object's number. */
  writeObject(value: string, objectNumber = this.allocateObjectNumber()): number {
    this.offsets.set(objectNumber, this.byteCount);
    this.buffer += `${objectNumber} 0 obj\n${value}\nendobj\n`;
    return objectNumber;
  }

  /** `entries` are the stream's dictionary entries except /Length. */
  writeStream(entries: string, data: string, objectNumber?: number): number {
    const value = `<<${entries}/Length ${data.length}>>\nstream\n${data}\nendstream`;
    return this.writeObject(value, objectNumber);
  }

  /** Writes a stream whose data never enters JavaScript. */
  async copyStream(
    entries: string,
    data: FileRange,
    objectNumber = this.allocateObjectNumber(),
  ): Promise<number> {
    this.offsets.set(objectNumber, this.byteCount);
    this.buffer += `${objectNumber} 0 obj\n<<${entries}/Length ${data.end - data.start}>>\nstream\n`;
    await this.appendRange(data);
    this.buffer += '\nendstream\nendobj\n';
    return objectNumber;
  }

  /** Describes the objects written so far. Every allocated number must have been written. */
  getObjectBlock(): ObjectBlock {
    const { firstObjectNumber } = this;
    const offsets = Array.from(
      { length: this.nextObjectNumber - firstObjectNumber },
      (_, index) => this.offsets.get(firstObjectNumber + index) ?? 0,
    );
    return { firstObjectNumber, offsets, start: HEADER.length, end: this.byteCount };
  }

  async appendObjectBlock(path: StoragePath, block: ObjectBlock): Promise<void> {
    const shift = this.byteCount - block.start;
    block.offsets.forEach((offset, index) => {
      const objectNumber = block.firstObjectNumber + index;
      if (this.offsets.has(objectNumber)) {
        throw new Error(`Object number ${objectNumber} of ${path} is already in use.`);
      }
      this.offsets.set(objectNumber, offset + shift);
    });
    await this.appendRange({ path, start: block.start, end: block.end });
  }

  /** Call between objects: bounds the buffer, lets the UI run and honours cancel. */
  async flushIfFull(): Promise<void> {
    if (this.buffer.length >= CHUNK_BYTE_COUNT) await this.flushBuffer();
    await yieldToUi(this.task);
  }

  /** Writes the cross-reference table and the trailer, and verifies the size of the file. */
  async finishFile(trailerEntries: string): Promise<void> {
    const tableOffset = this.byteCount;
    this.buffer += `xref\n0 ${this.nextObjectNumber}\n`;
    for (let objectNumber = 0; objectNumber < this.nextObjectNumber; objectNumber++) {
      const offset = this.offsets.get(objectNumber);
      this.buffer += offset ? `${String(offset).padStart(10, '0')} 00000 n \n` : FREE_ENTRY;
      if (objectNumber % ENTRIES_PER_YIELD === 0) await this.flushIfFull();
    }
    this.buffer += `trailer\n<</Size ${this.nextObjectNumber}${trailerEntries}>>\n`;
    this.buffer += `startxref\n${tableOffset}\n%%EOF\n`;
    await this.flushBuffer();

    // iOS ignores a write error during a native append, and a full disk is what causes one.
    const byteCount = await this.fileStorage.getByteCount(this.path);
    if (byteCount !== this.byteCount) {
      throw new StorageFullError(`${this.path} has ${byteCount} bytes, not ${this.byteCount}.`);
    }
  }

  private async flushBuffer(): Promise<void> {
    const text = this.buffer;
    this.buffer = '';
    for (let start = 0; start < text.length; start += CHUNK_BYTE_COUNT) {
      const chunk = text.slice(start, start + CHUNK_BYTE_COUNT);
      const base64 = encodeBase64(chunk);
      if (this.flushedByteCount === 0) await this.fileStorage.writeBase64(this.path, base64);
      else await this.fileStorage.appendBase64(this.path, base64);
      this.flushedByteCount += chunk.length;
      await yieldToUi(this.task);
    }
  }

  private async appendRange({ path, start, end }: FileRange): Promise<void> {
    await this.flushBuffer();
    const isWholeFile = start === 0 && end === (await this.fileStorage.getByteCount(path));
    if (isWholeFile) return this.appendFile(path, end);
    await withTemporaryFile(this.fileStorage, 'bin', async slicePath => {
      await this.fileStorage.sliceFile(path, slicePath, start, end);
      await this.appendFile(slicePath, end - start);
    });
  }

  private async appendFile(source: StoragePath, expectedByteCount: number): Promise<void> {
    const byteCount = await this.fileStorage.appendFile(this.path, source);
    if (byteCount !== expectedByteCount) {
      throw new Error(`Appended ${byteCount} bytes of ${source}, not ${expectedByteCount}.`);
    }
    this.flushedByteCount += byteCount;
  }
}
