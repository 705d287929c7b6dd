import CopyCheck from 'lucide-react-native/icons/copy-check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { toSize } from '@/core/pixelSize';
import type { PageEditor } from '@/hooks/scans/usePageEditor';
import { useStores } from '@/hooks/useStores';
import { hasCardShape } from '@/scanning/idCard';
import { FULL_QUAD } from '@/scanning/pageEdit';
import { getPageRegion } from '@/scanning/rendering/getPageRegion';
import { isQuadSkewed } from '@/scanning/rendering/isQuadSkewed';
import { isWholeImage, type ScanKind } from '@/scanning/scanDoc';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { useShowToast } from '../overlay/ToastProvider';

interface EditorHintsProps {
  kind: ScanKind;
  editor: PageEditor;
  isCropping: boolean;
  onStraighten: () => void;
}

/** The shortcuts, or the advice, that suit the page at this moment. */
export function EditorHints({
  kind,
  editor,
  isCropping,
  onStraighten,
}: EditorHintsProps): ReactElement {
  const { scans } = useStores();
  const showToast = useShowToast();
  const { page, edit } = editor;

  const detectEdges = async (): Promise<void> => {
    const quad = await scans.getState().detectQuad(page);
    if (isWholeImage(quad))
      showToast({ message: 'No page edges found. Drag the corners instead.' });
    else editor.changeEdit({ quad });
  };
  const applyFilterToAllPages = (): void => {
    editor.applyFilterToAllPages();
    showToast({ message: 'Filter applied to all pages', isSuccess: true });
  };

  if (editor.isDetecting) return <HintText text="Finding the edges…" />;
  if (kind === 'idCard' && !hasCardShape(getPageRegion(edit, toSize(page.originalSize)).size)) {
    return <HintText text="Drag the corners onto the card to print it at its real size" />;
  }
  if (!isCropping && !editor.isFilterOnAllPages) {
    return (
      <PillButton icon={CopyCheck} label="Apply to all pages" onPress={applyFilterToAllPages} />
    );
  }
  return (
    <>
      {isCropping && isWholeImage(edit.quad) && (
        <PillButton
          icon={ScanSearch}
          tone="muted"
          label="Find edges"
          onPress={() => void detectEdges()}
        />
      )}
      {isCropping && !isWholeImage(edit.quad) && (
        <PillButton
          icon={Undo2}
          tone="muted"
          label="Reset"
          onPress={() => editor.changeEdit({ quad: FULL_QUAD })}
        />
      )}
      {!edit.perspectiveCorrection && isQuadSkewed(edit.quad, page.originalSize) && (
        <PillButton icon={WandSparkles} label="Straighten it" onPress={onStraighten} />
      )}
    </>
  );
}

function HintText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="footnote" tone="muted" className="shrink text-center">
      {text}
    </AppText>
  );
}
