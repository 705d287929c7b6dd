import { deflateSync } from 'node:zlib';
import type { PdfAsset } from '@/printing/asset';
import type { NodeServices } from '../../../dev/node/createNodeServices';
import type { RgbaImage } from '../../../dev/shared/PdfiumRenderer';
import { readStoredFile } from './files';
import { importAssets, importContents } from './imports';
import { renderPdfPage } from './pdfs';

// PDFs written as text, for the structures and the mistakes that no library produces.

/** The value of each object, by object number. */
export type RawObjects = Record<number, string>;

/** Fills a 200 x 100 pt page with red, green, blue and yellow quadrants, in reading order. */
export const QUADRANTS_CONTENT =
  '1 0 0 rg 0 50 100 50 re f 0 1 0 rg 100 50 100 50 re f ' +
  '0 0 1 rg 0 0 100 50 re f 1 1 0 rg 100 0 100 50 re f';

export const FILL_PAGE = '0 0 200 100 re f';

export function formatStream(data: string, entries = ''): string {
  return `<<${entries}/Length ${data.length}>>\nstream\n${data}\nendstream`;
}

export function formatFlateStream(data: string | Uint8Array, entries = ''): string {
  const bytes = typeof data === 'string' ? toBytes(data) : data;
  return formatStream(deflateSync(bytes).toString('latin1'), `/Filter/FlateDecode${entries}`);
}

export function toBytes(binaryString: string): Buffer {
  return Buffer.from(binaryString, 'latin1');
}

export function toBinaryString(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('latin1');
}

interface PageOptions {
  catalogEntries?: string;
  treeEntries?: string;
  pageEntries?: string;
  /** The value of /Contents. */
  contents?: string;
  content?: string;
}

/** Objects 1 to 4: the catalog, the page tree with a 200 x 100 pt box, a page and its content. */
export function createPageObjects({
  catalogEntries = '',
  treeEntries = '',
  pageEntries = '',
  contents = '4 0 R',
  content = QUADRANTS_CONTENT,
}: PageOptions = {}): RawObjects {
  return {
    1: `<</Type/Catalog/Pages 2 0 R${catalogEntries}>>`,
    2: `<</Type/Pages/Count 1/Kids[3 0 R]/MediaBox[0 0 200 100]${treeEntries}>>`,
    3: `<</Type/Page/Parent 2 0 R/Contents ${contents}${pageEntries}>>`,
    4: formatStream(content),
  };
}

/** Returns a file with a cross-reference table. With `previousFile` it is an incremental update. */
export function formatPdf(objects: RawObjects, previousFile?: string, trailerEntries = ''): string {
  let file = previousFile ?? '%PDF-1.7\n';
  let table = 'xref\n0 1\n0000000000 65535 f \n';
  for (const [objectNumber, value] of Object.entries(objects)) {
    table += `${objectNumber} 1\n${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${objectNumber} 0 obj\n${value}\nendobj\n`;
  }
  const previous = previousFile ? `/Prev ${/(\d+)\n%%EOF\n$/.exec(previousFile)?.[1]}` : '';
  const trailer = `trailer\n<</Size 100/Root 1 0 R${previous}${trailerEntries}>>\n`;
  return `${file}${table}${trailer}startxref\n${file.length}\n%%EOF\n`;
}

export async function importPdfAsset(
  services: NodeServices,
  file: string | Uint8Array,
): Promise<PdfAsset> {
  const [asset] = await importAssets(services, [typeof file === 'string' ? toBytes(file) : file]);
  return asset as PdfAsset;
}

/** Resolves the message that the user sees, or undefined if the import succeeds. */
export async function getImportMessage(
  services: NodeServices,
  file: string | Uint8Array,
): Promise<string | undefined> {
  const bytes = typeof file === 'string' ? toBytes(file) : file;
  return (await importContents(services, [bytes])).failures[0]?.error.message;
}

/** Imports `file` and renders the first page of the normalised PDF at one pixel a point. */
export async function renderImportedPage(
  services: NodeServices,
  file: string | Uint8Array,
): Promise<RgbaImage> {
  const asset = await importPdfAsset(services, file);
  return renderPdfPage(await readStoredFile(services, asset.uri));
}
