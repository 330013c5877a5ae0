import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as vitest from 'vitest';
import { createPool } from '../src/database/pool.js';
import { createPostgresRepositories } from '../src/database/postgresRepositories.js';
import { createLogger } from '../src/http/logging.js';
import { createPhotoStorage } from '../src/photos/photoStorage.js';
import { defineApiContract } from './contract/apiContract.js';
import { createTestDatabase } from './support/testDatabase.js';

const { databaseUrl, dropDatabase } = await createTestDatabase();
const pool = createPool(databaseUrl, createLogger('silent'));
const photoDirectory = await mkdtemp(path.join(tmpdir(), 'dermafolio-photos-'));

vitest.afterAll(async () => {
  await pool.end();
  await dropDatabase();
  await rm(photoDirectory, { recursive: true });
});

defineApiContract(vitest, () => ({
  repositories: createPostgresRepositories(pool),
  photoStorage: createPhotoStorage(photoDirectory),
}));
