import type { RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './httpError.js';

interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

export const RATE_LIMITS = {
  codesPerEmail: { maxCount: 10, windowSeconds: 60 * 60 },
  failuresPerEmail: { maxCount: 20, windowSeconds: 24 * 60 * 60 },
  signInRequestsPerIp: { maxCount: 120, windowSeconds: 60 },
} satisfies Record<string, RateLimit>;

export type RateLimits = typeof RATE_LIMITS;

type RateLimiter = Pick<RateLimiterAbstract, 'consume' | 'reward' | 'keyPrefix' | 'points' | 'duration'>;

export type RateLimiterFactory = (name: keyof RateLimits, limit: RateLimit) => RateLimiter;

/** Counts one event for `key`, and throws a 429 error when that exceeds the limit. */
export async function enforceRateLimit(limiter: RateLimiter, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    // A store failure rejects with an Error; an exceeded limit rejects with a RateLimiterRes.
    if (rejection instanceof Error) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil((rejection as RateLimiterRes).msBeforeNext / 1000));
    const message = `Rate limit ${limiter.keyPrefix} exceeded: ${limiter.points} per ${limiter.duration} seconds`;
    throw new HttpError('rate_limited', message, { retryAfterSeconds });
  }
}
