import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest, onTestFinished } from 'vitest';
import { createPool } from '../../src/database/pool.js';
import { createPostgresRepositories } from '../../src/database/postgresRepositories.js';
import { createLogger } from '../../src/http/logging.js';
import { createPhotoStorage } from '../../src/photos/photoStorage.js';
import { waitUntil } from './serverProcess.js';
import { startSmtpServer } from './smtpServer.js';
import { createTestDatabase } from './testDatabase.js';
import { startTestServer } from './testServer.js';

const silentLogger = createLogger('silent');

/** A server instance in the test's process, with its own connection pool. */
export async function startInstance(environment, overrides = {}) {
  const pool = createPool(environment.DATABASE_URL, silentLogger);
  const server = await startTestServer({
    repositories: createPostgresRepositories(pool),
    photoStorage: createPhotoStorage(environment.PHOTO_DIRECTORY),
    jwtSecret: environment.JWT_SECRET,
    getCurrentTime: () => new Date(),
    ...overrides,
  });
  onTestFinished(async () => {
    server.stopServer();
    await pool.end();
  });
  return server;
}

export async function listFileNames(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

export function waitForBlockedQueries(pool, expectedCount) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount >= expectedCount;
  });
}

/**
 * Sends `request`, blocks it inside its transaction at its write to `records`, and runs `callback` meanwhile.
 * Returns the request's response, or its error when the connection fails.
 */
export async function interruptWrite(pool, request, callback) {
  const client = await pool.connect();
  await client.query('BEGIN; LOCK TABLE records IN SHARE MODE');
  const outcome = request.catch((error) => error);
  try {
    await waitForBlockedQueries(pool, 1);
    await callback();
  } finally {
    client.release(true);
  }
  return outcome;
}

/** Each test gets empty tables, a photo directory and an SMTP server; `environment` configures a server for them. */
export const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern
  .extend('databaseUrl', { scope: 'file' }, async ({}, { onCleanup }) => {
    const { databaseUrl, dropDatabase } = await createTestDatabase();
    onCleanup(dropDatabase);
    return databaseUrl;
  })
  .extend('pool', ({ databaseUrl }, { onCleanup }) => {
    const pool = createPool(databaseUrl, silentLogger);
    onCleanup(() => pool.end());
    return pool;
  })
  .extend('photoDirectory', async ({ onTestFinished }) => {
    const photoDirectory = await mkdtemp(path.join(tmpdir(), 'dermafolio-photos-'));
    onTestFinished(() => rm(photoDirectory, { recursive: true }));
    return photoDirectory;
  })
  .extend('environment', async ({ databaseUrl, pool, photoDirectory }) => {
    await pool.query('DELETE FROM accounts; DELETE FROM sign_in_codes; DELETE FROM rate_limits');
    return {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: randomUUID(),
      SMTP_URL: `smtp://127.0.0.1:${await startSmtpServer()}`,
      MAIL_FROM: 'sign-in@example.com',
      PHOTO_DIRECTORY: photoDirectory,
      LOG_LEVEL: 'info',
    };
  })
  .extend('server', ({ environment }) => startInstance(environment))
  .extend('account', ({ server }) => server.signIn());
