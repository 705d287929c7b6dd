import type { DraftSeed } from '@/store/draftsStore';
import { useAppNavigation } from './useAppNavigation';
import { useStores } from './useStores';

/** Opens Print Preview on a new draft. Closing it deletes the files that nothing else refers to. */
export function useOpenPreview(): (seed: DraftSeed) => void {
  const navigation = useAppNavigation();
  const { drafts } = useStores();
  return seed => navigation.push('PrintPreview', { draftId: drafts.getState().createDraft(seed) });
}
