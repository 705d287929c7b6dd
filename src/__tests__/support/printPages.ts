import type { Rotation, Size } from '@/core/geometry';
import type { Asset } from '@/printing/asset';
import type { PrintPage } from '@/printing/pages';
import { createDefaultOptions, type PrintOptions } from '@/printing/printOptions';

const COMMON_FIELDS = { name: 'Sample', pageCount: 1, createdAt: '2027-01-07T09:30:00.000Z' };

/** Records without files, for pure functions. */
export const SAMPLE_ASSETS = {
  image: {
    ...COMMON_FIELDS,
    id: 'image',
    kind: 'photo',
    mime: 'image/jpeg',
    uri: 'assets/image.jpg',
    widthPx: 4000,
    heightPx: 3000,
  },
  pdf: {
    ...COMMON_FIELDS,
    id: 'pdf',
    kind: 'file',
    mime: 'application/pdf',
    uri: 'assets/pdf.pdf',
    indexUri: 'assets/pdf.json',
  },
  note: {
    ...COMMON_FIELDS,
    id: 'note',
    kind: 'noteRender',
    mime: 'text/plain',
    uri: 'assets/note.txt',
  },
} satisfies Record<string, Asset>;

/** A4 in colour, with every other option at its default. */
export function createOptions(overrides: Partial<PrintOptions> = {}): PrintOptions {
  return { ...createDefaultOptions('en-GB'), ...overrides };
}

export function createPages(
  type: keyof typeof SAMPLE_ASSETS,
  size: Size,
  { count = 1, rotation = 0 }: { count?: number; rotation?: Rotation } = {},
): PrintPage[] {
  const asset = SAMPLE_ASSETS[type];
  return Array.from({ length: count }, (_, pageIndex) => ({ asset, pageIndex, size, rotation }));
}
