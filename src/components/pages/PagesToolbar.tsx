import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { applyPageRange, resolvePageChoices } from '@/printing/pageChoices';
import type { SourcePage } from '@/printing/pages';
import type { PageChoice } from '@/printing/printJob';
import { AppText } from '../common/AppText';
import { CompactTextView } from '../common/CompactTextView';
import { TextButton } from '../common/TextButton';
import { describeSelection } from '../preview/PagesButton';
import { PageRangeField } from './PageRangeField';

interface PagesToolbarProps {
  sourcePages: SourcePage[];
  pageChoices: PageChoice[];
  onChange: (pageChoices: PageChoice[]) => void;
}

/** Selects many pages at once: a typed range, all or none. */
export function PagesToolbar({
  sourcePages,
  pageChoices,
  onChange,
}: PagesToolbarProps): ReactElement {
  const { isWide } = useWindowLayout();
  const choices = resolvePageChoices(sourcePages, pageChoices).map(({ choice }) => choice);
  const includedCount = choices.filter(choice => choice.isIncluded).length;
  const isAllIncluded = includedCount === choices.length;
  const selectionLabel = describeSelection(includedCount, choices.length);
  useAnnouncement(selectionLabel);

  return (
    <CompactTextView
      className={`px-4 pt-1 ${isWide ? 'flex-row items-start justify-between gap-4 pb-1.5' : ''}`}
    >
      <View className={isWide ? 'max-w-md flex-1' : ''}>
        <PageRangeField onApply={text => onChange(applyPageRange(sourcePages, choices, text))} />
      </View>
      <View className="-mr-2 min-h-12 flex-row items-center justify-between gap-2 pl-1">
        <AppText tone="muted" className="shrink font-medium">
          {selectionLabel}
        </AppText>
        <TextButton
          label={isAllIncluded ? 'Select none' : 'Select all'}
          onPress={() =>
            onChange(choices.map(choice => ({ ...choice, isIncluded: !isAllIncluded })))
          }
        />
      </View>
    </CompactTextView>
  );
}
