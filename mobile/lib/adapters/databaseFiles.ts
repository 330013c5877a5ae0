import type { SqlConnection } from '../database/database';

/** One SQLite file per account. */
export interface DatabaseFiles {
  openConnection(storageId: string): Promise<SqlConnection>;
  /** The account's connection must be closed. */
  deleteDatabase(storageId: string): Promise<void>;
}
