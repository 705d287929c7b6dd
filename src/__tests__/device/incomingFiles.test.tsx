import { deleteStaleFiles } from '@/device/files/deleteStaleFiles';
import { fileStorage } from '@/device/fileStorage';
import { StorageFullError } from '@/services/FileStorage';
import {
  CACHE_DIRECTORY,
  CONTAINER_DIRECTORY,
  DOCUMENT_DIRECTORY,
  IS_IOS,
  nativeDisk,
  PICKER_DIRECTORY,
} from './nativeDisk';

jest.mock('react-native-blob-util/utils/nativeModule', () =>
  jest.requireActual('./blobUtilModule'),
);

const DESTINATION_PATH = `${CACHE_DIRECTORY}/platen/import.bin`;
const CONTENT_URI = 'content://com.example.mail/attachments/7';

const importUri = (uri: string) =>
  fileStorage.importFile({ uri, name: 'File' }, 'cache/import.bin');

test("importing a picker's copy moves it, whatever its name", async () => {
  nativeDisk.writeFile(`${PICKER_DIRECTORY}/Café 100%.jpg`, 'photo');
  await importUri(`file://${PICKER_DIRECTORY}/Caf%C3%A9%20100%25.jpg`);
  expect(nativeDisk.listFiles()).toEqual([DESTINATION_PATH]);
});

test("discarding a picker's copy deletes it", async () => {
  nativeDisk.writeFile(`${PICKER_DIRECTORY}/photo.jpg`, 'photo');
  await fileStorage.discardFile({ uri: `file://${PICKER_DIRECTORY}/photo.jpg`, name: 'Photo' });
  expect(nativeDisk.listFiles()).toEqual([]);
});

describe.each([
  ['an asset', `${DOCUMENT_DIRECTORY}/assets/a.jpg`],
  ['a cache file', `${CACHE_DIRECTORY}/platen/a.jpg`],
  ['the database', `${CONTAINER_DIRECTORY}/databases/AsyncStorage`],
  ['a path that leaves the directory', `${PICKER_DIRECTORY}/../assets/a.jpg`],
  ['the parent directory', `${PICKER_DIRECTORY}/..`],
  ["a user's own file", '/storage/emulated/0/Download/a.pdf'],
])('a file URI of %s', (_description, path) => {
  const uri = `file://${path.replace('..', '%2E%2E')}`;
  beforeEach(() => nativeDisk.writeFile(path, 'private'));

  test('is not imported', async () => {
    await expect(importUri(uri)).rejects.toThrow('neither a content URI nor a system copy');
  });

  test('is not deleted by discardFile', async () => {
    await fileStorage.discardFile({ uri, name: 'File' });
    expect(nativeDisk.listFiles()).toEqual([path]);
  });
});

if (IS_IOS) {
  test.each([`${DOCUMENT_DIRECTORY}/Inbox`, `${PICKER_DIRECTORY}/com.platen.app-Inbox`])(
    'a copy in %s is moved, although its URL starts with /private',
    async directory => {
      nativeDisk.writeFile(`${directory}/a.pdf`, 'document');
      await importUri(`file:///private${directory}/a.pdf`);
      expect(nativeDisk.listFiles()).toEqual([DESTINATION_PATH]);
    },
  );
} else {
  test("importing a content URI keeps the user's file", async () => {
    nativeDisk.writeFile(CONTENT_URI, 'document');
    await importUri(CONTENT_URI);
    expect(nativeDisk.listFiles()).toEqual([DESTINATION_PATH, CONTENT_URI]);
  });

  test('an import that fills the disk leaves no partial file', async () => {
    nativeDisk.writeFile(CONTENT_URI, 'document');
    nativeDisk.isFull = true;
    await expect(importUri(CONTENT_URI)).rejects.toBeInstanceOf(StorageFullError);
    expect(nativeDisk.listFiles()).toEqual([CONTENT_URI]);
  });
}

test('only temporary files older than a day are deleted as stale', async () => {
  const keptPaths = [`${DOCUMENT_DIRECTORY}/assets/old.jpg`, `${CACHE_DIRECTORY}/library/old.bin`];
  const stalePaths = [`${PICKER_DIRECTORY}/old.jpg`, `${CACHE_DIRECTORY}/platen-export/Old.pdf`];
  for (const path of [...keptPaths, ...stalePaths]) {
    nativeDisk.writeFile(path, 'old', Date.parse('2026-03-01T11:00Z'));
  }
  const recentPath = `${PICKER_DIRECTORY}/recent.jpg`;
  nativeDisk.writeFile(recentPath, 'recent', Date.parse('2026-03-01T13:00Z'));

  await deleteStaleFiles(new Date('2026-03-02T12:00Z'));

  expect(nativeDisk.listFiles()).toEqual([...keptPaths, recentPath].sort());
});
