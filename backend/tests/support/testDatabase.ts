import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { applyMigrations } from '../../src/database/migrations.js';

function buildDatabaseUrl(databaseName) {
  if (!process.env.DATABASE_URL) throw new Error('Environment variable DATABASE_URL is required');
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(sql) {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** A new, migrated database on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const databaseName = `dermafolio_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
  await applyMigrations(databaseUrl);
  return { databaseUrl, dropDatabase: () => runMaintenanceQuery(`DROP DATABASE ${databaseName}`) };
}
