import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  addChanges,
  addSuggestion,
  hasUserChanges,
  listPageUpdates,
  resolveDraft,
  type EditDrafts,
} from '@/scanning/editDrafts';
import type { PageEdit } from '@/scanning/pageEdit';
import type { ScanDoc, ScanPage } from '@/scanning/scanDoc';
import { findScan } from '@/store/scansStore';
import { useRunTask } from '../useRunTask';
import { useStores } from '../useStores';
import { useStraightenDefault } from './useStraightenDefault';

export interface PageEditor {
  page: ScanPage;
  /** The saved edit with the unsaved changes applied. */
  edit: PageEdit;
  isDetecting: boolean;
  isFilterOnAllPages: boolean;
  changeEdit: (changes: Partial<PageEdit>) => void;
  applyFilterToAllPages: () => void;
  /** Compares with the store, so it is right even before a save has been rendered. */
  hasUnsavedChanges: () => boolean;
  /** Saves the changes to every page, and each suggested crop that has been on the screen. */
  saveEdits: () => Promise<void>;
}

/** Holds the unsaved edits of all pages, and edits `page`. */
export function usePageEditor(scan: ScanDoc, page: ScanPage): PageEditor {
  const { scans } = useStores();
  const runTask = useRunTask();
  const { isStraightened } = useStraightenDefault(scan.kind);
  const [drafts, setDrafts] = useState<EditDrafts>({});
  const edit = resolveDraft(page, drafts[page.id]);

  // A crop counts as seen once it is suggested, so only the visible page gets a suggestion.
  const isDetecting = useIsFocused() && !page.isCropReviewed && !drafts[page.id]?.suggestion;
  useEffect(() => {
    if (!isDetecting) return;
    let isVisible = true;
    void scans
      .getState()
      .detectQuad(page)
      .then(quad => {
        if (isVisible) setDrafts(current => addSuggestion(current, page.id, quad, isStraightened));
      });
    return () => {
      isVisible = false;
    };
  }, [isDetecting, isStraightened, page, scans]);

  const changePages = (pages: ScanPage[], changes: Partial<PageEdit>): void =>
    setDrafts(current => addChanges(current, pages, changes));

  return {
    page,
    edit,
    isDetecting,
    isFilterOnAllPages: scan.pages.every(
      other => resolveDraft(other, drafts[other.id]).filter === edit.filter,
    ),
    changeEdit: changes => changePages([page], changes),
    applyFilterToAllPages: () => changePages(scan.pages, { filter: edit.filter }),
    hasUnsavedChanges: () =>
      hasUserChanges(findScan(scans.getState(), scan.id)?.pages ?? [], drafts),
    saveEdits: async () => {
      const updates = listPageUpdates(scan.pages, drafts);
      if (updates.length === 0) return;
      await runTask('Saving your edits', task =>
        scans.getState().savePageUpdates(scan.id, updates, task),
      );
      setDrafts({});
    },
  };
}
