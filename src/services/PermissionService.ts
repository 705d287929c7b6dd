export type PermissionStatus = 'granted' | 'denied' | 'unavailable';

export interface PermissionService {
  /** Never shows a prompt. A permission that has not been requested yet is `denied`. */
  checkCamera(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestCamera(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
