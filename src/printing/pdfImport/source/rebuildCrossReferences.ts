import { PDFName, type PDFDict } from '@cantoo/pdf-lib';
import { getName } from '../../annotations/dictionaryValues';
import type { CrossReferences } from './crossReferences';
import { FileStream } from './FileStream';
import { findStreamEnd } from './findStreamEnd';
import { parseIndirectObject, parseTrailer, readObjectHeader } from './parseObjects';
import { PdfFormatError, ignoreFormatError } from './PdfFormatError';
import type { CrossReferenceInput } from './readCrossReferences';

const OBJECT_OR_TRAILER = /\d{1,10}\s{1,8}\d{1,5}\s{0,8}obj|trailer/;

/** Each damaged object can cost a search through the rest of the file. */
const MAX_DAMAGED_ITEM_COUNT = 100;

interface ScannedItem {
  /** Where the scan continues. Stream data is skipped, because it can hold another PDF. */
  end: number;
  isObjectStream?: boolean;
  trailer?: PDFDict;
}

/** Scans the file for objects and trailers, as viewers do. The last version of an object wins. */
export async function rebuildCrossReferences(input: CrossReferenceInput): Promise<CrossReferences> {
  const { reader, context } = input;
  const locations: CrossReferences['locations'] = new Map();
  const objectStreams = [];
  const trailer = context.obj({});
  let damagedItemCount = 0;
  let lastObjectOffset = input.headerOffset;

  let offset = await reader.findPattern(OBJECT_OR_TRAILER, input.headerOffset);
  while (offset !== undefined) {
    const header = await readObjectHeader(reader, offset);
    const item = await ignoreFormatError((header ? scanObject : scanTrailer)(input, offset));
    if (!item && ++damagedItemCount > MAX_DAMAGED_ITEM_COUNT) {
      throw new PdfFormatError(`Over ${MAX_DAMAGED_ITEM_COUNT} objects are damaged.`);
    }
    // A damaged object is listed too, so that a page which needs it fails instead of losing it.
    if (header) {
      const { objectNumber } = header.ref;
      locations.set(objectNumber, { kind: 'file', offset });
      if (item?.isObjectStream) objectStreams.push({ streamNumber: objectNumber, offset });
      lastObjectOffset = offset;
    }
    for (const [key, value] of item?.trailer?.entries() ?? []) trailer.set(key, value);
    offset = await reader.findPattern(OBJECT_OR_TRAILER, item?.end ?? header?.end ?? offset + 1);
  }

  if (!trailer.has(PDFName.of('Root'))) throw new PdfFormatError('The file has no trailer.');
  if ((await reader.findPattern(/endobj|xref|trailer/, lastObjectOffset)) === undefined) {
    throw new PdfFormatError(`The file ends inside the object at offset ${lastObjectOffset}.`);
  }
  const hasLostData = (await reader.findPattern(/trailer|%%EOF/, lastObjectOffset)) === undefined;
  return { locations, trailer, repair: { objectStreams, hasLostData } };
}

async function scanTrailer(
  { reader, context }: CrossReferenceInput,
  offset: number,
): Promise<ScannedItem> {
  return { end: offset + 1, trailer: await parseTrailer(reader, context, offset) };
}

async function scanObject(
  { reader, context }: CrossReferenceInput,
  offset: number,
): Promise<ScannedItem> {
  const { object, end } = await parseIndirectObject(reader, context, offset);
  if (!(object instanceof FileStream)) return { end };
  const type = getName(object.dict, 'Type');
  return {
    end: await findStreamEnd(reader, object, object.dict.get(PDFName.Length)),
    isObjectStream: type === 'ObjStm',
    trailer: type === 'XRef' ? object.dict : undefined,
  };
}
