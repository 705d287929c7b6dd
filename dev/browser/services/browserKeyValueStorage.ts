import * as idb from 'idb-keyval';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { assertValueFits } from '../../shared/storageRules';
import { devSettings } from '../devSettings';
import { assertFreeSpace, RECORD_DATABASE } from './databases';

function assertUnlocked(): void {
  if (devSettings.getState().database === 'locked') {
    throw new Error('The database dev setting is "locked".');
  }
}

export const browserKeyValueStorage: KeyValueStorage = {
  async getAllKeys() {
    assertUnlocked();
    return idb.keys<string>(RECORD_DATABASE);
  },

  async getMany(keys) {
    assertUnlocked();
    if (devSettings.getState().database === 'damaged') {
      return Object.fromEntries(keys.map(key => [key, '{']));
    }
    const values = await idb.getMany<string | undefined>(keys, RECORD_DATABASE);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  },

  async setItem(key, value) {
    assertFreeSpace();
    assertValueFits(key, value);
    await idb.set(key, value, RECORD_DATABASE);
  },

  removeMany: keys => idb.delMany(keys, RECORD_DATABASE),
};
