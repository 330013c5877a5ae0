import { NativeDateTimeInput } from '../../lib/adapters/native/NativeDateTimeInput';
import { createTestConnection } from './testDatabase';

function createTestPhotoFiles() {
  const originalNames = new Set();
  return {
    originalNames,
    importOriginal: jest.fn(async (_sourceUri, fileName) => void originalNames.add(fileName)),
    findOriginalUri: async (fileName) => (originalNames.has(fileName) ? `file:///photos/${fileName}` : null),
    uploadOriginal: jest.fn(),
    deleteOriginal: jest.fn(async (fileName) => void originalNames.delete(fileName)),
    findCachedUri: async () => null,
    writeCachedFile: async (fileName) => `file:///cache/${fileName}`,
    readFile: jest.fn(async () => new Uint8Array([0xff, 0xd8, 0xff])),
    deleteAllFiles: jest.fn(async () => originalNames.clear()),
  };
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
    DateTimeInput: NativeDateTimeInput,
    links: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    sharing: {
      shareContent: jest.fn(async () => {}),
      shareTemporaryFile: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    deviceAuthentication: {
      isAvailable: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => true),
      setAppSwitcherProtection: jest.fn(async () => {}),
    },
  };
}
