export interface Progress {
  /** Shown to the user, such as "Preparing page 3 of 12". */
  label: string;
  /** 0 to 1. */
  fraction: number;
}

/** Passed to long work so that it can report progress and be cancelled. */
export interface Task {
  signal: AbortSignal;
  reportProgress(progress: Progress): void;
}

/** Runs `work` behind a progress dialog. Rejects with TaskCancelledError if the user cancels. */
export type RunTask = <Result>(
  title: string,
  work: (task: Task) => Promise<Result>,
) => Promise<Result>;

export class TaskCancelledError extends Error {}

/** The longest run of JavaScript between two yields. A timer costs up to one frame on a phone. */
const TIME_SLICE_MS = 40;

let lastYieldTimeMs = 0;

/** Returns a task whose progress nobody observes. Only `signal` can cancel it. */
export function createDetachedTask(signal: AbortSignal = new AbortController().signal): Task {
  return { signal, reportProgress: () => undefined };
}

export function throwIfCancelled(task: Task): void {
  if (task.signal.aborted) throw new TaskCancelledError('The task was cancelled.');
}

/** Call between units of work: lets the UI run once the time slice is used, and honours cancel. */
export async function yieldToUi(task: Task): Promise<void> {
  if (Math.abs(Date.now() - lastYieldTimeMs) >= TIME_SLICE_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    lastYieldTimeMs = Date.now();
  }
  throwIfCancelled(task);
}
