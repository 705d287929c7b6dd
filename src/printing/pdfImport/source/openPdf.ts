import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { BYTES_PER_MB } from '../../limits';
import { createDecryptor } from '../encryption/createDecryptor';
import type { BlockReader } from './BlockReader';
import { MAX_OBJECT_NUMBER } from './crossReferences';
import { PdfFormatError, ignoreFormatError } from './PdfFormatError';
import { PdfSource } from './PdfSource';
import { readCrossReferences } from './readCrossReferences';
import { rebuildCrossReferences } from './rebuildCrossReferences';
import { StreamDecoder } from './StreamDecoder';

export interface OpenedPdf {
  source: PdfSource;
  /** Holds the source's context. Its catalog has the entries of the source's catalog. */
  document: PDFDocument;
  /** True if a strict reader, such as a printer, could reject the file. */
  isIrregular: boolean;
}

/** Viewers accept this many bytes before the header. */
const MAX_HEADER_OFFSET = 1024;

/** Decoded object streams stay in memory during the import. */
const MAX_STRUCTURE_BYTE_COUNT = 64 * BYTES_PER_MB;

/** Reads the cross-references, or rebuilds them, and loads the catalog. */
export async function openPdf(reader: BlockReader, mode: 'read' | 'rebuild'): Promise<OpenedPdf> {
  const headerOffset = (await reader.readText(0, MAX_HEADER_OFFSET + 5)).indexOf('%PDF-');
  if (headerOffset < 0) throw new PdfFormatError('The file has no PDF header.');

  const document = await createEmptyDocument();
  const decoder = new StreamDecoder(MAX_STRUCTURE_BYTE_COUNT, reader.task);
  const input = { reader, context: document.context, decoder, headerOffset };
  const locateObjects = mode === 'read' ? readCrossReferences : rebuildCrossReferences;
  const source = new PdfSource(input, await locateObjects(input));
  source.decryptor = await createDecryptor(source);
  await locateCompressedObjects(source);

  const catalog = await source.resolveEntry(source.crossReferences.trailer, 'Root');
  if (!(catalog instanceof PDFDict)) throw new PdfFormatError('The file has no catalog.');
  document.catalog.delete(PDFName.of('Pages'));
  for (const [key, value] of catalog.entries()) document.catalog.set(key, value);
  const isEncrypted = source.crossReferences.trailer.has(PDFName.of('Encrypt'));
  return { source, document, isIrregular: isEncrypted || mode === 'rebuild' || headerOffset > 0 };
}

/** Leaves every valid object number to the source. New objects are numbered above them. */
async function createEmptyDocument(): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const { context } = document;
  for (const [ref] of context.enumerateIndirectObjects()) context.delete(ref);
  context.largestObjectNumber = MAX_OBJECT_NUMBER;
  return document;
}

/** Completes a rebuilt table. An object stream can be read only once the cipher key is known. */
async function locateCompressedObjects(source: PdfSource): Promise<void> {
  const { locations, repair } = source.crossReferences;
  if (!repair) return;
  for (const { streamNumber, offset } of repair.objectStreams) {
    const objectStream = await ignoreFormatError(source.loadObjectStream(streamNumber));
    if (!objectStream) repair.hasLostData = true;
    for (const objectNumber of objectStream?.ranges.keys() ?? []) {
      const location = locations.get(objectNumber);
      const hasNewerVersion = location?.kind === 'file' && location.offset > offset;
      if (!hasNewerVersion) locations.set(objectNumber, { kind: 'objectStream', streamNumber });
    }
  }
}
