import pg from 'pg';
import { BACKEND_DIRECTORY, DATABASE_URL, runNpm, SetupError } from './environment';

const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

/** The URL of `databaseName` on the server at DATABASE_URL. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function convertToSetupError(error: NodeJS.ErrnoException, client: pg.Client): Error {
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return new SetupError(
      `Role "${client.user}" cannot create databases. As a superuser, run: ALTER ROLE "${client.user}" CREATEDB;`,
    );
  }
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS) || error.message.startsWith('SASL')) {
    return new SetupError(
      `PostgreSQL refused role "${client.user}". Set the role and password in DATABASE_URL; see .env.example.`,
    );
  }
  if (['ECONNREFUSED', 'ENOTFOUND', 'ENOENT'].includes(error.code ?? '')) {
    return new SetupError(
      `PostgreSQL does not answer at ${client.host}:${client.port}. Start it, or set DATABASE_URL; see .env.example.`,
    );
  }
  return error;
}

async function runMaintenanceQuery(sql: string, parameters?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(sql, parameters);
  } catch (error) {
    throw convertToSetupError(error as NodeJS.ErrnoException, client);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is absent, and applies the server's migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery('SELECT 1 FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  runNpm(BACKEND_DIRECTORY, ['exec', 'tsx', 'src/migrate.ts'], { DATABASE_URL: databaseUrl });
}

/** WITH (FORCE) would fail during an autovacuum, whose worker only a superuser can terminate. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`);
}
