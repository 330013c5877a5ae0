import type { SqlConnection } from '../database/database';

/** One SQLite file per account. */
export interface DatabaseFiles {
  openConnection(accountId: string): Promise<SqlConnection>;
  /** The account's connection must be closed. */
  deleteDatabase(accountId: string): Promise<void>;
}
