import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters } from '../adapters';
import { NativeCameraPreview } from './NativeCameraPreview';
import { nativeContacts } from './nativeContacts';
import { nativeDatabaseFiles } from './nativeDatabaseFiles';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { nativeDeviceAuthentication } from './nativeDeviceAuthentication';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeLinks } from './nativeLinks';
import { openNativePhotoFiles } from './nativePhotoFiles';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeSharing } from './nativeSharing';
import { nativeTokenStorage } from './nativeTokenStorage';
import { nativeViewCapture } from './nativeViewCapture';

export const nativeAdapters: Adapters = {
  databaseFiles: nativeDatabaseFiles,
  tokenStorage: nativeTokenStorage,
  deviceStorage: AsyncStorage,
  openPhotoFiles: openNativePhotoFiles,
  photoPicker: nativePhotoPicker,
  CameraPreview: NativeCameraPreview,
  viewCapture: nativeViewCapture,
  DateTimeInput: NativeDateTimeInput,
  links: nativeLinks,
  sharing: nativeSharing,
  documentPicker: nativeDocumentPicker,
  contacts: nativeContacts,
  deviceAuthentication: nativeDeviceAuthentication,
};
