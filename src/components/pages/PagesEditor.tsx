import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAddFiles } from '@/hooks/useAddFiles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSourcePages } from '@/hooks/useDraft';
import { useStores } from '@/hooks/useStores';
import { applyPageRange, resolvePageChoices } from '@/printing/pageChoices';
import type { PageChoice, PrintJob } from '@/printing/printJob';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { LoadingView } from '../common/LoadingView';
import { ScreenHeader } from '../common/ScreenHeader';
import { TextButton } from '../common/TextButton';
import { describeSelection } from '../preview/PagesButton';
import { PageGrid } from './PageGrid';
import { PageRangeField } from './PageRangeField';

/** Includes, orders and rotates a draft's pages. Each change applies at once. */
export function PagesEditor({ draft }: { draft: PrintJob }): ReactElement {
  const navigation = useAppNavigation();
  const { updateDraft } = useStores().drafts.getState();
  const addFiles = useAddFiles(draft);
  const sourcePages = useSourcePages(draft).value ?? [];

  const choices = resolvePageChoices(sourcePages, draft.pageChoices).map(({ choice }) => choice);
  const includedCount = choices.filter(choice => choice.isIncluded).length;
  const isAllIncluded = includedCount === choices.length;
  const selectionLabel =
    choices.length > 0 ? describeSelection(includedCount, choices.length) : undefined;
  const saveChoices = (pageChoices: PageChoice[]): void => updateDraft(draft.id, { pageChoices });
  useAnnouncement(selectionLabel);

  const gridHeader = (
    <View className="-mb-2">
      <PageRangeField onApply={text => saveChoices(applyPageRange(sourcePages, choices, text))} />
      <View className="-mr-2 flex-row items-center justify-between py-1 pl-1">
        <AppText tone="muted" className="shrink font-medium">
          {selectionLabel}
        </AppText>
        <TextButton
          label={isAllIncluded ? 'Select none' : 'Select all'}
          onPress={() =>
            saveChoices(choices.map(choice => ({ ...choice, isIncluded: !isAllIncluded })))
          }
        />
      </View>
    </View>
  );

  return (
    <>
      <ScreenHeader title="Pages" left={<BackButton />} />
      {sourcePages.length > 0 ? (
        <PageGrid
          draft={draft}
          sourcePages={sourcePages}
          header={gridHeader}
          onChange={saveChoices}
        />
      ) : (
        <LoadingView label="Loading the pages…" />
      )}
      <BottomBar className="border-t border-border bg-card">
        <View className="flex-row gap-3">
          <Button
            icon={Plus}
            label="Add"
            variant="secondary"
            onPress={addFiles}
            className="flex-1"
          />
          <Button label="Done" onPress={() => navigation.goBack()} className="flex-1" />
        </View>
      </BottomBar>
    </>
  );
}
