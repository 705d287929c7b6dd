import NativeResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer, PixelSize, ResizeRequest } from '@/services/ImageResizer';
import { detectStorageFull } from './files/detectStorageFull';
import { moveTemporaryFile } from './files/nativeFiles';
import { toFileUri, toNativePath } from './files/nativePaths';

/** On iOS any other value replaces the EXIF orientation instead of adding to it. */
const ROTATION_DEGREES = 0;
/** iOS resolves an output directory against Documents, so the output is moved afterwards. */
const OUTPUT_DIRECTORY = undefined;
/** Metadata includes the photo's location. */
const KEEPS_METADATA = false;

async function resizeImage(request: ResizeRequest): Promise<PixelSize> {
  const output = await NativeResizer.createResizedImage(
    toFileUri(toNativePath(request.source)),
    request.maxLongEdgePx,
    request.maxLongEdgePx,
    request.format === 'png' ? 'PNG' : 'JPEG',
    request.quality,
    ROTATION_DEGREES,
    OUTPUT_DIRECTORY,
    KEEPS_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  await moveTemporaryFile(output.path, toNativePath(request.destination));
  return { widthPx: output.width, heightPx: output.height };
}

export const imageResizer: ImageResizer = {
  resizeImage: request => detectStorageFull(() => resizeImage(request)),
};
