import { randomUUID } from 'expo-crypto';
import type { DatabaseFiles } from '../adapters/databaseFiles';
import type { RootDatabase } from '../database/database';
import { openDatabase } from '../database/openDatabase';

interface AccountDatabases {
  getDatabase(accountId: string): Promise<RootDatabase>;
  deleteDatabase(accountId: string): Promise<void>;
}

/** A database stays open after sign-out, so that writes by unmounting screens complete and a file has one queue. */
export function createAccountDatabases(databaseFiles: DatabaseFiles): AccountDatabases {
  const databasesByAccountId = new Map<string, RootDatabase>();

  return {
    async getDatabase(accountId) {
      const existingDatabase = databasesByAccountId.get(accountId);
      if (existingDatabase) return existingDatabase;

      const connection = await databaseFiles.openConnection(accountId);
      const database = await openDatabase(connection, {
        accountId,
        createId: randomUUID,
        getDeviceTime: () => Date.now(),
      });
      databasesByAccountId.set(accountId, database);
      return database;
    },

    async deleteDatabase(accountId) {
      await databasesByAccountId.get(accountId)?.close();
      databasesByAccountId.delete(accountId);
      await databaseFiles.deleteDatabase(accountId);
    },
  };
}
