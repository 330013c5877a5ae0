import { once } from 'node:events';
import path from 'node:path';
import { STORAGE_LIMITS } from '../../backend/src/account/storageLimits';
import { createApp } from '../../backend/src/app';
import { generateSignInCode } from '../../backend/src/auth/signInService';
import { createPool } from '../../backend/src/database/pool';
import { createPostgresRepositories } from '../../backend/src/database/postgresRepositories';
import type { Dependencies } from '../../backend/src/dependencies';
import { createLogger } from '../../backend/src/http/logging';
import { RATE_LIMITS } from '../../backend/src/http/rateLimits';
import { createPhotoStorage } from '../../backend/src/photos/photoStorage';
import { schedulePurgeJob } from '../../backend/src/purgeJob';
import { ROOT_DIRECTORY, SetupError } from '../scripts/environment';
import { DEMO_CODE, DEMO_EMAIL, seedDemoAccount } from './demoAccount';
import { createMemoryPhotoStorage } from './memory/memoryPhotoStorage';
import { createMemoryRepositories } from './memory/memoryRepositories';

const PHOTO_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data/photos');

function createDevDependencies(databaseUrl: string | null): Dependencies {
  const logger = createLogger('warn');
  return {
    repositories: databaseUrl
      ? createPostgresRepositories(createPool(databaseUrl, logger))
      : createMemoryRepositories(),
    photoStorage: databaseUrl ? createPhotoStorage(PHOTO_DIRECTORY) : createMemoryPhotoStorage(),
    mailer: { sendMail: async ({ to, text }) => console.log(`Mail to ${to}: ${text.split('\n')[0]}`) },
    logger,
    jwtSecret: 'development-secret-not-for-production',
    // A developer signs in to one account far more often than a user does.
    rateLimits: { ...RATE_LIMITS, codesPerEmail: { ...RATE_LIMITS.codesPerEmail, maxCount: 1000 } },
    storageLimits: STORAGE_LIMITS,
    trustedProxyCount: 0,
    corsOrigins: [/^http:\/\/(localhost|[\d.]+):\d+$/],
    generateSignInCode: (email) => (email === DEMO_EMAIL ? DEMO_CODE : generateSignInCode()),
    getCurrentTime: () => new Date(),
  };
}

/** Listens on every interface, so that a phone can connect. A null `databaseUrl` keeps all data in memory. */
export async function startDevServer(databaseUrl: string | null, port: number): Promise<void> {
  const dependencies = createDevDependencies(databaseUrl);
  await seedDemoAccount(dependencies);
  try {
    await once(createApp(dependencies).listen(port), 'listening');
  } catch (error) {
    throw new SetupError(
      `The API cannot listen on port ${port} (${(error as NodeJS.ErrnoException).code}). Set PORT to a free port.`,
    );
  }
  schedulePurgeJob(dependencies);
  console.log(`API: http://localhost:${port}\nDemo login: ${DEMO_EMAIL}, code ${DEMO_CODE}`);
}
