import { matchesQuery } from '@/core/text';
import { createExcerpt, summarizeNote, type Note, type NoteSummary } from './note';

const SENTENCE_BOUNDARY = /\n|(?<=[.!?] |。)/;

/** Returns the summary of a note that contains `query`, with an excerpt that shows the match. */
export function matchNote(note: Note, query: string): NoteSummary | undefined {
  if (matchesQuery(note.title, query)) return summarizeNote(note);
  if (!matchesQuery(note.body, query)) return undefined;

  const summary = summarizeNote(note);
  if (matchesQuery(summary.title, query)) return summary;
  const sentences = note.body.split(SENTENCE_BOUNDARY);
  const index = sentences.findIndex(sentence => matchesQuery(sentence, query));
  if (index < 0) return summary;
  return { ...summary, excerpt: createExcerpt(sentences.slice(index).join(' ')) };
}
