import { PDFName, PDFPage, type PDFPageLeaf } from '@cantoo/pdf-lib';
import type { TextServices } from '@/notes/typesetter';
import { flattenAnnotations, type FlattenedAnnotations } from '../annotations/flattenAnnotations';
import { assertFormIsPrintable } from '../annotations/xfaForm';
import { finishDocument } from '../pdfOutput/finishDocument';
import type { PdfFileWriter } from '../pdfOutput/PdfFileWriter';
import { ObjectCopier } from './ObjectCopier';
import { PageFormWriter } from './PageFormWriter';
import { getPageGeometry } from './pageGeometry';
import type { IndexedPage, PdfIndex } from './pdfIndex';
import type { OpenedPdf } from './source/openPdf';
import { writeLayers } from './writeLayers';

export interface NormalizeRequest {
  pdf: OpenedPdf;
  pages: PDFPageLeaf[];
  writer: PdfFileWriter;
  onPage: (pageIndex: number) => void;
}

export interface NormalizedPdf {
  index: PdfIndex;
  /** True if the source prints the same as the normalised file on any printer. */
  isOriginalPrintable: boolean;
}

/** The entries that annotations and layers depend on. */
const CATALOG_KEYS = ['AcroForm', 'NeedsRendering', 'OCProperties'].map(key => PDFName.of(key));

/** Writes the file that docs/pdf.md describes: first the page forms, then pages that draw them. */
export async function writeNormalizedPdf(
  services: TextServices,
  { pdf, pages, writer, onPage }: NormalizeRequest,
): Promise<NormalizedPdf> {
  const { source, document } = pdf;
  const copier = new ObjectCopier(source, writer);
  const formWriter = new PageFormWriter(source, writer, copier);
  for (const key of CATALOG_KEYS) await source.loadGraph(document.catalog.get(key));
  assertFormIsPrintable(document);
  const layers = writeLayers(document, copier);
  let isChanged = pdf.isIrregular || layers.length > 0;

  const indexedPages: IndexedPage[] = [];
  for (const page of pages) {
    onPage(indexedPages.length);
    const geometry = getPageGeometry(page);
    const annotations = await loadAnnotations(services, pdf, page);
    const formNumber = await formWriter.writePageForm(page, geometry, annotations);
    await copier.copyPendingObjects();
    await writer.flushIfFull();
    indexedPages.push({ ...geometry.size, formNumber });
    isChanged ||= geometry.isIrregular || annotations !== undefined;
  }

  const objects = writer.getObjectBlock();
  const contentNumber = writer.writeStream('', '/Page Do');
  const pageContents = indexedPages.map(({ formNumber, ...size }) => ({
    size,
    entries: `/Resources<</XObject<</Page ${formNumber} 0 R>>>>/Contents ${contentNumber} 0 R`,
  }));
  await finishDocument(writer, { pages: pageContents, layers });
  return {
    index: { pages: indexedPages, objects, layers, isPassThroughOnly: false },
    isOriginalPrintable: !isChanged,
  };
}

async function loadAnnotations(
  services: TextServices,
  { source, document }: OpenedPdf,
  page: PDFPageLeaf,
): Promise<FlattenedAnnotations | undefined> {
  if (!page.has(PDFName.Annots)) return undefined;
  await source.loadGraph(page.get(PDFName.Annots));
  // An appearance without resources of its own uses the page's.
  await source.resolveEntry(page, 'Resources');
  const pdfPage = PDFPage.of(page, source.context.register(page), document);
  const annotations = await flattenAnnotations(services, pdfPage, source.reader.task);
  // Registers the fonts that generated appearances use.
  await document.flush();
  return annotations;
}
