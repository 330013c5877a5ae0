import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { expect } from '@playwright/test';
import sirv from 'sirv';
import { BACKEND_DIRECTORY, DEV_APP_DIRECTORY, requireServerPackages, runNpm } from '../../dev/scripts/environment';
import { buildDatabaseUrl, dropDatabase, prepareDatabase } from '../../dev/scripts/postgres';
import { startSmtpServer } from './mailbox';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL, SMTP_PORT, STACK_DIRECTORY } from './stackAddresses';

export const STACK_DATABASE_URL = buildDatabaseUrl(`dermafolio_e2e_${PREVIEW_PORT}`);

async function startProductionServer() {
  const serverProcess = spawn(process.execPath, ['dist/main.js'], {
    cwd: BACKEND_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      DATABASE_URL: STACK_DATABASE_URL,
      JWT_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
      MAIL_FROM: 'Dermafolio <sign-in@example.com>',
      PHOTO_DIRECTORY: path.join(STACK_DIRECTORY, 'photos'),
      HOST: '127.0.0.1',
      PORT: String(API_PORT),
      CORS_ORIGINS: PREVIEW_URL,
      TRUST_PROXY: '1',
      LOG_LEVEL: 'warn',
    },
  });
  await expect(() => fetch(`${API_URL}/health`)).toPass({ timeout: 30_000, intervals: [100] });
  return serverProcess;
}

/**
 * Builds and starts the preview, the production server on a new database, and a loopback SMTP server. Returns the
 * function that stops them. E2E_SKIP_BUILD=1 reuses the previous builds.
 */
export default async function startStack() {
  requireServerPackages();
  await dropDatabase(STACK_DATABASE_URL);
  await prepareDatabase(STACK_DATABASE_URL);

  if (!process.env.E2E_SKIP_BUILD) {
    runNpm(BACKEND_DIRECTORY, ['run', 'build']);
    runNpm(DEV_APP_DIRECTORY, ['run', 'build'], { EXPO_PUBLIC_API_URL: API_URL, EXPO_NO_TELEMETRY: '1' });
  }

  const smtpServer = await startSmtpServer();
  const previewServer = createServer(sirv(path.join(DEV_APP_DIRECTORY, 'dist'), { etag: true }));
  await once(previewServer.listen(PREVIEW_PORT, '127.0.0.1'), 'listening');
  const serverProcess = await startProductionServer();
  const serverExit = once(serverProcess, 'exit');

  return async function stopStack() {
    serverProcess.kill();
    previewServer.close();
    smtpServer.close();
    await serverExit;
    await dropDatabase(STACK_DATABASE_URL);
    rmSync(STACK_DIRECTORY, { recursive: true, force: true });
  };
}
