import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { IncomingFile } from '@/services/FileStorage';
import { createSampleBytes, type SampleName, type SvgRasterizer } from '../samples/samples';
import { createIncomingFile } from './createIncomingFile';
import { createTempDirectory } from './tempDirectories';

const rasterizeSvg: SvgRasterizer = (svg, format) =>
  sharp(Buffer.from(svg)).toFormat(format).toBuffer();

export function readSampleBytes(name: SampleName): Promise<Uint8Array> {
  return createSampleBytes(name, rasterizeSvg);
}

/** Writes the sample outside the app's storage, as a picker or the camera would supply it. */
export async function createSampleFile(name: SampleName): Promise<IncomingFile> {
  const absolutePath = join(createTempDirectory(), name);
  await writeFile(absolutePath, await readSampleBytes(name));
  return createIncomingFile(absolutePath);
}
