import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { RootStackParams, ScanDestination } from '@/navigation/routes';
import { RENDER_FAILED_MESSAGE } from '@/printing/messages';
import { listUnreviewedPages } from '@/scanning/scanDoc';
import { findScan } from '@/store/scansStore';
import { useAppNavigation } from '../useAppNavigation';
import { useDialogs } from '../useDialogs';
import { useStores } from '../useStores';
import { usePrepareScan } from './usePrepareScan';

interface NewRoute {
  name: keyof RootStackParams;
  params?: object;
}

const SCANNING_ROUTE_NAMES = ['Scanner', 'ScanEdit', 'ScanReview'];

/** Returns the routes that were open before scanning began. */
function listBaseRoutes({ routes }: NavigationState): NavigationState['routes'] {
  const lastBaseIndex = routes
    .map(({ name }) => SCANNING_ROUTE_NAMES.includes(name))
    .lastIndexOf(false);
  return routes.slice(0, lastBaseIndex + 1);
}

/**
 * Closes the scanning screens and opens `destination`. If the user has not seen every page's crop,
 * it opens the review first.
 */
export function useFinishScan(): (scanId: string, destination: ScanDestination) => void {
  const navigation = useAppNavigation();
  const { scans, drafts } = useStores();
  const { runAction } = useDialogs();
  const prepareScan = usePrepareScan();

  async function finishScan(scanId: string, destination: ScanDestination): Promise<void> {
    const scan = findScan(scans.getState(), scanId);
    if (scan && listUnreviewedPages(scan).length > 0) {
      navigation.navigate('ScanReview', { scanId, destination }, { pop: true });
      return;
    }

    const seed = destination === 'print' ? await prepareScan(scanId) : undefined;
    const state = navigation.getState();
    const baseRoutes = listBaseRoutes(state);
    const baseName = baseRoutes[baseRoutes.length - 1].name;
    const savedRoute: NewRoute = seed
      ? { name: 'ScanDocument', params: { scanId } }
      : { name: 'Scans' };
    const newRoutes =
      baseName === 'ScanDocument' || baseName === savedRoute.name ? [] : [savedRoute];
    if (seed) {
      newRoutes.push({
        name: 'PrintPreview',
        params: { draftId: drafts.getState().createDraft(seed) },
      });
    }
    const routes = [...baseRoutes, ...newRoutes];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  return (scanId, destination) =>
    runAction(RENDER_FAILED_MESSAGE, () => finishScan(scanId, destination));
}
