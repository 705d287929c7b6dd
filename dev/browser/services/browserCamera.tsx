import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import type { CameraService, CameraStatus, CameraViewProps } from '@/services/CameraService';
import type { IncomingFile } from '@/services/FileStorage';
import { IMAGES, type ImageSampleName } from '../../samples/samples';
import { createIncomingFile, createSvgUri } from '../browserFiles';
import { devSettings, type DevSettings } from '../devSettings';

interface SceneState {
  captureCount: number;
  diskPhoto?: { file: File; uri: string };
}

const CYCLED_SCENES: ImageSampleName[] = [
  'Lease on desk.jpg',
  'Itinerary on desk.jpg',
  'Warranty on desk.jpg',
];

const STATUSES: Record<DevSettings['cameraHardware'], CameraStatus> = {
  working: { state: 'ready', hasTorch: true },
  captureFails: { state: 'ready', hasTorch: true },
  absent: { state: 'unavailable' },
  busy: { state: 'failed' },
};

const sceneStore = createStore<SceneState>(() => ({ captureCount: 0 }));

devSettings.subscribe((settings, previous) => {
  if (settings.cameraScene !== previous.cameraScene) sceneStore.setState({ diskPhoto: undefined });
});

export function setCameraFile(file: File): void {
  sceneStore.setState({ diskPhoto: { file, uri: URL.createObjectURL(file) } });
}

function getSampleName(scene: DevSettings['cameraScene'], captureCount: number): ImageSampleName {
  return scene === 'cycle' ? CYCLED_SCENES[captureCount % CYCLED_SCENES.length] : scene;
}

async function takePhoto(): Promise<IncomingFile> {
  const { cameraHardware, cameraScene } = devSettings.getState();
  if (cameraHardware !== 'working') throw new Error(`cameraHardware is "${cameraHardware}".`);
  const { captureCount, diskPhoto } = sceneStore.getState();
  const photo = await createIncomingFile(
    diskPhoto?.file ?? getSampleName(cameraScene, captureCount),
  );
  sceneStore.setState({ captureCount: captureCount + 1 });
  return photo;
}

function CameraView({
  ref,
  isActive,
  isTorchOn,
  onStatusChange,
}: CameraViewProps): ReactElement | null {
  const { cameraHardware, cameraScene } = useStore(devSettings);
  const { captureCount, diskPhoto } = useStore(sceneStore);
  const status = STATUSES[cameraHardware];
  useImperativeHandle(ref, () => ({ takePhoto, focusAt: () => Promise.resolve() }));
  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => void reportStatus(status), [status]);
  if (!isActive || status.state !== 'ready') return null;
  return (
    <img
      alt=""
      draggable={false}
      src={diskPhoto?.uri ?? createSvgUri(IMAGES[getSampleName(cameraScene, captureCount)])}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        filter: isTorchOn ? 'brightness(1.15)' : undefined,
      }}
    />
  );
}

export const browserCamera: CameraService = { CameraView };
