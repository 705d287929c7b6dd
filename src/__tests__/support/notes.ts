import { createId } from '@/core/ids';
import type { Note } from '@/notes/note';

export function createTestNote(overrides: Partial<Note> = {}): Note {
  return {
    id: createId(),
    title: '',
    body: 'Packing list\nPassports, chargers, sun cream',
    createdAt: '2027-01-03T09:12:00.000Z',
    updatedAt: '2027-01-03T09:12:00.000Z',
    ...overrides,
  };
}

/** Returns "Line 1" to "Line <lineCount>", one on each line. */
export function createNumberedLines(lineCount: number): string {
  return Array.from({ length: lineCount }, (_, index) => `Line ${index + 1}`).join('\n');
}
