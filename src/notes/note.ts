import * as v from 'valibot';
import { createId } from '@/core/ids';
import type { Clock } from '@/services/Clock';
import { MAX_TITLE_CHARACTER_COUNT, truncateText } from './noteText';

/** What the user edits. An empty `title` stands for the first line of `body`. */
export interface NoteContent {
  title: string;
  body: string;
}

export const NoteSchema = v.object({
  id: v.string(),
  title: v.string(),
  body: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
});
export type Note = v.InferOutput<typeof NoteSchema>;

/** What the list shows. It is derived from a note, so it can always be rebuilt. */
export const NoteSummarySchema = v.object({
  id: v.string(),
  title: v.string(),
  excerpt: v.string(),
  updatedAt: v.string(),
});
export type NoteSummary = v.InferOutput<typeof NoteSummarySchema>;

/** Fills two lines of a card on a tablet. */
const MAX_EXCERPT_CHARACTER_COUNT = 200;

/** Keeps the cost of a title or an excerpt independent of the length of the body. */
const OPENING_LENGTH = 1_000;

export function createNote(clock: Clock, body = ''): Note {
  const createdAt = clock.getTime().toISOString();
  return { id: createId(), title: '', body, createdAt, updatedAt: createdAt };
}

export function isNoteEmpty({ title, body }: NoteContent): boolean {
  return !/\S/.test(title) && !/\S/.test(body);
}

/** Returns the first line that has text, cut to the length of a title. */
export function getDefaultTitle(body: string): string {
  const [firstLine = ''] = getOpening(body).split('\n', 1);
  return truncateText(collapseWhitespace(firstLine), MAX_TITLE_CHARACTER_COUNT).text.trimEnd();
}

export function getTitle({ title, body }: NoteContent): string {
  return collapseWhitespace(title) || getDefaultTitle(body);
}

/** Returns the title unless the body starts with it, in which case the page shows it already. */
export function getHeading(content: NoteContent): string | undefined {
  const title = getTitle(content);
  return title === getDefaultTitle(content.body) ? undefined : title;
}

export function summarizeNote(note: Note): NoteSummary {
  const title = getTitle(note);
  const opening = getOpening(note.body);
  const [firstLine = ''] = opening.split('\n', 1);
  const isFirstLineTitle = collapseWhitespace(firstLine) === title;
  const excerpt = createExcerpt(isFirstLineTitle ? opening.slice(firstLine.length) : opening);
  return { id: note.id, title, excerpt, updatedAt: note.updatedAt };
}

/** Returns the start of `text` as one line. */
export function createExcerpt(text: string): string {
  return truncateText(collapseWhitespace(getOpening(text)), MAX_EXCERPT_CHARACTER_COUNT).text;
}

function getOpening(body: string): string {
  const start = Math.max(body.search(/\S/), 0);
  return body.slice(start, start + OPENING_LENGTH);
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
