import { copyFile } from '@/core/fileBytes';
import { deleteOnFailure } from '@/core/fileCleanup';
import { createFilePath } from '@/core/paths';
import type { StoragePath } from '@/services/FileStorage';
import { loadSourcePages } from './loadSourcePages';
import { selectPages } from './pageChoices';
import type { PrintContent } from './printJob';
import { renderPageImage, type PageImageServices } from './renderPageImage';

const THUMBNAIL_LONG_EDGE_PX = 256;

/** Writes a durable image of the job's first page, for History. */
export async function createJobThumbnail(
  services: PageImageServices,
  { assets, options, pageChoices }: PrintContent,
): Promise<StoragePath> {
  const { fileStorage } = services;
  const [firstPage] = selectPages(await loadSourcePages(services, assets, options), pageChoices);
  const image = await renderPageImage(services, firstPage, {
    longEdgePx: THUMBNAIL_LONG_EDGE_PX,
    color: options.color,
  });
  const path = createFilePath('assets', 'jpg');
  await deleteOnFailure(fileStorage, path, () => copyFile(fileStorage, image.path, path));
  return path;
}
