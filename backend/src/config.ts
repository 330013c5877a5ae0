import { z } from 'zod';
import { STORAGE_LIMITS } from './account/storageLimits.js';
import { RATE_LIMITS } from './http/rateLimits.js';
import { formatValidationError } from './http/validation.js';

const positiveIntegerSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  JWT_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  PHOTO_DIRECTORY: z.string().min(1),
  HOST: z.string().default('127.0.0.1'),
  /** 0 selects a free port. */
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((origins) => origins.split(',').map((origin) => origin.trim()))
    .default([]),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  ACCOUNT_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(RATE_LIMITS.requestsPerAccount.maxCount),
  ACCOUNT_RECORD_BYTES: positiveIntegerSchema.default(STORAGE_LIMITS.recordBytes),
  ACCOUNT_PHOTO_BYTES: positiveIntegerSchema.default(STORAGE_LIMITS.photoBytes),
  SHUTDOWN_TIMEOUT_SECONDS: positiveIntegerSchema.default(20),
});

type Config = z.infer<typeof configSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables: ${formatValidationError(result.error)}`);
  }
  return result.data;
}
