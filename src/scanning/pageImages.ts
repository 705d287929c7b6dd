import { createId } from '@/core/ids';
import { importImageFile, type ImageImportServices } from '@/printing/imageImport/normalizeImage';
import { MAX_IMAGE_LONG_EDGE_PX } from '@/printing/limits';
import type { IncomingFile, StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
import type { PageUpdate } from './editDrafts';
import { renderEditedPage } from './rendering/renderEditedPage';
import { getPageEdit, isSameEdit, UNEDITED, type ScanPage } from './scanDoc';

export const PREVIEW_LONG_EDGE_PX = 1600;
const THUMBNAIL_LONG_EDGE_PX = 560;
const COPY_QUALITY = 85;

/** Returns a new JPEG path. Its supplier deletes the file if no record comes to refer to it. */
export type AllocatePath = () => StoragePath;

/** Stores a photo as an unedited page. The resizer makes the copies off the JavaScript thread. */
export async function importScanPage(
  services: ImageImportServices,
  file: IncomingFile,
  allocatePath: AllocatePath,
): Promise<ScanPage> {
  const [originalUri, previewUri, thumbnailUri] = [allocatePath(), allocatePath(), allocatePath()];
  const shrinkImage = (
    source: StoragePath,
    destination: StoragePath,
    maxLongEdgePx: number,
  ): Promise<PixelSize> =>
    services.imageResizer.resizeImage({
      source,
      destination,
      maxLongEdgePx,
      format: 'jpeg',
      quality: COPY_QUALITY,
    });

  const { widthPx, heightPx } = await importImageFile(services, file, originalUri);
  await shrinkImage(originalUri, previewUri, PREVIEW_LONG_EDGE_PX);
  return {
    id: createId(),
    originalUri,
    originalSize: { widthPx, heightPx },
    previewUri,
    ...UNEDITED,
    isCropReviewed: false,
    thumbnailUri,
    thumbnailSize: await shrinkImage(previewUri, thumbnailUri, THUMBNAIL_LONG_EDGE_PX),
  };
}

/** Returns `page` with a new edit and its thumbnail. The full size waits for a print or share. */
export async function applyPageUpdate(
  services: ImageImportServices,
  { page, edit, isCropReviewed }: PageUpdate,
  allocatePath: AllocatePath,
): Promise<ScanPage> {
  if (isSameEdit(page, edit)) return { ...page, isCropReviewed };
  const thumbnailUri = allocatePath();
  const thumbnailSize = await renderEditedPage(services, {
    source: page.previewUri,
    destination: thumbnailUri,
    edit,
    maxLongEdgePx: THUMBNAIL_LONG_EDGE_PX,
  });
  return {
    ...page,
    ...edit,
    isCropReviewed,
    thumbnailUri,
    thumbnailSize,
    editedUri: undefined,
    editedSize: undefined,
  };
}

/** Returns `page` with its full-size result, which for an unedited page is the original itself. */
export async function renderFullSizePage(
  services: ImageImportServices,
  page: ScanPage,
  allocatePath: AllocatePath,
): Promise<ScanPage> {
  if (isSameEdit({ ...page, perspectiveCorrection: false }, UNEDITED)) {
    return { ...page, editedUri: page.originalUri, editedSize: page.originalSize };
  }
  const editedUri = allocatePath();
  const editedSize = await renderEditedPage(services, {
    source: page.originalUri,
    destination: editedUri,
    edit: getPageEdit(page),
    maxLongEdgePx: MAX_IMAGE_LONG_EDGE_PX,
  });
  return { ...page, editedUri, editedSize };
}
