import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { PdfRasterizer } from '@/services/PdfRasterizer';
import { PdfiumRenderer } from '../shared/PdfiumRenderer';
import type { NodeFileStorage } from './NodeFileStorage';

let rendererPromise: Promise<PdfiumRenderer> | undefined;

async function loadRenderer(): Promise<PdfiumRenderer> {
  const wasmBytes = await readFile(require.resolve('@hyzyla/pdfium/pdfium.wasm'));
  return PdfiumRenderer.load(new Uint8Array(wasmBytes).buffer);
}

export function createNodePdfRasterizer(fileStorage: NodeFileStorage): PdfRasterizer {
  return {
    async rasterizePage({ source, destination, pageIndex, longEdgePx, quality }) {
      const renderer = await (rendererPromise ??= loadRenderer());
      const pdfBytes = await readFile(fileStorage.getAbsolutePath(source));
      const { widthPx, heightPx, pixels } = renderer.renderPage(pdfBytes, pageIndex, longEdgePx);
      await sharp(pixels, { raw: { width: widthPx, height: heightPx, channels: 4 } })
        .jpeg({ quality })
        .toFile(fileStorage.getAbsolutePath(destination));
      return { widthPx, heightPx };
    },
  };
}
