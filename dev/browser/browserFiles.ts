import type { IncomingFile } from '@/services/FileStorage';
import { createSampleBytes, type SampleName, type SvgRasterizer } from '../samples/samples';

const SAMPLE_JPEG_QUALITY = 0.9;

const sampleFiles = new Map<SampleName, Promise<File>>();

export function createSvgUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

const rasterizeSvg: SvgRasterizer = async (svg, format) => {
  const image = new Image();
  image.src = createSvgUri(svg);
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({
    type: `image/${format}`,
    quality: SAMPLE_JPEG_QUALITY,
  });
  return new Uint8Array(await blob.arrayBuffer());
};

/** Generates a sample on its first use. A file from disk is returned as it is. */
async function loadFile(source: SampleName | File): Promise<File> {
  if (typeof source !== 'string') return source;
  const file =
    sampleFiles.get(source) ??
    createSampleBytes(source, rasterizeSvg).then(
      bytes => new File([new Uint8Array(bytes)], source),
    );
  sampleFiles.set(source, file);
  return file;
}

/** The object URL is the system's temporary copy: FileStorage revokes it on import or discard. */
export async function createIncomingFile(source: SampleName | File): Promise<IncomingFile> {
  const file = await loadFile(source);
  return { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size };
}
