import { fileStorage } from '@/device/fileStorage';
import { StorageFullError } from '@/services/FileStorage';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, nativeDisk } from './nativeDisk';

jest.mock('react-native-blob-util/utils/nativeModule', () =>
  jest.requireActual('./blobUtilModule'),
);

const ASSET_PATH = `${DOCUMENT_DIRECTORY}/assets/a.pdf`;
const CACHE_PATH = `${CACHE_DIRECTORY}/platen/b.pdf`;

beforeEach(() => nativeDisk.writeFile(ASSET_PATH, '0123456789'));

test('an asset has a file URI under the documents directory', () => {
  expect(fileStorage.getUri('assets/a.pdf')).toBe(`file://${ASSET_PATH}`);
});

test('a cache file is written to a subdirectory of the caches directory', async () => {
  await fileStorage.writeBase64('cache/b.pdf', btoa('text'));
  expect(nativeDisk.readText(CACHE_PATH)).toBe('text');
});

test('listing gives storage paths', async () => {
  expect(await fileStorage.listFiles('assets')).toEqual(['assets/a.pdf']);
});

test("listing the cache omits libraries' files", async () => {
  nativeDisk.writeFile(`${CACHE_DIRECTORY}/library.jpg`, 'image');
  expect(await fileStorage.listFiles('cache')).toEqual([]);
});

test('the byte count is a number', async () => {
  expect(await fileStorage.getByteCount('assets/a.pdf')).toBe(10);
});

test.each([
  [0, 10, '0123456789'],
  [0, 4, '0123'],
  [3, 5, '34'],
  [8, 99, '89'],
  [0, 0, ''],
  [20, 30, ''],
])('reading bytes %i to %i gives "%s"', async (start, end, expectedText) => {
  expect(atob(await fileStorage.readBase64('assets/a.pdf', start, end))).toBe(expectedText);
});

test('a ranged read leaves no scratch file', async () => {
  await fileStorage.readBase64('assets/a.pdf', 3, 5);
  expect(nativeDisk.listFiles()).toEqual([ASSET_PATH]);
});

test('a native append resolves the number of bytes appended', async () => {
  nativeDisk.writeFile(CACHE_PATH, 'head');
  expect(await fileStorage.appendFile('cache/b.pdf', 'assets/a.pdf')).toBe(10);
  expect(nativeDisk.readText(CACHE_PATH)).toBe('head0123456789');
});

test('a native append of a missing source rejects', async () => {
  await expect(fileStorage.appendFile('assets/a.pdf', 'cache/b.pdf')).rejects.toThrow('b.pdf');
});

test('appending to a file that the system has deleted rejects', async () => {
  await expect(fileStorage.appendBase64('cache/b.pdf', btoa('tail'))).rejects.toThrow('not exist');
});

test('concurrent slices recreate a cache directory that the system has deleted', async () => {
  await Promise.all([
    fileStorage.sliceFile('assets/a.pdf', 'cache/b.pdf', 0, 2),
    fileStorage.sliceFile('assets/a.pdf', 'cache/c.pdf', 2, 4),
  ]);
  expect((await fileStorage.listFiles('cache')).sort()).toEqual(['cache/b.pdf', 'cache/c.pdf']);
});

test('a moved file is only at its destination', async () => {
  await fileStorage.moveFile('assets/a.pdf', 'cache/b.pdf');
  expect(nativeDisk.listFiles()).toEqual([CACHE_PATH]);
});

test('deleting a missing file resolves', async () => {
  await expect(fileStorage.deleteFile('cache/b.pdf')).resolves.toBeUndefined();
});

test.each([
  ['writeBase64', () => fileStorage.writeBase64('cache/b.pdf', btoa('text'))],
  ['appendBase64', () => fileStorage.appendBase64('cache/b.pdf', btoa('text'))],
  ['appendFile', () => fileStorage.appendFile('cache/b.pdf', 'assets/a.pdf')],
  ['sliceFile', () => fileStorage.sliceFile('assets/a.pdf', 'cache/c.pdf', 0, 5)],
  ['readBase64', () => fileStorage.readBase64('assets/a.pdf', 0, 5)],
])('%s rejects with StorageFullError on a full disk', async (_name, write) => {
  nativeDisk.writeFile(CACHE_PATH, 'head');
  nativeDisk.isFull = true;
  await expect(write()).rejects.toBeInstanceOf(StorageFullError);
});
