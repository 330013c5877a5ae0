import { useEffect, useImperativeHandle } from 'react';
import { NativeDateTimeInput } from '../../lib/adapters/native/NativeDateTimeInput';
import { createTestConnection } from './testDatabase';
import { createTestPhotoFiles, createTestPhotoPicker } from './testPhotoAdapters';

function TestCameraPreview({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => [{ uri: 'file:///cache/preview.jpg', takenAt: null }] }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

export function createTestAdapters() {
  const storedValues = new Map();
  const photoFiles = createTestPhotoFiles();
  return {
    databaseFiles: { openConnection: jest.fn(createTestConnection), deleteDatabase: jest.fn(async () => {}) },
    tokenStorage: {
      getValue: async (key) => storedValues.get(key) ?? null,
      setValue: async (key, value) => void storedValues.set(key, value),
      deleteValue: async (key) => void storedValues.delete(key),
    },
    openPhotoFiles: () => photoFiles,
    photoPicker: createTestPhotoPicker(),
    CameraPreview: TestCameraPreview,
    viewCapture: { captureJpeg: jest.fn(async () => 'file:///cache/capture.jpg') },
    DateTimeInput: NativeDateTimeInput,
    links: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    sharing: {
      shareContent: jest.fn(async () => {}),
      shareTemporaryFile: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    contacts: {
      requestAccess: jest.fn(async () => {}),
      getAccess: jest.fn(async () => 'all'),
      extendAccess: jest.fn(async () => {}),
      listContacts: jest.fn(async () => []),
    },
    deviceAuthentication: {
      isAvailable: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => true),
      setAppSwitcherProtection: jest.fn(async () => {}),
    },
  };
}
