import { Skia } from '@shopify/react-native-skia';
import { TimeoutError } from '@/core/timeout';
import { skia } from '@/device/skia';
import { DOCUMENT_DIRECTORY, nativeDisk } from './nativeDisk';

jest.mock('react-native-blob-util/utils/nativeModule', () =>
  jest.requireActual('./blobUtilModule'),
);
jest.mock('@shopify/react-native-skia', () => {
  /** As in JsiSkApi.h, every member is on the prototype and needs the real object as `this`. */
  class NativeSkia {
    #dataFactory = { fromURI: jest.fn() };
    #surfaceFactory = 'surface factory';
    #paint = 'paint';
    get Data() {
      return this.#dataFactory;
    }
    get Surface() {
      return this.#surfaceFactory;
    }
    Paint() {
      return this.#paint;
    }
  }
  return { Skia: new NativeSkia() };
});

const IMAGE_PATH = `${DOCUMENT_DIRECTORY}/assets/a.jpg`;

const fromUri = Skia.Data.fromURI as jest.Mock;

afterEach(() => jest.useRealTimers());

test('getters and methods run on the native object', () => {
  expect([skia.Surface, skia.Paint()]).toEqual(['surface factory', 'paint']);
});

test('an existing file is read by Skia', async () => {
  nativeDisk.writeFile(IMAGE_PATH, 'image');
  fromUri.mockResolvedValue('data');
  expect(await skia.Data.fromURI(`file://${IMAGE_PATH}`)).toBe('data');
});

test('a missing file rejects', async () => {
  await expect(skia.Data.fromURI(`file://${IMAGE_PATH}`)).rejects.toThrow('existing file');
});

test('a read that never settles times out', async () => {
  jest.useFakeTimers();
  nativeDisk.writeFile(IMAGE_PATH, 'image');
  fromUri.mockReturnValue(new Promise(() => undefined));
  await Promise.all([
    expect(skia.Data.fromURI(`file://${IMAGE_PATH}`)).rejects.toBeInstanceOf(TimeoutError),
    jest.runAllTimersAsync(),
  ]);
});
