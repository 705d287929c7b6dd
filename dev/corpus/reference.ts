import path from 'node:path';
import type { Size } from '@/core/geometry';
import type { PixelSize } from '@/services/ImageResizer';
import { createTempDirectory } from '../node/tempDirectories';
import { decodePpm, transformImage, type RgbImage } from './rgbImage';
import { runTool } from '../node/runTool';

/** A source file as software that shares no code with the app or its stand-ins draws it. */
export interface Reference {
  /** Upright, in any unit. */
  pageSizes: Size[];
  /** An image that has fewer pixels than `size` keeps its own. */
  renderPage(pageIndex: number, size: PixelSize): Promise<RgbImage>;
}

/** pdftoppm renders for the screen. pdftocairo's PDF output is poppler's print rendering. */
export async function loadPdfReference(file: string): Promise<Reference> {
  const printedFile = path.join(createTempDirectory(), 'printed.pdf');
  await runTool('pdftocairo', ['-pdf', '-noshrink', '-nocenter', file, printedFile]);
  const pageSizes = await readPageSizes(file);
  return {
    pageSizes,
    renderPage: (pageIndex, { widthPx, heightPx }) => {
      // pdftocairo rounds the paper up to whole points, so the page is cut from its top left corner.
      const { width, height } = pageSizes[pageIndex];
      const resolution = ['-rx', (72 * widthPx) / width, '-ry', (72 * heightPx) / height];
      return renderPdfPage(printedFile, pageIndex, [...resolution, '-W', widthPx, '-H', heightPx]);
    },
  };
}

export async function loadImageReference(file: string): Promise<Reference> {
  const flatten = ['-background', 'white', '-alpha', 'remove'];
  const conversion = ['-auto-orient', '-colorspace', 'sRGB', ...flatten, '-strip', '-depth', 8];
  const image = decodePpm(await runTool('convert', [`${file}[0]`, ...conversion, 'ppm:-']));
  return {
    pageSizes: [{ width: image.widthPx, height: image.heightPx }],
    renderPage: (_pageIndex, { widthPx, heightPx }) =>
      transformImage(image, pipeline =>
        pipeline.resize(widthPx, heightPx, { fit: 'fill', withoutEnlargement: true }),
      ),
  };
}

/** Draws no annotation or form field, as Android's renderer draws none. */
export async function renderPdfPage(
  file: string,
  pageIndex: number,
  options: (string | number)[],
): Promise<RgbImage> {
  const pageRange = ['-f', pageIndex + 1, '-l', pageIndex + 1];
  const rendering = ['-hide-annotations', '-cropbox', '-thinlinemode', 'shape'];
  return decodePpm(await runTool('pdftoppm', [...pageRange, ...rendering, ...options, file]));
}

/** Returns the upright size of each page's crop box. */
export async function readPageSizes(file: string): Promise<Size[]> {
  const report = String(await runTool('pdfinfo', ['-l', 1_000_000, file]));
  const pages = report.matchAll(/^Page +\d+ size: +(\S+) x (\S+) .*\nPage +\d+ rot: +(\d+)/gm);
  return Array.from(pages, ([, width, height, rotation]) =>
    Number(rotation) % 180 === 0
      ? { width: Number(width), height: Number(height) }
      : { width: Number(height), height: Number(width) },
  );
}
