import Trash from 'lucide-react-native/icons/trash';
import { createNoteAsset } from '@/notes/createNoteAsset';
import type { NoteContent } from '@/notes/note';
import { useServices } from '@/services/ServicesContext';
import { useDialogs } from './useDialogs';
import { useOpenPreview } from './useOpenPreview';
import { useRunTask } from './useRunTask';
import { useStores } from './useStores';

export const NOTE_ACTION_ERROR_MESSAGE = 'Something went wrong — try again';

/** The actions that the list and the editor share. */
export interface NoteActions {
  printNote: (content: NoteContent) => Promise<void>;
  /** Asks first. Resolves whether the note was deleted. */
  deleteNote: (noteId: string) => Promise<boolean>;
}

export function useNoteActions(): NoteActions {
  const services = useServices();
  const { notes } = useStores();
  const { confirmAction } = useDialogs();
  const openPreview = useOpenPreview();
  const runTask = useRunTask();

  return {
    printNote: async content => {
      const asset = await runTask('Preparing the note', task =>
        createNoteAsset(services, content, task),
      );
      openPreview({ title: asset.name, sourceType: 'note', assets: [asset] });
    },
    deleteNote: async noteId => {
      const isConfirmed = await confirmAction({
        icon: Trash,
        title: 'Delete this note?',
        message: 'This cannot be undone. Anything you printed from it stays in History.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) await notes.getState().deleteNote(noteId);
      return isConfirmed;
    },
  };
}
