import type { ReactNode } from 'react';
import { TransactionForm } from '../../../components/finance/TransactionForm';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useRecord } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/stack';

export function TransactionEditorScreen({ route, navigation }: ScreenProps<'TransactionEditor'>): ReactNode {
  const query = useRecord('transaction', route.params.transactionId);
  return (
    <Screen>
      <StackHeader title="Transaction" />
      {query.data === undefined ? (
        <QueryFallback queries={[query]} />
      ) : (
        <TransactionForm transaction={query.data} onSaved={navigation.goBack} />
      )}
    </Screen>
  );
}
