import { useStore } from 'zustand';
import type { ScanKind } from '@/scanning/scanDoc';
import { useDialogs } from '../useDialogs';
import { useStores } from '../useStores';

interface StraightenDefault {
  /** Whether a new page starts straightened. */
  isStraightened: boolean;
  rememberChoice: (isStraightened: boolean) => void;
}

/** A card always starts straightened, or it would not print at its real size. */
export function useStraightenDefault(kind: ScanKind): StraightenDefault {
  const { settings } = useStores();
  const { runAction } = useDialogs();
  const isRemembered = useStore(settings, state => state.settings.perspectiveCorrection);
  return {
    isStraightened: kind === 'idCard' || isRemembered,
    rememberChoice: perspectiveCorrection => {
      if (kind === 'idCard') return;
      runAction('Your Straighten choice could not be remembered', () =>
        settings.getState().updateSettings({ perspectiveCorrection }),
      );
    },
  };
}
