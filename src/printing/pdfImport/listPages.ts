import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFPageLeaf,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { getName } from '../annotations/dictionaryValues';
import { MAX_PDF_PAGE_COUNT } from '../limits';
import { createTooManyPdfPagesError } from '../messages';
import type { OpenedPdf } from './source/openPdf';
import { PdfFormatError } from './source/PdfFormatError';

const GEOMETRY_KEYS = ['MediaBox', 'CropBox', 'Rotate', 'UserUnit'].map(key => PDFName.of(key));

type Attributes = Map<PDFName, PDFObject>;

/**
 * Returns copies of the page dictionaries, with their inherited attributes set and their geometry
 * loaded. `onPage` gets the fraction of the pages that is listed.
 */
export async function listPages(
  { source, document }: OpenedPdf,
  onPage: (fraction: number) => void,
): Promise<PDFPageLeaf[]> {
  const root = await source.resolveEntry(document.catalog, 'Pages');
  const count = root instanceof PDFDict ? await source.resolveEntry(root, 'Count') : undefined;
  const declaredPageCount = count instanceof PDFNumber ? count.asNumber() : MAX_PDF_PAGE_COUNT;
  if (declaredPageCount > MAX_PDF_PAGE_COUNT) throw createTooManyPdfPagesError();

  const pages: PDFPageLeaf[] = [];
  const visitedKids = new Set<PDFArray>();
  const pending = [{ value: root, inherited: new Map() as Attributes }];
  for (let item = pending.pop(); item; item = pending.pop()) {
    const node = await source.resolveObject(item.value);
    if (!(node instanceof PDFDict)) throw new PdfFormatError('A page tree node is missing.');
    const attributes = inheritAttributes(node, item.inherited);
    const kids = await source.resolveEntry(node, 'Kids');
    if (kids instanceof PDFArray) {
      if (visitedKids.has(kids)) throw new PdfFormatError('The page tree has a cycle.');
      visitedKids.add(kids);
      for (const value of kids.asArray().reverse()) pending.push({ value, inherited: attributes });
      continue;
    }
    if (!isPage(node)) throw new PdfFormatError('A page tree node is neither a branch nor a page.');
    if (pages.length === MAX_PDF_PAGE_COUNT) throw createTooManyPdfPagesError();
    const page = PDFPageLeaf.fromMapWithContext(node.asMap(), source.context, false);
    for (const [key, value] of attributes) page.set(key, value);
    for (const key of GEOMETRY_KEYS) await source.loadGraph(page.get(key));
    page.delete(PDFName.Parent);
    pages.push(page);
    onPage(Math.min(pages.length / declaredPageCount, 1));
  }
  if (pages.length === 0) throw new PdfFormatError('The file has no pages.');
  return pages;
}

function inheritAttributes(node: PDFDict, inherited: Attributes): Attributes {
  const attributes = new Map(inherited);
  for (const key of [PDFName.MediaBox, PDFName.CropBox, PDFName.Rotate, PDFName.Resources]) {
    const value = node.get(key);
    // An indirect dictionary is written once, however many pages inherit it.
    const isShared = value instanceof PDFDict && node.has(PDFName.of('Kids'));
    if (value) attributes.set(key, isShared ? node.context.register(value) : value);
  }
  return attributes;
}

/** Some producers omit /Type. */
function isPage(node: PDFDict): boolean {
  return getName(node, 'Type') === 'Page' || node.has(PDFName.Contents);
}
