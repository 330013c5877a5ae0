import { createDatabase, type DatabaseContext, type RootDatabase, type SqlConnection } from './database';
import { MIGRATIONS } from './migrations';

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
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000; PRAGMA foreign_keys = ON');
    // In KiB. The default of 2 MB is smaller than one index of a large practice.
    await connection.executeScript('PRAGMA cache_size = -32768');
    await migrateSchema(connection, migrations);
  } catch (error) {
    // Closing rolls back the incomplete migration.
    await connection.close();
    throw error;
  }
  return createDatabase(connection, context);
}
