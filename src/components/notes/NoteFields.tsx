import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import type { NoteEditorState } from '@/hooks/useNoteEditor';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getDefaultTitle, isNoteEmpty } from '@/notes/note';
import { TextField } from '../common/TextField';
import { NoteNotices } from './NoteNotices';
import { NoteStatusLine } from './NoteStatusLine';

export function NoteFields({ editor }: { editor: NoteEditorState }): ReactElement {
  const { note, changeTitle, changeBody } = editor;
  const bodyInput = useRef<TextInput>(null);
  const [isNewNote] = useState(() => isNoteEmpty(note));
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isShort, hasLargeText } = useWindowLayout();
  // With little height above the keyboard, all of it goes to the text being typed.
  const isTitleHidden = isBodyFocused && isKeyboardVisible && (isShort || hasLargeText);

  return (
    <View className="w-full max-w-readable flex-1 self-center">
      {!isTitleHidden && (
        <View className="px-5">
          <TextField
            aria-label="Title"
            placeholder={getDefaultTitle(note.body) || 'Title'}
            value={note.title}
            onChangeText={changeTitle}
            onSubmitEditing={() => bodyInput.current?.focus()}
            submitBehavior="submit"
            returnKeyType="next"
            disableFullscreenUI
            className="min-h-11 p-0 text-heading font-bold tracking-tight"
          />
          <NoteStatusLine note={note} />
        </View>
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
