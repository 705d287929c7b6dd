import Printer from 'lucide-react-native/icons/printer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clampValue } from '@/core/geometry';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDialogs } from '@/hooks/useDialogs';
import { useLocalDate } from '@/hooks/useLocalDate';
import { NOTE_ACTION_ERROR_MESSAGE, useNoteActions } from '@/hooks/useNoteActions';
import { useStores } from '@/hooks/useStores';
import type { NoteSummary } from '@/notes/note';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { NoteCard } from './NoteCard';

const MIN_COLUMN_WIDTH = 340;
const MAX_COLUMN_COUNT = 3;

const CARD_ACTIONS = [
  { value: 'print', label: 'Print', icon: Printer },
  { value: 'delete', label: 'Delete note', icon: Trash2, isDestructive: true },
] as const;

export function NoteList({ summaries }: { summaries: NoteSummary[] }): ReactElement {
  const navigation = useAppNavigation();
  const { notes } = useStores();
  const { chooseAction, runAction } = useDialogs();
  const { printNote, deleteNote } = useNoteActions();
  const localDate = useLocalDate();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clampValue(
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
    1,
    MAX_COLUMN_COUNT,
  );

  function showActions({ id, title }: NoteSummary): void {
    runAction(NOTE_ACTION_ERROR_MESSAGE, async () => {
      const action = await chooseAction({ title, actions: CARD_ACTIONS });
      if (action === 'print') await printNote(await notes.getState().readNote(id));
      if (action === 'delete') await deleteNote(id);
    });
  }

  return (
    <FlatList
      // FlatList cannot change its column count while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={summaries}
      extraData={localDate}
      keyExtractor={summary => summary.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-2.5"
      ListFooterComponent={<View style={{ height: insets.bottom + FLOATING_BUTTON_CLEARANCE }} />}
      renderItem={({ item }) => (
        <View className="p-1.5" style={{ width: `${100 / columnCount}%` }}>
          <NoteCard
            summary={item}
            onOpen={() => navigation.navigate('NoteEditor', { noteId: item.id })}
            onShowActions={() => showActions(item)}
          />
        </View>
      )}
    />
  );
}
