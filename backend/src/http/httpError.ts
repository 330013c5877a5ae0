import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'invalid_code',
  'expired_code',
  'invalid_photo',
  'unauthorized',
  'not_found',
  'payload_too_large',
  'storage_limit_exceeded',
  'too_many_attempts',
  'rate_limited',
  'internal_error',
  'database_unavailable',
  'mail_unavailable',
  'storage_unavailable',
]);

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorResponse' });

type ErrorCode = z.infer<typeof errorCodeSchema>;

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  expired_code: 400,
  invalid_photo: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  storage_limit_exceeded: 413,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  storage_unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ErrorOptions & { retryAfterSeconds?: number } = {}) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
