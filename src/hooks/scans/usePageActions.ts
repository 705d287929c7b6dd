import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import Trash from 'lucide-react-native/icons/trash';
import { AccessibilityInfo } from 'react-native';
import { formatPageName, type ScanDoc } from '@/scanning/scanDoc';
import { useServices } from '@/services/ServicesContext';
import { useAppNavigation } from '../useAppNavigation';
import { useDialogs } from '../useDialogs';
import { useStores } from '../useStores';
import { useDeletePage } from './useDeletePage';

export interface PageActions {
  editPage: (pageIndex: number) => void;
  movePage: (pageIndex: number, targetIndex: number) => void;
  openMenu: (pageIndex: number) => void;
}

/** The actions on one page of a saved scan. */
export function usePageActions(scan: ScanDoc): PageActions {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { scans } = useStores();
  const { chooseAction, runAction } = useDialogs();
  const deletePage = useDeletePage(scan);
  const scanId = scan.id;
  const lastIndex = scan.pages.length - 1;

  const editPage = (pageIndex: number): void =>
    navigation.navigate('ScanEdit', { scanId, pageIndex });

  const retakePage = (pageIndex: number): void =>
    navigation.push('Scanner', { scanId, retakeIndex: pageIndex });

  const movePage = (pageIndex: number, targetIndex: number): void =>
    runAction('The page could not be moved', async () => {
      haptics.playEffect('selection');
      await scans.getState().movePage(scanId, scan.pages[pageIndex].id, targetIndex);
      AccessibilityInfo.announceForAccessibility(`Moved to position ${targetIndex + 1}`);
    });

  const openMenu = (pageIndex: number): void => {
    const moveToStart = {
      value: () => movePage(pageIndex, 0),
      label: 'Move to start',
      icon: ArrowLeftToLine,
    };
    const moveToEnd = {
      value: () => movePage(pageIndex, lastIndex),
      label: 'Move to end',
      icon: ArrowRightToLine,
    };
    void chooseAction({
      title: formatPageName(scan.kind, pageIndex),
      actions: [
        { value: () => editPage(pageIndex), label: 'Edit', icon: Crop },
        { value: () => retakePage(pageIndex), label: 'Retake', icon: Camera },
        ...(pageIndex > 0 ? [moveToStart] : []),
        ...(pageIndex < lastIndex ? [moveToEnd] : []),
        {
          value: () => deletePage(pageIndex),
          label: 'Delete page',
          icon: Trash,
          isDestructive: true,
        },
      ],
    }).then(startAction => startAction?.());
  };

  return { editPage, movePage, openMenu };
}
