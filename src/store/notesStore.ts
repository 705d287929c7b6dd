import { createStore, type StoreApi } from 'zustand/vanilla';
import { toUserError, type UserError } from '@/core/errors';
import { createSerialQueue } from '@/core/serialQueue';
import { yieldToUi, type Task } from '@/core/task';
import { matchNote } from '@/notes/matchNote';
import { isNoteEmpty, summarizeNote, type Note, type NoteSummary } from '@/notes/note';
import { createNotesRepository } from './notesRepository';
import type { StoreDependencies } from './storeDependencies';

/** Bounds the memory of a search to about 10 MB of text. */
const SEARCH_BATCH_SIZE = 25;

export interface UnsavedNote {
  note: Note;
  /** Why the last save failed. */
  error?: UserError;
}

interface NotesState {
  /** Last edited first. */
  summaries: NoteSummary[];
  /** By note ID. Edits wait here, not in the editor, so that a failed save survives leaving it. */
  unsavedNotes: ReadonlyMap<string, UnsavedNote>;
  loadSummaries: () => Promise<void>;
  /** Includes unsaved edits. Rejects if the note is missing or unreadable. */
  readNote: (noteId: string) => Promise<Note>;
  /** Writes nothing; `saveNotes` does. */
  editNote: (note: Note) => void;
  /** Never rejects: a note that fails keeps its entry in `unsavedNotes`, with the error. */
  saveNotes: () => Promise<void>;
  deleteNote: (noteId: string) => Promise<void>;
  /** Resolves an excerpt by the ID of each note whose title or body contains `query`. */
  searchNotes: (query: string, task: Task) => Promise<Map<string, string>>;
}
export type NotesStore = StoreApi<NotesState>;

function sortSummaries(summaries: NoteSummary[]): NoteSummary[] {
  return summaries.sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
}

export function createNotesStore({ services, records }: StoreDependencies): NotesStore {
  const repository = createNotesRepository(records);
  const enqueueWrite = createSerialQueue();

  return createStore<NotesState>((set, get) => {
    function replaceSummary(noteId: string, summary: NoteSummary | undefined): void {
      const others = get().summaries.filter(other => other.id !== noteId);
      set({ summaries: summary ? [summary, ...others] : others });
    }

    function replaceUnsavedNote(noteId: string, unsavedNote: UnsavedNote | undefined): void {
      const unsavedNotes = new Map(get().unsavedNotes);
      if (unsavedNote) unsavedNotes.set(noteId, unsavedNote);
      else unsavedNotes.delete(noteId);
      set({ unsavedNotes });
    }

    async function saveNote(note: Note): Promise<void> {
      const isEmpty = isNoteEmpty(note);
      replaceSummary(note.id, isEmpty ? undefined : summarizeNote(note));
      let error: UserError | undefined;
      try {
        await (isEmpty ? repository.removeNote(note.id) : repository.saveNote(note));
      } catch (cause) {
        error = toUserError(cause, 'This note could not be saved');
      }
      // The user can type during the write.
      const latestNote = get().unsavedNotes.get(note.id)?.note ?? note;
      const isSaved = !error && latestNote === note;
      replaceUnsavedNote(note.id, isSaved ? undefined : { note: latestNote, error });
    }

    return {
      summaries: [],
      unsavedNotes: new Map(),

      loadSummaries: async () => {
        set({ summaries: sortSummaries(await repository.loadSummaries()) });
      },

      readNote: async noteId => {
        const note =
          get().unsavedNotes.get(noteId)?.note ??
          (await repository.loadNotes([noteId])).get(noteId);
        if (!note) throw new Error(`The note ${noteId} is missing or unreadable.`);
        return note;
      },

      editNote: note => {
        const updatedAt = services.clock.getTime().toISOString();
        const { error } = get().unsavedNotes.get(note.id) ?? {};
        replaceUnsavedNote(note.id, { note: { ...note, updatedAt }, error });
      },

      saveNotes: () =>
        enqueueWrite(async () => {
          for (const { note } of get().unsavedNotes.values()) await saveNote(note);
        }),

      deleteNote: noteId =>
        enqueueWrite(async () => {
          await repository.removeNote(noteId);
          replaceUnsavedNote(noteId, undefined);
          replaceSummary(noteId, undefined);
        }),

      searchNotes: async (query, task) => {
        const { summaries, unsavedNotes } = get();
        const excerpts = new Map<string, string>();
        for (let start = 0; start < summaries.length; start += SEARCH_BATCH_SIZE) {
          const noteIds = summaries.slice(start, start + SEARCH_BATCH_SIZE).map(({ id }) => id);
          const storedNotes = await repository.loadNotes(noteIds);
          for (const noteId of noteIds) {
            const note = unsavedNotes.get(noteId)?.note ?? storedNotes.get(noteId);
            const excerpt = note && matchNote(note, query);
            if (excerpt !== undefined) excerpts.set(noteId, excerpt);
            await yieldToUi(task);
          }
        }
        return excerpts;
      },
    };
  });
}
