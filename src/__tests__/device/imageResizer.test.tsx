import { NativeModules } from 'react-native';
import { imageResizer } from '@/device/imageResizer';
import { StorageFullError } from '@/services/FileStorage';
import type { ResizeRequest } from '@/services/ImageResizer';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, IS_IOS, nativeDisk } from './nativeDisk';

jest.mock('react-native-blob-util/utils/nativeModule', () =>
  jest.requireActual('./blobUtilModule'),
);
jest.mock('@bam.tech/react-native-image-resizer', () => {
  jest.requireActual('react-native').NativeModules.ImageResizer = { createResizedImage: jest.fn() };
  return jest.requireActual('@bam.tech/react-native-image-resizer');
});

const REQUEST: ResizeRequest = {
  source: 'cache/source.heic',
  destination: 'assets/photo.jpg',
  maxLongEdgePx: 4000,
  format: 'jpeg',
  quality: 90,
};
const DESTINATION_PATH = `${DOCUMENT_DIRECTORY}/assets/photo.jpg`;

const createResizedImage: jest.Mock = NativeModules.ImageResizer.createResizedImage;

beforeEach(() =>
  createResizedImage.mockImplementation(async () => {
    const path = `${CACHE_DIRECTORY}/3B1F.${IS_IOS ? 'jpg' : 'JPEG'}`;
    nativeDisk.writeFile(path, 'resized');
    return { path, uri: `file://${path}`, width: 3000, height: 4000 };
  }),
);

test('the image is only scaled down, unrotated and without metadata', async () => {
  await imageResizer.resizeImage(REQUEST);
  const [uri, width, height, format, quality, mode, onlyScaleDown, rotation, , keepMeta] =
    createResizedImage.mock.lastCall;
  expect({ uri, width, height, format, quality, mode, onlyScaleDown, rotation, keepMeta }).toEqual({
    uri: `file://${CACHE_DIRECTORY}/platen/source.heic`,
    width: 4000,
    height: 4000,
    format: 'JPEG',
    quality: 90,
    mode: 'contain',
    onlyScaleDown: true,
    rotation: 0,
    keepMeta: false,
  });
});

test('the written size is resolved', async () => {
  expect(await imageResizer.resizeImage(REQUEST)).toEqual({ widthPx: 3000, heightPx: 4000 });
});

test("the library's output replaces the destination", async () => {
  nativeDisk.writeFile(DESTINATION_PATH, 'previous');
  await imageResizer.resizeImage(REQUEST);
  expect(nativeDisk.listFiles()).toEqual([DESTINATION_PATH]);
  expect(nativeDisk.readText(DESTINATION_PATH)).toBe('resized');
});

test("an undecodable image rejects with the library's error", async () => {
  const error = new Error(IS_IOS ? 'Error decoding image data' : 'Unable to load source image');
  createResizedImage.mockRejectedValue(error);
  await expect(imageResizer.resizeImage(REQUEST)).rejects.toBe(error);
});

test('a failed save on a full disk rejects with StorageFullError', async () => {
  nativeDisk.isFull = true;
  createResizedImage.mockRejectedValue(
    new Error(IS_IOS ? "Can't save the image." : 'write failed: ENOSPC (No space left on device)'),
  );
  await expect(imageResizer.resizeImage(REQUEST)).rejects.toBeInstanceOf(StorageFullError);
});
