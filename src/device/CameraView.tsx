import {
  useEffect,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getCameraDevice,
  useCameraFormat,
  type FormatFilter,
} from 'react-native-vision-camera';
import type { CameraHandle, CameraViewProps } from '@/services/CameraService';
import type { IncomingFile } from '@/services/FileStorage';
import { detectStorageFull } from './files/detectStorageFull';
import { isFileUri, toFileUri } from './files/nativePaths';

/** Android lists no device until CameraX has initialised, which looks the same as no camera. */
const DEVICE_TIMEOUT_MS = 5000;

/** In order of priority. The preview has the photo's aspect ratio, so it shows the whole photo. */
const FORMAT_FILTERS: FormatFilter[] = [
  { photoAspectRatio: 4 / 3 },
  { videoAspectRatio: 4 / 3 },
  { photoResolution: { width: 4032, height: 3024 } },
  { videoResolution: { width: 1920, height: 1440 } },
];

/** The library's `useCameraDevice` misses an event that arrives between render and subscription. */
function subscribeToDevices(onChange: () => void): () => void {
  const subscription = Camera.addCameraDevicesChangedListener(onChange);
  return () => subscription.remove();
}

async function takePhoto(camera: Camera | null): Promise<IncomingFile> {
  if (!camera) throw new Error('takePhoto was called without a camera device.');
  const { path } = await detectStorageFull(() => camera.takePhoto());
  // `path` is a file URI on iOS and a plain path on Android.
  return { uri: isFileUri(path) ? path : toFileUri(path), name: 'Photo' };
}

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onStatusChange,
}: CameraViewProps): ReactNode {
  const cameraRef = useRef<Camera>(null);
  const devices = useSyncExternalStore(subscribeToDevices, () =>
    Camera.getAvailableCameraDevices(),
  );
  const device = getCameraDevice(devices, 'back');
  const format = useCameraFormat(device, FORMAT_FILTERS);

  useImperativeHandle(
    ref,
    (): CameraHandle => ({
      takePhoto: () => takePhoto(cameraRef.current),
      // It rejects on a fixed-focus camera, and when a later tap interrupts it.
      focusAt: async point => cameraRef.current?.focus(point).catch(() => undefined),
    }),
    [],
  );

  useEffect(() => {
    if (device) return undefined;
    const timer = setTimeout(() => onStatusChange({ state: 'unavailable' }), DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device, onStatusChange]);

  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      format={format}
      isActive={isActive}
      photo
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      zoom={device.neutralZoom}
      resizeMode="contain"
      // A phone held flat over a page has no reliable device orientation.
      outputOrientation="preview"
      // A SurfaceView does not follow screen transitions.
      androidPreviewViewType="texture-view"
      onStarted={() => onStatusChange({ state: 'ready', hasTorch: device.hasTorch })}
      onError={() => onStatusChange({ state: 'failed' })}
    />
  );
}
