import type { ComponentType, Ref } from 'react';
import type { IncomingFile } from './FileStorage';

export type CameraStatus =
  | { state: 'starting' }
  | { state: 'ready'; hasTorch: boolean }
  /** The device has no back camera. */
  | { state: 'unavailable' }
  /** The session stopped, for example because another app holds the camera. */
  | { state: 'failed' };

export interface CameraHandle {
  /** Resolves a JPEG that can carry an EXIF orientation. */
  takePhoto(): Promise<IncomingFile>;
  /** `point` is in the view's own coordinates. Resolves also if the device cannot focus. */
  focusAt(point: { x: number; y: number }): Promise<void>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onStatusChange: (status: CameraStatus) => void;
}

export interface CameraService {
  /** Fills its parent and shows the whole frame. Mount it only with camera permission. */
  CameraView: ComponentType<CameraViewProps>;
}
