import {
  addChanges,
  addSuggestion,
  hasUserChanges,
  listPageUpdates,
  resolveDraft,
} from '@/scanning/editDrafts';
import { FULL_QUAD, type Quad } from '@/scanning/pageEdit';
import { createPageRecord } from '../support/scans';

const createQuad = (x: number): Quad => [{ x, y: 0 }, FULL_QUAD[1], FULL_QUAD[2], FULL_QUAD[3]];
const DETECTED_QUAD = createQuad(0.1);
const DRAGGED_QUAD = createQuad(0.2);
const page = createPageRecord();
const suggestedDrafts = addSuggestion({}, page.id, DETECTED_QUAD, false);

describe('resolveDraft', () => {
  it('starts a new page on the detected quad', () => {
    expect(resolveDraft(page, suggestedDrafts[page.id]).quad).toBe(DETECTED_QUAD);
  });

  it('keeps a drag that came before the detection', () => {
    const draggedDrafts = addChanges({}, [page], { quad: DRAGGED_QUAD });

    const drafts = addSuggestion(draggedDrafts, page.id, DETECTED_QUAD, false);

    expect(resolveDraft(page, drafts[page.id]).quad).toBe(DRAGGED_QUAD);
  });

  it('keeps the saved quad of a reviewed page', () => {
    const reviewedPage = { ...page, quad: DRAGGED_QUAD, isCropReviewed: true };

    expect(resolveDraft(reviewedPage, suggestedDrafts[page.id]).quad).toBe(DRAGGED_QUAD);
  });
});

describe('hasUserChanges', () => {
  it('ignores a suggestion', () => {
    expect(hasUserChanges([page], suggestedDrafts)).toBe(false);
  });

  it('ignores a change back to the saved value', () => {
    expect(hasUserChanges([page], addChanges({}, [page], { rotation: 0 }))).toBe(false);
  });

  it('counts the reset of a suggested quad', () => {
    const drafts = addChanges(suggestedDrafts, [page], { quad: FULL_QUAD });

    expect(hasUserChanges([page], drafts)).toBe(true);
  });
});

describe('listPageUpdates', () => {
  it('saves a suggested crop as reviewed', () => {
    expect(listPageUpdates([page], suggestedDrafts)).toMatchObject([
      { edit: { quad: DETECTED_QUAD }, isCropReviewed: true },
    ]);
  });

  it('leaves a page uncropped and unreviewed when only its filter changes', () => {
    expect(listPageUpdates([page], addChanges({}, [page], { filter: 'bw' }))).toMatchObject([
      { edit: { quad: FULL_QUAD, filter: 'bw' }, isCropReviewed: false },
    ]);
  });

  it('skips a page without a draft', () => {
    expect(listPageUpdates([page], {})).toEqual([]);
  });
});
