import { createId } from '@/core/ids';
import type { Note } from '@/notes/note';
import type { Services } from '@/services/Services';
import { createAppStores } from '@/store/createAppStores';
import { createNotesRepository } from '@/store/notesRepository';
import { createRecordStore } from '@/store/recordStore';

export function createTestNote(overrides: Partial<Note> = {}): Note {
  return {
    id: createId(),
    title: '',
    body: 'Packing list\nPassports, chargers, sun cream',
    createdAt: '2027-01-03T09:12:00.000Z',
    updatedAt: '2027-01-03T09:12:00.000Z',
    ...overrides,
  };
}

/** Returns "Line 1" to "Line <lineCount>", one on each line. */
export function createNumberedLines(lineCount: number): string {
  return Array.from({ length: lineCount }, (_, index) => `Line ${index + 1}`).join('\n');
}

/** Stores `notes` as an earlier run of the app would have. */
export async function storeNotes(
  { keyValueStorage }: Pick<Services, 'keyValueStorage'>,
  notes: Note[],
): Promise<void> {
  const repository = createNotesRepository(createRecordStore(keyValueStorage));
  await repository.loadSummaries();
  for (const note of notes) await repository.saveNote(note);
}

/** Returns what a restart would find, last edited first. */
export async function readStoredNotes(services: Services): Promise<Note[]> {
  const { notes } = createAppStores(services);
  await notes.getState().loadSummaries();
  return Promise.all(notes.getState().summaries.map(({ id }) => notes.getState().readNote(id)));
}
