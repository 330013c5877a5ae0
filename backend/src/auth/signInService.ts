import { createHmac, randomInt } from 'node:crypto';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import { enforceRateLimit } from '../http/rateLimits.js';
import type { MailMessage } from '../mail/mailer.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

interface SignInService {
  sendCode(email: string, ipAddress: string): Promise<void>;
  /** Returns the account id. The first successful verification creates the account. */
  verifyCode(email: string, code: string, ipAddress: string): Promise<string>;
}

export function generateSignInCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

function buildCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Dermafolio sign-in code',
    text: [
      `Your Dermafolio code is ${code}`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export function createSignInService(dependencies: Dependencies): SignInService {
  const { repositories, rateLimits, mailer, jwtSecret, getCurrentTime } = dependencies;
  const { accounts, signInCodes, createRateLimiter } = repositories;
  const ipLimiter = createRateLimiter('signInRequestsPerIp', rateLimits.signInRequestsPerIp);
  const codeLimiter = createRateLimiter('codesPerEmail', rateLimits.codesPerEmail);
  const failureLimiter = createRateLimiter('failuresPerEmail', rateLimits.failuresPerEmail);

  /** Also applied to rate limit keys, so that their table holds no email or IP address. */
  function computeHmac(...values: string[]): string {
    return createHmac('sha256', `sign-in:${jwtSecret}`).update(values.join('\n')).digest('hex');
  }

  return {
    async sendCode(email, ipAddress) {
      await enforceRateLimit(ipLimiter, computeHmac(ipAddress));
      await enforceRateLimit(codeLimiter, computeHmac(email));

      const code = dependencies.generateSignInCode(email);
      const expiresAt = new Date(getCurrentTime().getTime() + CODE_LIFETIME_MINUTES * 60_000);
      await signInCodes.saveCode(email, computeHmac(email, code), expiresAt);
      try {
        await mailer.sendMail(buildCodeMessage(email, code));
      } catch (cause) {
        await codeLimiter.reward(computeHmac(email));
        throw new HttpError('mail_unavailable', 'The SMTP server did not accept the message', { cause });
      }
    },

    async verifyCode(email, code, ipAddress) {
      await enforceRateLimit(ipLimiter, computeHmac(ipAddress));

      const storedCode = await signInCodes.incrementAttemptCount(email);
      if (storedCode && storedCode.attemptCount > MAX_ATTEMPTS_PER_CODE) {
        const message = `code: more than ${MAX_ATTEMPTS_PER_CODE} attempts; request a new code`;
        throw new HttpError('too_many_attempts', message, { retryAfterSeconds: 1 });
      }
      if (!storedCode || storedCode.expiresAt <= getCurrentTime()) {
        throw new HttpError('expired_code', 'code: expired or already used; request a new code');
      }

      // The failure is counted before the comparison and refunded on success, so concurrent guesses cannot
      // exceed the limit.
      await enforceRateLimit(failureLimiter, computeHmac(email));
      const isMatch = await signInCodes.consumeCode(email, computeHmac(email, code));
      if (!isMatch) throw new HttpError('invalid_code', 'code: does not match');
      await failureLimiter.reward(computeHmac(email));

      return accounts.findOrCreateAccount(email);
    },
  };
}
