import { matchNote } from '@/notes/matchNote';
import { getHeading, getTitle, isNoteEmpty, summarizeNote } from '@/notes/note';
import { getTextDirection } from '@/notes/textDirection';
import { createTestNote } from '../support/notes';

describe('getTitle', () => {
  it('defaults to the first line that has text', () => {
    expect(getTitle({ title: ' ', body: '\n  Packing\tlist \nPassports' })).toBe('Packing list');
  });

  it('cuts a default title to 80 characters', () => {
    expect(getTitle({ title: '', body: 'x'.repeat(300) })).toBe('x'.repeat(80));
  });

  it('prefers a typed title', () => {
    expect(getTitle({ title: 'Trip', body: 'Passports' })).toBe('Trip');
  });
});

describe('getHeading', () => {
  it('is a typed title', () => {
    expect(getHeading({ title: 'Trip', body: 'Passports' })).toBe('Trip');
  });

  it.each(['', 'Trip'])('does not repeat the first line for the title %j', title => {
    expect(getHeading({ title, body: 'Trip\nPassports' })).toBeUndefined();
  });
});

describe('isNoteEmpty', () => {
  it('treats white space as empty', () => {
    expect(isNoteEmpty({ title: ' ', body: '\n\t' })).toBe(true);
  });

  it('keeps a note that has only a title', () => {
    expect(isNoteEmpty({ title: 'Trip', body: '' })).toBe(false);
  });
});

describe('summarizeNote', () => {
  it('starts the excerpt after a first line that is the title', () => {
    const note = createTestNote({ body: 'Trip\n\nPassports\nChargers' });
    expect(summarizeNote(note)).toMatchObject({ title: 'Trip', excerpt: 'Passports Chargers' });
  });

  it('starts the excerpt at the first line under a typed title', () => {
    const note = createTestNote({ title: 'Trip', body: 'Passports\nChargers' });
    expect(summarizeNote(note).excerpt).toBe('Passports Chargers');
  });
});

describe('matchNote', () => {
  const note = createTestNote({ title: 'Recipes', body: `${'Stir. '.repeat(500)}Add crème.` });

  it('matches the title', () => {
    expect(matchNote(note, 'recip')).toBe(summarizeNote(note).excerpt);
  });

  it('starts the excerpt at the sentence that matches, ignoring case and accents', () => {
    expect(matchNote(note, 'CREME')).toBe('Add crème.');
  });

  it('returns undefined without a match', () => {
    expect(matchNote(note, 'butter')).toBeUndefined();
  });
});

describe('getTextDirection', () => {
  it.each([
    ['تقرير 2027 (PDF)', 'rtl'],
    ['1. 😀 שלום world', 'rtl'],
    ['\u200fPDF', 'rtl'],
    ['Hebrew inside English: שלום', 'ltr'],
    ['你好', 'ltr'],
    ['2027', 'ltr'],
  ])('gives %j the direction %s', (paragraph, expected) => {
    expect(getTextDirection(paragraph)).toBe(expected);
  });
});
