import fc from 'fast-check';
import {
  appendText,
  countCharacters,
  limitEdit,
  MAX_BODY_CHARACTER_COUNT,
  truncateText,
} from '@/notes/noteText';

describe('countCharacters', () => {
  it('counts a surrogate pair once', () => {
    expect(countCharacters('a😀é')).toBe(3);
  });
});

describe('truncateText', () => {
  it('keeps text that is exactly at the limit', () => {
    expect(truncateText('ab😀', 3)).toEqual({ text: 'ab😀', isTruncated: false });
  });

  it.each([
    ['a joined emoji', 'ab👩‍👩‍👧'],
    ['a flag', 'ab🇬🇧'],
    ['a letter with a combining accent', 'abe\u0301'],
    ['a Devanagari syllable', 'abहि'],
  ])('drops %s whole', (_name, text) => {
    expect(truncateText(text, 3)).toEqual({ text: 'ab', isTruncated: true });
  });
});

describe('limitEdit', () => {
  it('accepts an edit within the limit', () => {
    expect(limitEdit('ab', 'abc', 3)).toEqual({ text: 'abc', isTruncated: false });
  });

  it('shortens a paste in the middle and keeps the text after it', () => {
    expect(limitEdit('[]', '[12345]', 5)).toEqual({ text: '[123]', isTruncated: true });
  });

  it('refuses a keystroke in a full note', () => {
    expect(limitEdit('abc', 'aXbc', 3).text).toBe('abc');
  });

  it('gives a paste the space of the selection that it replaces', () => {
    expect(limitEdit('[old]', '[12345]', 5).text).toBe('[123]');
  });

  it('keeps an emoji that shares its high surrogate with the inserted one', () => {
    expect(limitEdit('😀', '😁😀', 1).text).toBe('😀');
  });

  it('never removes existing text or exceeds the limit', () => {
    const characters = fc.array(fc.constantFrom('a', 'b', '\n', '😀', '😁', '🈀'));
    const property = fc.property(characters, characters, characters, (prefix, paste, suffix) => {
      const previous = [...prefix, ...suffix];
      const limit = previous.length + 2;
      const next = [...prefix, ...paste, ...suffix].join('');
      const result = [...limitEdit(previous.join(''), next, limit).text];

      expect(result).toHaveLength(Math.min(limit, previous.length + paste.length));
      expect(result.join('')).toMatch(new RegExp(previous.join('.*'), 'su'));
    });
    fc.assert(property, { seed: 5 });
  });
});

describe('appendText', () => {
  it.each([
    ['', 'new'],
    ['old', 'old\n\nnew'],
    ['old\n', 'old\n\nnew'],
    ['old\n\n', 'old\n\nnew'],
  ])('leaves one blank line after %j', (body, expected) => {
    expect(appendText(body, 'new')).toEqual({ text: expected, isTruncated: false });
  });

  it('shortens only the addition', () => {
    const body = 'x'.repeat(MAX_BODY_CHARACTER_COUNT - 4);
    expect(appendText(body, 'abcdef')).toEqual({ text: `${body}\n\nab`, isTruncated: true });
  });
});
