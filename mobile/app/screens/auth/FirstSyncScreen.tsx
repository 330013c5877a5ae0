import type { ReactNode } from 'react';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { Button } from '../../../components/ui/Button';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useAuthService } from '../../../contexts/AuthContext';
import { useSession } from '../../../contexts/SessionContext';
import { useSyncStatus } from '../../../hooks/useSync';

/** Shown until the first page arrives: before that, a new account and an existing one look the same. */
export function FirstSyncScreen(): ReactNode {
  const { signOut } = useAuthService();
  const { syncEngine } = useSession();
  const failure = useSyncStatus((status) => status.failure);
  const isSyncing = useSyncStatus((status) => status.isSyncing);

  if (!failure) {
    return (
      <AuthLayout title="Opening your practice" message="This takes a moment the first time on a phone.">
        <Skeleton isCompact />
      </AuthLayout>
    );
  }

  const message =
    failure === 'storage'
      ? 'We couldn’t save to this phone. Check that it has free space.'
      : 'We can’t reach Dermafolio. This phone needs a connection once; after that it works offline.';
  return (
    <AuthLayout title="Almost there" message={message}>
      <Button label="Retry" icon="refresh" isLoading={isSyncing} onPress={syncEngine.requestSync} />
      <Button label="Sign out" variant="secondary" onPress={signOut} />
    </AuthLayout>
  );
}
