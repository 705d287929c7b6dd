import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDialogs } from '@/hooks/useDialogs';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { NOTE_ACTION_ERROR_MESSAGE, useNoteActions } from '@/hooks/useNoteActions';
import { useNoteEditor } from '@/hooks/useNoteEditor';
import { useReadTextFile } from '@/hooks/useReadTextFile';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getTitle, isNoteEmpty, type Note } from '@/notes/note';
import { UNREADABLE_FILE_MESSAGE } from '@/printing/messages';
import { useServices } from '@/services/ServicesContext';
import { BackButton } from '../common/BackButton';
import { BottomBar } from '../common/BottomBar';
import { ButtonRow } from '../common/ButtonRow';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { TextButton } from '../common/TextButton';
import { NoteFields } from './NoteFields';

const MENU_ACTIONS = [
  { value: 'import', label: 'Import .txt', icon: FileInput },
  { value: 'delete', label: 'Delete note', icon: Trash, isDestructive: true },
] as const;

interface NoteEditorProps {
  initialNote: Note;
  /** The note was imported, and cut to the limit. */
  isTruncated: boolean;
}

export function NoteEditor({ initialNote, isTruncated }: NoteEditorProps): ReactElement {
  const { documentPicker } = useServices();
  const navigation = useAppNavigation();
  const { chooseAction, runAction } = useDialogs();
  const { printNote, deleteNote } = useNoteActions();
  const readTextFile = useReadTextFile();
  const editor = useNoteEditor(initialNote, isTruncated);
  const { note } = editor;
  const isEmpty = isNoteEmpty(note);

  const insets = useSafeAreaInsets();
  const { isShort } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  // The actions move to the header when the text needs their height.
  const hasBottomBar = !isShort && !isKeyboardVisible;

  const startPrint = (): void => runAction(NOTE_ACTION_ERROR_MESSAGE, () => printNote(note));

  function startImport(): void {
    runAction(UNREADABLE_FILE_MESSAGE, async () => {
      const file = await documentPicker.pickTextFile();
      const importedText = file && (await readTextFile(file));
      if (importedText) editor.appendImportedText(importedText);
    });
  }

  function showMenu(): void {
    runAction(NOTE_ACTION_ERROR_MESSAGE, async () => {
      const title = getTitle(note) || 'New note';
      const action = await chooseAction({ title, actions: MENU_ACTIONS });
      if (action === 'import') startImport();
      if (action === 'delete' && (await deleteNote(note.id))) navigation.goBack();
    });
  }

  return (
    <View
      className="flex-1"
      style={{ paddingBottom: isShort && !isKeyboardVisible ? insets.bottom : 0 }}
    >
      <ScreenHeader
        left={<BackButton />}
        right={
          <>
            {!hasBottomBar && (
              <>
                <IconButton icon={FileInput} label="Import .txt" onPress={startImport} />
                <IconButton
                  icon={Printer}
                  label="Print"
                  isDisabled={isEmpty}
                  onPress={startPrint}
                />
              </>
            )}
            <IconButton icon={Ellipsis} label="More actions" onPress={showMenu} />
            {isKeyboardVisible && <TextButton label="Done" onPress={() => Keyboard.dismiss()} />}
          </>
        }
      />
      <NoteFields editor={editor} />
      {hasBottomBar && (
        <BottomBar isRaised>
          <ButtonRow
            secondary={{ label: 'Import .txt', icon: FileInput, onPress: startImport }}
            primary={{ label: 'Print', icon: Printer, isDisabled: isEmpty, onPress: startPrint }}
          />
        </BottomBar>
      )}
    </View>
  );
}
