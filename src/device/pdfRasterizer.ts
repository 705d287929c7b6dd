import { NativeModules } from 'react-native';
import type { PixelSize } from '@/services/ImageResizer';
import type { PdfRasterizer, RasterizeRequest } from '@/services/PdfRasterizer';
import { detectStorageFull } from './files/detectStorageFull';
import { moveTemporaryFile } from './files/nativeFiles';
import { fromFileUri, toFileUri, toNativePath } from './files/nativePaths';

/** The patched module of react-native-pdf-thumbnail, whose own wrapper lacks `longEdgePx`. */
interface PdfThumbnailModule {
  generate(
    fileUri: string,
    pageIndex: number,
    quality: number,
    longEdgePx: number,
  ): Promise<{ uri: string; width: number; height: number }>;
}

async function rasterizePage(request: RasterizeRequest): Promise<PixelSize> {
  const output = await (NativeModules.PdfThumbnail as PdfThumbnailModule).generate(
    toFileUri(toNativePath(request.source)),
    request.pageIndex,
    request.quality,
    Math.round(request.longEdgePx),
  );
  await moveTemporaryFile(fromFileUri(output.uri), toNativePath(request.destination));
  return { widthPx: output.width, heightPx: output.height };
}

export const pdfRasterizer: PdfRasterizer = {
  rasterizePage: request => detectStorageFull(() => rasterizePage(request)),
};
