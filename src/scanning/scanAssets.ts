import { toSize } from '@/core/pixelSize';
import type { ImageAsset } from '@/printing/asset';
import { getCardPrintSize } from './idCard';
import { formatPageName, type ScanDoc } from './scanDoc';

/** Describes the pages as a job's assets, which share the scan's files. Render the pages first. */
export function createScanAssets(scan: ScanDoc): ImageAsset[] {
  return scan.pages.map(({ id, editedUri, editedSize }, pageIndex) => {
    if (!editedUri || !editedSize) throw new Error(`Page ${id} has no full-size image.`);
    return {
      id,
      kind: 'scanPage',
      mime: 'image/jpeg',
      name: formatPageName(scan.kind, pageIndex),
      uri: editedUri,
      pageCount: 1,
      ...editedSize,
      actualSize: scan.kind === 'idCard' ? getCardPrintSize(toSize(editedSize)) : undefined,
      scanId: scan.id,
      createdAt: scan.updatedAt,
    };
  });
}
