import sharp, { type Sharp } from 'sharp';
import { createDetachedTask } from '@/core/task';
import { detectFileType, type ImageType } from '@/printing/fileType';
import type { ImageHeader } from '@/printing/imageImport/imageHeader';
import { readImageHeader } from '@/printing/imageImport/readImageHeader';
import { createNodeServices } from '../../../../dev/node/createNodeServices';
import { writeStoredFile } from '../../support/files';

function createCanvas(background = 'red'): Sharp {
  return sharp({ create: { width: 322, height: 124, channels: 4, background } });
}

async function readHeader(bytes: Uint8Array): Promise<ImageHeader> {
  const services = await createNodeServices();
  const path = await writeStoredFile(services, bytes, 'bin');
  const type = (await detectFileType(services.fileStorage, path)) as ImageType;
  return readImageHeader(services.fileStorage, { path, type }, createDetachedTask());
}

function insertAfterSignature(jpeg: Buffer, bytes: Buffer): Buffer {
  return Buffer.concat([jpeg.subarray(0, 2), bytes, jpeg.subarray(2)]);
}

test.each([
  ['baseline JPEG', createCanvas().jpeg()],
  ['progressive JPEG', createCanvas().jpeg({ progressive: true })],
  ['PNG', createCanvas().png()],
  ['GIF', createCanvas().gif()],
  ['lossy WebP', createCanvas().removeAlpha().webp()],
  ['lossless WebP', createCanvas().webp({ lossless: true })],
  ['extended WebP', createCanvas('#f008').webp()],
  ['HEIF', createCanvas().heif({ compression: 'av1', effort: 0 })],
])('reads the size of a %s', async (_format, image) => {
  expect(await readHeader(await image.toBuffer())).toMatchObject({ widthPx: 322, heightPx: 124 });
});

test('skips a thumbnail that a large JPEG segment holds', async () => {
  const segment = Buffer.alloc(0xffff + 2);
  segment.write('ffe2ffff', 'hex');
  (await createCanvas().resize(8, 8).jpeg().toBuffer()).copy(segment, 4);
  const jpeg = insertAfterSignature(await createCanvas().jpeg().toBuffer(), segment);
  expect(await readHeader(jpeg)).toMatchObject({ widthPx: 322 });
});

test.each(['jpeg', 'png'] as const)('reads the density that a %s states', async format => {
  const image = createCanvas().withMetadata({ density: 203 }).toFormat(format);
  expect((await readHeader(await image.toBuffer())).dpi).toBe(203);
});

test('reads a JFIF density in dots per centimetre', async () => {
  const jfifSegment = Buffer.from('ffe000104a46494600010102006400640000', 'hex');
  const jpeg = insertAfterSignature(await createCanvas().jpeg().toBuffer(), jfifSegment);
  expect((await readHeader(jpeg)).dpi).toBe(254);
});

test('ignores an EXIF directory offset that points outside its segment', async () => {
  const exifSegment = Buffer.from('ffe100104578696600004d4d002a7fffffff', 'hex');
  const jpeg = insertAfterSignature(await createCanvas().jpeg().toBuffer(), exifSegment);
  expect(await readHeader(jpeg)).toMatchObject({ widthPx: 322, dpi: undefined });
});
