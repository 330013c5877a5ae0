import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { isExternalActivityRunning } from '../../lib/adapters/externalActivity';
import { NativeCameraPreview } from '../../lib/adapters/native/NativeCameraPreview';
import { openNativePhotoFiles } from '../../lib/adapters/native/nativePhotoFiles';
import { nativePhotoPicker } from '../../lib/adapters/native/nativePhotoPicker';
import { nativeViewCapture } from '../../lib/adapters/native/nativeViewCapture';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CANCELLED_RESULT = { canceled: true, assets: null };
const PICKER_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///cache/a.heic', exif: { DateTimeOriginal: '2027:03:01 10:15:00' } }],
};
const PICKED_IMAGES = [{ uri: 'file:///cache/a.heic', takenAt: new Date(2027, 2, 1, 10, 15).toISOString() }];

describe('nativePhotoPicker', () => {
  test('returns the picked images with their EXIF dates', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(PICKER_RESULT);

    expect(await nativePhotoPicker.pickFromGallery(20)).toEqual(PICKED_IMAGES);
  });

  test('asks for a restart when an earlier launch that never settled blocks the picker', async () => {
    let settleFirstLaunch;
    ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise((resolve) => (settleFirstLaunch = resolve)));
    ImagePicker.launchCameraAsync.mockResolvedValueOnce(CANCELLED_RESULT);
    const firstLaunch = nativePhotoPicker.takePhoto();

    const result = await nativePhotoPicker.takePhoto();
    settleFirstLaunch(CANCELLED_RESULT);
    await firstLaunch;

    expect(result).toBe('requiresRestart');
  });

  test('limits the gallery selection', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(CANCELLED_RESULT);

    await nativePhotoPicker.pickFromGallery(3);

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  test('returns no images on cancellation', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValueOnce(CANCELLED_RESULT);

    expect(await nativePhotoPicker.takePhoto()).toEqual([]);
  });

  test('reports the permission error of the platform as denied', async () => {
    const code = Platform.select({ ios: 'ERR_MISSING_CAMERA_PERMISSION', android: 'ERR_USER_REJECTED_PERMISSIONS' });
    ImagePicker.launchCameraAsync.mockRejectedValueOnce(Object.assign(new Error('Rejected'), { code }));

    expect(await nativePhotoPicker.takePhoto()).toBe('denied');
  });

  test('rejects on any other error', async () => {
    const error = Object.assign(new Error('Failed to write a file'), { code: 'ERR_FAILED_TO_WRITE_FILE' });
    ImagePicker.launchCameraAsync.mockRejectedValueOnce(error);

    await expect(nativePhotoPicker.takePhoto()).rejects.toBe(error);
  });

  test.each([
    ['requestCameraPermission', 'requestCameraPermissionsAsync'],
    ['takePhoto', 'launchCameraAsync'],
    ['pickFromGallery', 'launchImageLibraryAsync'],
  ])('%s runs as an external activity', async (methodName, libraryFunctionName) => {
    let wasActivityRunning = false;
    ImagePicker[libraryFunctionName].mockImplementationOnce(async () => {
      wasActivityRunning = isExternalActivityRunning();
      return CANCELLED_RESULT;
    });

    await nativePhotoPicker[methodName](1);

    expect(wasActivityRunning).toBe(true);
  });

  test.each([
    ['a result', PICKER_RESULT, PICKED_IMAGES],
    ['an error', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, []],
    ['nothing', null, []],
  ])('recovers the images when %s is pending', async (_description, pendingResult, expectedImages) => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(pendingResult);

    expect(await nativePhotoPicker.recoverImages()).toEqual(expectedImages);
  });

  test('discards an earlier pending result when a picker opens', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(PICKER_RESULT);
    ImagePicker.launchCameraAsync.mockResolvedValueOnce(CANCELLED_RESULT);

    await nativePhotoPicker.takePhoto();

    expect(await nativePhotoPicker.recoverImages()).toEqual([]);
  });
});

describe('encodePhoto', () => {
  function mockImage(width, height) {
    const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg', width, height }));
    const image = { width, height, saveAsync, release: jest.fn() };
    const context = { renderAsync: jest.fn(async () => image), resize: jest.fn(() => context), release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValueOnce(context);
    return { image, context };
  }

  test.each([
    [4000, 3000, [[{ width: 2048 }]]],
    [3000, 4000, [[{ height: 2048 }]]],
    [2048, 1536, []],
    [640, 480, []],
  ])('resizes %d × %d with the calls %j', async (width, height, expectedCalls) => {
    const { context } = mockImage(width, height);

    await nativePhotoPicker.encodePhoto('file:///cache/a.heic');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test('re-encodes even a small image as JPEG at quality 0.85', async () => {
    const { image } = mockImage(640, 480);

    await nativePhotoPicker.encodePhoto('file:///cache/a.heic');

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  });

  test('returns null for an image that cannot be decoded', async () => {
    mockImage(0, 0).context.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));

    expect(await nativePhotoPicker.encodePhoto('file:///cache/a.heic')).toBeNull();
  });

  test('releases the native memory when writing fails', async () => {
    const { image, context } = mockImage(640, 480);
    image.saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(nativePhotoPicker.encodePhoto('file:///cache/a.heic')).rejects.toThrow('ENOSPC');

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

// These run on the in-memory file system that expo-file-system provides for Jest.
describe('nativePhotoFiles', () => {
  const photoFiles = openNativePhotoFiles('account');
  afterEach(() => photoFiles.deleteAllFiles());

  function createFile(directory) {
    const file = new File(directory, 'source.jpg');
    file.write(new Uint8Array([1, 2, 3]));
    return file;
  }

  test('moves an original out of the cache, which the system may evict', async () => {
    const source = createFile(Paths.cache);

    await photoFiles.importOriginal(source.uri, 'a.jpg');

    expect(await photoFiles.findOriginalUri('a.jpg')).toBe(`${Paths.document.uri}photos/account/a.jpg`);
    expect(source.exists).toBe(false);
  });

  test('reads back a cached file', async () => {
    await photoFiles.writeCachedFile('a.full.jpg', new Uint8Array([4, 5]));

    expect([...(await photoFiles.readFile(await photoFiles.findCachedUri('a.full.jpg')))]).toEqual([4, 5]);
  });

  test.each([
    ['a.jpg', ['b.full.jpg']],
    ['b.full.jpg', ['a.jpg']],
    ['missing.jpg', ['a.jpg', 'b.full.jpg']],
  ])('deleting %s leaves %j', async (fileName, expectedNames) => {
    await photoFiles.importOriginal(createFile(Paths.cache).uri, 'a.jpg');
    await photoFiles.writeCachedFile('b.full.jpg', new Uint8Array([4]));

    await photoFiles.deleteFile(fileName);

    expect(await photoFiles.listFileNames()).toEqual(expectedNames);
  });

  test('hides the files from another account', async () => {
    await photoFiles.importOriginal(createFile(Paths.cache).uri, 'a.jpg');

    expect(await openNativePhotoFiles('other-account').listFileNames()).toEqual([]);
  });

  test('deletes a temporary file only inside the cache', async () => {
    const files = [createFile(Paths.cache), createFile(Paths.document)];

    for (const file of files) await photoFiles.deleteTemporaryFile(file.uri);

    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });

  test('uploads as a multipart PUT in a foreground session', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValueOnce({ status: 200, body: '{}' });
    const { signal } = new AbortController();

    await photoFiles.uploadOriginal('a.jpg', { url: 'https://api.example.com/photos/a', headers: {}, signal });

    expect(upload).toHaveBeenCalledWith(
      'https://api.example.com/photos/a',
      expect.objectContaining({
        httpMethod: 'PUT',
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        sessionType: 'foreground',
        signal,
      }),
    );
  });
});

describe('NativeCameraPreview', () => {
  test('returns the captured picture with a date', async () => {
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValueOnce({ uri: 'file:///cache/Camera/a.jpg' });
    const ref = createRef();
    render(<NativeCameraPreview ref={ref} onReady={jest.fn()} onError={jest.fn()} />);

    expect(await ref.current.takePhoto()).toEqual([{ uri: 'file:///cache/Camera/a.jpg', takenAt: expect.any(String) }]);
  });

  test.each([
    ['cameraReady', 'onReady'],
    ['mountError', 'onError'],
  ])('forwards the %s event to %s', (eventName, callbackName) => {
    const callbacks = { onReady: jest.fn(), onError: jest.fn() };
    render(<NativeCameraPreview ref={createRef()} {...callbacks} />);

    fireEvent(screen.root, eventName, { nativeEvent: {} });

    expect(callbacks[callbackName]).toHaveBeenCalledTimes(1);
  });
});

test('nativeViewCapture returns a file URI for the result of the platform', async () => {
  captureRef.mockResolvedValueOnce(Platform.select({ ios: '/tmp/a.jpg', android: 'file:///tmp/a.jpg' }));

  expect(await nativeViewCapture.captureJpeg(createRef())).toBe('file:///tmp/a.jpg');
});
