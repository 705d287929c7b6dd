import { PDFName, type PDFDict } from '@cantoo/pdf-lib';
import { getName } from '../../annotations/dictionaryValues';
import type { CrossReferences } from './crossReferences';
import { FileStream } from './FileStream';
import { findStreamEnd } from './findStreamEnd';
import { parseIndirectObject, parseTrailer } from './parseObjects';
import { PdfFormatError, ignoreFormatError } from './PdfFormatError';
import type { CrossReferenceInput } from './readCrossReferences';

const OBJECT_OR_TRAILER = /\d{1,10}\s{1,8}\d{1,5}\s{0,8}obj|trailer/;
const OBJECT_END = /endobj|startxref|%%EOF/;

/** Each damaged object can cost a search through the rest of the file. */
const MAX_DAMAGED_OBJECT_COUNT = 100;

/** Scans the file for objects and trailers, as viewers do. The last version of an object wins. */
export async function rebuildCrossReferences(input: CrossReferenceInput): Promise<CrossReferences> {
  const { reader, context } = input;
  const locations: CrossReferences['locations'] = new Map();
  const objectStreams = [];
  const trailer = context.obj({});
  let damagedObjectCount = 0;
  let lastOffset = input.headerOffset;

  let offset = await reader.findPattern(OBJECT_OR_TRAILER, lastOffset);
  while (offset !== undefined) {
    const item = await ignoreFormatError(scanItem(input, offset));
    if (!item && ++damagedObjectCount > MAX_DAMAGED_OBJECT_COUNT) {
      throw new PdfFormatError(`Over ${MAX_DAMAGED_OBJECT_COUNT} objects are damaged.`);
    }
    if (item?.objectNumber !== undefined) {
      locations.set(item.objectNumber, { kind: 'file', offset });
      if (item.isObjectStream) objectStreams.push({ streamNumber: item.objectNumber, offset });
    }
    for (const [key, value] of item?.trailer?.entries() ?? []) trailer.set(key, value);
    lastOffset = offset;
    const nextOffset = item?.end ?? (await reader.findPattern(/obj|trailer/, offset + 1));
    offset = await reader.findPattern(OBJECT_OR_TRAILER, nextOffset ?? reader.byteCount);
  }

  if (!trailer.has(PDFName.of('Root'))) throw new PdfFormatError('The file has no trailer.');
  const isTruncated = (await reader.findPattern(/%%EOF/, lastOffset)) === undefined;
  const isLastItemTrailer = (await reader.readText(lastOffset, lastOffset + 1)) === 't';
  if (!isLastItemTrailer && (await reader.findPattern(OBJECT_END, lastOffset)) === undefined) {
    throw new PdfFormatError(`The file ends inside the object at offset ${lastOffset}.`);
  }
  return { locations, trailer, repair: { objectStreams, isTruncated } };
}

interface ScannedItem {
  /** Where the scan continues. Stream data is skipped, because it can hold another PDF. */
  end: number;
  objectNumber?: number;
  isObjectStream?: boolean;
  trailer?: PDFDict;
}

async function scanItem(
  { reader, context }: CrossReferenceInput,
  offset: number,
): Promise<ScannedItem> {
  if ((await reader.readText(offset, offset + 1)) === 't') {
    return { end: offset + 1, trailer: await parseTrailer(reader, context, offset) };
  }
  const { ref, object, end } = await parseIndirectObject(reader, context, offset);
  const { objectNumber } = ref;
  if (!(object instanceof FileStream)) return { end, objectNumber };
  const type = getName(object.dict, 'Type');
  return {
    end: await findStreamEnd(reader, object, object.dict.get(PDFName.Length)),
    objectNumber,
    isObjectStream: type === 'ObjStm',
    trailer: type === 'XRef' ? object.dict : undefined,
  };
}
