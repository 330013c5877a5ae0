import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { nativeDeviceAuthentication } from '../../lib/adapters/native/nativeDeviceAuthentication';

jest.mock('expo-screen-capture');
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('at security level %s, availability is %s', async (levelName, isExpectedAvailable) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(LocalAuthentication.SecurityLevel[levelName]);

  expect(await nativeDeviceAuthentication.isAvailable()).toBe(isExpectedAvailable);
});

test('a cancelled prompt does not authenticate', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await nativeDeviceAuthentication.authenticateUser('Unlock')).toBe(false);
});

test('the app switcher is protected with the platform’s own call', async () => {
  await nativeDeviceAuthentication.setAppSwitcherProtection(true);

  const expectedFunction = Platform.select({
    ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    android: ScreenCapture.preventScreenCaptureAsync,
  });
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
