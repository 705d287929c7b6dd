import { useCallback } from 'react';
import { createStore } from 'zustand';
import { useOpenOverlay } from '@/components/overlay/OverlayProvider';
import { ProgressDialog } from '@/components/overlay/ProgressDialog';
import type { Progress, RunTask } from '@/core/task';

export function useRunTask(): RunTask {
  const openOverlay = useOpenOverlay();
  return useCallback<RunTask>(
    async (title, work) => {
      const controller = new AbortController();
      const progressStore = createStore<Progress>(() => ({ label: 'Starting…', fraction: 0 }));
      const cancelTask = (): void => {
        controller.abort();
        progressStore.setState({ label: 'Cancelling…' });
      };
      const result = work({ signal: controller.signal, reportProgress: progressStore.setState });
      await openOverlay<void>(close => {
        result.then(
          () => close(),
          () => close(),
        );
        return <ProgressDialog title={title} progressStore={progressStore} onCancel={cancelTask} />;
      });
      return result;
    },
    [openOverlay],
  );
}
