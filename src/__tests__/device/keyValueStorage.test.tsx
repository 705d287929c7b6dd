import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValueStorage } from '@/device/keyValueStorage';
import { StorageFullError } from '@/services/FileStorage';

jest.mock('react-native-blob-util/utils/nativeModule', () =>
  jest.requireActual('./blobUtilModule'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  getMany: jest.fn(),
  removeMany: jest.fn(),
  setItem: jest.fn(),
}));

const MAX_SQLITE_VARIABLE_COUNT = 999;
const KEYS = Array.from({ length: 2500 }, (_, index) => `note/${index}`);

function assertVariableCount(keys: string[]): void {
  if (keys.length > MAX_SQLITE_VARIABLE_COUNT) throw new Error('too many SQL variables');
}

test('more keys than one SQLite statement allows are all read', async () => {
  jest.mocked(AsyncStorage.getMany).mockImplementation(async keys => {
    assertVariableCount(keys);
    return Object.fromEntries(keys.map(key => [key, null]));
  });
  expect(Object.keys(await keyValueStorage.getMany(KEYS))).toEqual(KEYS);
});

test('more keys than one SQLite statement allows are all removed', async () => {
  const removeMany = jest.mocked(AsyncStorage.removeMany);
  removeMany.mockImplementation(async keys => assertVariableCount(keys));
  await keyValueStorage.removeMany(KEYS);
  expect(removeMany.mock.calls.flat(2)).toEqual(KEYS);
});

test('a full database rejects with StorageFullError', async () => {
  const error = new Error('database or disk is full (code 13 SQLITE_FULL)');
  jest.mocked(AsyncStorage.setItem).mockRejectedValue(error);
  await expect(keyValueStorage.setItem('key', 'value')).rejects.toBeInstanceOf(StorageFullError);
});
