import { createStore } from 'idb-keyval';
import { StorageFullError } from '@/services/FileStorage';
import { devSettings } from '../devSettings';

export const RECORD_DATABASE = createStore('platen-records', 'records');
export const FILE_DATABASE = createStore('platen-files', 'files');

export function assertFreeSpace(): void {
  if (devSettings.getState().storageSpace === 'full') {
    throw new StorageFullError('The storageSpace dev setting is "full".');
  }
}
