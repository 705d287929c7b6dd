import { createOutlinePath, createShadePath } from '@/components/scans/quadPaths';
import { findNearestHandle, getHandlePoint, moveHandle } from '@/scanning/quadHandles';

interface Worklet {
  name: string;
  __workletHash?: number;
  __closure?: unknown[];
}

/** Lists what `worklet` reaches that would be uncallable or missing on the UI thread. */
function listUnavailableNames(worklet: Worklet): string[] {
  if (!worklet.__workletHash) return [worklet.name];
  return (worklet.__closure ?? []).flatMap(value => {
    if (value === undefined) return [`a declaration after ${worklet.name}`];
    return typeof value === 'function' ? listUnavailableNames(value) : [];
  });
}

// Jest and the browser run worklets on the JavaScript thread, where any function is callable.
it.each(
  Object.entries({
    createOutlinePath,
    createShadePath,
    findNearestHandle,
    getHandlePoint,
    moveHandle,
  }),
)('%s calls only worklets', (_, worklet) => {
  expect(listUnavailableNames(worklet)).toEqual([]);
});
