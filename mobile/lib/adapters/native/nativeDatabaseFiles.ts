import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../databaseFiles';

function getFileName(storageId: string): string {
  return `${storageId}.db`;
}

export const nativeDatabaseFiles: DatabaseFiles = {
  async openConnection(storageId) {
    const sqlite = await openDatabaseAsync(getFileName(storageId));
    return {
      executeScript: (sql) => sqlite.execAsync(sql),
      executeStatement: (sql, parameters) => sqlite.getAllAsync(sql, parameters),
      close: () => sqlite.closeAsync(),
    };
  },

  deleteDatabase: (storageId) => deleteDatabaseAsync(getFileName(storageId)),
};
