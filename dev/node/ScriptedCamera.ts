import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { CameraService, CameraStatus, CameraViewProps } from '@/services/CameraService';
import type { IncomingFile } from '@/services/FileStorage';

export interface ScriptedCamera extends CameraService {
  /** What the view reports when it mounts. */
  status: CameraStatus;
  /** The mounted view's props; undefined while no view is mounted. */
  viewState: Pick<CameraViewProps, 'isActive' | 'isTorchOn'> | undefined;
  focusPoints: { x: number; y: number }[];
  /** A capture fails when no photo is queued. */
  queuePhotos(photos: IncomingFile[]): void;
}

export function createScriptedCamera(): ScriptedCamera {
  const queuedPhotos: IncomingFile[] = [];

  function takePhoto(): Promise<IncomingFile> {
    const photo = queuedPhotos.shift();
    return photo ? Promise.resolve(photo) : Promise.reject(new Error('No photo is queued.'));
  }

  function focusAt(point: { x: number; y: number }): Promise<void> {
    camera.focusPoints.push(point);
    return Promise.resolve();
  }

  function CameraView({ ref, isActive, isTorchOn, onStatusChange }: CameraViewProps): null {
    useImperativeHandle(ref, () => ({ takePhoto, focusAt }));
    const reportStatus = useEffectEvent(onStatusChange);
    useEffect(() => void reportStatus(camera.status), []);
    useEffect(() => {
      camera.viewState = { isActive, isTorchOn };
      return () => {
        camera.viewState = undefined;
      };
    }, [isActive, isTorchOn]);
    return null;
  }

  const camera: ScriptedCamera = {
    CameraView,
    status: { state: 'ready', hasTorch: true },
    viewState: undefined,
    focusPoints: [],
    queuePhotos: photos => queuedPhotos.push(...photos),
  };
  return camera;
}
