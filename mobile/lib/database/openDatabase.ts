import { createDatabase, type DatabaseContext, type RootDatabase, type SqlConnection } from './database';
import { MIGRATIONS } from './migrations';

/**
 * A file has one connection, so it can keep its lock. The default cache of 2 MB is smaller than one index of a large
 * practice; a negative size is in KiB. With the default checkpoint interval, every pulled page would be written twice.
 */
const CONNECTION_SETTINGS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 8000;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768`;

async function migrateSchema(connection: SqlConnection, migrations: string[]): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.user_version);
  if (storedVersion > migrations.length) {
    throw new RangeError(`Database schema version must be at most ${migrations.length}, received ${storedVersion}`);
  }

  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await connection.executeScript(
      `BEGIN IMMEDIATE; ${migrations[version - 1]}; PRAGMA user_version = ${version}; COMMIT`,
    );
  }
}

/** Configures `connection` and applies the migrations that it lacks. On failure the connection is closed. */
export async function openDatabase(
  connection: SqlConnection,
  context: DatabaseContext,
  migrations: string[] = MIGRATIONS,
): Promise<RootDatabase> {
  try {
    await connection.executeScript(CONNECTION_SETTINGS);
    await migrateSchema(connection, migrations);
  } catch (error) {
    // Closing rolls back the incomplete migration.
    await connection.close();
    throw error;
  }
  return createDatabase(connection, context);
}
