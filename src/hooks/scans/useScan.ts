import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ScanDoc } from '@/scanning/scanDoc';
import { findScan } from '@/store/scansStore';
import { useAppNavigation } from '../useAppNavigation';
import { useStores } from '../useStores';

/** Undefined until the scan's first page is stored, and after the scan is deleted. */
export function useScan(scanId: string): ScanDoc | undefined {
  return useStore(useStores().scans, state => findScan(state, scanId));
}

/** For a screen that shows one scan: it closes once that scan is deleted. */
export function useRequiredScan(scanId: string): ScanDoc | undefined {
  const scan = useScan(scanId);
  const navigation = useAppNavigation();
  const shouldClose = useIsFocused() && !scan;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);
  return scan;
}
