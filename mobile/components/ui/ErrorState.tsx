import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry, isCompact }: { onRetry(): void; isCompact?: boolean }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="danger"
      title="Something went wrong"
      message="We couldn’t show this just now. Everything you saved is still there."
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
