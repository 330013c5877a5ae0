import { randomUUID } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { SignInCode, SignInCodeRepository } from '../../../backend/src/auth/signInCodeRepository';
import type { Repositories } from '../../../backend/src/dependencies';
import { createMemoryRecordRepository, type AccountRecords } from './memoryRecordRepository';
import { createMemorySessionRepository, type StoredSession } from './memorySessionRepository';

type StoredCode = SignInCode & { codeHash: string };

function createMemoryCodeRepository(codesByEmail: Map<string, StoredCode>): SignInCodeRepository {
  return {
    async saveCode(email, codeHash, expiresAt) {
      codesByEmail.set(email, { codeHash, expiresAt, attemptCount: 0 });
    },

    async incrementAttemptCount(email) {
      const code = codesByEmail.get(email);
      if (!code) return null;
      code.attemptCount += 1;
      return { ...code };
    },

    consumeCode: async (email, codeHash) =>
      codesByEmail.get(email)?.codeHash === codeHash && codesByEmail.delete(email),

    async deleteExpiredCodes(currentTime) {
      for (const [email, code] of codesByEmail) {
        if (code.expiresAt <= currentTime) codesByEmail.delete(email);
      }
    },
  };
}

/** Passed to `createApp`, these make the in-memory server: the routes and merge rules are the production ones. */
export function createMemoryRepositories(recordsByAccountId = new Map<string, AccountRecords>()): Repositories {
  const accountIdsByEmail = new Map<string, string>();
  const codesByEmail = new Map<string, StoredCode>();
  const sessionsById = new Map<string, StoredSession>();
  const records = createMemoryRecordRepository(recordsByAccountId);

  async function findOrCreateAccount(email: string): Promise<string> {
    const existingId = accountIdsByEmail.get(email);
    if (existingId) return existingId;
    const accountId = randomUUID();
    accountIdsByEmail.set(email, accountId);
    recordsByAccountId.set(accountId, new Map());
    return accountId;
  }

  function removeAccount(accountId: string): void {
    recordsByAccountId.delete(accountId);
    for (const session of sessionsById.values()) {
      if (session.accountId === accountId) sessionsById.delete(session.id);
    }
    for (const [email, id] of accountIdsByEmail) {
      if (id !== accountId) continue;
      accountIdsByEmail.delete(email);
      codesByEmail.delete(email);
    }
  }

  return {
    accounts: {
      findOrCreateAccount,
      deleteAccount: (accountId, deleteFiles) =>
        records.runWithAccountLock(accountId, async () => {
          await deleteFiles();
          removeAccount(accountId);
        }),
    },
    signInCodes: createMemoryCodeRepository(codesByEmail),
    sessions: createMemorySessionRepository(sessionsById, recordsByAccountId),
    records,
    createRateLimiter: (keyPrefix, limit) =>
      new RateLimiterMemory({ keyPrefix, points: limit.maxCount, duration: limit.windowSeconds }),
    checkHealth: async () => undefined,
    runExclusiveJob: (_jobName, job) => job(),
  };
}
