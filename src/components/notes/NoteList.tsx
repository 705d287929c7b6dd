import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDialogs } from '@/hooks/useDialogs';
import { useLocalDate } from '@/hooks/useLocalDate';
import { NOTE_ACTION_ERROR_MESSAGE, useNoteActions } from '@/hooks/useNoteActions';
import { useStores } from '@/hooks/useStores';
import type { NoteSummary } from '@/notes/note';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { TileGrid } from '../common/TileGrid';
import { NoteCard } from './NoteCard';

const PREFERRED_CARD_WIDTH = 380;

const CARD_ACTIONS = [
  { value: 'print', label: 'Print', icon: Printer },
  { value: 'delete', label: 'Delete note', icon: Trash, isDestructive: true },
] as const;

export function NoteList({ summaries }: { summaries: NoteSummary[] }): ReactElement {
  const navigation = useAppNavigation();
  const { notes } = useStores();
  const { chooseAction, runAction } = useDialogs();
  const { printNote, deleteNote } = useNoteActions();
  const insets = useSafeAreaInsets();
  // Turns "Today" on the cards into "Yesterday" at midnight.
  useLocalDate();

  function showActions({ id, title }: NoteSummary): void {
    runAction(NOTE_ACTION_ERROR_MESSAGE, async () => {
      const action = await chooseAction({ title, actions: CARD_ACTIONS });
      if (action === 'print') await printNote(await notes.getState().readNote(id));
      if (action === 'delete') await deleteNote(id);
    });
  }

  return (
    <TileGrid
      items={summaries}
      preferredTileWidth={PREFERRED_CARD_WIDTH}
      bottomPadding={insets.bottom + FLOATING_BUTTON_CLEARANCE}
      renderTile={summary => (
        <NoteCard
          summary={summary}
          onOpen={() => navigation.navigate('NoteEditor', { noteId: summary.id })}
          onShowActions={() => showActions(summary)}
        />
      )}
    />
  );
}
