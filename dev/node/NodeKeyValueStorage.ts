import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { assertValueFits } from '../shared/storageRules';

/** One file for each key. Calls take effect in the order made, as in AsyncStorage. */
export class NodeKeyValueStorage implements KeyValueStorage {
  private readonly directory: string;

  constructor(rootDirectory: string) {
    this.directory = join(rootDirectory, 'records');
    mkdirSync(this.directory, { recursive: true });
  }

  getAllKeys(): Promise<string[]> {
    return Promise.resolve(readdirSync(this.directory).map(decodeURIComponent));
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Promise.resolve(Object.fromEntries(keys.map(key => [key, this.readValue(key)])));
  }

  setItem(key: string, value: string): Promise<void> {
    return new Promise(resolve => {
      assertValueFits(key, value);
      writeFileSync(this.getFilePath(key), value);
      resolve();
    });
  }

  removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => rmSync(this.getFilePath(key), { force: true }));
    return Promise.resolve();
  }

  private readValue(key: string): string | null {
    const filePath = this.getFilePath(key);
    return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
  }

  private getFilePath(key: string): string {
    return join(this.directory, encodeURIComponent(key));
  }
}
