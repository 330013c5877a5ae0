import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTaskQueue } from '../../utils/createTaskQueue';
import type { Adapters } from '../adapters/adapters';
import type { PhotoFiles } from '../adapters/photoFiles';
import { createAccountApi, type AccountApi } from '../api/accountApi';
import { createAuthApi } from '../api/authApi';
import type { RootDatabase } from '../database/database';
import { getSyncMetadata } from '../database/syncMetadata';
import { resetSyncState } from '../sync/pendingRecords';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { createAccountDatabases } from './accountDatabases';
import { clearCredentials, loadCredentials, saveCredentials, saveTokens, type Credentials } from './credentials';

/** Everything that belongs to the signed-in account. No part of it is shared with another account. */
export interface Session {
  accountId: string;
  email: string;
  database: RootDatabase;
  api: AccountApi;
  photoFiles: PhotoFiles;
  syncEngine: SyncEngine;
}

export type AuthState =
  | { status: 'loading' }
  | { status: 'failed' }
  /** `expiredEmail` is set when the server ended the session. */
  | { status: 'signedOut'; expiredEmail: string | null }
  | { status: 'signedIn'; session: Session };

export interface AuthService {
  stateStore: StoreApi<AuthState>;
  /** Resumes the stored session without a network request. */
  restoreSession(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Keeps the account's local data for its next sign-in. */
  signOut(): Promise<void>;
  /** Deletes the account on the server and then on this device. Rejects, deleting nothing, when the request fails. */
  deleteAccount(session: Session): Promise<void>;
}

export function createAuthService(apiUrl: string, adapters: Adapters): AuthService {
  const { tokenStorage } = adapters;
  const authApi = createAuthApi(apiUrl);
  const databases = createAccountDatabases(adapters.databaseFiles);
  const stateStore = createStore<AuthState>(() => ({ status: 'loading' }));
  // Serializes writes to tokenStorage, so that a refresh cannot store its tokens after sign-out has cleared them.
  const enqueueStorageTask = createTaskQueue();
  let sessionController = new AbortController();
  let deletionRequest = Promise.resolve();

  function setState(state: AuthState): void {
    stateStore.setState(state, true);
  }

  function startSession({ email, ...tokens }: Credentials, database: RootDatabase): void {
    sessionController = new AbortController();
    const { signal } = sessionController;
    const api = createAccountApi({
      apiUrl,
      tokens,
      signal,
      saveTokens: (nextTokens) =>
        enqueueStorageTask(async () => {
          if (!signal.aborted) await saveTokens(tokenStorage, nextTokens);
        }),
      onSessionExpired: () => void expireSession(email, signal),
    });
    const photoFiles = adapters.openPhotoFiles(tokens.accountId);
    const syncEngine = createSyncEngine({ database, api, photoFiles });
    setState({
      status: 'signedIn',
      session: { accountId: tokens.accountId, email, database, api, photoFiles, syncEngine },
    });
  }

  function stopSession(expiredEmail: string | null): void {
    sessionController.abort();
    setState({ status: 'signedOut', expiredEmail });
  }

  /** Rejects, and keeps the session, when its credentials cannot be removed. */
  function endSession(): Promise<void> {
    return enqueueStorageTask(async () => {
      await clearCredentials(tokenStorage);
      stopSession(null);
    });
  }

  async function expireSession(email: string, signal: AbortSignal): Promise<void> {
    // Deleting the account revokes the session. Aborting that request would leave the account's data on this device.
    await deletionRequest.catch(() => undefined);
    await enqueueStorageTask(async () => {
      if (signal.aborted) return;
      // The tokens are already invalid, so a failure to remove them must not prevent signing in again.
      await clearCredentials(tokenStorage).catch(() => undefined);
      stopSession(email);
    });
  }

  return {
    stateStore,

    async restoreSession() {
      try {
        const credentials = await loadCredentials(tokenStorage);
        if (!credentials) return setState({ status: 'signedOut', expiredEmail: null });

        const database = await databases.getDatabase(credentials.accountId);
        const { hasSignedIn } = await getSyncMetadata(database);
        // The iOS keychain can survive reinstalling the app; the database cannot.
        if (hasSignedIn) startSession(credentials, database);
        else await endSession();
      } catch (error) {
        console.error('Failed to restore the session', error);
        setState({ status: 'failed' });
      }
    },

    requestCode: (email) => authApi.requestCode({ email }),

    async signIn(email, code) {
      const credentials = { ...(await authApi.verifyCode({ email, code })), email };
      const database = await databases.getDatabase(credentials.accountId);
      await resetSyncState(database);
      await enqueueStorageTask(() => saveCredentials(tokenStorage, credentials));
      startSession(credentials, database);
    },

    async signOut() {
      const refreshToken = await tokenStorage.getValue('refreshToken');
      await endSession();
      // Sign-out must work offline. A session that cannot be revoked expires unused.
      if (refreshToken) authApi.revokeSession({ refreshToken }).catch(() => undefined);
      await adapters.sharing.deleteSharedFiles();
    },

    async deleteAccount({ accountId, api, photoFiles }) {
      deletionRequest = api.deleteAccount();
      await deletionRequest;
      await endSession();
      // Started together, so that one failure does not prevent the others.
      await Promise.all([
        databases.deleteDatabase(accountId),
        photoFiles.deleteAllFiles(),
        adapters.sharing.deleteSharedFiles(),
      ]);
    },
  };
}
