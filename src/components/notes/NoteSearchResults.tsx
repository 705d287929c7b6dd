import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { formatCount } from '@/core/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNoteSearch } from '@/hooks/useNoteSearch';
import { Button } from '../common/Button';
import { StateView } from '../common/StateView';
import { NoteList } from './NoteList';

/** Lists every note while `query` is blank. */
export function NoteSearchResults({ query }: { query: string }): ReactElement {
  const { results, isSearching, hasFailed, retry } = useNoteSearch(query);
  const hasResultCount = query.trim() !== '' && !isSearching && !hasFailed;
  useAnnouncement(hasResultCount ? `${formatCount(results.length, 'note')} found` : undefined);

  if (hasFailed) {
    return (
      <StateView icon={TriangleAlert} tone="error" title="Your notes could not be searched">
        <Button label="Try again" variant="secondary" onPress={retry} />
      </StateView>
    );
  }
  if (results.length === 0) {
    return (
      <StateView
        icon={SearchX}
        title="No matching notes"
        message="Check the spelling, or try another word from the title or the text."
      />
    );
  }
  return <NoteList summaries={results} />;
}
