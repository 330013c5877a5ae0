import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from '../cameraPreview';

export function NativeCameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      return picture ? [{ uri: picture.uri, takenAt: new Date().toISOString() }] : [];
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      ratio="4:3"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
