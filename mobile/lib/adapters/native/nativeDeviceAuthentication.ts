import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceAuthentication } from '../deviceAuthentication';
import { runExternalActivity } from '../externalActivity';

const MAX_BLUR_INTENSITY = 1;

export const nativeDeviceAuthentication: DeviceAuthentication = {
  // isEnrolledAsync would ignore a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticateUser(promptMessage) {
    const result = await runExternalActivity(() => authenticateAsync({ promptMessage }));
    return result.success;
  },

  async setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // The library ignores a repeated request, although the window of a recreated Activity has lost the flag.
    await ScreenCapture.allowScreenCaptureAsync();
    if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
  },
};
