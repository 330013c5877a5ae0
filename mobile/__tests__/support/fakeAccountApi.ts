/** Accepts every push unchanged, and has nothing to pull. */
export function createFakeAccountApi() {
  return {
    pushRecords: jest.fn(async (records) => buildPushResponse({ records })),
    pullRecords: jest.fn(async () => buildPullResponse()),
    uploadPhoto: jest.fn(async (photoId) => `/photos/${photoId}`),
    isServerAvailable: jest.fn(async () => true),
  };
}

export function buildPushResponse(overrides = {}) {
  return { records: [], rejectedRecords: [], serverTime: new Date().toISOString(), ...overrides };
}

export function buildPullResponse(overrides = {}) {
  return { records: [], cursor: 'last-cursor', hasMore: false, serverTime: new Date().toISOString(), ...overrides };
}
