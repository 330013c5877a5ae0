import type pg from 'pg';

export interface SignInCode {
  attemptCount: number;
  expiresAt: Date;
}

export interface SignInCodeRepository {
  /** Replaces the previous code of `email` and resets its attempt count. */
  saveCode(email: string, codeHash: string, expiresAt: Date): Promise<void>;
  /** Atomically counts one attempt. Returns the updated code, or null when `email` has none. */
  incrementAttemptCount(email: string): Promise<SignInCode | null>;
  /** Deletes the code if `codeHash` matches. Of concurrent calls, at most one returns true. */
  consumeCode(email: string, codeHash: string): Promise<boolean>;
  deleteExpiredCodes(currentTime: Date): Promise<void>;
}

export function createSignInCodeRepository(pool: pg.Pool): SignInCodeRepository {
  return {
    async saveCode(email, codeHash, expiresAt) {
      await pool.query(
        `INSERT INTO sign_in_codes (email, code_hash, expires_at)
         VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE
         SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
        [email, codeHash, expiresAt],
      );
    },

    async incrementAttemptCount(email) {
      const result = await pool.query<SignInCode>(
        `UPDATE sign_in_codes
         SET attempt_count = attempt_count + 1
         WHERE email = $1
         RETURNING attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
        [email],
      );
      return result.rows[0] ?? null;
    },

    async consumeCode(email, codeHash) {
      const result = await pool.query('DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2', [
        email,
        codeHash,
      ]);
      return result.rowCount === 1;
    },

    async deleteExpiredCodes(currentTime) {
      await pool.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [currentTime]);
    },
  };
}
