import { Platform } from 'react-native';

import { createDeviceScreenCaptureGuard } from './device-screen-capture-guard';

const mockNativeCall = jest.fn();

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async () => mockNativeCall('prevent'),
  allowScreenCaptureAsync: async () => mockNativeCall('allow'),
  enableAppSwitcherProtectionAsync: async () => mockNativeCall('enableBlur'),
  disableAppSwitcherProtectionAsync: async () => mockNativeCall('disableBlur'),
}));

// The app switcher functions throw on Android.
const BLOCKING_CALLS = Platform.OS === 'ios' ? ['prevent', 'enableBlur'] : ['prevent'];
const ALLOWING_CALLS = Platform.OS === 'ios' ? ['allow', 'disableBlur'] : ['allow'];

beforeEach(() => {
  mockNativeCall.mockReset();
});

it('blocks capture with the calls that the platform supports', async () => {
  await createDeviceScreenCaptureGuard().setCaptureBlocked(true);

  expect(mockNativeCall.mock.calls.flat()).toEqual(BLOCKING_CALLS);
});

it('applies overlapping changes one after the other', async () => {
  const guard = createDeviceScreenCaptureGuard();

  await Promise.all([guard.setCaptureBlocked(false), guard.setCaptureBlocked(true)]);

  expect(mockNativeCall.mock.calls.flat()).toEqual([...ALLOWING_CALLS, ...BLOCKING_CALLS]);
});

it('still blocks capture after a failed change', async () => {
  const guard = createDeviceScreenCaptureGuard();
  mockNativeCall.mockRejectedValueOnce(new Error('The current activity is no longer available'));
  await expect(guard.setCaptureBlocked(false)).rejects.toThrow('activity');

  await guard.setCaptureBlocked(true);

  expect(mockNativeCall).toHaveBeenCalledWith('prevent');
});
