import type { PageEdit, Quad } from './pageEdit';
import { getPageEdit, isSameEdit, type ScanPage } from './scanDoc';

/** What the editor holds for one page until it is saved. */
export interface EditDraft {
  /** Where the crop of an unreviewed page starts. Set once it is on the screen. */
  suggestion?: Pick<PageEdit, 'quad' | 'perspectiveCorrection'>;
  /** The user's own changes, which a later suggestion never replaces. */
  changes?: Partial<PageEdit>;
}

/** Keyed by page id. */
export type EditDrafts = Partial<Record<string, EditDraft>>;

/** One page's entry in a save. */
export interface PageUpdate {
  page: ScanPage;
  edit: PageEdit;
  isCropReviewed: boolean;
}

export function resolveDraft(page: ScanPage, draft: EditDraft = {}): PageEdit {
  const suggestion = page.isCropReviewed ? undefined : draft.suggestion;
  return { ...getPageEdit(page), ...suggestion, ...draft.changes };
}

export function addChanges(
  drafts: EditDrafts,
  pages: ScanPage[],
  changes: Partial<PageEdit>,
): EditDrafts {
  const changedDrafts = pages.map(({ id }): [string, EditDraft] => [
    id,
    { ...drafts[id], changes: { ...drafts[id]?.changes, ...changes } },
  ]);
  return { ...drafts, ...Object.fromEntries(changedDrafts) };
}

export function addSuggestion(
  drafts: EditDrafts,
  pageId: string,
  quad: Quad,
  perspectiveCorrection: boolean,
): EditDrafts {
  if (drafts[pageId]?.suggestion) return drafts;
  const suggestion = { quad, perspectiveCorrection };
  return { ...drafts, [pageId]: { ...drafts[pageId], suggestion } };
}

/** A suggestion alone does not count, because the editor makes it again next time. */
export function hasUserChanges(pages: ScanPage[], drafts: EditDrafts): boolean {
  return pages.some(page => {
    const draft = drafts[page.id];
    const editWithoutChanges = resolveDraft(page, { suggestion: draft?.suggestion });
    return !isSameEdit(resolveDraft(page, draft), editWithoutChanges);
  });
}

export function listPageUpdates(pages: ScanPage[], drafts: EditDrafts): PageUpdate[] {
  return pages.flatMap(page => {
    const draft = drafts[page.id];
    const edit = resolveDraft(page, draft);
    const isCropReviewed = page.isCropReviewed || !!draft?.suggestion || !!draft?.changes?.quad;
    const isChanged = isCropReviewed !== page.isCropReviewed || !isSameEdit(edit, page);
    return isChanged ? [{ page, edit, isCropReviewed }] : [];
  });
}
