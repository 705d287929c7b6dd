import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { writeIncomingFile } from '../support/files';
import { createTestNote, readStoredNotes, storeNotes } from '../support/notes';
import { findControl, findText, pressControl, renderApp, WAIT_OPTIONS } from '../support/renderApp';

const CAKE_NOTE = createTestNote({ title: 'Cake', body: `${'Stir. '.repeat(100)}Add lemon.` });
const PACKING_NOTE = createTestNote({ body: 'Packing list\nPassports' });

let services: NodeServices;
beforeEach(async () => {
  services = await createNodeServices();
  services.clock.setTime('2027-01-03T12:00:00.000Z');
});

async function openNotes(notes = [CAKE_NOTE, PACKING_NOTE]): Promise<void> {
  await storeNotes(services, notes);
  await renderApp(services);
  await pressControl(/^Notes/);
}

async function importContent(content: Uint8Array | string): Promise<void> {
  services.documentPicker.queueFiles([await act(() => writeIncomingFile('list.txt', content))]);
  await pressControl('Import .txt');
}

async function typeQuery(query: string): Promise<void> {
  const field = await findControl('Search notes');
  await act(async () => fireEvent.changeText(field, query));
}

describe('the list', () => {
  it('offers a new note and an import when it is empty', async () => {
    await openNotes([]);

    expect(await findText('No notes yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('New note')).toBeEnabled();
    expect(screen.getByLabelText('Import .txt')).toBeEnabled();
  });

  it('shows the title, the edit time and an excerpt', async () => {
    await openNotes();

    expect(await findControl('Packing list, Today, 9:12')).toHaveTextContent(/Passports$/);
  });

  it('deletes a note after confirmation', async () => {
    await openNotes();
    await pressControl('Actions for Cake');
    await pressControl('Delete note');
    await pressControl('Delete');

    await waitFor(() => expect(screen.queryByText('Cake')).toBeNull(), WAIT_OPTIONS);
    expect(await act(() => readStoredNotes(services))).toEqual([PACKING_NOTE]);
  });

  it('keeps a note when the confirmation is cancelled', async () => {
    await openNotes([CAKE_NOTE]);
    await pressControl('Actions for Cake');
    await pressControl('Delete note');
    await pressControl('Cancel');

    expect(await act(() => readStoredNotes(services))).toEqual([CAKE_NOTE]);
  });

  it('prints a note without opening it', async () => {
    await openNotes();
    await pressControl('Actions for Cake');
    await pressControl('Print');

    expect(await findControl('Print 1 sheet')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('lists only the notes whose text matches, at the match', async () => {
    await openNotes();
    await typeQuery('lemon');

    expect(await findText('Add lemon.')).toBeOnTheScreen();
    expect(screen.queryByText('Packing list')).toBeNull();
  });

  it('says when nothing matches', async () => {
    await openNotes();
    await typeQuery('receipt');

    expect(await findText('No matching notes')).toBeOnTheScreen();
  });

  it('offers a retry when the notes cannot be read', async () => {
    await openNotes();
    jest.spyOn(services.keyValueStorage, 'getMany').mockRejectedValueOnce(new Error('EIO'));
    await typeQuery('lemon');
    await pressControl('Try again');

    expect(await findText('Add lemon.')).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('saves a file as a new note and opens it', async () => {
    await openNotes([]);
    await importContent('Shopping\r\nTea');

    expect(await findControl('Note text')).toHaveDisplayValue('Shopping\nTea');
    expect(await act(() => readStoredNotes(services))).toMatchObject([{ body: 'Shopping\nTea' }]);
  });

  it('decodes a legacy file in the encoding that the user picks', async () => {
    await openNotes([]);
    await importContent(createSinglebyteEncoder('windows-1251')('Список покупок'));
    await pressControl('Cyrillic');

    expect(await findControl('Note text')).toHaveDisplayValue('Список покупок');
  });

  it('makes no note when the user picks no encoding', async () => {
    await openNotes([]);
    await importContent(createSinglebyteEncoder('windows-1252')('Crème'));
    await pressControl('Cancel');

    expect(await act(() => readStoredNotes(services))).toEqual([]);
  });

  it('explains an empty file', async () => {
    await openNotes([]);
    await importContent('');

    expect(await findText('This file is empty')).toBeOnTheScreen();
  });

  it('shows a notice when the file is cut to the limit', async () => {
    await openNotes([]);
    await importContent('x'.repeat(100_001));

    expect(await findText(/holds up to 100,000 characters/)).toBeOnTheScreen();
  });

  it('saves text shared from another app as a new note', async () => {
    await renderApp(services);
    await act(async () => services.shareReceiver.deliverShare({ type: 'text', text: 'A\r\nB' }));

    expect(await findControl('Note text')).toHaveDisplayValue('A\nB');
    expect(await act(() => readStoredNotes(services))).toMatchObject([{ body: 'A\nB' }]);
  });
});
