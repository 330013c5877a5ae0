// The operator runs this after restoring a backup, before starting the server.
import { existsSync } from 'node:fs';
import { parseConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createPostgresRepositories } from './database/postgresRepositories.js';
import { createLogger } from './http/logging.js';
import { createPhotoStorage } from './photos/photoStorage.js';
import { recoverFromRestore } from './restoreRecovery.js';

const config = parseConfig(process.env);
if (!existsSync(config.PHOTO_DIRECTORY)) {
  throw new Error(`PHOTO_DIRECTORY must be an existing directory, received ${config.PHOTO_DIRECTORY}`);
}

const pool = createPool(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
const { revokedSessionCount, missingPhotoCount } = await recoverFromRestore({
  repositories: createPostgresRepositories(pool),
  photoStorage: createPhotoStorage(config.PHOTO_DIRECTORY),
});
await pool.end();
console.log(`Revoked sessions: ${revokedSessionCount}\nPhotos without a file: ${missingPhotoCount}`);
