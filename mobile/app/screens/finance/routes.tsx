import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { TransactionEditorScreen } from './TransactionEditorScreen';

export type FinanceParamList = {
  TransactionEditor: { transactionId?: string };
};

export const financeRoutes: ReactNode = <Stack.Screen name="TransactionEditor" component={TransactionEditorScreen} />;
