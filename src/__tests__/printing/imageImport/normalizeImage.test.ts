import fc from 'fast-check';
import sharp, { type Sharp } from 'sharp';
import { UserError } from '@/core/errors';
import { importImageFile, type NormalizedImage } from '@/printing/imageImport/normalizeImage';
import { createNodeServices, type NodeServices } from '../../../../dev/node/createNodeServices';
import type { RgbaImage } from '../../../../dev/shared/PdfiumRenderer';
import { listStoredFiles, readStoredFile, writeIncomingFile } from '../../support/files';
import {
  BLUE,
  createTestImage,
  decodeImage,
  expectColorAt,
  expectQuadrantColors,
  GREEN,
  measureCoverage,
  RED,
  WHITE,
  YELLOW,
} from '../../support/images';
import { trackReadByteCount } from '../../support/imports';

const DESTINATION = 'assets/normalized.jpg';
const SEED = 20270107;

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

async function normalize(bytes: Uint8Array): Promise<NormalizedImage> {
  return importImageFile(services, await writeIncomingFile('image', bytes), DESTINATION);
}

async function normalizeToPixels(bytes: Uint8Array): Promise<RgbaImage> {
  await normalize(bytes);
  return decodeImage(await readStoredFile(services, DESTINATION));
}

async function createQuadrants(widthPx = 400, heightPx = 300): Promise<Sharp> {
  return sharp(await createTestImage({ widthPx, heightPx, format: 'png' }));
}

describe('pixels', () => {
  test.each([
    [1, [RED, GREEN, BLUE, YELLOW]],
    [2, [GREEN, RED, YELLOW, BLUE]],
    [3, [YELLOW, BLUE, GREEN, RED]],
    [4, [BLUE, YELLOW, RED, GREEN]],
    [5, [RED, BLUE, GREEN, YELLOW]],
    [6, [BLUE, RED, YELLOW, GREEN]],
    [7, [YELLOW, GREEN, BLUE, RED]],
    [8, [GREEN, YELLOW, RED, BLUE]],
  ] as const)('EXIF orientation %i is applied', async (exifOrientation, expected) => {
    const image = await normalizeToPixels(await createTestImage({ exifOrientation }));
    expectQuadrantColors(image, [...expected]);
    expect(image.widthPx).toBe(exifOrientation <= 4 ? 400 : 300);
  });

  test.each([
    ['progressive JPEG', (image: Sharp) => image.jpeg({ progressive: true })],
    ['interlaced PNG', (image: Sharp) => image.png({ progressive: true })],
    ['16-bit PNG', (image: Sharp) => image.toColorspace('rgb16').png()],
    ['GIF', (image: Sharp) => image.gif()],
  ])('a %s keeps its colours', async (_format, encode) => {
    const image = await normalizeToPixels(await encode(await createQuadrants()).toBuffer());
    expectQuadrantColors(image, [RED, GREEN, BLUE, YELLOW]);
  });

  test.each(['cmyk', 'b-w'])('a %s JPEG becomes RGB', async colorSpace => {
    await normalize(await (await createQuadrants()).toColorspace(colorSpace).jpeg().toBuffer());
    const metadata = await sharp(await readStoredFile(services, DESTINATION)).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', channels: 3 });
  });

  test.each(['png', 'webp', 'gif'] as const)('a transparent %s is put on white', async format => {
    const image = sharp({ create: { width: 40, height: 4, channels: 4, background: '#0000' } });
    expectColorAt(
      await normalizeToPixels(await image.toFormat(format).toBuffer()),
      0.5,
      0.5,
      WHITE,
    );
  });

  test('a barcode with one-pixel bars stays black and white when it is enlarged', async () => {
    const bars = Uint8Array.from({ length: 100 * 10 }, (_, index) => (index % 2) * 255);
    const png = await sharp(bars, { raw: { width: 100, height: 10, channels: 1 } })
      .png()
      .toBuffer();
    const image = await normalizeToPixels(png);
    expect(image.widthPx).toBe(2400);
    expect(measureCoverage(image, ([red]) => red < 16)).toBe(0.5);
    expect(measureCoverage(image, ([red]) => red > 240)).toBe(0.5);
  });

  test('a long edge over 4000 px is scaled down', async () => {
    const jpeg = await createTestImage({ widthPx: 5000, heightPx: 500 });
    expect(await normalize(jpeg)).toMatchObject({ widthPx: 4000, heightPx: 400 });
  });
});

describe('actual size', () => {
  test.each([
    ['a stated 203 dpi', 812, 1218, 203],
    ['72 dpi on an image that fits on paper', 288, 432, 72],
    ["300 dpi in place of a camera's 72", 1200, 1800, 72],
  ])('uses %s', async (_case, widthPx, heightPx, density) => {
    const image = (await createQuadrants(widthPx, heightPx)).withMetadata({ density }).jpeg();
    expect((await normalize(await image.toBuffer())).actualSize).toEqual({
      width: 288,
      height: 432,
    });
  });

  test('follows the EXIF orientation', async () => {
    const image = (await createQuadrants()).withMetadata({ density: 100, orientation: 6 }).jpeg();
    expect((await normalize(await image.toBuffer())).actualSize).toEqual({
      width: 216,
      height: 288,
    });
  });

  test('does not change when a small image is enlarged', async () => {
    const image = (await createQuadrants()).withMetadata({ density: 100 }).png();
    expect((await normalize(await image.toBuffer())).actualSize).toEqual({
      width: 288,
      height: 216,
    });
  });
});

describe('bad images', () => {
  test('over 210 megapixels is refused from the header', async () => {
    const png = Buffer.concat([await createTestImage({ format: 'png' }), Buffer.alloc(1e6)]);
    png.writeUInt32BE(15_000, 16);
    png.writeUInt32BE(14_001, 20);
    const getReadByteCount = trackReadByteCount(services);
    await expect(normalize(png)).rejects.toThrow('Images over 210 megapixels cannot be printed');
    expect(getReadByteCount()).toBeLessThan(10_000);
  });

  test.each(['jpeg', 'png'] as const)('a zero-filled %s is refused early', async format => {
    const start = (await createTestImage({ format })).subarray(0, 33);
    const getReadByteCount = trackReadByteCount(services);
    await expect(normalize(Buffer.concat([start, Buffer.alloc(5e6)]))).rejects.toThrow(
      'File could not be read',
    );
    expect(getReadByteCount()).toBeLessThan(500_000);
  });

  test('a JPEG followed by the video of a motion photo is accepted', async () => {
    const motionPhoto = Buffer.concat([await createTestImage(), Buffer.alloc(100_000, 'mdat')]);
    expect(await normalize(motionPhoto)).toMatchObject({ widthPx: 400 });
  });

  test.each(['jpeg', 'png'] as const)('a cut-off %s never reaches the decoder', async format => {
    const bytes = await createTestImage({ format });
    const resizeImage = jest.spyOn(services.imageResizer, 'resizeImage');
    const lengths = fc.integer({ min: 8, max: bytes.length - 8 });
    const property = fc.asyncProperty(lengths, async length => {
      await expect(normalize(bytes.subarray(0, length))).rejects.toThrow('File could not be read');
    });
    await fc.assert(property, { seed: SEED, numRuns: 40 });
    expect(resizeImage).not.toHaveBeenCalled();
  });

  test.each(['jpeg', 'png', 'webp'] as const)(
    'a mutated %s gives an image or a message, and no other file',
    async format => {
      const bytes = await createTestImage({ format, widthPx: 96, heightPx: 8, exifOrientation: 1 });
      const mutation = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
      const mutations = fc.array(mutation, { minLength: 1, maxLength: 4 });
      const property = fc.asyncProperty(mutations, async changes => {
        const mutated = Uint8Array.from(bytes);
        for (const [offset, value] of changes) mutated[offset] = value;
        const result = await normalize(mutated).catch((error: unknown) => error);
        expect(await listStoredFiles(services)).toEqual(
          result instanceof UserError ? [] : [DESTINATION],
        );
        await services.fileStorage.deleteFile(DESTINATION);
      });
      await fc.assert(property, { seed: SEED, numRuns: 30 });
    },
  );
});
