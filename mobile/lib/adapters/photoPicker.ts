export interface PickedImage {
  /** A temporary file in any format, which may contain a location. */
  uri: string;
  /** Null when the image has no EXIF date. */
  takenAt: string | null;
}

export interface EncodedPhoto {
  /** A temporary file. */
  uri: string;
  width: number;
  height: number;
}

/** The list is empty when the user cancels. After `requiresRestart`, no picker opens until the process restarts. */
export type PickerResult = PickedImage[] | 'denied' | 'requiresRestart';

export interface PhotoPicker {
  /** Prompts if the system still allows it, and resolves with whether access is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Opens the system camera. Call `requestCameraPermission` first: iOS rejects without prompting. */
  takePhoto(): Promise<PickerResult>;
  /** `maxCount` is at least 1. Some Android pickers ignore it. */
  pickFromGallery(maxCount: number): Promise<PickerResult>;
  /** Returns, once, the result of the picker that was open when Android terminated the app. */
  recoverImages(): Promise<PickedImage[]>;
  /**
   * Writes an upright JPEG of at most `maxSidePx` (2048 by default), without metadata. Returns null when the image
   * cannot be decoded, and rejects when the file cannot be written.
   */
  encodePhoto(uri: string, maxSidePx?: number): Promise<EncodedPhoto | null>;
}
