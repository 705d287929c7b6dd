import type { PermissionService, PermissionStatus } from '@/services/PermissionService';
import { setAppState } from '../appState';
import { devSettings } from '../devSettings';
import { CameraPromptSheet, SettingsSheet } from '../sheets/PermissionSheets';
import { showSheet } from '../sheets/showSheet';

function getCameraStatus(): PermissionStatus {
  return devSettings.getState().cameraPermission === 'granted' ? 'granted' : 'denied';
}

export const browserPermissions: PermissionService = {
  checkCamera: () => Promise.resolve(getCameraStatus()),

  async requestCamera() {
    if (devSettings.getState().cameraPermission === 'ask') {
      const isAllowed = await showSheet<boolean>(close => <CameraPromptSheet onClose={close} />);
      devSettings.setState({ cameraPermission: isAllowed ? 'granted' : 'denied' });
    }
    return getCameraStatus();
  },

  /** As on a phone, the call resolves at once and the app is in the background meanwhile. */
  openSettings() {
    setAppState('background');
    void showSheet<void>(close => <SettingsSheet onClose={close} />).then(() =>
      setAppState('active'),
    );
    return Promise.resolve();
  },
};
