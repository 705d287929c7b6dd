import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { createDetachedTask } from '@/core/task';
import { layoutSheets } from '@/printing/layoutSheets';
import { loadSourcePages } from '@/printing/loadSourcePages';
import { selectPages } from '@/printing/pageChoices';
import type { SourcePage } from '@/printing/pages';
import type { PrintJob } from '@/printing/printJob';
import type { SheetLayout } from '@/printing/sheetLayout';
import { useServices } from '@/services/ServicesContext';
import { findDraft } from '@/store/draftsStore';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useStores } from './useStores';

/** Undefined once the draft's preview has closed. */
export function useDraft(draftId: string): PrintJob | undefined {
  return useStore(useStores().drafts, state => findDraft(state, draftId));
}

export function useSourcePages({ assets, options }: PrintJob): AsyncValue<SourcePage[]> {
  const services = useServices();
  return useAsyncValue(
    useCallback(
      signal => loadSourcePages(services, assets, options, createDetachedTask(signal)),
      [services, assets, options],
    ),
  );
}

/** The layout that Print writes, from the same function. Undefined until the pages have loaded. */
export function useSheetLayout(
  { pageChoices, options }: PrintJob,
  sourcePages: SourcePage[] | undefined,
): SheetLayout | undefined {
  return useMemo(
    () => sourcePages && layoutSheets(selectPages(sourcePages, pageChoices), options),
    [sourcePages, pageChoices, options],
  );
}
