import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const DEV_APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app');

const environmentFile = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

export const DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/dermafolio_dev`;

/** A missing prerequisite. Its message is one line that names the fix. */
export class SetupError extends Error {}

export function requireServerPackages(): void {
  if (!existsSync(path.join(BACKEND_DIRECTORY, 'node_modules/express'))) {
    throw new SetupError('The server packages are not installed. Run "npm ci --prefix backend".');
  }
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}

/** Runs npm in `directory`, and shows only its standard error. */
export function runNpm(directory: string, npmArguments: string[], environment: Record<string, string> = {}): void {
  execFileSync('npm', npmArguments, {
    cwd: directory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}
