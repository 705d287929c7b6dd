import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createDetachedTask } from '@/core/task';
import type { NoteSummary } from '@/notes/note';
import { useAppNavigation } from './useAppNavigation';
import { useAsyncValue } from './useAsyncValue';
import { useStores } from './useStores';

export interface NoteSearch {
  /** Every note for a blank query. The previous results stay while a search runs. */
  results: NoteSummary[];
  isSearching: boolean;
  hasFailed: boolean;
  retry: () => void;
}

export function useNoteSearch(query: string): NoteSearch {
  const { notes } = useStores();
  const navigation = useAppNavigation();
  const summaries = useStore(notes, state => state.summaries);
  const isBlank = query.trim() === '';

  const searchNotes = useCallback(
    async (signal: AbortSignal) =>
      isBlank ? undefined : notes.getState().searchNotes(query, createDetachedTask(signal)),
    [notes, query, isBlank],
  );
  const { value: excerpts, error, isLoading, retry } = useAsyncValue(searchNotes);

  // A search reads every body, so it runs again on return from the editor, not at each autosave.
  useEffect(() => navigation.addListener('focus', retry), [navigation, retry]);

  const results = useMemo(() => {
    if (isBlank || !excerpts) return summaries;
    return summaries.flatMap(summary => {
      const excerpt = excerpts.get(summary.id);
      return excerpt === undefined ? [] : [{ ...summary, excerpt }];
    });
  }, [summaries, excerpts, isBlank]);

  return { results, isSearching: !isBlank && isLoading, hasFailed: error !== undefined, retry };
}
