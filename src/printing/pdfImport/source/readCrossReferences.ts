import { PDFName, type PDFContext, type PDFDict } from '@cantoo/pdf-lib';
import { yieldToUi } from '@/core/task';
import { getNumber, getNumbers } from '../../annotations/dictionaryValues';
import type { BlockReader } from './BlockReader';
import type { CrossReferences, ObjectLocation } from './crossReferences';
import { FileStream } from './FileStream';
import { findStreamEnd } from './findStreamEnd';
import { parseIndirectObject, parseTrailer } from './parseObjects';
import { PdfFormatError } from './PdfFormatError';
import type { StreamDecoder } from './StreamDecoder';

export interface CrossReferenceInput {
  reader: BlockReader;
  context: PDFContext;
  decoder: StreamDecoder;
  /** The offset of `%PDF-`, from which the file's own offsets count. */
  headerOffset: number;
}

/** Bounds the memory that the table takes. */
const MAX_OBJECT_COUNT = 1_000_000;
const TAIL_BYTE_COUNT = 2048;
const TABLE_WINDOW_BYTE_COUNT = 16 * 1024;
const MAX_TABLE_LINE_BYTE_COUNT = 64;
const ENTRIES_PER_YIELD = 1024;
const FREE_LOCATION: ObjectLocation = { kind: 'free' };

type Locations = CrossReferences['locations'];

/** Follows the sections from the newest to the oldest. The first entry for an object wins. */
export async function readCrossReferences(input: CrossReferenceInput): Promise<CrossReferences> {
  const locations: Locations = new Map();
  const newestOffset = await readStartOffset(input.reader);
  const trailer = await readSection(input, newestOffset, locations);
  const visitedOffsets = new Set([newestOffset]);
  let offset = getNumber(trailer, 'Prev');
  while (offset && !visitedOffsets.has(offset)) {
    visitedOffsets.add(offset);
    offset = getNumber(await readSection(input, offset, locations), 'Prev');
  }
  return { locations, trailer };
}

async function readStartOffset(reader: BlockReader): Promise<number> {
  const tail = await reader.readText(reader.byteCount - TAIL_BYTE_COUNT, reader.byteCount);
  const ending = tail.slice(tail.lastIndexOf('startxref'));
  const match = /^startxref\s+(\d+)/.exec(ending);
  if (!match) throw new PdfFormatError('The file does not end with startxref.');
  if (/\d\s+obj\b/.test(ending)) {
    throw new PdfFormatError('An incomplete update follows the last startxref.');
  }
  return Number(match[1]);
}

/** Adds the section's entries to `locations` and returns its trailer. */
async function readSection(
  input: CrossReferenceInput,
  offset: number,
  locations: Locations,
): Promise<PDFDict> {
  const start = input.headerOffset + offset;
  const firstLine = await input.reader.readText(start, start + MAX_TABLE_LINE_BYTE_COUNT);
  const keyword = /^\s*xref/.exec(firstLine)?.[0];
  if (!keyword) return readStreamSection(input, start, locations);

  const freeNumbers: number[] = [];
  const trailerOffset = await readTable(input, start + keyword.length, locations, freeNumbers);
  const trailer = await parseTrailer(input.reader, input.context, trailerOffset);
  // A hybrid file's table lists as free the objects that its stream locates.
  const streamOffset = getNumber(trailer, 'XRefStm');
  if (streamOffset) await readStreamSection(input, input.headerOffset + streamOffset, locations);
  for (const objectNumber of freeNumbers) addLocation(locations, objectNumber, FREE_LOCATION);
  return trailer;
}

/** Returns the offset of the `trailer` keyword that ends the table. */
async function readTable(
  { reader, headerOffset }: CrossReferenceInput,
  start: number,
  locations: Locations,
  freeNumbers: number[],
): Promise<number> {
  const linePattern = /\s*(?:(trailer)|(\d+)\s+(\d+)(?:\s+([nf]))?)/y;
  let objectNumber = 0;
  for (let offset = start; ; offset += linePattern.lastIndex) {
    const end = offset + TABLE_WINDOW_BYTE_COUNT + MAX_TABLE_LINE_BYTE_COUNT;
    const text = await reader.readText(offset, end);
    linePattern.lastIndex = 0;
    while (linePattern.lastIndex < TABLE_WINDOW_BYTE_COUNT) {
      const line = linePattern.exec(text);
      if (!line) throw new PdfFormatError(`The table at offset ${start} has an invalid line.`);
      if (line[1]) return offset + linePattern.lastIndex - line[1].length;
      const [value, entryType] = [Number(line[2]), line[4]];
      if (!entryType) objectNumber = value;
      else if (entryType === 'f' || value === 0) freeNumbers.push(objectNumber++);
      else addLocation(locations, objectNumber++, { kind: 'file', offset: headerOffset + value });
    }
  }
}

async function readStreamSection(
  { reader, context, decoder, headerOffset }: CrossReferenceInput,
  start: number,
  locations: Locations,
): Promise<PDFDict> {
  const { object: stream } = await parseIndirectObject(reader, context, start);
  if (!(stream instanceof FileStream)) throw new PdfFormatError(`No section at offset ${start}.`);
  const end = await findStreamEnd(reader, stream, stream.dict.get(PDFName.Length));
  const encodedBytes = await reader.readBytes(stream.dataStart, end);
  const bytes = await decoder.decodeStream(stream.dict, encodedBytes);

  const widths = getNumbers(stream.dict, 'W');
  if (widths.length !== 3 || widths[1] < 1 || widths.some(width => width < 0 || width > 8)) {
    throw new PdfFormatError(`The section at offset ${start} has invalid field widths.`);
  }
  const [typeWidth, valueWidth, generationWidth] = widths;
  const index = getNumbers(stream.dict, 'Index');
  const ranges = index.length > 0 ? index : [0, getNumber(stream.dict, 'Size') ?? 0];
  let offset = 0;
  for (let rangeIndex = 0; rangeIndex < ranges.length; rangeIndex += 2) {
    const [firstNumber, entryCount] = ranges.slice(rangeIndex, rangeIndex + 2);
    for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
      if (offset >= bytes.length) throw new PdfFormatError(`The section at ${start} is short.`);
      const entryType = typeWidth > 0 ? readInteger(bytes, offset, typeWidth) : 1;
      const value = readInteger(bytes, offset + typeWidth, valueWidth);
      offset += typeWidth + valueWidth + generationWidth;
      addLocation(locations, firstNumber + entryIndex, toLocation(entryType, value, headerOffset));
      if (entryIndex % ENTRIES_PER_YIELD === 0) await yieldToUi(reader.task);
    }
  }
  return stream.dict;
}

function toLocation(entryType: number, value: number, headerOffset: number): ObjectLocation {
  if (entryType === 1 && value > 0) return { kind: 'file', offset: headerOffset + value };
  return entryType === 2 ? { kind: 'objectStream', streamNumber: value } : FREE_LOCATION;
}

function readInteger(bytes: Uint8Array, start: number, byteCount: number): number {
  let value = 0;
  for (let index = start; index < start + byteCount; index++) value = value * 256 + bytes[index];
  return value;
}

function addLocation(locations: Locations, objectNumber: number, location: ObjectLocation): void {
  if (locations.size >= MAX_OBJECT_COUNT) {
    throw new PdfFormatError(`The file has over ${MAX_OBJECT_COUNT} objects.`);
  }
  if (!locations.has(objectNumber)) locations.set(objectNumber, location);
}
