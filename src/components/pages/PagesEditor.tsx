import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAddFiles } from '@/hooks/useAddFiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSourcePages } from '@/hooks/useDraft';
import { useStores } from '@/hooks/useStores';
import type { PageChoice, PrintJob } from '@/printing/printJob';
import { BackButton } from '../common/BackButton';
import { BottomBar } from '../common/BottomBar';
import { ButtonRow } from '../common/ButtonRow';
import { LoadingView } from '../common/LoadingView';
import { ScreenHeader } from '../common/ScreenHeader';
import { PageGrid } from './PageGrid';
import { PagesToolbar } from './PagesToolbar';

/** Includes, orders and rotates a draft's pages. Each change applies at once. */
export function PagesEditor({ draft }: { draft: PrintJob }): ReactElement {
  const navigation = useAppNavigation();
  const { updateDraft } = useStores().drafts.getState();
  const addFiles = useAddFiles(draft);
  const sourcePages = useSourcePages(draft).value;
  const saveChoices = (pageChoices: PageChoice[]): void => updateDraft(draft.id, { pageChoices });

  return (
    <>
      <ScreenHeader title="Pages" left={<BackButton />} />
      {sourcePages ? (
        <>
          <PagesToolbar
            sourcePages={sourcePages}
            pageChoices={draft.pageChoices}
            onChange={saveChoices}
          />
          <PageGrid draft={draft} sourcePages={sourcePages} onChange={saveChoices} />
        </>
      ) : (
        <LoadingView label="Loading the pages…" />
      )}
      <BottomBar isRaised>
        <ButtonRow
          secondary={{ label: 'Add', icon: Plus, onPress: addFiles }}
          primary={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      </BottomBar>
    </>
  );
}
