import type { Adapters } from '../adapters';
import { nativeDatabaseFiles } from './nativeDatabaseFiles';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { nativeDeviceAuthentication } from './nativeDeviceAuthentication';
import { nativeLinks } from './nativeLinks';
import { openNativePhotoFiles } from './nativePhotoFiles';
import { nativeSharing } from './nativeSharing';
import { nativeTokenStorage } from './nativeTokenStorage';

export const nativeAdapters: Adapters = {
  databaseFiles: nativeDatabaseFiles,
  tokenStorage: nativeTokenStorage,
  openPhotoFiles: openNativePhotoFiles,
  DateTimeInput: NativeDateTimeInput,
  links: nativeLinks,
  sharing: nativeSharing,
  deviceAuthentication: nativeDeviceAuthentication,
};
