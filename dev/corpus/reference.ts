import type { Size } from '@/core/geometry';
import type { PixelSize } from '@/services/ImageResizer';
import { createPrintCopy } from './createPrintCopy';
import { decodePpm, transformImage, type RgbImage } from './rgbImage';
import { runTool } from '../node/runTool';

/** A source file as software that shares no code with the app or its stand-ins draws it. */
export interface Reference {
  /** Upright, in any unit. */
  pageSizes: Size[];
  /** Renders no larger than `maxSize`, and smaller if the source has less detail. */
  renderPage(pageIndex: number, maxSize: PixelSize, oversampling: number): Promise<RgbImage>;
}

interface RenderOptions {
  dpi: number;
  /** Renders at this multiple of `dpi`, then scales down. */
  oversampling: number;
  hasAnnotations: boolean;
}

/** The resolution of the comparison, in the source page's own inches. */
export const PAGE_DPI = 110;

export async function loadPdfReference(file: string): Promise<Reference> {
  const printedFile = await createPrintCopy(file);
  const pageSizes = await readPageSizes(file);
  return {
    pageSizes,
    renderPage: (pageIndex, { widthPx }, oversampling) => {
      const dpi = Math.min(PAGE_DPI, (72 * widthPx) / pageSizes[pageIndex].width);
      return renderPdfPage(printedFile, pageIndex, { dpi, oversampling, hasAnnotations: true });
    },
  };
}

export async function loadImageReference(file: string): Promise<Reference> {
  // ImageMagick alone would apply a PNG's gAMA chunk.
  const colorSpace = file.toLowerCase().endsWith('.png') ? ['-set', 'colorspace'] : ['-colorspace'];
  const flatten = ['-background', 'white', '-alpha', 'remove'];
  const conversion = ['-auto-orient', ...colorSpace, 'sRGB', ...flatten, '-strip', '-depth', 8];
  const image = decodePpm(await runTool('convert', [`${file}[0]`, ...conversion, 'ppm:-']));
  return {
    pageSizes: [{ width: image.widthPx, height: image.heightPx }],
    renderPage: (_pageIndex, { widthPx, heightPx }) =>
      transformImage(image, pipeline =>
        pipeline.resize(widthPx, heightPx, { fit: 'fill', withoutEnlargement: true }),
      ),
  };
}

export async function renderPdfPage(
  file: string,
  pageIndex: number,
  { dpi, oversampling, hasAnnotations }: RenderOptions,
): Promise<RgbImage> {
  const ppm = await runTool('pdftoppm', [
    ...['-f', pageIndex + 1, '-l', pageIndex + 1, '-r', dpi * oversampling, '-cropbox'],
    ...(hasAnnotations ? [] : ['-hide-annotations']),
    file,
  ]);
  const image = decodePpm(ppm);
  if (oversampling === 1) return image;
  return transformImage(image, pipeline =>
    pipeline.resize(Math.round(image.widthPx / oversampling)),
  );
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
