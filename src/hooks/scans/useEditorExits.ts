import { usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useAppNavigation } from '../useAppNavigation';
import { useDialogs } from '../useDialogs';
import { useFinishScan } from './useFinishScan';
import type { PageEditor } from './usePageEditor';

export const SAVE_FAILED_MESSAGE = 'Your edits could not be saved';

const LEAVE_ACTIONS = [
  { value: 'save', label: 'Save changes', icon: Check },
  { value: 'discard', label: 'Discard changes', icon: Undo2, isDestructive: true },
] as const;

/** Save returns to these screens, which already show the scan's pages. */
const PAGE_OVERVIEW_ROUTE_NAMES = ['ScanDocument', 'ScanReview'];

export interface EditorExits {
  saveAndClose: () => void;
  saveAndAddPage: () => void;
  saveAndPrint: () => void;
}

/** The ways out of Scan Edit. Going back with unsaved changes asks first. */
export function useEditorExits(scanId: string, editor: PageEditor): EditorExits {
  const navigation = useAppNavigation();
  const { chooseAction, runAction } = useDialogs();
  const finishScan = useFinishScan();

  const saveBefore = (leave: () => void): void =>
    runAction(SAVE_FAILED_MESSAGE, async () => {
      await editor.saveEdits();
      leave();
    });

  usePreventRemove(editor.hasUnsavedChanges(), ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (!editor.hasUnsavedChanges()) return leave();
    void chooseAction({ title: 'Save your changes?', actions: LEAVE_ACTIONS }).then(choice => {
      if (choice === 'save') saveBefore(leave);
      if (choice === 'discard') leave();
    });
  });

  const closeEditor = (): void => {
    const { routes, index } = navigation.getState();
    const isFromOverview = PAGE_OVERVIEW_ROUTE_NAMES.includes(routes[index - 1].name);
    if (isFromOverview) navigation.goBack();
    else finishScan(scanId, 'scans');
  };

  return {
    saveAndClose: () => saveBefore(closeEditor),
    saveAndAddPage: () => saveBefore(() => navigation.popTo('Scanner', { scanId })),
    saveAndPrint: () => saveBefore(() => finishScan(scanId, 'print')),
  };
}
