import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialogs } from '@/hooks/useDialogs';
import { useSheetLayout, useSourcePages } from '@/hooks/useDraft';
import { useSharePdf } from '@/hooks/useSharePdf';
import { useSideInsetStyles } from '@/hooks/useSideInsetStyles';
import { useStores } from '@/hooks/useStores';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RENDER_FAILED_MESSAGE } from '@/printing/messages';
import type { PrintJob } from '@/printing/printJob';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { CompactTextView } from '../common/CompactTextView';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { PrintOptionsPanel } from '../options/PrintOptionsPanel';
import { CropWarning } from './CropWarning';
import { OptionsScrollView } from './OptionsScrollView';
import { PagesButton } from './PagesButton';
import { PrintBar } from './PrintBar';
import { SheetsPane } from './SheetsPane';

const OPTIONS_WIDTH = 376;

/** The sheets above the options on a phone, and beside them in a wide window. */
export function DraftPreview({ draft }: { draft: PrintJob }): ReactElement {
  const { updateDraft } = useStores().drafts.getState();
  const { isWide, isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const insetStyles = useSideInsetStyles();
  const { runAction } = useDialogs();
  const sharePdf = useSharePdf();
  const sourcePages = useSourcePages(draft);
  const layout = useSheetLayout(draft, sourcePages.value);

  const pagesButton = layout && sourcePages.value && (
    <PagesButton
      draftId={draft.id}
      includedCount={layout.pageCount}
      pageCount={sourcePages.value.length}
      isOnCard={!isTablet}
    />
  );

  return (
    <>
      <ScreenHeader
        title={draft.title}
        left={<BackButton />}
        right={
          <IconButton
            icon={Share}
            label="Share as PDF"
            isDisabled={!layout?.pageCount}
            onPress={() => runAction(RENDER_FAILED_MESSAGE, () => sharePdf(draft))}
          />
        }
      />
      <View className={`flex-1 ${isWide ? 'flex-row' : ''}`}>
        <View
          className="min-h-[40%] flex-1 bg-preview"
          style={isWide ? { ...insetStyles.left, paddingBottom: insets.bottom } : undefined}
        >
          <SheetsPane
            draft={draft}
            sourcePages={sourcePages}
            layout={layout}
            pagesButton={pagesButton}
          />
        </View>
        <View
          className={`shrink bg-card ${isWide ? 'max-w-[64%] border-l border-border' : ''}`}
          style={isWide ? { ...insetStyles.right, width: OPTIONS_WIDTH + insets.right } : undefined}
        >
          <CropWarning layout={layout} />
          <OptionsScrollView>
            {isTablet && (
              <CompactTextView className="min-h-11 flex-row items-center justify-between gap-3">
                <AppText role="heading" variant="headline" className="shrink">
                  Print options
                </AppText>
                {pagesButton}
              </CompactTextView>
            )}
            <PrintOptionsPanel
              options={draft.options}
              onChange={changes =>
                updateDraft(draft.id, { options: { ...draft.options, ...changes } })
              }
              hasText={draft.assets.some(asset => asset.mime === 'text/plain')}
              canScale={draft.assets.some(asset => asset.mime !== 'text/plain')}
            />
          </OptionsScrollView>
          <View className="border-t border-border" style={insetStyles.right}>
            <PrintBar draft={draft} layout={layout} />
          </View>
        </View>
      </View>
    </>
  );
}
