import type { ImportSource } from '@/core/cachedFile';
import { createNote } from '@/notes/note';
import {
  MAX_BODY_CHARACTER_COUNT,
  normalizeLineEnds,
  truncateText,
  type LimitedText,
} from '@/notes/noteText';
import { useServices } from '@/services/ServicesContext';
import { useAppNavigation } from './useAppNavigation';
import { useReadTextFile } from './useReadTextFile';
import { useStores } from './useStores';

/** Each saves a new note and opens it in the editor. */
export interface NoteImporter {
  importNoteFromText: (text: string) => Promise<void>;
  /** Rejects with a `UserError` for an empty or binary file. */
  importNoteFromFile: (file: ImportSource) => Promise<void>;
}

export function useImportNote(): NoteImporter {
  const { clock } = useServices();
  const { notes } = useStores();
  const navigation = useAppNavigation();
  const readTextFile = useReadTextFile();

  async function openNewNote({ text, isTruncated }: LimitedText): Promise<void> {
    const note = createNote(clock, text);
    notes.getState().editNote(note);
    await notes.getState().saveNotes();
    navigation.push('NoteEditor', { noteId: note.id, isTruncated });
  }

  return {
    importNoteFromText: async text => {
      if (text.trim() === '') return;
      await openNewNote(truncateText(normalizeLineEnds(text), MAX_BODY_CHARACTER_COUNT));
    },
    importNoteFromFile: async file => {
      const importedText = await readTextFile(file);
      if (importedText) await openNewNote(importedText);
    },
  };
}
