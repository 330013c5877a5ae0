import { createApp } from './app.js';
import { generateSignInCode } from './auth/signInService.js';
import { parseConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createPostgresRepositories } from './database/postgresRepositories.js';
import type { Dependencies } from './dependencies.js';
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
  rateLimits: RATE_LIMITS,
  trustedProxyCount: config.TRUST_PROXY,
  corsOrigins: config.CORS_ORIGINS,
  generateSignInCode,
  getCurrentTime: () => new Date(),
};

const server = createApp(dependencies).listen(config.PORT, config.HOST, (error) => {
  if (error) throw error;
  logger.info({ host: config.HOST, port: config.PORT }, 'Server is listening');
});
const stopPurgeJob = schedulePurgeJob(dependencies);

function stopServer(signal: NodeJS.Signals): void {
  logger.info({ signal }, 'Server is shutting down');
  stopPurgeJob();
  server.close(() => void pool.end());
}

process.once('SIGTERM', stopServer);
process.once('SIGINT', stopServer);
