import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type RefObject } from 'react';
import type { CameraHandle, CameraStatus } from '@/services/CameraService';
import { useAppStateChange } from '../useAppStateChange';
import { useCameraPermission } from './useCameraPermission';

export type CameraState = CameraStatus['state'] | 'asking' | 'denied';

export interface CameraSession {
  state: CameraState;
  /** Only one view may hold the camera, and a retake puts a second Scanner on the stack. */
  isMounted: boolean;
  isActive: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  toggleTorch: () => void;
  setStatus: (status: CameraStatus) => void;
  restart: () => void;
}

const STARTING: CameraStatus = { state: 'starting' };

export function useCamera(): [CameraSession, RefObject<CameraHandle | null>] {
  const cameraRef = useRef<CameraHandle>(null);
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<CameraStatus>(STARTING);
  const [isForeground, setIsForeground] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const restart = (): void => setStatus(STARTING);

  if (!isFocused && status !== STARTING) restart();
  useAppStateChange(isNowForeground => {
    setIsForeground(isNowForeground);
    if (isNowForeground && status.state === 'failed') restart();
  });

  const state = permission === 'granted' ? status.state : permission;
  const hasTorch = permission === 'granted' && status.state === 'ready' && status.hasTorch;
  const session = {
    state,
    // An unavailable camera stays mounted, because Android can list its devices late.
    isMounted: isFocused && permission === 'granted' && state !== 'failed',
    isActive: isForeground,
    hasTorch,
    isTorchOn: hasTorch && isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    setStatus,
    restart,
  };
  return [session, cameraRef];
}
