export class TimeoutError extends Error {}

/** Rejects with TimeoutError after `timeoutMs`. The work behind `promise` continues. */
export function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No result within ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
