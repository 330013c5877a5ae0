import type { UseQueryResult } from '@tanstack/react-query';
import type { DueBackByClientId } from '../lib/domain/dueBack';
import { getDueBack, setDueBackDismissed } from '../lib/repositories/dueBack';
import { showUndoToast } from '../lib/stores/toastStore';
import { useAsyncHandler } from './useAsyncHandler';
import { useDatabaseAction } from './useDatabaseAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useDueBack(today: Date): UseQueryResult<DueBackByClientId> {
  return useDatabaseQuery({
    queryKey: ['dueBack', today],
    tables: ['clients', 'appointments', 'visitReports', 'procedures'],
    runQuery: (database) => getDueBack(database, today),
    keepsPreviousData: true,
    tabName: 'Clients',
  });
}

/** Returns the handler that dismisses a client from the due-back list and shows the undo toast. */
export function useDueBackDismissal(): (clientId: string) => void {
  const setDismissed = useDatabaseAction(setDueBackDismissed);
  const [dismissClient] = useAsyncHandler(async (clientId: string) => {
    await setDismissed(clientId, true);
    showUndoToast('Dismissed until the next visit', () => setDismissed(clientId, false), 'eye-off-outline');
  });
  return dismissClient;
}
