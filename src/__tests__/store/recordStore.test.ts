import * as v from 'valibot';
import { createRecordStore } from '@/store/recordStore';
import { createNodeServices } from '../../../dev/node/createNodeServices';

async function openCollection() {
  const { keyValueStorage } = await createNodeServices();
  const records = createRecordStore(keyValueStorage);
  return { keyValueStorage, records, collection: records.openCollection('word', v.string()) };
}

it('stores each record under its own key, with the format version', async () => {
  const { keyValueStorage, collection } = await openCollection();
  await collection.loadAllRecords();
  await collection.saveRecord('first', 'paper');
  expect(await keyValueStorage.getMany(['word/first'])).toEqual({
    'word/first': '{"version":1,"value":"paper"}',
  });
});

it('accepts no write after a failed load', async () => {
  const { keyValueStorage, collection } = await openCollection();
  jest.spyOn(keyValueStorage, 'getMany').mockRejectedValueOnce(new Error('Database is locked.'));
  await expect(collection.loadAllRecords()).rejects.toThrow('locked');
  await expect(collection.saveRecord('first', 'paper')).rejects.toThrow('not loaded');
});

it('refuses a record that Android could not read back at launch', async () => {
  const { keyValueStorage, collection } = await openCollection();
  await collection.loadAllRecords();
  await expect(collection.saveRecord('long', '紙'.repeat(700_000))).rejects.toThrow('too large');
  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});

describe.each([
  ['truncated', '{"version":1,"val'],
  ['invalid', '{"version":1,"value":7}'],
  ['newer', '{"version":2,"value":"ink"}'],
])('a %s record', (_, storedText) => {
  async function loadWithBadRecord() {
    const context = await openCollection();
    await context.keyValueStorage.setItem('word/bad', storedText);
    await context.keyValueStorage.setItem('word/good', '{"version":1,"value":"paper"}');
    return { ...context, loadedRecords: await context.collection.loadAllRecords() };
  }

  it('is counted and does not hide the others', async () => {
    const { records, loadedRecords } = await loadWithBadRecord();
    expect([...loadedRecords]).toEqual([['good', 'paper']]);
    expect(records.countUnreadableRecords()).toBe(1);
  });

  it('is never overwritten or removed', async () => {
    const { keyValueStorage, collection } = await loadWithBadRecord();
    await expect(collection.saveRecord('bad', 'toner')).rejects.toThrow('could not be saved');
    await expect(collection.removeRecords(['bad'])).rejects.toThrow('could not be saved');
    expect(await keyValueStorage.getMany(['word/bad'])).toEqual({ 'word/bad': storedText });
  });
});
