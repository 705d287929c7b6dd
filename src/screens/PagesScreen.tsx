import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { PagesEditor } from '@/components/pages/PagesEditor';
import { useDraft } from '@/hooks/useDraft';
import type { ScreenProps } from '@/navigation/routes';

export function PagesScreen({ route }: ScreenProps<'Pages'>): ReactElement {
  const draft = useDraft(route.params.draftId);
  return <Screen>{draft && <PagesEditor draft={draft} />}</Screen>;
}
