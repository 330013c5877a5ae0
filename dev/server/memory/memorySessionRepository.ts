import { randomUUID } from 'node:crypto';
import type { Session, SessionRepository } from '../../../backend/src/auth/sessionRepository';

export interface StoredSession extends Session {
  expiresAt: Date;
  lastUsedTokenHash: string | null;
  parentHashesByTokenHash: Map<string, string | null>;
}

export function createMemorySessionRepository(sessionsById: Map<string, StoredSession>): SessionRepository {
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

    hasSession: async (sessionId) => sessionsById.has(sessionId),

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
