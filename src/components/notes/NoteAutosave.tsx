import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useStores } from '@/hooks/useStores';

export const AUTOSAVE_INTERVAL_MS = 2_000;

/** Mounted once, above the screens, so that a failed save is retried after its editor closes. */
export function NoteAutosave(): null {
  const { notes } = useStores();
  const hasUnsavedNotes = useStore(notes, state => state.unsavedNotes.size > 0);
  const { saveNotes } = notes.getState();

  useAppStateChange(() => void saveNotes());
  useEffect(() => {
    if (!hasUnsavedNotes) return;
    const timer = setInterval(() => void saveNotes(), AUTOSAVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasUnsavedNotes, saveNotes]);

  return null;
}
