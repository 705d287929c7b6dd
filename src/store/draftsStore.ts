import { createStore, type StoreApi } from 'zustand/vanilla';
import { getLocalDate } from '@/core/dates';
import { createId } from '@/core/ids';
import { listAssetFiles, type Asset } from '@/printing/asset';
import { createJobTitle } from '@/printing/jobTitle';
import type { PrintOptions } from '@/printing/printOptions';
import { listJobFiles, type PageChoice, type PrintJob } from '@/printing/printJob';
import { deletePageImages } from '@/printing/renderPageImage';
import type { SettingsStore } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';

export interface DraftSeed extends Pick<PrintJob, 'title' | 'sourceType' | 'assets'> {
  /** Overrides the default print options. */
  options?: Partial<PrintOptions>;
  pageChoices?: PageChoice[];
}

interface DraftsState {
  /** The job of each open preview. Drafts are never stored, so none outlives the process. */
  drafts: PrintJob[];
  createDraft: (seed: DraftSeed) => string;
  updateDraft: (draftId: string, changes: Partial<PrintJob>) => void;
  /** Deletes the files of `assets` instead if the preview has closed since they were picked. */
  addAssets: (draftId: string, assets: Asset[]) => Promise<void>;
  discardDraft: (draftId: string) => Promise<void>;
}
export type DraftsStore = StoreApi<DraftsState>;

export function findDraft({ drafts }: DraftsState, draftId: string): PrintJob | undefined {
  return drafts.find(draft => draft.id === draftId);
}

export function createDraftsStore(
  { services, files }: StoreDependencies,
  settings: SettingsStore,
): DraftsStore {
  const store = createStore<DraftsState>((set, get) => ({
    drafts: [],

    createDraft: ({ title, sourceType, assets, options, pageChoices = [] }) => {
      const draft: PrintJob = {
        id: createId(),
        title,
        sourceType,
        assets,
        options: { ...settings.getState().settings.defaultOptions, ...options },
        pageChoices,
        pageCount: 0,
        sheetCount: 0,
        status: 'draft',
        createdAt: services.clock.getTime().toISOString(),
        localDate: getLocalDate(services.clock),
      };
      set({ drafts: [...get().drafts, draft] });
      return draft.id;
    },

    updateDraft: (draftId, changes) => {
      set({
        drafts: get().drafts.map(draft =>
          draft.id === draftId ? { ...draft, ...changes } : draft,
        ),
      });
    },

    addAssets: async (draftId, addedAssets) => {
      const draft = findDraft(get(), draftId);
      if (!draft) return files.releaseFiles(addedAssets.flatMap(listAssetFiles));
      const assets = [...draft.assets, ...addedAssets];
      // A scan or a note keeps its own title.
      const hasGeneratedTitle = draft.title === createJobTitle(draft.assets);
      const title = hasGeneratedTitle ? createJobTitle(assets) : draft.title;
      get().updateDraft(draftId, { assets, title });
    },

    discardDraft: async draftId => {
      const draft = findDraft(get(), draftId);
      if (!draft) return;
      set({ drafts: get().drafts.filter(other => other !== draft) });
      const openPaths = new Set(get().drafts.flatMap(listJobFiles));
      const closedPaths = listJobFiles(draft).filter(path => !openPaths.has(path));
      await files.releaseFiles(closedPaths);
      // History and scans keep their files, but need none of the preview's page images.
      await deletePageImages(services.fileStorage, closedPaths);
    },
  }));

  files.addReferrer(() => store.getState().drafts.flatMap(listJobFiles));
  return store;
}
