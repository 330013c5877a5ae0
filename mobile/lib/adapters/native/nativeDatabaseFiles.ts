import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../databaseFiles';

function getFileName(accountId: string): string {
  return `${accountId}.db`;
}

export const nativeDatabaseFiles: DatabaseFiles = {
  async openConnection(accountId) {
    const sqlite = await openDatabaseAsync(getFileName(accountId));
    return {
      executeScript: (sql) => sqlite.execAsync(sql),
      executeStatement: (sql, parameters) => sqlite.getAllAsync(sql, parameters),
      close: () => sqlite.closeAsync(),
    };
  },

  deleteDatabase: (accountId) => deleteDatabaseAsync(getFileName(accountId)),
};
