import { matchesQuery } from '@/core/text';
import { createExcerpt, summarizeNote, type Note } from './note';

const SENTENCE_BOUNDARY = /\n|(?<=[.!?] |。)/;

/** Returns an excerpt that shows why `note` matches `query`, or undefined if it does not. */
export function matchNote(note: Note, query: string): string | undefined {
  if (!matchesQuery(note.title, query) && !matchesQuery(note.body, query)) return undefined;

  const { title, excerpt } = summarizeNote(note);
  if (matchesQuery(title, query)) return excerpt;
  const sentences = note.body.split(SENTENCE_BOUNDARY);
  const index = sentences.findIndex(sentence => matchesQuery(sentence, query));
  return index < 0 ? excerpt : createExcerpt(sentences.slice(index).join(' '));
}
