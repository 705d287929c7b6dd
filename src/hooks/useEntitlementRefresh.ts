import { useEffect } from 'react';
import { useAppStateChange } from './useAppStateChange';
import { useStores } from './useStores';

/** Asks the store at launch and on each return to the foreground. No screen waits for it. */
export function useEntitlementRefresh(): void {
  const { refreshEntitlement } = useStores().entitlement.getState();
  useEffect(() => void refreshEntitlement(), [refreshEntitlement]);
  useAppStateChange(isForeground => {
    if (isForeground) void refreshEntitlement();
  });
}
