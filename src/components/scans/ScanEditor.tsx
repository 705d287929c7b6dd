import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useEditorExits } from '@/hooks/scans/useEditorExits';
import { useEditorTools } from '@/hooks/scans/useEditorTools';
import { usePageEditor } from '@/hooks/scans/usePageEditor';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { formatPageName, type ScanDoc } from '@/scanning/scanDoc';
import { BackButton } from '../common/BackButton';
import { BottomBar } from '../common/BottomBar';
import { MeasuredView } from '../common/MeasuredView';
import { ScreenHeader } from '../common/ScreenHeader';
import { TextButton } from '../common/TextButton';
import { CropStage } from './CropStage';
import { EditorHints } from './EditorHints';
import { EditorToolbar } from './EditorToolbar';
import { FilterStrip } from './FilterStrip';
import { PageStepper } from './PageStepper';
import { ResultStage } from './ResultStage';
import { ScanButtonRow } from './ScanButtonRow';
import { StageLayout } from './StageLayout';

interface ScanEditorProps {
  scan: ScanDoc;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

export function ScanEditor({ scan, pageIndex, onPageChange }: ScanEditorProps): ReactElement {
  const editor = usePageEditor(scan, scan.pages[pageIndex]);
  const tools = useEditorTools(scan, pageIndex, editor);
  const exits = useEditorExits(scan.id, editor);
  const { page, edit } = editor;
  const { isTablet, isCompact, isShort } = useWindowLayout();
  // A small phone in portrait gives the filters' space to the photo while it is being cropped.
  const areFiltersHidden = tools.isCropping && isCompact && !isShort;

  const pageName = formatPageName(scan.kind, pageIndex);
  const title = scan.kind === 'idCard' ? pageName : `${pageName} of ${scan.pages.length}`;
  useAnnouncement(title);

  const header = (
    <ScreenHeader
      title={title}
      left={<BackButton />}
      right={<TextButton label="Save" onPress={exits.saveAndClose} />}
    />
  );
  const stage = (
    <MeasuredView>
      {bounds => (
        <View key={page.id} className="flex-1 items-center justify-center">
          {tools.isCropping ? (
            <CropStage
              page={page}
              edit={edit}
              bounds={bounds}
              onQuadChange={quad => editor.changeEdit({ quad })}
            />
          ) : (
            <ResultStage page={page} edit={edit} bounds={bounds} />
          )}
        </View>
      )}
    </MeasuredView>
  );
  const controls = (
    <>
      <ScrollView
        className="grow-0"
        alwaysBounceVertical={false}
        contentContainerClassName={`w-full max-w-readable self-center ${isTablet ? 'gap-5 py-3' : 'gap-0.5'}`}
      >
        <PageStepper pageIndex={pageIndex} pageCount={scan.pages.length} onChange={onPageChange}>
          <EditorHints
            kind={scan.kind}
            editor={editor}
            isCropping={tools.isCropping}
            onStraighten={tools.toggleStraighten}
          />
        </PageStepper>
        {!areFiltersHidden && (
          <FilterStrip key={page.id} editor={editor} onSelect={tools.selectFilter} />
        )}
        <EditorToolbar tools={tools} areFiltersHidden={areFiltersHidden} />
      </ScrollView>
      <BottomBar>
        <ScanButtonRow
          scan={scan}
          onAddPage={exits.saveAndAddPage}
          primary={{ label: 'Done', onPress: exits.saveAndPrint }}
        />
      </BottomBar>
    </>
  );
  return <StageLayout header={header} stage={stage} controls={controls} />;
}
