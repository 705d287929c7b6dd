import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, type ReactElement } from 'react';
import { BackButton } from '@/components/common/BackButton';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateView } from '@/components/common/StateView';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useStores } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';
import { createNote } from '@/notes/note';
import { useServices } from '@/services/ServicesContext';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { noteId, isTruncated = false } = route.params ?? {};
  const { clock } = useServices();
  const { notes } = useStores();
  const loadNote = useCallback(
    async () => (noteId ? notes.getState().readNote(noteId) : createNote(clock)),
    [noteId, notes, clock],
  );
  const { value: note, error, retry } = useAsyncValue(loadNote);

  if (note) {
    return (
      <Screen>
        <NoteEditor key={note.id} initialNote={note} isTruncated={isTruncated} />
      </Screen>
    );
  }
  // One record loads within the screen's transition, so a spinner would only flash.
  return (
    <Screen>
      <ScreenHeader left={<BackButton />} />
      {error !== undefined && (
        <StateView
          icon={TriangleAlert}
          tone="error"
          title="This note could not be opened"
          message="Its saved text has not been changed."
        >
          <Button label="Try again" onPress={retry} />
        </StateView>
      )}
    </Screen>
  );
}
