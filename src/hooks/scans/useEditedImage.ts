import { useCallback, useEffect } from 'react';
import { discardFiles } from '@/core/fileCleanup';
import { createFilePath } from '@/core/paths';
import { createSerialQueue } from '@/core/serialQueue';
import type { PageEdit } from '@/scanning/pageEdit';
import { renderEditedPage } from '@/scanning/rendering/renderEditedPage';
import type { StoragePath } from '@/services/FileStorage';
import type { PixelSize } from '@/services/ImageResizer';
import { useServices } from '@/services/ServicesContext';
import { useAsyncValue, type AsyncValue } from '../useAsyncValue';

export interface EditedImage extends PixelSize {
  path: StoragePath;
}

/** Skia blocks the JavaScript thread, so renders run one at a time and outdated ones are dropped. */
const enqueueRender = createSerialQueue();

/**
 * Renders an edit of `source` to a cache file that lasts while it is shown. The rotation is left to
 * `RotatedImage`, which shows it at once. An undefined `source` renders nothing.
 */
export function useEditedImage(
  source: StoragePath | undefined,
  { quad, perspectiveCorrection, filter }: Omit<PageEdit, 'rotation'>,
  maxLongEdgePx: number,
): AsyncValue<EditedImage | undefined> {
  const services = useServices();
  const renderImage = useCallback(
    (signal: AbortSignal) =>
      enqueueRender(async () => {
        if (!source || signal.aborted) return undefined;
        const destination = createFilePath('cache', 'jpg');
        const edit: PageEdit = { quad, perspectiveCorrection, filter, rotation: 0 };
        const size = await renderEditedPage(services, { source, destination, edit, maxLongEdgePx });
        if (signal.aborted) await discardFiles(services.fileStorage, [destination]);
        return { path: destination, ...size };
      }),
    [services, source, quad, perspectiveCorrection, filter, maxLongEdgePx],
  );
  const image = useAsyncValue(renderImage);

  const shownPath = image.value?.path;
  useEffect(() => {
    if (shownPath) return () => void discardFiles(services.fileStorage, [shownPath]);
  }, [services, shownPath]);

  return image;
}
