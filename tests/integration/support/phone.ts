import { test as baseTest, vi } from 'vitest';
import { createTestConnection } from '../../../mobile/__tests__/support/testDatabase';
import { createAuthService } from '../../../mobile/lib/auth/authService';
import { startMemoryServer } from './memoryServer';
import { uploadOriginal } from './photoUpload';

vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

export const EMAIL = 'anna@example.com';

/** The app below its screens, with the storage of one phone. */
export function createPhone(server) {
  const keychain = new Map();
  const storedItems = new Map();
  const connectionsByAccountId = new Map();
  const deletePhotoFiles = vi.fn();
  const adapters = {
    tokenStorage: {
      getValue: async (key) => keychain.get(key) ?? null,
      setValue: async (key, value) => void keychain.set(key, value),
      deleteValue: async (key) => void keychain.delete(key),
    },
    deviceStorage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
      removeItem: async (key) => void storedItems.delete(key),
    },
    databaseFiles: {
      async openConnection(accountId) {
        if (!connectionsByAccountId.has(accountId)) connectionsByAccountId.set(accountId, await createTestConnection());
        // Like a file, the database keeps its content when it is closed.
        return { ...connectionsByAccountId.get(accountId), close: async () => {} };
      },
      deleteDatabase: async (accountId) => void connectionsByAccountId.delete(accountId),
    },
    openPhotoFiles: (accountId) => ({ uploadOriginal, deleteAllFiles: () => deletePhotoFiles(accountId) }),
    sharing: { deleteSharedFiles: vi.fn() },
  };

  const phone = {
    keychain,
    connectionsByAccountId,
    deletePhotoFiles,
    adapters,
    authService: createAuthService(server.url, adapters),
    getState: () => phone.authService.stateStore.getState(),

    restartApp() {
      phone.authService = createAuthService(server.url, adapters);
      return phone.authService.restoreSession();
    },

    async signIn(email = EMAIL) {
      await phone.authService.signIn(email, await server.requestCode(email));
      return phone.getState().session;
    },
  };
  return phone;
}

/** `session` is the session of `EMAIL` on `phone`. */
export const test = baseTest
  .extend('server', async ({ onTestFinished }) => {
    const server = await startMemoryServer();
    onTestFinished(server.stopServer);
    return server;
  })
  .extend('phone', ({ server }) => createPhone(server))
  .extend('session', ({ phone }) => phone.signIn());
