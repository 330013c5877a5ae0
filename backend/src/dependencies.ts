import type { Logger } from 'pino';
import type { AccountRepository } from './account/accountRepository.js';
import type { StorageUsage } from './account/storageLimits.js';
import type { SessionRepository } from './auth/sessionRepository.js';
import type { SignInCodeRepository } from './auth/signInCodeRepository.js';
import type { RateLimiterFactory, RateLimits } from './http/rateLimits.js';
import type { Mailer } from './mail/mailer.js';
import type { PhotoStorage } from './photos/photoStorage.js';
import type { RecordRepository } from './sync/recordRepository.js';

export interface Repositories {
  accounts: AccountRepository;
  signInCodes: SignInCodeRepository;
  sessions: SessionRepository;
  records: RecordRepository;
  createRateLimiter: RateLimiterFactory;
  /** Rejects when the database does not answer. */
  checkHealth(): Promise<void>;
  /** Runs `job` unless another server instance holds the lock for `jobName`. */
  runExclusiveJob(jobName: string, job: () => Promise<void>): Promise<void>;
}

export interface Dependencies {
  repositories: Repositories;
  photoStorage: PhotoStorage;
  mailer: Mailer;
  logger: Logger;
  jwtSecret: string;
  rateLimits: RateLimits;
  storageLimits: StorageUsage;
  trustedProxyCount: number;
  corsOrigins: (string | RegExp)[];
  generateSignInCode(email: string): string;
  getCurrentTime(): Date;
}
