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

export function countUsedPrints(
  history: CountedJob[],
  ledger: AllowanceLedger,
  localDate: string,
): number {
  const jobIds = new Set(ledger[localDate]);
  for (const job of history.filter(candidate => candidate.localDate === localDate)) {
    if (usesPrint(job)) jobIds.add(job.id);
    else jobIds.delete(job.id);
  }
  return jobIds.size;
}

export function addJobsToLedger(ledger: AllowanceLedger, jobs: CountedJob[]): AllowanceLedger {
  const nextLedger = { ...ledger };
  for (const { id, localDate } of jobs.filter(usesPrint)) {
    nextLedger[localDate] = [...new Set(nextLedger[localDate]).add(id)];
  }
  const latestDates = Object.keys(nextLedger).sort().slice(-LEDGER_DAY_COUNT);
  return Object.fromEntries(latestDates.map(date => [date, nextLedger[date]]));
}

export function canPrint(allowance: Allowance): boolean {
  return allowance.isPremium || allowance.remainingCount > 0;
}
