import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Note, NoteContent } from '@/notes/note';
import {
  appendText,
  limitEdit,
  MAX_BODY_CHARACTER_COUNT,
  MAX_TITLE_CHARACTER_COUNT,
  type LimitedText,
} from '@/notes/noteText';
import { useStores } from './useStores';

export type NoteField = keyof NoteContent;

export interface NoteEditorState {
  note: Note;
  /** The field whose last edit ran over its limit. */
  truncatedField: NoteField | undefined;
  dismissTruncation: () => void;
  changeTitle: (title: string) => void;
  changeBody: (body: string) => void;
  appendImportedText: (importedText: LimitedText) => void;
}

/** Applies the limits to each edit, hands it to the store, and saves on leaving the screen. */
export function useNoteEditor(initialNote: Note, isTruncated: boolean): NoteEditorState {
  const { notes } = useStores();
  const [note, setNote] = useState(initialNote);
  const [truncatedField, setTruncatedField] = useState<NoteField | undefined>(
    isTruncated ? 'body' : undefined,
  );
  // An import finishes several renders after it starts, and must add to the text as it is by then.
  const latestNote = useRef(initialNote);

  useFocusEffect(useCallback(() => () => void notes.getState().saveNotes(), [notes]));

  function applyEdit(field: NoteField, edit: LimitedText): void {
    setTruncatedField(edit.isTruncated ? field : undefined);
    if (edit.text === latestNote.current[field]) return;
    latestNote.current = { ...latestNote.current, [field]: edit.text };
    setNote(latestNote.current);
    notes.getState().editNote(latestNote.current);
  }

  return {
    note,
    truncatedField,
    dismissTruncation: () => setTruncatedField(undefined),
    changeTitle: title => {
      const line = title.replace(/[\r\n]+/g, ' ');
      applyEdit('title', limitEdit(latestNote.current.title, line, MAX_TITLE_CHARACTER_COUNT));
    },
    changeBody: body =>
      applyEdit('body', limitEdit(latestNote.current.body, body, MAX_BODY_CHARACTER_COUNT)),
    appendImportedText: importedText => {
      const edit = appendText(latestNote.current.body, importedText.text);
      applyEdit('body', { ...edit, isTruncated: edit.isTruncated || importedText.isTruncated });
    },
  };
}
