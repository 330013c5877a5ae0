import { QueryClientProvider } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import type { Session } from '../lib/auth/authService';
import { createQueryClient, invalidateQueriesOnCommit } from '../lib/database/queryClient';
import { answerConfirmation } from '../lib/stores/confirmationStore';
import { dismissAllToasts } from '../lib/stores/toastStore';
import { registerSyncTriggers } from '../lib/sync/syncTriggers';
import { SessionContext } from './SessionContext';

/** Removes the account's data from the state that outlives this tree. */
function clearGlobalState(): void {
  dismissAllToasts();
  answerConfirmation(false);
  void Image.clearMemoryCache();
}

/** Owns one account's query cache and sync triggers. It is remounted when the account changes. */
export function SessionProvider({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => invalidateQueriesOnCommit(session.database, queryClient), [session, queryClient]);
  useEffect(() => registerSyncTriggers(session.syncEngine), [session]);
  useEffect(() => clearGlobalState, []);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
