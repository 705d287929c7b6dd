import { useEffect, useState } from 'react';
import { createFilePath } from '@/core/paths';
import { createSerialQueue } from '@/core/serialQueue';
import type { PageEdit } from '@/scanning/pageEdit';
import { renderEditedPage } from '@/scanning/rendering/renderEditedPage';
import type { StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
import { useServices } from '@/services/ServicesContext';

export interface EditedImage extends PixelSize {
  path: StoragePath;
}

interface EditedImageState {
  /** The previous image stays until its replacement is ready. */
  image: EditedImage | undefined;
  hasFailed: boolean;
}

/** Skia blocks the JavaScript thread, so renders run one at a time and outdated ones are dropped. */
const enqueueRender = createSerialQueue();

/** Renders `edit` to a cache file without its rotation, which `RotatedImage` shows at once. */
export function useEditedImage(
  source: StoragePath,
  { quad, perspectiveCorrection, filter }: PageEdit,
  maxLongEdgePx: number,
): EditedImageState {
  const services = useServices();
  const [state, setState] = useState<EditedImageState>({ image: undefined, hasFailed: false });
  const shownPath = state.image?.path;

  useEffect(() => {
    let isCurrent = true;
    const destination = createFilePath('cache', 'jpg');
    const edit: PageEdit = { quad, perspectiveCorrection, filter, rotation: 0 };
    enqueueRender(async () => {
      if (!isCurrent) return;
      const size = await renderEditedPage(services, { source, destination, edit, maxLongEdgePx });
      if (isCurrent) setState({ image: { path: destination, ...size }, hasFailed: false });
      else await services.fileStorage.deleteFile(destination);
    }).catch(() => isCurrent && setState({ image: undefined, hasFailed: true }));
    return () => {
      isCurrent = false;
    };
  }, [services, source, quad, perspectiveCorrection, filter, maxLongEdgePx]);

  useEffect(() => {
    if (!shownPath) return;
    // A file that cannot be deleted now is deleted at the next launch.
    return () => void services.fileStorage.deleteFile(shownPath).catch(() => undefined);
  }, [services, shownPath]);

  return state;
}
