import { UserError } from '@/core/errors';
import { parsePageRange } from '@/printing/pageRange';

const PAGE_COUNT = 10;

test.each([
  ['3-5, 8', [2, 3, 4, 7]],
  [' 3 – 5 ;8 ', [2, 3, 4, 7]],
  ['1 4 6,', [0, 3, 5]],
  ['9-', [8, 9]],
  ['8, 1', [7, 0]],
  ['2-3, 3, 2', [1, 2]],
])('"%s" gives the indices %j', (text, expected) => {
  expect(parsePageRange(text, PAGE_COUNT)).toEqual(expected);
});

test.each(['', ' , ', 'all', '1.5', '-3', '1-2-3', '1e1'])('"%s" gets an example', text => {
  expect(() => parsePageRange(text, PAGE_COUNT)).toThrow(
    new UserError('Enter page numbers or ranges, like 3-5, 8'),
  );
});

test.each([
  ['0', '0'],
  ['11', '11'],
  ['2-99999999999', '99999999999'],
])('"%s" names the missing page and the page count', (text, missingPage) => {
  expect(() => parsePageRange(text, PAGE_COUNT)).toThrow(
    `There is no page ${missingPage}. This job has 10 pages`,
  );
});

test('a reversed range gets its correction', () => {
  expect(() => parsePageRange('5-3', PAGE_COUNT)).toThrow('Put the lower page first, like 3-5');
});
