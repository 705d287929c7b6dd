import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { detectStorageFull } from './files/detectStorageFull';

/** Android binds one SQLite variable for each key, and allows 999 before Android 12. */
const MAX_BATCH_KEY_COUNT = 900;

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_BATCH_KEY_COUNT) }, (_, index) =>
    keys.slice(index * MAX_BATCH_KEY_COUNT, (index + 1) * MAX_BATCH_KEY_COUNT),
  );
}

export const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),

  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(values, await AsyncStorage.getMany(batch));
    }
    return values;
  },

  setItem: (key, value) => detectStorageFull(() => AsyncStorage.setItem(key, value)),

  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) await AsyncStorage.removeMany(batch);
  },
};
