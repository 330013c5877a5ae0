import type pg from 'pg';
import { getOnlyRow, runTransaction } from '../database/pool.js';

export interface AccountRepository {
  /** Returns the account id. */
  findOrCreateAccount(email: string): Promise<string>;
  /**
   * Deletes the account and every row that belongs to it. `deleteFiles` runs under the account's lock, so no upload
   * can add a file afterwards; if it rejects, the rows are kept.
   */
  deleteAccount(accountId: string, deleteFiles: () => Promise<void>): Promise<void>;
}

export function createAccountRepository(pool: pg.Pool): AccountRepository {
  return {
    async findOrCreateAccount(email) {
      const result = await pool.query<{ id: string }>(
        `INSERT INTO accounts (email)
         VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email
         RETURNING id`,
        [email],
      );
      return getOnlyRow(result).id;
    },

    async deleteAccount(accountId, deleteFiles) {
      await runTransaction(pool, async (client) => {
        await client.query(
          `WITH deleted_account AS (DELETE FROM accounts WHERE id = $1 RETURNING email)
           DELETE FROM sign_in_codes
           WHERE email IN (SELECT email FROM deleted_account)`,
          [accountId],
        );
        await deleteFiles();
      });
    },
  };
}
