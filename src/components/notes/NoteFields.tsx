import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import type { NoteEditorState } from '@/hooks/useNoteEditor';
import { getDefaultTitle, isNoteEmpty } from '@/notes/note';
import { CompactTextView } from '../common/CompactTextView';
import { TextField } from '../common/TextField';
import { NoteNotices } from './NoteNotices';
import { NoteStatusLine } from './NoteStatusLine';
import { NoteTitleField } from './NoteTitleField';

/** In a shorter window, all the space above the keyboard goes to the text being typed. */
const MIN_TITLE_WINDOW_HEIGHT = 600;

export function NoteFields({ editor }: { editor: NoteEditorState }): ReactElement {
  const { note, changeTitle, changeBody } = editor;
  const bodyInput = useRef<TextInput>(null);
  const [isNewNote] = useState(() => isNoteEmpty(note));
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height, fontScale } = useWindowDimensions();
  const isTitleHidden =
    isBodyFocused && isKeyboardVisible && height < MIN_TITLE_WINDOW_HEIGHT * fontScale;

  return (
    <View className="w-full max-w-readable flex-1 self-center">
      {!isTitleHidden && (
        <CompactTextView className="px-5">
          <NoteTitleField
            title={note.title}
            defaultTitle={getDefaultTitle(note.body)}
            onChange={changeTitle}
            onSubmit={() => bodyInput.current?.focus()}
          />
          <NoteStatusLine note={note} />
        </CompactTextView>
      )}
      <NoteNotices editor={editor} />
      {/* It scrolls by itself inside the space above the keyboard, and keeps the caret in view. */}
      <TextField
        ref={bodyInput}
        aria-label="Note text"
        placeholder="Type or paste your text"
        value={note.body}
        onChangeText={changeBody}
        onFocus={() => setIsBodyFocused(true)}
        onBlur={() => setIsBodyFocused(false)}
        autoFocus={isNewNote}
        multiline
        textAlignVertical="top"
        disableFullscreenUI
        className="mt-2 flex-1 px-5 pb-4 pt-1 text-headline leading-[25px]"
      />
    </View>
  );
}
