import { formatDistanceStrict } from 'date-fns';
import { ApiError } from '../api/apiError';

export interface SignInFailure {
  message: string;
  /** True when repeating the same request can succeed. */
  isRetryable: boolean;
}

const DEFAULT_RETRY_AFTER_SECONDS = 60;

export function describeSignInFailure(error: unknown): SignInFailure {
  if (!(error instanceof ApiError)) {
    return { message: 'We couldn’t set up this phone. Check that it has free space.', isRetryable: true };
  }
  switch (error.code) {
    case 'invalid_request':
      return { message: 'Check the email address and try again.', isRetryable: false };
    case 'invalid_code':
      return { message: 'That code isn’t right. Check the latest email and try again.', isRetryable: false };
    case 'expired_code':
      return { message: 'That code has expired. Send yourself a new one.', isRetryable: false };
    case 'too_many_attempts':
      return { message: 'Too many attempts with this code. Send yourself a new one.', isRetryable: false };
    case 'rate_limited': {
      const delayMs = (error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS) * 1000;
      const delayText = formatDistanceStrict(delayMs, 0, { roundingMethod: 'ceil' });
      return { message: `Too many attempts. Try again in ${delayText}.`, isRetryable: false };
    }
    case 'timeout':
      return { message: 'This is taking too long. Check your connection.', isRetryable: true };
    case 'unreachable':
      return { message: 'We can’t reach Dermafolio. Check your connection.', isRetryable: true };
    case 'mail_unavailable':
      return { message: 'We couldn’t send the email. Check the address, or try again shortly.', isRetryable: true };
    default:
      return { message: 'Dermafolio is having trouble. Try again shortly.', isRetryable: true };
  }
}
