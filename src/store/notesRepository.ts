import {
  NoteSchema,
  NoteSummarySchema,
  summarizeNote,
  type Note,
  type NoteSummary,
} from '@/notes/note';
import type { RecordStore } from './recordStore';

/**
 * A note is one record, so a save is atomic. Its summary is a second record, removed before each
 * write of the note: an interruption leaves it missing, never stale, and loading derives it again.
 */
export interface NotesRepository {
  /** Reads the body of only those notes that have no summary. */
  loadSummaries(): Promise<NoteSummary[]>;
  /** Omits a note that is missing or unreadable. */
  loadNotes(noteIds: string[]): Promise<Map<string, Note>>;
  saveNote(note: Note): Promise<void>;
  removeNote(noteId: string): Promise<void>;
}

export function createNotesRepository(records: RecordStore): NotesRepository {
  const noteRecords = records.openCollection('note', NoteSchema);
  const summaryRecords = records.openCollection('noteSummary', NoteSummarySchema);

  /** An unreadable summary stays as it is and counts as missing, so it cannot block its note. */
  async function removeSummary(noteId: string): Promise<void> {
    if (!summaryRecords.isUnreadable(noteId)) await summaryRecords.removeRecords([noteId]);
  }

  return {
    async loadSummaries() {
      const summaries = await summaryRecords.loadAllRecords();
      const noteIds = await noteRecords.listIds();
      const notes = await noteRecords.loadRecords(noteIds.filter(id => !summaries.has(id)));
      return [...summaries.values(), ...[...notes.values()].map(summarizeNote)];
    },

    loadNotes: noteIds => noteRecords.loadRecords(noteIds),

    async saveNote(note) {
      await removeSummary(note.id);
      await noteRecords.saveRecord(note.id, note);
      if (summaryRecords.isUnreadable(note.id)) return;
      await summaryRecords.saveRecord(note.id, summarizeNote(note));
    },

    async removeNote(noteId) {
      await removeSummary(noteId);
      await noteRecords.removeRecords([noteId]);
    },
  };
}
