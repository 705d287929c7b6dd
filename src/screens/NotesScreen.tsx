import FileInput from 'lucide-react-native/icons/file-input';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { BackButton } from '@/components/common/BackButton';
import { Button } from '@/components/common/Button';
import { FloatingButton } from '@/components/common/FloatingButton';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { StateView } from '@/components/common/StateView';
import { NoteSearchResults } from '@/components/notes/NoteSearchResults';
import { useDialogs } from '@/hooks/useDialogs';
import { useImportNote } from '@/hooks/useImportNote';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useStores } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';
import { UNREADABLE_FILE_MESSAGE } from '@/printing/messages';
import { useServices } from '@/services/ServicesContext';

export function NotesScreen({ navigation }: ScreenProps<'Notes'>): ReactElement {
  const { documentPicker } = useServices();
  const { runAction } = useDialogs();
  const { importNoteFromFile } = useImportNote();
  const hasNotes = useStore(useStores().notes, state => state.summaries.length > 0);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [query, setQuery] = useState('');

  // Both clear the search, which would hide the new note from the list.
  function startNote(): void {
    setQuery('');
    navigation.navigate('NoteEditor');
  }

  function startImport(): void {
    setQuery('');
    runAction(UNREADABLE_FILE_MESSAGE, async () => {
      const file = await documentPicker.pickTextFile();
      if (file) await importNoteFromFile(file);
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title="Notes"
        left={<BackButton />}
        right={
          hasNotes && <IconButton icon={FileInput} label="Import .txt" onPress={startImport} />
        }
      />
      {hasNotes ? (
        <>
          <SearchField label="Search notes" value={query} onChange={setQuery} />
          <NoteSearchResults query={query} />
          {!isKeyboardVisible && (
            <FloatingButton icon={Plus} label="New note" onPress={startNote} />
          )}
        </>
      ) : (
        <StateView
          icon={NotebookPen}
          tone="yellow"
          title="No notes yet"
          message="Type, paste or import text to print."
        >
          <Button label="New note" icon={Plus} onPress={startNote} />
          <Button label="Import .txt" icon={FileInput} variant="secondary" onPress={startImport} />
        </StateView>
      )}
    </Screen>
  );
}
