import { applyPageRange, resolvePageChoices, selectPages } from '@/printing/pageChoices';
import type { PageChoice } from '@/printing/printJob';
import { createPages } from '../support/printPages';

const sourcePages = createPages('pdf', { width: 595, height: 842 }, { count: 4 });

function createChoice(pageIndex: number, overrides: Partial<PageChoice> = {}): PageChoice {
  return { assetId: 'pdf', pageIndex, rotation: 0, isIncluded: true, ...overrides };
}

function selectIndices(choices: PageChoice[]): number[] {
  return selectPages(sourcePages, choices).map(page => page.pageIndex);
}

test('pages without a choice follow the chosen ones', () => {
  expect(selectIndices([createChoice(2)])).toEqual([2, 0, 1, 3]);
});

test('an excluded page is listed but not selected', () => {
  const choices = [createChoice(0, { isIncluded: false })];
  expect(resolvePageChoices(sourcePages, choices)).toHaveLength(4);
  expect(selectIndices(choices)).toEqual([1, 2, 3]);
});

test('a choice for a page that no longer exists is dropped', () => {
  expect(selectIndices([createChoice(9)])).toEqual([0, 1, 2, 3]);
});

test('a selected page carries its rotation', () => {
  expect(selectPages(sourcePages, [createChoice(0, { rotation: 270 })])[0].rotation).toBe(270);
});

describe('the pages that a note gains when it reflows', () => {
  const notePages = createPages('note', { width: 595, height: 842 }, { count: 4 });

  function selectKeys(choices: PageChoice[]): string[] {
    return selectPages([...notePages, sourcePages[0]], choices).map(
      ({ asset, pageIndex }) => `${asset.id} ${pageIndex}`,
    );
  }

  test('stay excluded if the end of the note was excluded', () => {
    const choices = [
      createChoice(0, { assetId: 'note' }),
      createChoice(1, { assetId: 'note', isIncluded: false }),
    ];
    expect(selectKeys(choices)).toEqual(['note 0', 'pdf 0']);
  });

  test('print before the pages that followed the note', () => {
    const choices = [createChoice(0, { assetId: 'note' }), createChoice(0)];
    expect(selectKeys(choices)).toEqual(['note 0', 'note 1', 'note 2', 'note 3', 'pdf 0']);
  });
});

describe('applyPageRange', () => {
  test('excludes the other pages and leaves them in position', () => {
    expect(applyPageRange(sourcePages, [], '2, 4')).toEqual([
      createChoice(0, { isIncluded: false }),
      createChoice(1),
      createChoice(2, { isIncluded: false }),
      createChoice(3),
    ]);
  });

  test('prints in the typed order', () => {
    expect(selectIndices(applyPageRange(sourcePages, [], '4, 1-2'))).toEqual([3, 0, 1]);
  });

  test('includes an excluded page again with its rotation', () => {
    const choices = [createChoice(2, { rotation: 90, isIncluded: false })];
    expect(selectPages(sourcePages, applyPageRange(sourcePages, choices, '3'))).toMatchObject([
      { pageIndex: 2, rotation: 90 },
    ]);
  });
});
