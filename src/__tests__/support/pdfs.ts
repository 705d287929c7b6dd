import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import type { RgbaImage } from '../../../dev/shared/PdfiumRenderer';

export interface InspectedPage {
  /** Rounded, with /Rotate applied. */
  widthPt: number;
  heightPt: number;
  text: string;
}

let libraryPromise: ReturnType<typeof PDFiumLibrary.init> | undefined;

async function readDocument<Result>(
  pdfBytes: Uint8Array,
  read: (document: PDFiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const library = await (libraryPromise ??= PDFiumLibrary.init());
  const document = await library.loadDocument(pdfBytes);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

/** Reads the pages with PDFium, which shares no code with the app's PDF writer. */
export function inspectPdfPages(pdfBytes: Uint8Array): Promise<InspectedPage[]> {
  return readDocument(pdfBytes, document =>
    [...document.pages()].map(page => {
      const { originalWidth, originalHeight } = page.getOriginalSize();
      return {
        widthPt: Math.round(originalWidth),
        heightPt: Math.round(originalHeight),
        text: page.getText(),
      };
    }),
  );
}

/** Renders as a desktop viewer does, annotations included. `scale` is in pixels per point. */
export function renderPdfPage(pdfBytes: Uint8Array, pageIndex = 0, scale = 1): Promise<RgbaImage> {
  return readDocument(pdfBytes, async document => {
    const page = document.getPage(pageIndex);
    const { width, height, data } = await page.render({ scale, render: 'bitmap' });
    return { widthPx: width, heightPx: height, pixels: new Uint8Array(data) };
  });
}
