import { parsePageRange } from './pageRange';
import type { PrintPage, SourcePage } from './pages';
import type { PageChoice } from './printJob';

export interface ResolvedPage {
  page: SourcePage;
  choice: PageChoice;
}

/**
 * Returns every page, in print order, with its choice. A page without a choice follows the others,
 * included and unrotated. A choice without a page, as after a note reflows, is dropped.
 */
export function resolvePageChoices(
  sourcePages: SourcePage[],
  pageChoices: PageChoice[],
): ResolvedPage[] {
  const remainingPages = new Map(
    sourcePages.map(page => [getPageKey(page.asset.id, page.pageIndex), page]),
  );
  const resolvedPages: ResolvedPage[] = [];
  for (const choice of extendNoteChoices(sourcePages, pageChoices)) {
    const key = getPageKey(choice.assetId, choice.pageIndex);
    const page = remainingPages.get(key);
    if (page) resolvedPages.push({ page, choice });
    remainingPages.delete(key);
  }
  for (const page of remainingPages.values()) {
    resolvedPages.push({
      page,
      choice: { assetId: page.asset.id, pageIndex: page.pageIndex, rotation: 0, isIncluded: true },
    });
  }
  return resolvedPages;
}

/** The pages that a note gains when it reflows follow its former last page and copy its choice. */
function extendNoteChoices(sourcePages: SourcePage[], pageChoices: PageChoice[]): PageChoice[] {
  const gainedKeys = new Set(
    sourcePages
      .filter(page => page.asset.mime === 'text/plain')
      .map(page => getPageKey(page.asset.id, page.pageIndex)),
  );
  for (const { assetId, pageIndex } of pageChoices)
    gainedKeys.delete(getPageKey(assetId, pageIndex));

  return pageChoices.flatMap(choice => {
    const choices = [choice];
    let pageIndex = choice.pageIndex + 1;
    for (; gainedKeys.has(getPageKey(choice.assetId, pageIndex)); pageIndex++) {
      choices.push({ ...choice, pageIndex });
    }
    return choices;
  });
}

/** Returns the included pages in print order. */
export function selectPages(sourcePages: SourcePage[], pageChoices: PageChoice[]): PrintPage[] {
  return resolvePageChoices(sourcePages, pageChoices)
    .filter(({ choice }) => choice.isIncluded)
    .map(({ page, choice }) => ({ ...page, rotation: choice.rotation }));
}

/**
 * Returns choices that include only the pages that `rangeText` names, in the typed order. Its
 * numbers count `sourcePages` from 1. Excluded pages keep their positions. Throws a UserError.
 */
export function applyPageRange(
  sourcePages: SourcePage[],
  pageChoices: PageChoice[],
  rangeText: string,
): PageChoice[] {
  const choiceByPage = new Map<SourcePage | undefined, PageChoice>(
    resolvePageChoices(sourcePages, pageChoices).map(({ page, choice }) => [page, choice]),
  );
  const typedChoices = parsePageRange(rangeText, sourcePages.length).flatMap(
    index => choiceByPage.get(sourcePages[index]) ?? [],
  );
  const typedChoiceSet = new Set(typedChoices);
  return [...choiceByPage.values()].map(choice => {
    const nextTypedChoice = typedChoiceSet.has(choice) ? typedChoices.shift() : undefined;
    return { ...(nextTypedChoice ?? choice), isIncluded: nextTypedChoice !== undefined };
  });
}

export function getPageKey(assetId: string, pageIndex: number): string {
  return `${assetId}:${pageIndex}`;
}
