import * as v from 'valibot';
import { formatDate } from '@/core/dates';
import { UserError } from '@/core/errors';
import { AssetPathSchema } from '@/core/paths';
import type { Clock } from '@/services/Clock';
import type { StoragePath } from '@/services/FileStorage';
import { FULL_QUAD, PageEditSchema, type PageEdit, type Quad } from './pageEdit';

export const MAX_SCAN_PAGE_COUNT = 200;
export const MAX_SCAN_TITLE_LENGTH = 80;
const ID_CARD_SIDE_COUNT = 2;

export const UNEDITED: PageEdit = {
  quad: FULL_QUAD,
  perspectiveCorrection: false,
  rotation: 0,
  filter: 'original',
};

const PixelSizeSchema = v.object({ widthPx: v.number(), heightPx: v.number() });

const ScanPageSchema = v.object({
  id: v.string(),
  /** The upright capture. No edit changes it. */
  originalUri: AssetPathSchema,
  originalSize: PixelSizeSchema,
  /** A screen-sized copy of the original, which the editor and page detection read. */
  previewUri: AssetPathSchema,
  ...PageEditSchema.entries,
  /** False until the user has seen the crop. Until then `quad` is the whole image. */
  isCropReviewed: v.boolean(),
  /** A small image of the page with its edit applied. */
  thumbnailUri: AssetPathSchema,
  thumbnailSize: PixelSizeSchema,
  /** The full-size result. An edit clears it, and the next print or share renders it. */
  editedUri: v.optional(AssetPathSchema),
  editedSize: v.optional(PixelSizeSchema),
});
export type ScanPage = v.InferOutput<typeof ScanPageSchema>;

export const ScanDocSchema = v.object({
  id: v.string(),
  kind: v.picklist(['document', 'idCard']),
  title: v.string(),
  /** In print order. Stored inside the scan, so that one write saves both; never stored empty. */
  pages: v.pipe(v.array(ScanPageSchema), v.minLength(1)),
  createdAt: v.string(),
  updatedAt: v.string(),
});
export type ScanDoc = v.InferOutput<typeof ScanDocSchema>;
export type ScanKind = ScanDoc['kind'];

export function createScanDoc(clock: Clock, id: string, kind: ScanKind): ScanDoc {
  const createdAt = clock.getTime().toISOString();
  const title = `${kind === 'idCard' ? 'ID card' : 'Scan'} ${formatDate(clock, createdAt)}`;
  return { id, kind, title, pages: [], createdAt, updatedAt: createdAt };
}

export function replacePage(scan: ScanDoc, pageId: string, newPage: ScanPage): ScanDoc {
  return { ...scan, pages: scan.pages.map(page => (page.id === pageId ? newPage : page)) };
}

export function movePage(scan: ScanDoc, pageId: string, targetIndex: number): ScanDoc {
  const pages = scan.pages.filter(page => page.id !== pageId);
  pages.splice(targetIndex, 0, ...scan.pages.filter(page => page.id === pageId));
  return { ...scan, pages };
}

export function getPageEdit({ quad, perspectiveCorrection, rotation, filter }: PageEdit): PageEdit {
  return { quad, perspectiveCorrection, rotation, filter };
}

export function isWholeImage(quad: Quad): boolean {
  return quad.every(({ x, y }, index) => x === FULL_QUAD[index].x && y === FULL_QUAD[index].y);
}

export function isSameEdit(first: PageEdit, second: PageEdit): boolean {
  return JSON.stringify(getPageEdit(first)) === JSON.stringify(getPageEdit(second));
}

function listPageFiles(page: ScanPage): StoragePath[] {
  const { originalUri, previewUri, thumbnailUri, editedUri } = page;
  return [originalUri, previewUri, thumbnailUri, ...(editedUri ? [editedUri] : [])];
}

export function listScanFiles(scan: ScanDoc): StoragePath[] {
  return scan.pages.flatMap(listPageFiles);
}

export function listUnreviewedPages(scan: ScanDoc): ScanPage[] {
  return scan.pages.filter(page => !page.isCropReviewed);
}

/** Returns how many more pages a scan of `kind` with `pageCount` pages can take. */
export function getRemainingPageCount(kind: ScanKind, pageCount: number): number {
  return (kind === 'idCard' ? ID_CARD_SIDE_COUNT : MAX_SCAN_PAGE_COUNT) - pageCount;
}

export function createPageLimitError(kind: ScanKind): UserError {
  const message =
    kind === 'idCard'
      ? 'An ID card has only a front and a back'
      : `A scan can have up to ${MAX_SCAN_PAGE_COUNT} pages`;
  return new UserError(message, { hint: 'Start a new scan for the rest.' });
}

/** Returns "Page 3", or the side of an ID card. */
export function formatPageName(kind: ScanKind, pageIndex: number): string {
  if (kind === 'document') return `Page ${pageIndex + 1}`;
  return pageIndex === 0 ? 'Front of card' : 'Back of card';
}
