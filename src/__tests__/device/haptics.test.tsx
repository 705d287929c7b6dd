import { NativeModules } from 'react-native';
import { haptics } from '@/device/haptics';

jest.mock('react-native-haptic-feedback', () => {
  jest.requireActual('react-native').NativeModules.RNHapticFeedback = { trigger: jest.fn() };
  return jest.requireActual('react-native-haptic-feedback');
});

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)("%s plays %s and honours the system's setting", (effect, expectedType) => {
  haptics.playEffect(effect);
  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    expectedType,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
