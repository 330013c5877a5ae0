import type { ReactNode } from 'react';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useDatabaseAction } from '../../hooks/useDatabaseAction';
import { useSheet } from '../../hooks/useSheet';
import type { TransactionListItem } from '../../lib/domain/finance';
import { setIncomeRetained } from '../../lib/repositories/transactions';
import { showUndoToast } from '../../lib/stores/toastStore';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TransactionRow } from './TransactionRow';

interface RetainedIncomeSheetProps {
  transaction: TransactionListItem;
  onClose(): void;
}

export function RetainedIncomeSheet({ transaction, onClose }: RetainedIncomeSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const setRetained = useDatabaseAction(setIncomeRetained);
  const [deletePayment] = useAsyncHandler(async () => {
    await setRetained(transaction.id, false);
    showUndoToast('Payment deleted', () => setRetained(transaction.id, true));
    sheet.closeSheet();
  });

  return (
    <Sheet controller={sheet} title="Kept payment">
      <RowGroup>
        <TransactionRow transaction={transaction} />
      </RowGroup>
      <Text color="secondaryText">
        You kept this payment when you deleted its client. It can be deleted, but not changed.
      </Text>
      <Button
        label="Delete payment"
        icon="trash-outline"
        variant="danger"
        isDisabled={sheet.isClosing}
        onPress={deletePayment}
      />
    </Sheet>
  );
}
