import { randomUUID } from 'expo-crypto';
import type { Adapters } from '../adapters/adapters';
import type { RootDatabase } from '../database/database';
import { openDatabase } from '../database/openDatabase';

/** The data that this device holds for an email address. */
export interface LocalAccount {
  email: string;
  accountId: string;
  /** Names the database file and the photo directory. It is the id that the account had when they were created. */
  storageId: string;
}

interface LocalAccounts {
  /** The entry that was saved for `email`, whose `accountId` can differ; else a new entry. */
  getAccount(identity: { email: string; accountId: string }): Promise<LocalAccount>;
  saveAccount(account: LocalAccount): Promise<void>;
  getDatabase(account: LocalAccount): Promise<RootDatabase>;
  /** Deletes the account's database, files and entry. */
  eraseAccount(account: LocalAccount): Promise<void>;
}

function getStorageKey(email: string): string {
  return `account:${email}`;
}

/** A database stays open after sign-out, so that writes by unmounting screens complete and a file has one queue. */
export function createLocalAccounts(adapters: Adapters): LocalAccounts {
  const { databaseFiles, deviceStorage } = adapters;
  const databasesByStorageId = new Map<string, RootDatabase>();

  async function closeDatabase(storageId: string): Promise<void> {
    await databasesByStorageId.get(storageId)?.close();
    databasesByStorageId.delete(storageId);
  }

  return {
    async getAccount({ email, accountId }) {
      const entry = await deviceStorage.getItem(getStorageKey(email));
      return entry ? JSON.parse(entry) : { email, accountId, storageId: accountId };
    },

    saveAccount: (account) => deviceStorage.setItem(getStorageKey(account.email), JSON.stringify(account)),

    async getDatabase({ accountId, storageId }) {
      const existingDatabase = databasesByStorageId.get(storageId);
      if (existingDatabase?.accountId === accountId) return existingDatabase;
      await closeDatabase(storageId);

      const connection = await databaseFiles.openConnection(storageId);
      const database = await openDatabase(connection, {
        accountId,
        createId: randomUUID,
        getDeviceTime: () => Date.now(),
      });
      databasesByStorageId.set(storageId, database);
      return database;
    },

    async eraseAccount({ email, storageId }) {
      // Started together, so that one failure does not prevent the others.
      await Promise.all([
        closeDatabase(storageId).then(() => databaseFiles.deleteDatabase(storageId)),
        adapters.openPhotoFiles(storageId).deleteAllFiles(),
        adapters.sharing.deleteSharedFiles(),
        deviceStorage.removeItem(getStorageKey(email)),
      ]);
    },
  };
}
