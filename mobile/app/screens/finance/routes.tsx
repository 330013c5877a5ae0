import type { ReactNode } from 'react';

export type FinanceParamList = {
  TransactionEditor: { transactionId?: string };
};

export const financeRoutes: ReactNode = <></>;
