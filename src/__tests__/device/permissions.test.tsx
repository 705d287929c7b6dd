import { check, request } from 'react-native-permissions';
import { permissions } from '@/device/permissions';
import { IS_IOS } from './nativeDisk';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test("the platform's camera permission is checked", async () => {
  await permissions.checkCamera();
  expect(check).toHaveBeenCalledWith(
    IS_IOS ? 'ios.permission.CAMERA' : 'android.permission.CAMERA',
  );
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('a request that is %s resolves %s', async (nativeStatus, expectedStatus) => {
  jest.mocked(request).mockResolvedValue(nativeStatus);
  expect(await permissions.requestCamera()).toBe(expectedStatus);
});
