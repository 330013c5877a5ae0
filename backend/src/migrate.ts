import { applyMigrations } from './database/migrations.js';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) throw new Error('Environment variable DATABASE_URL is required');

const migrationNames = await applyMigrations(databaseUrl);
console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
