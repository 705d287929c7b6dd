import { createStore, type StoreApi } from 'zustand/vanilla';
import { AllowanceLedgerSchema, updateLedger, type AllowanceLedger } from '@/billing/allowance';
import { createSerialQueue } from '@/core/serialQueue';
import { listJobFiles, PrintJobSchema, type PrintJob } from '@/printing/printJob';
import type { StoragePath } from '@/services/FileStorage';
import type { PrintResult } from '@/services/PrintDialog';
import { SINGLE_RECORD_ID } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

export const MAX_HISTORY_LENGTH = 200;

interface HistoryState {
  /** The jobs that reached the print dialog, newest first. */
  jobs: PrintJob[];
  allowanceLedger: AllowanceLedger;
  loadHistory: () => Promise<void>;
  addJob: (job: PrintJob) => Promise<void>;
  /** The result shows in History even if the write rejects. It also counts for a cleared job. */
  finishJob: (job: PrintJob, result: PrintResult) => Promise<void>;
  /** Deletes the thumbnail instead if the job, or its scan, has been removed. */
  attachThumbnail: (jobId: string, thumbnailUri: StoragePath) => Promise<void>;
  /** Removes the oldest jobs past MAX_HISTORY_LENGTH. */
  pruneHistory: () => Promise<void>;
  clearHistory: () => Promise<void>;
  /** Takes the scan's images and thumbnails out of every job. Call it before deleting the scan. */
  removeScanImages: (scanId: string) => Promise<void>;
}
export type HistoryStore = StoreApi<HistoryState>;

function usesScan(job: PrintJob, scanId: string): boolean {
  return job.assets.some(asset => asset.kind === 'scanPage' && asset.scanId === scanId);
}

export function createHistoryStore({ records, files }: StoreDependencies): HistoryStore {
  const jobRecords = records.openCollection('job', PrintJobSchema);
  const ledgerRecords = records.openCollection('allowance', AllowanceLedgerSchema);
  // A dialog can close at any time, and each change depends on the state that the last one left.
  const enqueue = createSerialQueue();

  const store = createStore<HistoryState>((set, get) => {
    function findJob(jobId: string): PrintJob | undefined {
      return get().jobs.find(job => job.id === jobId);
    }

    function replaceJob(job: PrintJob): void {
      set({ jobs: get().jobs.map(other => (other.id === job.id ? job : other)) });
    }

    async function saveJob(job: PrintJob): Promise<void> {
      await jobRecords.saveRecord(job.id, job);
      replaceJob(job);
    }

    async function saveLedger(jobs: PrintJob[]): Promise<void> {
      const allowanceLedger = updateLedger(get().allowanceLedger, jobs);
      await ledgerRecords.saveRecord(SINGLE_RECORD_ID, allowanceLedger);
      set({ allowanceLedger });
    }

    async function removeJobs(jobs: PrintJob[]): Promise<void> {
      if (jobs.length === 0) return;
      // The ledger is written first, so an interruption never gives a used print back.
      await saveLedger(jobs);
      const jobIds = jobs.map(job => job.id);
      await jobRecords.removeRecords(jobIds);
      set({ jobs: get().jobs.filter(job => !jobIds.includes(job.id)) });
      await files.releaseFiles(jobs.flatMap(listJobFiles));
    }

    return {
      jobs: [],
      allowanceLedger: {},

      loadHistory: async () => {
        const jobs = [...(await jobRecords.loadAllRecords()).values()];
        const allowanceLedger = (await ledgerRecords.loadAllRecords()).get(SINGLE_RECORD_ID) ?? {};
        jobs.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
        set({ jobs, allowanceLedger });
      },

      addJob: job =>
        enqueue(async () => {
          await jobRecords.saveRecord(job.id, job);
          set({ jobs: [job, ...get().jobs] });
        }),

      finishJob: (job, result) =>
        enqueue(async () => {
          const { status } = result;
          const storedJob = findJob(job.id);
          if (!storedJob) return saveLedger([{ ...job, status }]);
          const errorMessage = status === 'failed' ? result.message : undefined;
          const finishedJob = { ...storedJob, status, errorMessage };
          replaceJob(finishedJob);
          await jobRecords.saveRecord(job.id, finishedJob);
        }),

      attachThumbnail: (jobId, thumbnailUri) =>
        enqueue(() =>
          files.retainFiles([thumbnailUri], async () => {
            const job = findJob(jobId);
            if (job && job.assets.length > 0) await saveJob({ ...job, thumbnailUri });
          }),
        ),

      pruneHistory: () => enqueue(() => removeJobs(get().jobs.slice(MAX_HISTORY_LENGTH))),

      clearHistory: () => enqueue(() => removeJobs(get().jobs)),

      removeScanImages: scanId =>
        enqueue(async () => {
          for (const job of get().jobs.filter(candidate => usesScan(candidate, scanId))) {
            await saveJob({ ...job, assets: [], pageChoices: [], thumbnailUri: undefined });
            await files.releaseFiles(listJobFiles(job));
          }
        }),
    };
  });

  files.addReferrer(() => store.getState().jobs.flatMap(listJobFiles));
  return store;
}
