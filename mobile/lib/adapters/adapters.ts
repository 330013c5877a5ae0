import type { ComponentType } from 'react';
import type { CameraPreviewProps } from './cameraPreview';
import type { Contacts } from './contacts';
import type { DatabaseFiles } from './databaseFiles';
import type { DateTimeInputProps } from './dateTimeInput';
import type { DeviceAuthentication } from './deviceAuthentication';
import type { DeviceStorage } from './deviceStorage';
import type { DocumentPicker } from './documentPicker';
import type { Links } from './links';
import type { PhotoFiles } from './photoFiles';
import type { PhotoPicker } from './photoPicker';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';
import type { ViewCapture } from './viewCapture';

/** The device capabilities that an entry point passes to `startApp`. */
export interface Adapters {
  databaseFiles: DatabaseFiles;
  tokenStorage: TokenStorage;
  deviceStorage: DeviceStorage;
  openPhotoFiles(storageId: string): PhotoFiles;
  photoPicker: PhotoPicker;
  CameraPreview: ComponentType<CameraPreviewProps>;
  viewCapture: ViewCapture;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  links: Links;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  contacts: Contacts;
  deviceAuthentication: DeviceAuthentication;
}
