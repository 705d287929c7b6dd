import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionService, PermissionStatus } from '@/services/PermissionService';

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export const permissions: PermissionService = {
  checkCamera: async () => STATUSES[await check(CAMERA)],
  requestCamera: async () => STATUSES[await request(CAMERA)],
  openSettings: () => openSettings('application'),
};
