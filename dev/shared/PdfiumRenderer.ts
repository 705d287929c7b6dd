import { PDFiumModule } from '@hyzyla/pdfium';
import type { PixelSize } from '@/services/ImageResizer';

type Pdfium = Awaited<ReturnType<typeof PDFiumModule>>;

export interface RgbaImage extends PixelSize {
  pixels: Uint8Array<ArrayBuffer>;
}

const BYTES_PER_PIXEL = 4;
const BITMAP_FORMAT_BGRA = 4;
const OPAQUE_WHITE = 0xffffffff;
/** Gives RGBA. FPDF_ANNOT is absent because Android's PdfRenderer draws no annotations. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;

/** Uses PDFium's C API, because the package's own `render` always draws annotations. */
export class PdfiumRenderer {
  private constructor(private readonly pdfium: Pdfium) {}

  static async load(wasmBinary: ArrayBuffer): Promise<PdfiumRenderer> {
    const pdfium = await PDFiumModule({ wasmBinary });
    pdfium._FPDF_InitLibraryWithConfig({});
    return new PdfiumRenderer(pdfium);
  }

  countPages(pdfBytes: Uint8Array): number {
    return this.readDocument(pdfBytes, document => this.pdfium._FPDF_GetPageCount(document));
  }

  renderPage(pdfBytes: Uint8Array, pageIndex: number, longEdgePx: number): RgbaImage {
    return this.readDocument(pdfBytes, document => {
      const page = this.pdfium._FPDF_LoadPage(document, pageIndex);
      if (!page) throw new Error(`PDFium cannot load the page at index ${pageIndex}.`);
      try {
        return this.drawPage(page, longEdgePx);
      } finally {
        this.pdfium._FPDF_ClosePage(page);
      }
    });
  }

  private readDocument<Result>(pdfBytes: Uint8Array, read: (document: number) => Result): Result {
    const { pdfium } = this;
    const pdfPointer = pdfium.wasmExports.malloc(pdfBytes.length);
    pdfium.HEAPU8.set(pdfBytes, pdfPointer);
    const document = pdfium._FPDF_LoadMemDocument(pdfPointer, pdfBytes.length, 0);
    try {
      if (!document)
        throw new Error(`PDFium cannot open the PDF: error ${pdfium._FPDF_GetLastError()}.`);
      return read(document);
    } finally {
      pdfium._FPDF_CloseDocument(document);
      pdfium.wasmExports.free(pdfPointer);
    }
  }

  private drawPage(page: number, longEdgePx: number): RgbaImage {
    const { pdfium } = this;
    const widthPt = pdfium._FPDF_GetPageWidth(page);
    const heightPt = pdfium._FPDF_GetPageHeight(page);
    const scale = longEdgePx / Math.max(widthPt, heightPt);
    const widthPx = Math.max(1, Math.round(widthPt * scale));
    const heightPx = Math.max(1, Math.round(heightPt * scale));
    const stride = widthPx * BYTES_PER_PIXEL;
    const pointer = pdfium.wasmExports.malloc(stride * heightPx);
    const bitmap = pdfium._FPDFBitmap_CreateEx(
      widthPx,
      heightPx,
      BITMAP_FORMAT_BGRA,
      pointer,
      stride,
    );
    pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, widthPx, heightPx, OPAQUE_WHITE);
    pdfium._FPDF_RenderPageBitmap(
      bitmap,
      page,
      0,
      0,
      widthPx,
      heightPx,
      0,
      FPDF_REVERSE_BYTE_ORDER,
    );
    const pixels = pdfium.HEAPU8.slice(pointer, pointer + stride * heightPx);
    pdfium._FPDFBitmap_Destroy(bitmap);
    pdfium.wasmExports.free(pointer);
    return { widthPx, heightPx, pixels };
  }
}
