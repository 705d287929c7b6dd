import { useStore } from 'zustand';
import type { ScanKind } from '@/scanning/scanDoc';
import { useStores } from '../useStores';

/** Whether a new page starts straightened. A card must, or it would not print at its real size. */
export function useStraightenDefault(kind: ScanKind): boolean {
  const isRemembered = useStore(
    useStores().settings,
    state => state.settings.perspectiveCorrection,
  );
  return kind === 'idCard' || isRemembered;
}
