import { useEffect, useState } from 'react';
import type { PermissionStatus } from '@/services/PermissionService';
import { useServices } from '@/services/ServicesContext';
import { useAppStateChange } from '../useAppStateChange';

export type CameraPermission = PermissionStatus | 'asking';

/** Asks on mount, and checks again whenever the user returns, for example from Settings. */
export function useCameraPermission(): CameraPermission {
  const { permissions } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('asking');

  useEffect(() => {
    permissions.requestCamera().then(setPermission, () => setPermission('denied'));
  }, [permissions]);

  useAppStateChange(isForeground => {
    if (!isForeground || permission === 'asking') return;
    permissions.checkCamera().then(setPermission, () => undefined);
  });

  return permission;
}
