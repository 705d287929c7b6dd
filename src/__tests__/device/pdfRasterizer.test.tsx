import { NativeModules } from 'react-native';
import { pdfRasterizer } from '@/device/pdfRasterizer';
import { StorageFullError } from '@/services/FileStorage';
import type { RasterizeRequest } from '@/services/PdfRasterizer';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, nativeDisk } from './nativeDisk';

jest.mock('react-native-blob-util/utils/nativeModule', () =>
  jest.requireActual('./blobUtilModule'),
);

const REQUEST: RasterizeRequest = {
  source: 'assets/a.pdf',
  destination: 'cache/page.jpg',
  pageIndex: 2,
  longEdgePx: 3507.9,
  quality: 85,
};

const generate = jest.fn();
NativeModules.PdfThumbnail = { generate };

beforeEach(() =>
  generate.mockImplementation(async () => {
    const path = `${CACHE_DIRECTORY}/a-pdf-thumbnail-2-4711.jpg`;
    nativeDisk.writeFile(path, 'page');
    return { uri: `file://${path}`, width: 2480, height: 3508 };
  }),
);

test('the module gets a file URI and a whole number of pixels', async () => {
  await pdfRasterizer.rasterizePage(REQUEST);
  expect(generate).toHaveBeenLastCalledWith(
    `file://${DOCUMENT_DIRECTORY}/assets/a.pdf`,
    2,
    85,
    3508,
  );
});

test('the written size is resolved', async () => {
  expect(await pdfRasterizer.rasterizePage(REQUEST)).toEqual({ widthPx: 2480, heightPx: 3508 });
});

test("the library's output is moved to the destination", async () => {
  await pdfRasterizer.rasterizePage(REQUEST);
  expect(nativeDisk.listFiles()).toEqual([`${CACHE_DIRECTORY}/platen/page.jpg`]);
});

test('a failed write on a full disk rejects with StorageFullError', async () => {
  nativeDisk.isFull = true;
  generate.mockRejectedValue(new Error('Cannot write image data'));
  await expect(pdfRasterizer.rasterizePage(REQUEST)).rejects.toBeInstanceOf(StorageFullError);
});
