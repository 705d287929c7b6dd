import pdfiumUrl from '@hyzyla/pdfium/pdfium.wasm?url';
import { PdfiumRenderer } from '../../shared/PdfiumRenderer';

let rendererPromise: Promise<PdfiumRenderer> | undefined;

async function loadRenderer(): Promise<PdfiumRenderer> {
  const response = await fetch(pdfiumUrl);
  return PdfiumRenderer.load(await response.arrayBuffer());
}

export async function countPdfPages(pdf: Blob): Promise<number> {
  const renderer = await (rendererPromise ??= loadRenderer());
  return renderer.countPages(new Uint8Array(await pdf.arrayBuffer()));
}

export async function renderPdfPage(
  pdf: Blob,
  pageIndex: number,
  longEdgePx: number,
): Promise<OffscreenCanvas> {
  const renderer = await (rendererPromise ??= loadRenderer());
  const pdfBytes = new Uint8Array(await pdf.arrayBuffer());
  const { widthPx, heightPx, pixels } = renderer.renderPage(pdfBytes, pageIndex, longEdgePx);
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const imageData = new ImageData(new Uint8ClampedArray(pixels.buffer), widthPx, heightPx);
  canvas.getContext('2d')?.putImageData(imageData, 0, 0);
  return canvas;
}
