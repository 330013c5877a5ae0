import type pg from 'pg';
import { getOnlyRow } from '../database/pool.js';
import { CURSOR_EXPRESSION } from '../sync/cursor.js';

export interface Session {
  id: string;
  accountId: string;
}

export interface AuthenticatedAccount {
  id: string;
  /** The cursor of the account's latest change. A pull that starts there needs no second query. */
  latestCursor: string;
}

interface TokenRotation {
  tokenHash: string;
  successorTokenHash: string;
  currentTime: Date;
  expiresAt: Date;
}

export interface SessionRepository {
  createSession(accountId: string, tokenHash: string, expiresAt: Date): Promise<Session>;
  /** Returns null when the session is revoked. */
  findSessionAccount(sessionId: string): Promise<AuthenticatedAccount | null>;
  /**
   * Stores a successor of `tokenHash` and extends the session. A token is valid if it is the session's last used
   * token, whose response may have been lost, or a direct successor of that token. Returns null for any other
   * token and for an expired session.
   */
  rotateRefreshToken(rotation: TokenRotation): Promise<Session | null>;
  /** Deletes the session that issued `tokenHash`, with all of its tokens. */
  deleteSession(tokenHash: string): Promise<void>;
  deleteExpiredSessions(currentTime: Date): Promise<void>;
  /** Returns the number of deleted sessions. */
  deleteAllSessions(): Promise<number>;
}

export function createSessionRepository(pool: pg.Pool): SessionRepository {
  return {
    async createSession(accountId, tokenHash, expiresAt) {
      const result = await pool.query<{ id: string }>(
        `WITH session AS (INSERT INTO sessions (account_id, expires_at) VALUES ($1, $2) RETURNING id)
         INSERT INTO refresh_tokens (token_hash, session_id)
         SELECT $3, id FROM session
         RETURNING session_id AS id`,
        [accountId, expiresAt, tokenHash],
      );
      return { id: getOnlyRow(result).id, accountId };
    },

    async findSessionAccount(sessionId) {
      // The name prepares the statement, which every authenticated request runs.
      const result = await pool.query<AuthenticatedAccount>({
        name: 'findSessionAccount',
        text: `SELECT accounts.id, ${CURSOR_EXPRESSION} AS "latestCursor"
               FROM sessions
               JOIN accounts ON accounts.id = sessions.account_id
               WHERE sessions.id = $1`,
        values: [sessionId],
      });
      return result.rows[0] ?? null;
    },

    async rotateRefreshToken({ tokenHash, successorTokenHash, currentTime, expiresAt }) {
      const result = await pool.query<Session>(
        `WITH session AS (
           UPDATE sessions
           SET last_used_token_hash = token.token_hash, expires_at = $4
           FROM refresh_tokens AS token
           WHERE token.token_hash = $1
             AND sessions.id = token.session_id
             AND sessions.expires_at > $3
             AND (sessions.last_used_token_hash = token.token_hash
               OR sessions.last_used_token_hash IS NOT DISTINCT FROM token.parent_token_hash)
           RETURNING sessions.id, sessions.account_id
         ), successor AS (
           INSERT INTO refresh_tokens (token_hash, parent_token_hash, session_id)
           SELECT $2, $1, id FROM session
         )
         SELECT id, account_id AS "accountId" FROM session`,
        [tokenHash, successorTokenHash, currentTime, expiresAt],
      );
      return result.rows[0] ?? null;
    },

    async deleteSession(tokenHash) {
      await pool.query(
        `DELETE FROM sessions
         WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)`,
        [tokenHash],
      );
    },

    async deleteExpiredSessions(currentTime) {
      await pool.query('DELETE FROM sessions WHERE expires_at <= $1', [currentTime]);
    },

    async deleteAllSessions() {
      const result = await pool.query('DELETE FROM sessions');
      return result.rowCount ?? 0;
    },
  };
}
