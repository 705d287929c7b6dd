import { useEffect, useReducer, useState } from 'react';

export type LoadValue<Value> = (signal: AbortSignal) => Promise<Value>;

export interface AsyncValue<Value> {
  /** The latest result. The previous one stays while a new one loads. */
  value: Value | undefined;
  error: unknown;
  isLoading: boolean;
  retry: () => void;
}

interface Outcome<Value> {
  loadValue: LoadValue<Value>;
  retryCount: number;
  value?: Value;
  error?: unknown;
}

/** Runs `loadValue` whenever its identity changes, and aborts the previous run's signal. */
export function useAsyncValue<Value>(loadValue: LoadValue<Value>): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const controller = new AbortController();
    const finishRun = (result: Pick<Outcome<Value>, 'value' | 'error'>): void => {
      if (!controller.signal.aborted) setOutcome({ loadValue, retryCount, ...result });
    };
    loadValue(controller.signal).then(
      value => finishRun({ value }),
      (error: unknown) => finishRun({ error }),
    );
    return () => controller.abort();
  }, [loadValue, retryCount]);

  const isLoading = outcome?.loadValue !== loadValue || outcome.retryCount !== retryCount;
  return { value: outcome?.value, error: isLoading ? undefined : outcome.error, isLoading, retry };
}
