import {
  AnnotationFlags,
  PDFDocument,
  PDFName,
  type PDFContext,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { createFilePath } from '@/core/paths';
import { createNodeServices } from '../../../dev/node/createNodeServices';
import type { RgbaImage } from '../../../dev/shared/PdfiumRenderer';
import { readStoredFile } from './files';
import { decodeImage, expectColorAt, type Rgb } from './images';
import { importAssets } from './imports';
import { inspectPdfPages } from './pdfs';

/** Dictionary entries as pdf-lib's `context.obj` takes them: a string is a name. */
export type Entries = NonNullable<Parameters<PDFContext['stream']>[1]>;

export interface AnnotatedPage {
  /** Each has the Print flag and `RECT` unless it says otherwise. */
  annotations: Entries[];
  form?: Entries;
  catalog?: Entries;
  page?: Entries;
}

export interface FlattenedPage {
  image: RgbaImage;
  text: string;
}

/** In points from the bottom left corner of the page. */
export interface InkBounds {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

const PAGE_SIZE_PT = 200;
export const RECT = [50, 80, 150, 120];

const PIXELS_PER_POINT = 2;
const MAX_INK_VALUE = 200;

type DescribePage = AnnotatedPage | ((context: PDFContext) => AnnotatedPage);

async function createAnnotatedPdf(describePage: DescribePage): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const { context } = document;
  const { node } = document.addPage([PAGE_SIZE_PT, PAGE_SIZE_PT]);
  const { annotations, form, catalog, page } =
    typeof describePage === 'function' ? describePage(context) : describePage;
  const references = annotations.map(entries =>
    context.register(context.obj({ F: AnnotationFlags.Print, Rect: RECT, ...entries })),
  );
  node.set(PDFName.Annots, context.obj(references));
  for (const [key, value] of context.obj({ ...page }).entries()) node.set(key, value);
  for (const [key, value] of context.obj({ AcroForm: form, ...catalog }).entries()) {
    document.catalog.set(key, value);
  }
  return document.save({ updateFieldAppearances: false });
}

/** Imports the page and renders it as Android does, without annotations. */
export async function flattenPage(describePage: DescribePage): Promise<FlattenedPage> {
  const services = await createNodeServices();
  const [asset] = await importAssets(services, [await createAnnotatedPdf(describePage)]);
  const destination = createFilePath('cache', 'jpg');
  const longEdgePx = PAGE_SIZE_PT * PIXELS_PER_POINT;
  await services.pdfRasterizer.rasterizePage({
    source: asset.uri,
    destination,
    pageIndex: 0,
    longEdgePx,
    quality: 100,
  });
  const [{ text }] = await inspectPdfPages(await readStoredFile(services, asset.uri));
  return { image: await decodeImage(await readStoredFile(services, destination)), text };
}

export function flattenAnnotation(entries: Entries, form?: Entries): Promise<FlattenedPage> {
  return flattenPage({ annotations: [entries], form });
}

/** Registers an appearance stream of 10 x 10 units. */
export function createAppearance(
  context: PDFContext,
  operators: string,
  entries: Entries = {},
): PDFRef {
  return context.register(
    context.stream(operators, { Subtype: 'Form', BBox: [0, 0, 10, 10], ...entries }),
  );
}

/** Returns undefined for a blank page. */
export function getInkBounds({ image }: FlattenedPage): InkBounds | undefined {
  const { widthPx, heightPx, pixels } = image;
  const bounds = { left: Infinity, bottom: Infinity, right: 0, top: 0 };
  for (let index = 0; index < widthPx * heightPx; index += 1) {
    if (Math.min(pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2]) > MAX_INK_VALUE)
      continue;
    const x = (index % widthPx) / PIXELS_PER_POINT;
    const y = (heightPx - 1 - Math.floor(index / widthPx)) / PIXELS_PER_POINT;
    bounds.left = Math.min(bounds.left, x);
    bounds.bottom = Math.min(bounds.bottom, y);
    bounds.right = Math.max(bounds.right, x + 1 / PIXELS_PER_POINT);
    bounds.top = Math.max(bounds.top, y + 1 / PIXELS_PER_POINT);
  }
  return bounds.left === Infinity ? undefined : bounds;
}

export function expectInkBounds(
  page: FlattenedPage,
  expected: Partial<InkBounds>,
  tolerancePt = 1.5,
): void {
  const bounds = getInkBounds(page);
  const snappedEdges = Object.entries(expected).map(([edge, value]) => {
    const actual = bounds?.[edge as keyof InkBounds] ?? NaN;
    return [edge, Math.abs(actual - value) <= tolerancePt ? value : actual];
  });
  expect(Object.fromEntries(snappedEdges)).toEqual(expected);
}

export function expectPageColor(
  { image }: FlattenedPage,
  x: number,
  y: number,
  expected: Rgb,
): void {
  expectColorAt(image, x / PAGE_SIZE_PT, 1 - y / PAGE_SIZE_PT, expected);
}
