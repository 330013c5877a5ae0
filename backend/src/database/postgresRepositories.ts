import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createAccountRepository } from '../account/accountRepository.js';
import { createSessionRepository } from '../auth/sessionRepository.js';
import { createSignInCodeRepository } from '../auth/signInCodeRepository.js';
import type { Repositories } from '../dependencies.js';
import { createRecordRepository } from '../sync/recordRepository.js';
import { getOnlyRow, runTransaction } from './pool.js';

export function createPostgresRepositories(pool: pg.Pool): Repositories {
  return {
    accounts: createAccountRepository(pool),
    signInCodes: createSignInCodeRepository(pool),
    sessions: createSessionRepository(pool),
    records: createRecordRepository(pool),

    createRateLimiter(keyPrefix, { maxCount, windowSeconds }) {
      return new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix,
        points: maxCount,
        duration: windowSeconds,
      });
    },

    async checkHealth() {
      await pool.query('SELECT 1');
    },

    async runExclusiveJob(jobName, job) {
      await runTransaction(pool, async (client) => {
        const result = await client.query<{ isAcquired: boolean }>(
          'SELECT pg_try_advisory_xact_lock(hashtext($1)) AS "isAcquired"',
          [jobName],
        );
        if (getOnlyRow(result).isAcquired) await job();
      });
    },
  };
}
