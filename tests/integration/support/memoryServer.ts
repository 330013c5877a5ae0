import { startTestServer } from '../../../backend/tests/support/testServer';
import { createMemoryPhotoStorage } from '../../../dev/server/memory/memoryPhotoStorage';
import { createMemoryRepositories } from '../../../dev/server/memory/memoryRepositories';

/** The production routes on a loopback port, with in-memory storage. */
export function startMemoryServer(overrides = {}) {
  return startTestServer({
    repositories: createMemoryRepositories(),
    photoStorage: createMemoryPhotoStorage(),
    ...overrides,
  });
}
