import { createStore, type StoreApi } from 'zustand/vanilla';
import { addJobsToLedger, AllowanceLedgerSchema, type AllowanceLedger } from '@/billing/allowance';
import { listJobFiles, PrintJobSchema, type PrintJob } from '@/printing/printJob';
import { SINGLE_RECORD_ID } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

export const MAX_HISTORY_LENGTH = 200;

interface HistoryState {
  /** The jobs that reached the print dialog, newest first. */
  jobs: PrintJob[];
  allowanceLedger: AllowanceLedger;
  loadHistory: () => Promise<void>;
  addJob: (job: PrintJob) => Promise<void>;
  /** The changes show in History even if the write then rejects. */
  updateJob: (jobId: string, changes: Partial<PrintJob>) => Promise<void>;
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

  const store = createStore<HistoryState>((set, get) => {
    function replaceJob(job: PrintJob): void {
      set({ jobs: get().jobs.map(other => (other.id === job.id ? job : other)) });
    }

    async function removeJobs(jobs: PrintJob[]): Promise<void> {
      if (jobs.length === 0) return;
      // The ledger is written first, so an interruption never gives a used print back.
      const allowanceLedger = addJobsToLedger(get().allowanceLedger, jobs);
      await ledgerRecords.saveRecord(SINGLE_RECORD_ID, allowanceLedger);
      const jobIds = jobs.map(job => job.id);
      await jobRecords.removeRecords(jobIds);
      set({ allowanceLedger, jobs: get().jobs.filter(job => !jobIds.includes(job.id)) });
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

      addJob: async job => {
        await jobRecords.saveRecord(job.id, job);
        set({ jobs: [job, ...get().jobs] });
      },

      updateJob: async (jobId, changes) => {
        const job = get().jobs.find(candidate => candidate.id === jobId);
        if (!job) return;
        const updatedJob = { ...job, ...changes };
        replaceJob(updatedJob);
        await jobRecords.saveRecord(jobId, updatedJob);
      },

      pruneHistory: () => removeJobs(get().jobs.slice(MAX_HISTORY_LENGTH)),

      clearHistory: () => removeJobs(get().jobs),

      removeScanImages: async scanId => {
        for (const job of get().jobs.filter(candidate => usesScan(candidate, scanId))) {
          const emptiedJob = { ...job, assets: [], pageChoices: [], thumbnailUri: undefined };
          await jobRecords.saveRecord(job.id, emptiedJob);
          replaceJob(emptiedJob);
          await files.releaseFiles(listJobFiles(job));
        }
      },
    };
  });

  files.addReferrer(() => store.getState().jobs.flatMap(listJobFiles));
  return store;
}
