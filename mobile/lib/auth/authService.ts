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
import { clearCredentials, loadCredentials, saveCredentials, saveTokens, type Credentials } from './credentials';
import { createLocalAccounts, type LocalAccount } from './localAccounts';

/** Everything that belongs to the signed-in account. No part of it is shared with another account. */
export interface Session {
  accountId: string;
  email: string;
  database: RootDatabase;
  api: AccountApi;
  photoFiles: PhotoFiles;
  syncEngine: SyncEngine;
}

/**
 * The device holds data of an account that the server no longer has: it was deleted, or is missing from a restored
 * backup. The address now has a new account, and each action completes the sign-in to it.
 */
export interface OrphanedDataActions {
  adoptData(): Promise<void>;
  eraseData(): Promise<void>;
}

type AuthState =
  | { status: 'loading' }
  | { status: 'failed' }
  /** `expiredEmail` is set when the server ended the session. */
  | { status: 'signedOut'; expiredEmail: string | null }
  | { status: 'hasOrphanedData'; actions: OrphanedDataActions }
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
  const localAccounts = createLocalAccounts(adapters);
  const stateStore = createStore<AuthState>(() => ({ status: 'loading' }));
  // Serializes writes to tokenStorage, so that a refresh cannot store its tokens after sign-out has cleared them.
  const enqueueStorageTask = createTaskQueue();
  let sessionController = new AbortController();
  let deletionRequest = Promise.resolve();

  function setState(state: AuthState): void {
    stateStore.setState(state, true);
  }

  function startSession({ email, ...tokens }: Credentials, database: RootDatabase, storageId: string): void {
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
    const photoFiles = adapters.openPhotoFiles(storageId);
    const syncEngine = createSyncEngine({ database, api, photoFiles });
    setState({
      status: 'signedIn',
      session: { accountId: tokens.accountId, email, database, api, photoFiles, syncEngine },
    });
  }

  async function completeSignIn(credentials: Credentials, storageId: string): Promise<void> {
    const account: LocalAccount = { email: credentials.email, accountId: credentials.accountId, storageId };
    const database = await localAccounts.getDatabase(account);
    await resetSyncState(database);
    await localAccounts.saveAccount(account);
    await enqueueStorageTask(() => saveCredentials(tokenStorage, credentials));
    startSession(credentials, database, storageId);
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

        const account = await localAccounts.getAccount(credentials);
        const database = await localAccounts.getDatabase(account);
        const { hasSignedIn } = await getSyncMetadata(database);
        // The iOS keychain can survive reinstalling the app; the database cannot.
        if (hasSignedIn) startSession(credentials, database, account.storageId);
        else await endSession();
      } catch (error) {
        console.error('Failed to restore the session', error);
        setState({ status: 'failed' });
      }
    },

    requestCode: (email) => authApi.requestCode({ email }),

    async signIn(email, code) {
      const credentials = { ...(await authApi.verifyCode({ email, code })), email };
      const account = await localAccounts.getAccount(credentials);
      if (account.accountId === credentials.accountId) return completeSignIn(credentials, account.storageId);

      const actions: OrphanedDataActions = {
        adoptData: () => completeSignIn(credentials, account.storageId),
        async eraseData() {
          await localAccounts.eraseAccount(account);
          await completeSignIn(credentials, credentials.accountId);
        },
      };
      setState({ status: 'hasOrphanedData', actions });
    },

    async signOut() {
      const refreshToken = await tokenStorage.getValue('refreshToken');
      await endSession();
      // Sign-out must work offline. A session that cannot be revoked expires unused.
      if (refreshToken) authApi.revokeSession({ refreshToken }).catch(() => undefined);
      await adapters.sharing.deleteSharedFiles();
    },

    async deleteAccount(session) {
      deletionRequest = session.api.deleteAccount();
      await deletionRequest;
      await endSession();
      await localAccounts.eraseAccount(await localAccounts.getAccount(session));
    },
  };
}
