import { readText } from '@/core/fileBytes';
import { createNoteAsset } from '@/notes/createNoteAsset';
import { loadSourcePages } from '@/printing/loadSourcePages';
import { createDefaultOptions } from '@/printing/printOptions';
import { StorageFullError } from '@/services/FileStorage';
import { createNodeServices } from '../../../dev/node/createNodeServices';
import { listStoredFiles } from '../support/files';
import { injectWriteFault } from '../support/writeFaults';

const CONTENT = { title: 'Trip', body: 'Passports 🛂' };

describe('createNoteAsset', () => {
  it('writes the body to a file that the job owns', async () => {
    const services = await createNodeServices();
    const asset = await createNoteAsset(services, CONTENT);
    expect(await readText(services.fileStorage, asset.uri)).toBe(CONTENT.body);
  });

  it('prints a typed title above the body', async () => {
    const services = await createNodeServices();
    const asset = await createNoteAsset(services, CONTENT);
    const pages = await loadSourcePages(services, [asset], createDefaultOptions('en-GB'));
    expect(pages).toMatchObject([
      { note: { page: { blocks: [{ text: CONTENT.title }, { text: CONTENT.body }] } } },
    ]);
  });

  it.each([0, 1])('leaves no file when write %i fails', async writeIndex => {
    const services = await createNodeServices();
    injectWriteFault(services, writeIndex, 'storageFull');
    await expect(createNoteAsset(services, CONTENT)).rejects.toThrow(StorageFullError);
    expect(await listStoredFiles(services)).toEqual([]);
  });
});
