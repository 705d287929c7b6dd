import FileX from 'lucide-react-native/icons/file-x';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { AsyncValue } from '@/hooks/useAsyncValue';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RENDER_FAILED_MESSAGE } from '@/printing/messages';
import type { SourcePage } from '@/printing/pages';
import type { PrintJob } from '@/printing/printJob';
import type { SheetLayout } from '@/printing/sheetLayout';
import { Button } from '../common/Button';
import { LoadingView } from '../common/LoadingView';
import { StateView } from '../common/StateView';
import { SheetCarousel } from './SheetCarousel';
import { SheetGrid } from './SheetGrid';

interface SheetsPaneProps {
  draft: PrintJob;
  sourcePages: AsyncValue<SourcePage[]>;
  layout: SheetLayout | undefined;
  pagesButton: ReactNode;
}

/** The sheets of a draft, or the reason why there are none to show. */
export function SheetsPane({
  draft,
  sourcePages,
  layout,
  pagesButton,
}: SheetsPaneProps): ReactElement {
  const navigation = useAppNavigation();
  const { isTablet } = useWindowLayout();
  const draftId = draft.id;

  if (sourcePages.error) {
    return (
      <StateView isInPane icon={FileX} tone="error" title={RENDER_FAILED_MESSAGE}>
        <Button label="Try again" onPress={sourcePages.retry} />
      </StateView>
    );
  }
  if (!layout) return <LoadingView label="Laying out the pages…" />;
  if (layout.pageCount === 0) {
    return (
      <StateView isInPane icon={LayoutGrid} tone="accent" title="No pages are selected">
        <Button label="Choose pages" onPress={() => navigation.navigate('Pages', { draftId })} />
      </StateView>
    );
  }

  const sheetProps = {
    layout,
    color: draft.options.color,
    onOpenSide: (sideIndex: number) => navigation.navigate('SheetZoom', { draftId, sideIndex }),
  };
  return isTablet ? (
    <SheetGrid {...sheetProps} />
  ) : (
    <SheetCarousel {...sheetProps} action={pagesButton} />
  );
}
