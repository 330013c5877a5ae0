import type { ReactNode } from 'react';
import type { SignInFailure } from '../../lib/auth/signInErrors';
import { Banner } from '../ui/Banner';

interface SignInFailureBannerProps {
  failure: SignInFailure;
  onRetry(): void;
}

export function SignInFailureBanner({ failure, onRetry }: SignInFailureBannerProps): ReactNode {
  const action = failure.isRetryable ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Banner color="danger" icon="alert-circle" messages={[{ text: failure.message }]} action={action} />;
}
