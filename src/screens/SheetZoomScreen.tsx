import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { SheetZoom } from '@/components/preview/SheetZoom';
import { useDraft } from '@/hooks/useDraft';
import type { ScreenProps } from '@/navigation/routes';

export function SheetZoomScreen({ route }: ScreenProps<'SheetZoom'>): ReactElement {
  const draft = useDraft(route.params.draftId);
  return (
    <Screen>
      {draft && <SheetZoom draft={draft} initialSideIndex={route.params.sideIndex} />}
    </Screen>
  );
}
