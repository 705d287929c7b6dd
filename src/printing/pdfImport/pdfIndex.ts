import type { Size } from '@/core/geometry';
import { readText, writeText } from '@/core/fileBytes';
import type { FileStorage, StoragePath } from '@/services/FileStorage';
import type { PdfAsset } from '../asset';
import type { Layer } from '../pdfOutput/finishDocument';
import type { ObjectBlock } from '../pdfOutput/PdfFileWriter';

/** The upright size in points, and the form XObject that draws the page at that size. */
export interface IndexedPage extends Size {
  formNumber: number;
}

/** What Print needs to know about a normalised PDF; see docs/pdf.md. */
export interface PdfIndex {
  pages: IndexedPage[];
  /** The page forms and everything that they refer to. */
  objects: ObjectBlock;
  layers: Layer[];
  /** True for a file that is too large to decrypt. It has no forms and prints only as it is. */
  isPassThroughOnly: boolean;
}

const INDEX_VERSION = 1;

export async function writePdfIndex(
  fileStorage: FileStorage,
  path: StoragePath,
  index: PdfIndex,
): Promise<void> {
  await writeText(fileStorage, path, JSON.stringify({ version: INDEX_VERSION, index }));
}

export async function readPdfIndex(fileStorage: FileStorage, asset: PdfAsset): Promise<PdfIndex> {
  const text = await readText(fileStorage, asset.indexUri);
  const { version, index } = JSON.parse(text) as { version: number; index: PdfIndex };
  if (version !== INDEX_VERSION) {
    throw new Error(`${asset.indexUri} has version ${version}, not ${INDEX_VERSION}.`);
  }
  return index;
}

/** Returns the lowest object number above those of every indexed file. */
export function getNextObjectNumber(indexes: Iterable<PdfIndex>): number {
  const ends = [...indexes].map(
    ({ objects }) => objects.firstObjectNumber + objects.offsets.length,
  );
  return Math.max(1, ...ends);
}
