import type { Request, RequestHandler, Response } from 'express';
import { RateLimiterMemory, type RateLimiterAbstract, type RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './httpError.js';

interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

export const RATE_LIMITS = {
  codesPerEmail: { maxCount: 10, windowSeconds: 60 * 60 },
  failuresPerEmail: { maxCount: 20, windowSeconds: 24 * 60 * 60 },
  signInRequestsPerIp: { maxCount: 120, windowSeconds: 60 },
  authRequestsPerIp: { maxCount: 1200, windowSeconds: 60 },
  /** The fastest client is an export, which downloads photos back to back. */
  requestsPerAccount: { maxCount: 12_000, windowSeconds: 60 },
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

/** Counts in this instance's memory, because a database write for every request would cost more than an idle pull. */
export function limitRequestRate(
  name: keyof RateLimits,
  { maxCount, windowSeconds }: RateLimit,
  getKey: (request: Request, response: Response) => string,
): RequestHandler {
  const limiter = new RateLimiterMemory({ keyPrefix: name, points: maxCount, duration: windowSeconds });
  return async (request, response, next) => {
    await enforceRateLimit(limiter, getKey(request, response));
    next();
  };
}
