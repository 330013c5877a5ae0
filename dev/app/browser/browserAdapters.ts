import type { Adapters } from '@dermafolio/mobile/lib/adapters/adapters';
import { nativeAdapters } from '@dermafolio/mobile/lib/adapters/native/nativeAdapters';
import { TextInput } from 'react-native';
import { BrowserCameraPreview } from './BrowserCameraPreview';
import { browserContacts } from './browserContacts';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserDocumentPicker } from './browserDocumentPicker';
import { openBrowserPhotoFiles } from './browserPhotoFiles';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserSharing } from './browserSharing';
import { preserveCoveredScreenLayout } from './coveredScreenLayout';
import { installDragClickSuppression } from './dragClickSuppression';
import { installLiveScrollLock } from './liveScrollLock';
import { browserViewCapture } from './browserViewCapture';

export function createBrowserAdapters(): Adapters {
  // BottomSheetTextInput calls this on blur; react-native-web has it under another name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
  installLiveScrollLock();
  installDragClickSuppression();
  preserveCoveredScreenLayout();

  return {
    databaseFiles: nativeAdapters.databaseFiles,
    deviceStorage: nativeAdapters.deviceStorage,
    tokenStorage: {
      getValue: async (key) => localStorage.getItem(key),
      setValue: async (key, value) => localStorage.setItem(key, value),
      deleteValue: async (key) => localStorage.removeItem(key),
    },
    openPhotoFiles: openBrowserPhotoFiles,
    photoPicker: browserPhotoPicker,
    CameraPreview: BrowserCameraPreview,
    viewCapture: browserViewCapture,
    DateTimeInput: BrowserDateTimeInput,
    links: {
      openUrl: async (url) => void window.open(url),
      openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
    },
    sharing: browserSharing,
    documentPicker: browserDocumentPicker,
    contacts: browserContacts,
    deviceAuthentication: {
      isAvailable: async () => true,
      authenticateUser: async (promptMessage) => window.confirm(promptMessage),
      setAppSwitcherProtection: async () => undefined,
    },
  };
}
