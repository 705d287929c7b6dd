import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '@/core/text';
import { useStores } from '@/hooks/useStores';
import { isNoteEmpty, type Note } from '@/notes/note';
import { countCharacters } from '@/notes/noteText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const SAVE_STATUSES = {
  saved: { icon: Check, label: 'Saved', tone: 'muted' },
  saving: { icon: CircleDashed, label: 'Saving…', tone: 'muted' },
  failed: { icon: CircleAlert, label: 'Not saved', tone: 'error' },
} as const;

export function NoteStatusLine({ note }: { note: Note }): ReactElement {
  const { icon, label, tone } = useStore(useStores().notes, state => {
    const unsavedNote = state.unsavedNotes.get(note.id);
    if (!unsavedNote) return SAVE_STATUSES.saved;
    return unsavedNote.error ? SAVE_STATUSES.failed : SAVE_STATUSES.saving;
  });

  if (isNoteEmpty(note)) {
    return (
      <AppText variant="footnote" tone="muted">
        Saves as you type
      </AppText>
    );
  }
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} tone={tone} size={14} />
      <AppText variant="footnote" tone={tone} className="shrink">
        {`${label} · ${formatCount(countCharacters(note.body), 'character')}`}
      </AppText>
    </View>
  );
}
