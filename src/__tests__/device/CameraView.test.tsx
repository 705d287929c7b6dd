import { act, render, screen } from '@testing-library/react-native';
import type React from 'react';
import { createRef } from 'react';
import { Camera, type CameraDevice } from 'react-native-vision-camera';
import { CameraView } from '@/device/CameraView';
import type { CameraHandle } from '@/services/CameraService';
import { StorageFullError } from '@/services/FileStorage';
import { IS_IOS, PICKER_DIRECTORY } from './nativeDisk';

jest.mock('react-native-blob-util/utils/nativeModule', () =>
  jest.requireActual('./blobUtilModule'),
);
jest.mock('react-native-vision-camera', () => {
  class NativeCamera extends jest.requireActual<typeof React>('react').Component {
    static getAvailableCameraDevices = jest.fn();
    static addCameraDevicesChangedListener = jest.fn(() => ({ remove: jest.fn() }));
    takePhoto = jest.fn();
    focus = jest.fn();
    render() {
      return null;
    }
  }
  return {
    Camera: NativeCamera,
    ...jest.requireActual('react-native-vision-camera/src/devices/getCameraDevice'),
    useCameraFormat: () => undefined,
  };
});

function setDevices(...devices: Partial<CameraDevice>[]): void {
  const completeDevices = devices.map(
    device => ({ position: 'back', physicalDevices: [], ...device }) as CameraDevice,
  );
  jest.mocked(Camera.getAvailableCameraDevices).mockReturnValue(completeDevices);
  jest.mocked(Camera.addCameraDevicesChangedListener).mock.lastCall?.[0](completeDevices);
}

function renderCamera() {
  const ref = createRef<CameraHandle>();
  const onStatusChange = jest.fn();
  render(<CameraView ref={ref} isActive isTorchOn onStatusChange={onStatusChange} />);
  return { handle: ref.current!, onStatusChange };
}

const getNativeCamera = () => screen.UNSAFE_getByType(Camera);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setDevices({ hasTorch: true });
});

test('the camera is ready once its session has started', () => {
  const { onStatusChange } = renderCamera();
  getNativeCamera().props.onStarted();
  expect(onStatusChange.mock.calls).toEqual([[{ state: 'ready', hasTorch: true }]]);
});

test('a session error fails the camera', () => {
  const { onStatusChange } = renderCamera();
  getNativeCamera().props.onError(new Error('device/camera-already-in-use'));
  expect(onStatusChange.mock.calls).toEqual([[{ state: 'failed' }]]);
});

test('a device list that arrives late is not reported as unavailable', () => {
  setDevices();
  const { onStatusChange } = renderCamera();
  act(() => setDevices({ id: 'late' }));
  act(() => jest.runAllTimers());
  expect(getNativeCamera().props.device.id).toBe('late');
  expect(onStatusChange).not.toHaveBeenCalled();
});

test('a device without a back camera is unavailable', () => {
  setDevices({ position: 'front' });
  const { onStatusChange } = renderCamera();
  act(() => jest.runAllTimers());
  expect(onStatusChange.mock.calls).toEqual([[{ state: 'unavailable' }]]);
});

test('the torch stays off on a device without one', () => {
  setDevices({ hasTorch: false });
  renderCamera();
  expect(getNativeCamera().props.torch).toBe('off');
});

test('a photo has a file URI', async () => {
  const path = `${PICKER_DIRECTORY}/capture.jpg`;
  const { handle } = renderCamera();
  getNativeCamera().instance.takePhoto.mockResolvedValue({
    path: IS_IOS ? `file://${path}` : path,
  });
  expect((await handle.takePhoto()).uri).toBe(`file://${path}`);
});

test('a capture without storage rejects with StorageFullError', async () => {
  const { handle } = renderCamera();
  getNativeCamera().instance.takePhoto.mockRejectedValue(
    new Error('[capture/insufficient-storage]'),
  );
  await expect(handle.takePhoto()).rejects.toBeInstanceOf(StorageFullError);
});

test('focusing resolves on a device that cannot focus', async () => {
  const { handle } = renderCamera();
  getNativeCamera().instance.focus.mockRejectedValue(new Error('[device/focus-not-supported]'));
  await expect(handle.focusAt({ x: 10, y: 20 })).resolves.toBeUndefined();
});
