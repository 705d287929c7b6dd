import { useEffect, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { DraftPreview } from '@/components/preview/DraftPreview';
import { useDraft } from '@/hooks/useDraft';
import { useStores } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';

export function PrintPreviewScreen({ route }: ScreenProps<'PrintPreview'>): ReactElement {
  const { draftId } = route.params;
  const { discardDraft } = useStores().drafts.getState();
  const draft = useDraft(draftId);
  useEffect(() => () => void discardDraft(draftId), [discardDraft, draftId]);
  return <Screen>{draft && <DraftPreview draft={draft} />}</Screen>;
}
