import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { InitialRecordLoader } from '../../../components/editor/InitialRecordLoader';
import { RecordEditorLayout } from '../../../components/editor/RecordEditorLayout';
import { TransactionFields } from '../../../components/finance/TransactionFields';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useRecordEditor } from '../../../hooks/useRecordEditor';
import { buildTransactionInput, transactionFormSchema } from '../../../lib/forms/transactionForm';
import { showToast } from '../../../lib/stores/toastStore';
import type { Transaction } from '../../../types/records';
import type { ScreenProps } from '../../navigation/stack';

function TransactionEditor({ transaction }: { transaction: Transaction | null }): ReactNode {
  const { goBack } = useNavigation();
  const editor = useRecordEditor({
    recordType: 'transaction',
    initialRecord: transaction,
    schema: transactionFormSchema,
    defaultValues: buildTransactionInput(transaction, useFormatters()),
    onSaved() {
      // The transaction can lie outside the period that Finance shows.
      showToast({ message: 'Transaction saved' });
      goBack();
    },
    onDeleted: goBack,
  });

  return (
    <RecordEditorLayout
      noun="transaction"
      isNew={!transaction}
      editor={editor}
      onDelete={() => editor.deleteRecord({ message: 'Transaction deleted' })}
    >
      <TransactionFields control={editor.form.control} isNew={!transaction} />
    </RecordEditorLayout>
  );
}

export function TransactionEditorScreen({ route }: ScreenProps<'TransactionEditor'>): ReactNode {
  return (
    <InitialRecordLoader recordType="transaction" id={route.params.transactionId}>
      {(transaction) => <TransactionEditor transaction={transaction} />}
    </InitialRecordLoader>
  );
}
