import { createDetachedTask, TaskCancelledError } from '@/core/task';
import { summarizeNote } from '@/notes/note';
import { loadAppStores } from '@/store/loadAppStores';
import type { NotesStore } from '@/store/notesStore';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { createTestNote, readStoredNotes, storeNotes } from '../support/notes';
import { injectWriteFault } from '../support/writeFaults';

const NOTE = createTestNote({ id: 'packing', body: 'Packing list\nPassports' });
const EDITED_NOTE = { ...NOTE, body: 'Holiday list\nPassports and tickets' };
const WRITES_PER_SAVE = 3;

let services: NodeServices;
beforeEach(async () => {
  services = await createNodeServices();
});

async function loadNotesStore(): Promise<NotesStore> {
  return (await loadAppStores(services)).notes;
}

async function restartApp(): Promise<NotesStore> {
  services = await createNodeServices({ rootDirectory: services.rootDirectory });
  return loadNotesStore();
}

async function readStoredBodies(): Promise<string[]> {
  return (await readStoredNotes(services)).map(note => note.body);
}

describe('saving', () => {
  it('keeps a note, with its edit time, across a restart', async () => {
    const notes = await loadNotesStore();
    services.clock.setTime('2027-02-01T08:00:00.000Z');
    notes.getState().editNote(NOTE);
    await notes.getState().saveNotes();

    expect(await readStoredNotes(services)).toEqual([
      { ...NOTE, updatedAt: '2027-02-01T08:00:00.000Z' },
    ]);
  });

  it('writes no other note', async () => {
    await storeNotes(services, [NOTE, createTestNote()]);
    const notes = await loadNotesStore();
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
    notes.getState().editNote(EDITED_NOTE);
    await notes.getState().saveNotes();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['note/packing', 'noteSummary/packing']);
  });

  it('saves a note whose summary is unreadable, and leaves the summary as it is', async () => {
    await storeNotes(services, [NOTE]);
    await services.keyValueStorage.setItem('noteSummary/packing', '{"vers');
    const notes = await loadNotesStore();
    notes.getState().editNote(EDITED_NOTE);
    await notes.getState().saveNotes();

    expect(await readStoredBodies()).toEqual([EDITED_NOTE.body]);
    expect(await services.keyValueStorage.getMany(['noteSummary/packing'])).toEqual({
      'noteSummary/packing': '{"vers',
    });
  });

  it('does not keep a note that has been emptied', async () => {
    await storeNotes(services, [NOTE]);
    const notes = await loadNotesStore();
    notes.getState().editNote({ ...NOTE, body: '\n' });
    await notes.getState().saveNotes();

    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });

  it('leaves an edit made during a write for the next save', async () => {
    const notes = await loadNotesStore();
    jest
      .spyOn(services.keyValueStorage, 'removeMany')
      .mockImplementationOnce(async () => notes.getState().editNote(EDITED_NOTE));
    notes.getState().editNote(NOTE);
    await notes.getState().saveNotes();
    await notes.getState().saveNotes();

    expect(await readStoredBodies()).toEqual([EDITED_NOTE.body]);
  });

  it('does not bring back a note that was deleted with unsaved edits', async () => {
    const notes = await loadNotesStore();
    notes.getState().editNote(NOTE);
    await notes.getState().deleteNote(NOTE.id);
    await notes.getState().saveNotes();

    expect(await readStoredBodies()).toEqual([]);
  });
});

describe.each([0, 1, 2])(`a fault at write %i of ${WRITES_PER_SAVE} in a save`, writeIndex => {
  const isNoteWritten = writeIndex === WRITES_PER_SAVE - 1;

  async function saveWithFault(kind: 'storageFull' | 'exit'): Promise<NotesStore> {
    const notes = await loadNotesStore();
    const fault = injectWriteFault(services, writeIndex, kind);
    notes.getState().editNote(EDITED_NOTE);
    await notes.getState().saveNotes();
    expect(fault.isTriggered).toBe(true);
    return notes;
  }

  it('reports a full disk and keeps the text', async () => {
    const notes = await saveWithFault('storageFull');

    expect(notes.getState().unsavedNotes.get(NOTE.id)).toMatchObject({
      note: { body: EDITED_NOTE.body },
      error: { message: 'Your device is out of storage' },
    });
  });

  it('is repaired by the next save', async () => {
    const notes = await saveWithFault('storageFull');
    await notes.getState().saveNotes();

    expect(notes.getState().unsavedNotes.size).toBe(0);
    expect(await readStoredBodies()).toEqual([EDITED_NOTE.body]);
  });

  it('leaves a whole note and a matching summary after an exit', async () => {
    await storeNotes(services, [NOTE]);
    await saveWithFault('exit');
    const notes = await restartApp();

    const note = await notes.getState().readNote(NOTE.id);
    expect(note.body).toBe(isNoteWritten ? EDITED_NOTE.body : NOTE.body);
    expect(notes.getState().summaries).toEqual([summarizeNote(note)]);
  });

  it('lists a new note after an exit if its text was written', async () => {
    await saveWithFault('exit');
    await restartApp();

    expect(await readStoredBodies()).toEqual(isNoteWritten ? [EDITED_NOTE.body] : []);
  });
});

describe('deleting', () => {
  it.each([0, 1])('leaves the note whole after an exit at write %i', async writeIndex => {
    await storeNotes(services, [NOTE]);
    const notes = await loadNotesStore();
    injectWriteFault(services, writeIndex, 'exit');
    await expect(notes.getState().deleteNote(NOTE.id)).rejects.toThrow();
    await restartApp();

    expect(await readStoredNotes(services)).toEqual([NOTE]);
  });
});

describe('loading', () => {
  it('lists the last edited note first', async () => {
    const newerNote = createTestNote({ updatedAt: '2027-01-04T00:00:00.000Z' });
    await storeNotes(services, [NOTE, newerNote]);

    expect(await readStoredNotes(services)).toEqual([newerNote, NOTE]);
  });

  it('lists 1,000 notes without reading a body', async () => {
    await storeNotes(
      services,
      Array.from({ length: 1_000 }, () => createTestNote()),
    );
    const getMany = jest.spyOn(services.keyValueStorage, 'getMany');
    const notes = await loadNotesStore();

    expect(notes.getState().summaries).toHaveLength(1_000);
    expect(getMany.mock.calls.flat(2).filter(key => key.startsWith('note/'))).toEqual([]);
  });

  it('never overwrites a note of a newer format', async () => {
    const newerRecord = JSON.stringify({ version: 2, value: NOTE });
    await services.keyValueStorage.setItem('note/packing', newerRecord);
    const notes = await loadNotesStore();
    notes.getState().editNote(EDITED_NOTE);
    await notes.getState().saveNotes();

    expect(await services.keyValueStorage.getMany(['note/packing'])).toEqual({
      'note/packing': newerRecord,
    });
  });
});

describe('searching', () => {
  it('finds text past the excerpt in any note', async () => {
    const longNote = createTestNote({
      body: `Diary\n${'Rain.\n'.repeat(500)}A rainbow`,
      updatedAt: '2020-01-01T00:00:00.000Z',
    });
    await storeNotes(services, [...Array.from({ length: 60 }, () => createTestNote()), longNote]);
    const notes = await loadNotesStore();

    const excerpts = await notes.getState().searchNotes('rainbow', createDetachedTask());
    expect([...excerpts]).toEqual([[longNote.id, 'A rainbow']]);
  });

  it('finds text that is not saved yet', async () => {
    await storeNotes(services, [NOTE]);
    const notes = await loadNotesStore();
    notes.getState().editNote(EDITED_NOTE);

    expect((await notes.getState().searchNotes('tickets', createDetachedTask())).size).toBe(1);
  });

  it('stops when its task is cancelled', async () => {
    await storeNotes(services, [NOTE]);
    const notes = await loadNotesStore();
    const task = createDetachedTask(AbortSignal.abort());

    await expect(notes.getState().searchNotes('list', task)).rejects.toThrow(TaskCancelledError);
  });
});
