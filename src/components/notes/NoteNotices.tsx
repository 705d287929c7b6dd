import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '@/core/text';
import type { NoteEditorState } from '@/hooks/useNoteEditor';
import { useStores } from '@/hooks/useStores';
import { MAX_BODY_CHARACTER_COUNT, MAX_TITLE_CHARACTER_COUNT } from '@/notes/noteText';
import { CompactTextView } from '../common/CompactTextView';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

const TRUNCATION_MESSAGES = {
  title: `A title holds up to ${formatCount(MAX_TITLE_CHARACTER_COUNT, 'character')}.`,
  body: `A note holds up to ${formatCount(MAX_BODY_CHARACTER_COUNT, 'character')}, so the rest was left out.`,
};

export function NoteNotices({ editor }: { editor: NoteEditorState }): ReactElement | null {
  const { note, truncatedField, dismissTruncation } = editor;
  const { notes } = useStores();
  const saveError = useStore(notes, state => state.unsavedNotes.get(note.id)?.error);

  if (!saveError && !truncatedField) return null;
  return (
    <CompactTextView className="gap-2 px-4 pt-3">
      {saveError && (
        <Notice
          tone="error"
          message={`${saveError.message}. ${saveError.hint ?? 'Keep Platen open while it tries again.'}`}
          action={<TextButton label="Retry" onPress={() => void notes.getState().saveNotes()} />}
        />
      )}
      {truncatedField && (
        <Notice
          tone="yellow"
          message={TRUNCATION_MESSAGES[truncatedField]}
          action={
            <IconButton
              icon={X}
              label="Dismiss"
              tone="yellow"
              size={18}
              onPress={dismissTruncation}
            />
          }
        />
      )}
    </CompactTextView>
  );
}
