import type { Size } from '@/core/geometry';
import type { PdfFileWriter } from './PdfFileWriter';
import { formatNumbers, formatRefs, formatTextString } from './pdfSyntax';

/** What a page object draws. Several pages can share one. */
export interface PageContent {
  size: Size;
  /** The /Resources and /Contents entries. Empty for a blank page. */
  entries: string;
}

/** An optional content group (a layer), and whether it prints. */
export interface Layer {
  objectNumber: number;
  isPrinted: boolean;
}

const PAGES_PER_YIELD = 256;

/** Writes the page objects, the catalog and the trailer, which complete the file. */
export async function finishDocument(
  writer: PdfFileWriter,
  { pages, layers, title }: { pages: PageContent[]; layers: Layer[]; title?: string },
): Promise<void> {
  const treeNumber = writer.allocateObjectNumber();
  const pageValues = new Map<PageContent, string>();
  const pageNumbers: number[] = [];
  for (const page of pages) {
    const value = pageValues.get(page) ?? formatPage(page, treeNumber);
    pageValues.set(page, value);
    pageNumbers.push(writer.writeObject(value));
    if (pageNumbers.length % PAGES_PER_YIELD === 0) await writer.flushIfFull();
  }
  const kids = formatRefs(pageNumbers);
  writer.writeObject(`<</Type/Pages/Count ${pages.length}/Kids[${kids}]>>`, treeNumber);

  const catalog = `<</Type/Catalog/Pages ${treeNumber} 0 R${formatLayers(layers)}>>`;
  let trailerEntries = `/Root ${writer.writeObject(catalog)} 0 R`;
  if (title !== undefined) {
    const info = `<</Title${formatTextString(title)}/Producer(Platen)>>`;
    trailerEntries += `/Info ${writer.writeObject(info)} 0 R`;
  }
  await writer.finishFile(trailerEntries);
}

function formatPage({ size, entries }: PageContent, treeNumber: number): string {
  const mediaBox = formatNumbers([0, 0, size.width, size.height]);
  return `<</Type/Page/Parent ${treeNumber} 0 R/MediaBox[${mediaBox}]${entries || '/Resources<<>>'}>>`;
}

function formatLayers(layers: Layer[]): string {
  if (layers.length === 0) return '';
  const formatList = (list: Layer[]): string => formatRefs(list.map(layer => layer.objectNumber));
  const hiddenLayers = layers.filter(layer => !layer.isPrinted);
  return `/OCProperties<</OCGs[${formatList(layers)}]/D<</OFF[${formatList(hiddenLayers)}]>>>>`;
}
