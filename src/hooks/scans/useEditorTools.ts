import { useState } from 'react';
import { rotateClockwise } from '@/core/geometry';
import type { ScanFilter } from '@/scanning/pageEdit';
import type { ScanDoc } from '@/scanning/scanDoc';
import { useAppNavigation } from '../useAppNavigation';
import { useDeletePage } from './useDeletePage';
import type { PageEditor } from './usePageEditor';
import { useStraightenDefault } from './useStraightenDefault';

export interface EditorTools {
  /** True shows the photo with its quad, false the result. */
  isCropping: boolean;
  isStraightened: boolean;
  toggleCrop: () => void;
  toggleStraighten: () => void;
  selectFilter: (filter: ScanFilter) => void;
  rotatePage: () => void;
  retakePage: () => void;
  deletePage: () => void;
}

export function useEditorTools(scan: ScanDoc, pageIndex: number, editor: PageEditor): EditorTools {
  const navigation = useAppNavigation();
  const { rememberChoice } = useStraightenDefault(scan.kind);
  const deletePage = useDeletePage(scan);
  const { page, edit } = editor;

  // A new page opens on its quad, so that the user sees what the crop leaves out.
  const [view, setView] = useState<{ pageId: string; isCropping: boolean }>();
  const isCropping = view?.pageId === page.id ? view.isCropping : !page.isCropReviewed;
  const showResult = (): void => setView({ pageId: page.id, isCropping: false });

  return {
    isCropping,
    isStraightened: edit.perspectiveCorrection,
    toggleCrop: () => setView({ pageId: page.id, isCropping: !isCropping }),
    toggleStraighten: () => {
      const perspectiveCorrection = !edit.perspectiveCorrection;
      editor.changeEdit({ perspectiveCorrection });
      rememberChoice(perspectiveCorrection);
      showResult();
    },
    selectFilter: filter => {
      editor.changeEdit({ filter });
      showResult();
    },
    rotatePage: () => editor.changeEdit({ rotation: rotateClockwise(edit.rotation) }),
    retakePage: () => navigation.push('Scanner', { scanId: scan.id, retakeIndex: pageIndex }),
    deletePage: () => deletePage(pageIndex),
  };
}
