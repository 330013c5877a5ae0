export function createTestPhotoFiles() {
  const originalNames = new Set();
  return {
    originalNames,
    importOriginal: jest.fn(async (_sourceUri, fileName) => void originalNames.add(fileName)),
    findOriginalUri: async (fileName) => (originalNames.has(fileName) ? `file:///photos/${fileName}` : null),
    uploadOriginal: jest.fn(),
    listFileNames: async () => [...originalNames],
    deleteTemporaryFile: jest.fn(async () => {}),
    deleteFile: jest.fn(async (fileName) => void originalNames.delete(fileName)),
    findCachedUri: async () => null,
    writeCachedFile: async (fileName) => `file:///cache/${fileName}`,
    readFile: jest.fn(async () => new Uint8Array([0xff, 0xd8, 0xff])),
    deleteAllFiles: jest.fn(async () => originalNames.clear()),
  };
}

export function createTestPhotoPicker() {
  return {
    requestCameraPermission: jest.fn(async () => true),
    takePhoto: jest.fn(async () => [{ uri: 'file:///cache/camera.jpg', takenAt: null }]),
    pickFromGallery: jest.fn(async () => [{ uri: 'file:///cache/gallery.heic', takenAt: null }]),
    recoverImages: jest.fn(async () => []),
    encodePhoto: jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg', width: 1536, height: 2048 })),
  };
}
