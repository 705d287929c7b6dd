import * as v from 'valibot';
import type { PrintJob } from '@/printing/printJob';

/** Several days are kept because a change of time zone can bring a local date back. */
const LEDGER_DAY_COUNT = 7;

/** By local date, the IDs of jobs that used a print and have since been removed from History. */
export const AllowanceLedgerSchema = v.record(v.string(), v.array(v.string()));
export type AllowanceLedger = v.InferOutput<typeof AllowanceLedgerSchema>;

type CountedJob = Pick<PrintJob, 'id' | 'status' | 'localDate'>;

export interface Allowance {
  isPremium: boolean;
  dailyLimit: number;
  /** The free prints left today. */
  remainingCount: number;
}

/** A job reserves a print when it is sent, and releases it if it is cancelled or fails. */
function usesPrint(job: CountedJob): boolean {
  return job.status === 'sent' || job.status === 'completed';
}

/** Returns the IDs of the jobs that use a print on `localDate`. `jobs` override the ledger. */
function listCountedJobIds(
  jobs: CountedJob[],
  ledger: AllowanceLedger,
  localDate: string,
): string[] {
  const jobIds = new Set(ledger[localDate]);
  for (const job of jobs.filter(candidate => candidate.localDate === localDate)) {
    if (usesPrint(job)) jobIds.add(job.id);
    else jobIds.delete(job.id);
  }
  return [...jobIds];
}

export function countUsedPrints(
  history: CountedJob[],
  ledger: AllowanceLedger,
  localDate: string,
): number {
  return listCountedJobIds(history, ledger, localDate).length;
}

/** Adds those of `jobs` that use a print, and removes those that have released theirs. */
export function updateLedger(ledger: AllowanceLedger, jobs: CountedJob[]): AllowanceLedger {
  const dates = new Set([...Object.keys(ledger), ...jobs.map(job => job.localDate)]);
  const entries = [...dates]
    .sort()
    .map(date => [date, listCountedJobIds(jobs, ledger, date)] as const)
    .filter(([, jobIds]) => jobIds.length > 0);
  return Object.fromEntries(entries.slice(-LEDGER_DAY_COUNT));
}

export function canPrint(allowance: Allowance): boolean {
  return allowance.isPremium || allowance.remainingCount > 0;
}
