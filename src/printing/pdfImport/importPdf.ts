import type { PDFPageLeaf } from '@cantoo/pdf-lib';
import { discardFiles } from '@/core/fileCleanup';
import { createId } from '@/core/ids';
import { createFilePath } from '@/core/paths';
import type { Task } from '@/core/task';
import type { FileStorage, StoragePath } from '@/services/FileStorage';
import type { Services } from '@/services/Services';
import type { Asset, PdfAsset } from '../asset';
import { MAX_DECRYPTED_BYTE_COUNT, MAX_FILE_BYTE_COUNT } from '../limits';
import { createFileTooLargeError, createUnreadableFileError } from '../messages';
import { PdfFileWriter } from '../pdfOutput/PdfFileWriter';
import { listPages } from './listPages';
import { getPageGeometry } from './pageGeometry';
import { getNextObjectNumber, readPdfIndex, writePdfIndex } from './pdfIndex';
import { BlockReader } from './source/BlockReader';
import { openPdf } from './source/openPdf';
import { PdfFormatError, ignoreFormatError } from './source/PdfFormatError';
import { writeNormalizedPdf, type NormalizedPdf } from './writeNormalizedPdf';

type ImportServices = Pick<Services, 'clock' | 'fileStorage' | 'fontProvider' | 'locale' | 'skia'>;

export interface PdfImportRequest {
  /** A cache file. It is moved into the assets if it can be printed unchanged. */
  path: StoragePath;
  name: string;
  /** The job's other assets. The new file's object numbers start above theirs. */
  jobAssets: Asset[];
}

interface Conversion {
  reader: BlockReader;
  destination: StoragePath;
  firstObjectNumber: number;
}

/** The share of the progress bar that listing the pages takes. */
const LISTING_FRACTION = 0.3;

/** Normalises and indexes a PDF. A failure or a cancel leaves no asset file. */
export async function importPdf(
  services: ImportServices,
  { path, name, jobAssets }: PdfImportRequest,
  task: Task,
): Promise<PdfAsset> {
  const { fileStorage, clock } = services;
  const byteCount = await fileStorage.getByteCount(path);
  if (byteCount > MAX_FILE_BYTE_COUNT) throw createFileTooLargeError();

  const [normalizedUri, originalUri, indexUri] = ['pdf', 'pdf', 'json'].map(extension =>
    createFilePath('assets', extension),
  );
  const conversion = {
    reader: new BlockReader(fileStorage, path, byteCount, task),
    destination: normalizedUri,
    firstObjectNumber: await findFreeObjectNumber(fileStorage, jobAssets),
  };
  try {
    const { index, isOriginalPrintable } = await convertWithRepair(services, conversion);
    await writePdfIndex(fileStorage, indexUri, index);
    if (isOriginalPrintable) await fileStorage.moveFile(path, originalUri);
    return {
      id: createId(),
      kind: 'file',
      mime: 'application/pdf',
      name,
      uri: index.isPassThroughOnly ? originalUri : normalizedUri,
      indexUri,
      ...(isOriginalPrintable && { originalUri }),
      pageCount: index.pages.length,
      createdAt: clock.getTime().toISOString(),
    };
  } catch (error) {
    await discardFiles(fileStorage, [normalizedUri, originalUri, indexUri]);
    throw error;
  }
}

async function findFreeObjectNumber(fileStorage: FileStorage, assets: Asset[]): Promise<number> {
  const pdfAssets = assets.filter(asset => asset.mime === 'application/pdf');
  return getNextObjectNumber(
    await Promise.all(pdfAssets.map(asset => readPdfIndex(fileStorage, asset))),
  );
}

/** A wrong cross-reference can show at any object, so the repair starts the conversion again. */
async function convertWithRepair(
  services: ImportServices,
  conversion: Conversion,
): Promise<NormalizedPdf> {
  const result = await ignoreFormatError(convertPdf(services, conversion, 'read'));
  if (result) return result;
  try {
    return await convertPdf(services, conversion, 'rebuild');
  } catch (error) {
    throw error instanceof PdfFormatError ? createUnreadableFileError(error) : error;
  }
}

async function convertPdf(
  services: ImportServices,
  { reader, destination, firstObjectNumber }: Conversion,
  mode: 'read' | 'rebuild',
): Promise<NormalizedPdf> {
  const { task } = reader;
  const pdf = await openPdf(reader, mode);
  const pages = await listPages(pdf, fraction =>
    task.reportProgress({ label: 'Opening the PDF', fraction: fraction * LISTING_FRACTION }),
  );
  if (pdf.source.decryptor && reader.byteCount > MAX_DECRYPTED_BYTE_COUNT) {
    return describePassThrough(pages);
  }

  const writer = new PdfFileWriter(services.fileStorage, destination, firstObjectNumber, task);
  const onPage = (pageIndex: number): void =>
    task.reportProgress({
      label: `Reading page ${pageIndex + 1} of ${pages.length}`,
      fraction: LISTING_FRACTION + ((1 - LISTING_FRACTION) * pageIndex) / pages.length,
    });
  return writeNormalizedPdf(services, { pdf, pages, writer, onPage });
}

function describePassThrough(pages: PDFPageLeaf[]): NormalizedPdf {
  return {
    index: {
      pages: pages.map(page => ({ ...getPageGeometry(page).size, formNumber: 0 })),
      objects: { firstObjectNumber: 1, offsets: [], start: 0, end: 0 },
      layers: [],
      isPassThroughOnly: true,
    },
    isOriginalPrintable: true,
  };
}
