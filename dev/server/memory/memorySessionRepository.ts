import { randomUUID } from 'node:crypto';
import type { Session, SessionRepository } from '../../../backend/src/auth/sessionRepository';
import { INITIAL_CURSOR } from '../../../backend/src/sync/cursor';
import type { AccountRecords } from './memoryRecordRepository';

export interface StoredSession extends Session {
  expiresAt: Date;
  lastUsedTokenHash: string | null;
  parentHashesByTokenHash: Map<string, string | null>;
}

export function createMemorySessionRepository(
  sessionsById: Map<string, StoredSession>,
  recordsByAccountId: Map<string, AccountRecords>,
): SessionRepository {
  function findSession(tokenHash: string): StoredSession | undefined {
    return [...sessionsById.values()].find((session) => session.parentHashesByTokenHash.has(tokenHash));
  }

  return {
    async createSession(accountId, tokenHash, expiresAt) {
      const parentHashesByTokenHash = new Map([[tokenHash, null]]);
      const session = { id: randomUUID(), accountId, expiresAt, lastUsedTokenHash: null, parentHashesByTokenHash };
      sessionsById.set(session.id, session);
      return session;
    },

    async findSessionAccount(sessionId) {
      const session = sessionsById.get(sessionId);
      if (!session) return null;
      const changes = [...(recordsByAccountId.get(session.accountId)?.values() ?? [])];
      return { id: session.accountId, latestCursor: changes.at(-1)?.cursor ?? INITIAL_CURSOR };
    },

    async rotateRefreshToken({ tokenHash, successorTokenHash, currentTime, expiresAt }) {
      const session = findSession(tokenHash);
      if (!session || session.expiresAt <= currentTime) return null;
      const parentHash = session.parentHashesByTokenHash.get(tokenHash);
      if (session.lastUsedTokenHash !== tokenHash && session.lastUsedTokenHash !== parentHash) return null;

      session.parentHashesByTokenHash.set(successorTokenHash, tokenHash);
      return Object.assign(session, { lastUsedTokenHash: tokenHash, expiresAt });
    },

    async deleteSession(tokenHash) {
      const session = findSession(tokenHash);
      if (session) sessionsById.delete(session.id);
    },

    async deleteExpiredSessions(currentTime) {
      for (const session of sessionsById.values()) {
        if (session.expiresAt <= currentTime) sessionsById.delete(session.id);
      }
    },

    async deleteAllSessions() {
      const sessionCount = sessionsById.size;
      sessionsById.clear();
      return sessionCount;
    },
  };
}
