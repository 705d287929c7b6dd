import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRawStream,
  PDFString,
  componentsToColor,
  decodePDFRawStream,
  pdfDocEncodingDecode,
  type Color,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { clampValue, type Point } from '@/core/geometry';

// pdf-lib's typed lookups throw on an entry of the wrong type. Viewers treat it as absent, as these do.

/** Ends the walk up a chain of parents that contains a cycle. */
const MAX_PARENT_DEPTH = 32;

/** A rectangle in PDF user space: the origin is at the bottom left. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function getEntry(dictionary: PDFDict | undefined, key: string): PDFObject | undefined {
  const entry = dictionary?.lookup(PDFName.of(key));
  return entry === PDFNull ? undefined : entry;
}

/** Returns the nearest of `dictionary` and its parents that has `key`, as fields and pages inherit. */
export function findOwner(dictionary: PDFDict, key: string): PDFDict | undefined {
  let owner: PDFDict | undefined = dictionary;
  for (let depth = 0; owner && depth < MAX_PARENT_DEPTH; depth += 1) {
    if (getEntry(owner, key)) return owner;
    owner = getDictionary(owner, 'Parent');
  }
  return undefined;
}

export function getDictionary(dictionary: PDFDict | undefined, key: string): PDFDict | undefined {
  const entry = getEntry(dictionary, key);
  return entry instanceof PDFDict ? entry : undefined;
}

export function getName(dictionary: PDFDict | undefined, key: string): string | undefined {
  const entry = getEntry(dictionary, key);
  return entry instanceof PDFName ? entry.decodeText() : undefined;
}

export function getNumber(dictionary: PDFDict | undefined, key: string): number | undefined {
  const entry = getEntry(dictionary, key);
  return entry instanceof PDFNumber ? entry.asNumber() : undefined;
}

/** Resolves the items of an array. Any other object is a list of one item. */
export function listItems(object: PDFObject | undefined): PDFObject[] {
  if (!(object instanceof PDFArray)) return object ? [object] : [];
  return object.asArray().flatMap((_, index) => object.lookup(index) ?? []);
}

export function listNumbers(object: PDFObject | undefined): number[] {
  return listItems(object).flatMap(item => (item instanceof PDFNumber ? item.asNumber() : []));
}

export function getNumbers(dictionary: PDFDict | undefined, key: string): number[] {
  return listNumbers(getEntry(dictionary, key));
}

/** Reads an array of alternating x and y. */
export function listPoints(object: PDFObject | undefined): Point[] {
  const numbers = listNumbers(object);
  return Array.from({ length: Math.floor(numbers.length / 2) }, (_, index) => ({
    x: numbers[2 * index],
    y: numbers[2 * index + 1],
  }));
}

/** Returns undefined, which means transparent, unless there are 1, 3 or 4 components. */
export function createColor(components: number[]): Color | undefined {
  return componentsToColor(components.map(component => clampValue(component, 0, 1)));
}

export function getColor(dictionary: PDFDict | undefined, key: string): Color | undefined {
  return createColor(getNumbers(dictionary, key));
}

/** Accepts any two opposite corners. */
export function getBox(dictionary: PDFDict | undefined, key: string): Box | undefined {
  const numbers = getNumbers(dictionary, key);
  if (numbers.length < 4) return undefined;
  const [x1, y1, x2, y2] = numbers;
  return {
    x: Math.min(x1, x2),
    y: Math.min(y1, y2),
    width: Math.abs(x2 - x1),
    height: Math.abs(y2 - y1),
  };
}

/** Decodes a text string, a text stream or a name. */
export function decodeText(object: PDFObject | undefined): string | undefined {
  if (object instanceof PDFName) return object.decodeText();
  if (object instanceof PDFRawStream) return decodeTextStream(object);
  const isString = object instanceof PDFString || object instanceof PDFHexString;
  return isString ? decodeTextBytes(object.asBytes()) : undefined;
}

export function getText(dictionary: PDFDict | undefined, key: string): string | undefined {
  return decodeText(getEntry(dictionary, key));
}

function decodeTextStream(stream: PDFRawStream): string | undefined {
  try {
    return decodeTextBytes(decodePDFRawStream(stream).decode());
  } catch {
    return undefined;
  }
}

/** pdf-lib's `decodeText` garbles the UTF-8 strings of PDF 2.0. */
function decodeTextBytes(bytes: Uint8Array): string {
  return getBOMEncoding(bytes) ? legacyHookDecode(bytes) : pdfDocEncodingDecode(bytes);
}
