import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import type { CameraSession } from '@/hooks/scans/useCamera';
import { useDialogs } from '@/hooks/useDialogs';
import { useServices } from '@/services/ServicesContext';
import { Button } from '../common/Button';
import { LoadingView } from '../common/LoadingView';
import { StateView } from '../common/StateView';

const PRIVACY_MESSAGE = 'Platen needs the camera to scan pages. Platen never uploads them.';

interface CameraMessageProps {
  camera: CameraSession;
  onAddPhotos: () => void;
}

/** Says why there is no live view, and offers the next step. */
export function CameraMessage({ camera, onAddPhotos }: CameraMessageProps): ReactElement | null {
  const { permissions } = useServices();
  const { runAction } = useDialogs();
  const openSettings = (): void =>
    runAction('Settings could not be opened', () => permissions.openSettings());
  const photosButton = (
    <Button label="Choose photos" icon={Images} variant="secondary" onPress={onAddPhotos} />
  );

  switch (camera.state) {
    case 'ready':
      return null;
    case 'starting':
      return camera.isMounted ? <LoadingView label="Starting the camera…" /> : null;
    case 'asking':
      return <StateView icon={Camera} title="Allow camera access" message={PRIVACY_MESSAGE} />;
    case 'denied':
      return (
        <StateView icon={CameraOff} title="Camera access is off" message={PRIVACY_MESSAGE}>
          <Button label="Open Settings" onPress={openSettings} />
          {photosButton}
        </StateView>
      );
    case 'unavailable':
      return (
        <StateView
          icon={CameraOff}
          title="No camera found"
          message="You can still make a scan from photos in your library."
        >
          {photosButton}
        </StateView>
      );
    case 'failed':
      return (
        <StateView
          icon={CameraOff}
          title="The camera stopped"
          message="Another app may be using it. Close that app, then try again."
        >
          <Button label="Try again" onPress={camera.restart} />
          {photosButton}
        </StateView>
      );
  }
}
