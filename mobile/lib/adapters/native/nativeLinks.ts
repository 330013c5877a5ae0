import { Linking } from 'react-native';
import type { Links } from '../links';

export const nativeLinks: Links = {
  // canOpenURL is not consulted: on Android 11 and later it returns false for working links.
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
