import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFilePath } from '@/core/paths';
import { createSerialQueue } from '@/core/serialQueue';
import { throwIfCancelled, yieldToUi, type Task } from '@/core/task';
import type { PageUpdate } from '@/scanning/editDrafts';
import { createPageDetector, type DetectQuad } from '@/scanning/pageDetector';
import {
  applyPageUpdate,
  importScanPage,
  renderFullSizePage,
  type AllocatePath,
} from '@/scanning/pageImages';
import {
  createPageLimitError,
  createScanDoc,
  getRemainingPageCount,
  listScanFiles,
  movePage,
  replacePage,
  ScanDocSchema,
  type ScanDoc,
  type ScanKind,
  type ScanPage,
} from '@/scanning/scanDoc';
import type { IncomingFile, StoragePath } from '@/services/FileStorage';
import type { HistoryStore } from './historyStore';
import type { StoreDependencies } from './storeDependencies';

interface ScansState {
  /** Newest first. */
  scans: ScanDoc[];
  loadScans: () => Promise<void>;
  /** Stores `file` as the last page. The first page creates the scan, of `kind`. */
  addPage: (scanId: string, kind: ScanKind, file: IncomingFile) => Promise<ScanPage>;
  /** Puts `file` in the position of the page, under a new page ID. */
  retakePage: (scanId: string, pageId: string, file: IncomingFile) => Promise<void>;
  detectQuad: DetectQuad;
  /** Saves all of `updates` or none. */
  savePageUpdates: (scanId: string, updates: PageUpdate[], task: Task) => Promise<void>;
  /** Renders the missing full-size pages. Each is saved at once, so a retry continues from there. */
  renderPages: (scanId: string, task: Task) => Promise<ScanDoc>;
  movePage: (scanId: string, pageId: string, targetIndex: number) => Promise<void>;
  /** Deleting the only page deletes the scan. */
  deletePage: (scanId: string, pageId: string) => Promise<void>;
  renameScan: (scanId: string, title: string) => Promise<void>;
  deleteScan: (scanId: string) => Promise<void>;
}
export type ScansStore = StoreApi<ScansState>;

export function findScan({ scans }: ScansState, scanId: string): ScanDoc | undefined {
  return scans.find(scan => scan.id === scanId);
}

function sortNewestFirst(scans: ScanDoc[]): ScanDoc[] {
  return scans.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

function startStep(task: Task, verb: string, index: number, count: number): Promise<void> {
  task.reportProgress({ label: `${verb} page ${index + 1} of ${count}`, fraction: index / count });
  return yieldToUi(task);
}

export function createScansStore(
  { services, records, files }: StoreDependencies,
  history: HistoryStore,
): ScansStore {
  const collection = records.openCollection('scan', ScanDocSchema);
  const enqueue = createSerialQueue();

  const store = createStore<ScansState>((set, get) => {
    function getScan(scanId: string): ScanDoc {
      const scan = findScan(get(), scanId);
      if (!scan) throw new Error(`Scan ${scanId} does not exist.`);
      return scan;
    }

    /** Runs one change at a time, then deletes the old and new files that no record refers to. */
    function changeScan<Result>(
      scanId: string,
      change: (allocatePath: AllocatePath) => Promise<Result>,
    ): Promise<Result> {
      return enqueue(async () => {
        const scan = findScan(get(), scanId);
        const paths: StoragePath[] = scan ? listScanFiles(scan) : [];
        try {
          return await change(() => {
            const path = createFilePath('assets', 'jpg');
            paths.push(path);
            return path;
          });
        } finally {
          await files.releaseFiles(paths);
        }
      });
    }

    async function saveScan(changedScan: ScanDoc): Promise<void> {
      const scan = { ...changedScan, updatedAt: services.clock.getTime().toISOString() };
      await collection.saveRecord(scan.id, scan);
      set({ scans: sortNewestFirst([scan, ...get().scans.filter(({ id }) => id !== scan.id)]) });
    }

    async function removeScan(scanId: string): Promise<void> {
      await history.getState().removeScanImages(scanId);
      await collection.removeRecords([scanId]);
      set({ scans: get().scans.filter(({ id }) => id !== scanId) });
    }

    return {
      scans: [],

      loadScans: async () => {
        set({ scans: sortNewestFirst([...(await collection.loadAllRecords()).values()]) });
      },

      addPage: (scanId, kind, file) =>
        changeScan(scanId, async allocatePath => {
          const scan = findScan(get(), scanId) ?? createScanDoc(services.clock, scanId, kind);
          if (getRemainingPageCount(scan.kind, scan.pages.length) <= 0) {
            await services.fileStorage.discardFile(file);
            throw createPageLimitError(scan.kind);
          }
          const page = await importScanPage(services, file, allocatePath);
          await saveScan({ ...scan, pages: [...scan.pages, page] });
          return page;
        }),

      retakePage: (scanId, pageId, file) =>
        changeScan(scanId, async allocatePath => {
          const page = await importScanPage(services, file, allocatePath);
          await saveScan(replacePage(getScan(scanId), pageId, page));
        }),

      detectQuad: createPageDetector(services),

      savePageUpdates: (scanId, updates, task) =>
        changeScan(scanId, async allocatePath => {
          let scan = getScan(scanId);
          for (const [index, update] of updates.entries()) {
            await startStep(task, 'Saving', index, updates.length);
            const page = await applyPageUpdate(services, update, allocatePath);
            scan = replacePage(scan, page.id, page);
          }
          throwIfCancelled(task);
          await saveScan(scan);
        }),

      renderPages: (scanId, task) =>
        changeScan(scanId, async allocatePath => {
          const { pages } = getScan(scanId);
          for (const [index, page] of pages.entries()) {
            if (page.editedUri) continue;
            await startStep(task, 'Preparing', index, pages.length);
            const renderedPage = await renderFullSizePage(services, page, allocatePath);
            await saveScan(replacePage(getScan(scanId), page.id, renderedPage));
          }
          throwIfCancelled(task);
          return getScan(scanId);
        }),

      movePage: (scanId, pageId, targetIndex) =>
        changeScan(scanId, () => saveScan(movePage(getScan(scanId), pageId, targetIndex))),

      deletePage: (scanId, pageId) =>
        changeScan(scanId, () => {
          const scan = getScan(scanId);
          const pages = scan.pages.filter(page => page.id !== pageId);
          return pages.length > 0 ? saveScan({ ...scan, pages }) : removeScan(scanId);
        }),

      renameScan: (scanId, title) =>
        changeScan(scanId, () => saveScan({ ...getScan(scanId), title })),

      deleteScan: scanId => changeScan(scanId, () => removeScan(scanId)),
    };
  });

  files.addReferrer(() => store.getState().scans.flatMap(listScanFiles));
  return store;
}
