import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { UserError } from '@/core/errors';
import { createSerialQueue } from '@/core/serialQueue';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** Raise it only together with a migration and a stored-data fixture; see docs/storage.md. */
const FORMAT_VERSION = 1;

/** Android writes a larger row but cannot read it, which would fail every later launch. */
const MAX_RECORD_BYTE_COUNT = 1_900_000;

/** The records of one kind, each under its own key `<name>/<id>`. */
export interface RecordCollection<Value> {
  /** Lists the stored IDs without reading a record. Until it succeeds, every write is rejected. */
  listIds(): Promise<string[]>;
  /** Omits a record that is missing, unreadable or of a newer format. */
  loadRecords(ids: string[]): Promise<Map<string, Value>>;
  loadAllRecords(): Promise<Map<string, Value>>;
  /** Rejects for the ID of an unreadable or newer record, which is never overwritten. */
  saveRecord(id: string, value: Value): Promise<void>;
  removeRecords(ids: string[]): Promise<void>;
  /** True if the last load skipped the record as damaged or of a newer format. */
  isUnreadable(id: string): boolean;
}

export interface RecordStore {
  openCollection<Value>(
    name: string,
    schema: v.GenericSchema<unknown, Value>,
  ): RecordCollection<Value>;
  countUnreadableRecords(): number;
}

function serializeRecord(value: unknown): string {
  const text = JSON.stringify({ version: FORMAT_VERSION, value });
  // A UTF-16 code unit takes at most 3 bytes, so no note is ever encoded to be measured.
  const isTooLarge =
    text.length * 3 > MAX_RECORD_BYTE_COUNT &&
    utf8fromStringLoose(text).length > MAX_RECORD_BYTE_COUNT;
  if (isTooLarge) {
    throw new UserError('This is too large to save', { hint: 'Split it into smaller parts.' });
  }
  return text;
}

export function createRecordStore(storage: KeyValueStorage): RecordStore {
  const unreadableKeys = new Set<string>();
  const enqueue = createSerialQueue();

  function openCollection<Value>(
    name: string,
    schema: v.GenericSchema<unknown, Value>,
  ): RecordCollection<Value> {
    const keyPrefix = `${name}/`;
    const storedSchema = v.pipe(
      v.string(),
      v.parseJson(),
      v.object({ version: v.literal(FORMAT_VERSION), value: schema }),
    );
    let isWritable = false;

    async function listIds(): Promise<string[]> {
      const keys = await enqueue(() => storage.getAllKeys());
      isWritable = true;
      return keys.filter(key => key.startsWith(keyPrefix)).map(key => key.slice(keyPrefix.length));
    }

    async function loadRecords(ids: string[]): Promise<Map<string, Value>> {
      const texts = await enqueue(() => storage.getMany(ids.map(id => keyPrefix + id)));
      const records = new Map<string, Value>();
      for (const id of ids) {
        const key = keyPrefix + id;
        const result = v.safeParse(storedSchema, texts[key]);
        if (result.success) records.set(id, result.output.value);
        if (result.success || texts[key] === null) unreadableKeys.delete(key);
        else unreadableKeys.add(key);
      }
      return records;
    }

    async function loadAllRecords(): Promise<Map<string, Value>> {
      try {
        return await loadRecords(await listIds());
      } catch (error) {
        isWritable = false;
        throw error;
      }
    }

    function getWritableKey(id: string): string {
      const key = keyPrefix + id;
      if (!isWritable) throw new Error(`Cannot write ${key}: the collection is not loaded.`);
      if (unreadableKeys.has(key)) {
        throw new UserError('This change could not be saved', {
          hint: 'It would replace saved data that this version of Platen cannot read. Update Platen, then try again.',
        });
      }
      return key;
    }

    return {
      listIds,
      loadRecords,
      loadAllRecords,
      saveRecord: (id, value) =>
        enqueue(() => storage.setItem(getWritableKey(id), serializeRecord(value))),
      removeRecords: ids => enqueue(() => storage.removeMany(ids.map(getWritableKey))),
      isUnreadable: id => unreadableKeys.has(keyPrefix + id),
    };
  }

  return { openCollection, countUnreadableRecords: () => unreadableKeys.size };
}

/** The ID of the record in a collection that holds only one. */
export const SINGLE_RECORD_ID = 'current';
