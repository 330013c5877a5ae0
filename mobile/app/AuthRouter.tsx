import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ErrorState } from '../components/ui/ErrorState';
import { Screen } from '../components/ui/Screen';
import { useAuthService } from '../contexts/AuthContext';
import { SessionProvider } from '../contexts/SessionProvider';
import { AccountRouter } from './AccountRouter';
import { OrphanedDataScreen } from './screens/auth/OrphanedDataScreen';
import { SignInFlow } from './screens/auth/SignInFlow';

export function AuthRouter(): ReactNode {
  const { stateStore, restoreSession } = useAuthService();
  const authState = useStore(stateStore);

  switch (authState.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <Screen>
          <ErrorState onRetry={restoreSession} />
        </Screen>
      );
    case 'signedOut':
      return <SignInFlow expiredEmail={authState.expiredEmail} />;
    case 'hasOrphanedData':
      return <OrphanedDataScreen {...authState.actions} />;
    case 'signedIn':
      return (
        <SessionProvider key={authState.session.accountId} session={authState.session}>
          <AccountRouter />
        </SessionProvider>
      );
  }
}
