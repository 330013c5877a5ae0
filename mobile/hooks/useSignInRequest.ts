import { useState } from 'react';
import { describeSignInFailure, type SignInFailure } from '../lib/auth/signInErrors';
import { useAsyncHandler } from './useAsyncHandler';

type RequestCallback = () => Promise<void>;

interface SignInRequest {
  /** Ignored while another request is running. */
  runRequest(request: RequestCallback): void;
  isRunning: boolean;
  failure: SignInFailure | null;
  /** Repeats the request that failed. */
  retryRequest(): void;
  clearFailure(): void;
}

export function useSignInRequest(): SignInRequest {
  const [failedAttempt, setFailedAttempt] = useState<{ request: RequestCallback; failure: SignInFailure } | null>(null);

  const [runRequest, isRunning] = useAsyncHandler((request: RequestCallback) => {
    setFailedAttempt(null);
    return request().catch((error: unknown) => setFailedAttempt({ request, failure: describeSignInFailure(error) }));
  });

  return {
    runRequest,
    isRunning,
    failure: failedAttempt?.failure ?? null,
    retryRequest: () => failedAttempt && runRequest(failedAttempt.request),
    clearFailure: () => setFailedAttempt(null),
  };
}
