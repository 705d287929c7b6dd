import { useRef, useState, type RefObject } from 'react';
import { toUserError, type UserError } from '@/core/errors';
import type { CameraHandle } from '@/services/CameraService';
import { useServices } from '@/services/ServicesContext';
import type { ScanSession } from './useScanSession';

export interface Capture {
  /** True from the shutter until the page is stored. */
  isCapturing: boolean;
  error: UserError | undefined;
  capturePage: () => void;
}

export function useCapture(
  session: ScanSession,
  cameraRef: RefObject<CameraHandle | null>,
): Capture {
  const { haptics } = useServices();
  const [isCapturing, setIsCapturing] = useState(false);
  const [error, setError] = useState<UserError>();
  // A second tap can arrive before the render that disables the shutter.
  const isCapturingRef = useRef(false);

  async function capturePage(camera: CameraHandle): Promise<void> {
    isCapturingRef.current = true;
    setIsCapturing(true);
    setError(undefined);
    haptics.playEffect('impact');
    try {
      await session.storePhoto(await camera.takePhoto());
      session.showStoredPhotos(1);
    } catch (cause) {
      haptics.playEffect('error');
      setError(toUserError(cause, 'The photo could not be taken — try again'));
    } finally {
      isCapturingRef.current = false;
      setIsCapturing(false);
    }
  }

  return {
    isCapturing,
    error,
    capturePage: () => {
      if (cameraRef.current && !isCapturingRef.current) void capturePage(cameraRef.current);
    },
  };
}
