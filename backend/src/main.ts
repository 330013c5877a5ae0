import { once } from 'node:events';
import { createApp } from './app.js';
import { generateSignInCode } from './auth/signInService.js';
import { parseConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createPostgresRepositories } from './database/postgresRepositories.js';
import type { Dependencies } from './dependencies.js';
import { closeServer } from './http/closeServer.js';
import { createLogger } from './http/logging.js';
import { RATE_LIMITS } from './http/rateLimits.js';
import { createSmtpMailer } from './mail/mailer.js';
import { createPhotoStorage } from './photos/photoStorage.js';
import { schedulePurgeJob } from './purgeJob.js';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const pool = createPool(config.DATABASE_URL, logger);

const dependencies: Dependencies = {
  repositories: createPostgresRepositories(pool),
  photoStorage: createPhotoStorage(config.PHOTO_DIRECTORY),
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  logger,
  jwtSecret: config.JWT_SECRET,
  rateLimits: {
    ...RATE_LIMITS,
    requestsPerAccount: { maxCount: config.ACCOUNT_REQUESTS_PER_MINUTE, windowSeconds: 60 },
  },
  storageLimits: { recordBytes: config.ACCOUNT_RECORD_BYTES, photoBytes: config.ACCOUNT_PHOTO_BYTES },
  trustedProxyCount: config.TRUST_PROXY,
  corsOrigins: config.CORS_ORIGINS,
  generateSignInCode,
  getCurrentTime: () => new Date(),
};

const server = createApp(dependencies).listen(config.PORT, config.HOST);
await once(server, 'listening');
const stopPurgeJob = schedulePurgeJob(dependencies);

function abortShutdown(): never {
  logger.error({ timeoutSeconds: config.SHUTDOWN_TIMEOUT_SECONDS }, 'Shutdown timed out');
  process.exit(1);
}

async function stopServer(signal: NodeJS.Signals): Promise<void> {
  if (!server.listening) return;
  logger.info({ signal }, 'Server is shutting down');
  setTimeout(abortShutdown, config.SHUTDOWN_TIMEOUT_SECONDS * 1000).unref();
  await Promise.all([closeServer(server), stopPurgeJob()]);
  await pool.end();
}

process.once('SIGTERM', stopServer);
process.once('SIGINT', stopServer);
logger.info({ address: server.address() }, 'Server is listening');
