import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FinanceExportSheet } from '../../../components/finance/FinanceExportSheet';
import { OverviewSections } from '../../../components/finance/OverviewSections';
import { PeriodSheet } from '../../../components/finance/PeriodSheet';
import { PeriodStepper } from '../../../components/finance/PeriodStepper';
import { RetainedIncomeSheet } from '../../../components/finance/RetainedIncomeSheet';
import { TransactionList } from '../../../components/finance/TransactionList';
import { TransactionTypeFilter } from '../../../components/finance/TransactionTypeFilter';
import { TabScreen } from '../../../components/navigation/TabScreen';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { useStartOfToday } from '../../../hooks/useStartOfToday';
import { useFinanceOverview, useTransactions } from '../../../hooks/useFinance';
import { convertToCalendarDate } from '../../../lib/domain/dates';
import type { TransactionListItem, TransactionType } from '../../../lib/domain/finance';
import { getMonthPeriod, type Period } from '../../../lib/domain/period';
import { spacing } from '../../../lib/theme/tokens';

const INITIAL_ROW_LIMIT = 40;

const EMPTY_TITLES = { all: 'No transactions', income: 'No income', expense: 'No expenses' };

export function FinanceScreen(): ReactNode {
  const navigation = useNavigation();
  const startOfToday = useStartOfToday();
  const today = convertToCalendarDate(startOfToday);
  // Null follows the current month, also when that changes while the app stays open.
  const [chosenPeriod, setChosenPeriod] = useState<Period | null>(null);
  const [type, setType] = useState<TransactionType>();
  const [limit, setLimit] = useState(INITIAL_ROW_LIMIT);
  const [openSheet, setOpenSheet] = useState<'period' | 'export' | null>(null);
  const [retainedIncome, setRetainedIncome] = useState<TransactionListItem | null>(null);

  const currentMonth = getMonthPeriod(startOfToday);
  const period = chosenPeriod ?? currentMonth;
  const overviewQuery = useFinanceOverview(period, today);
  const transactionsQuery = useTransactions(period, { type, limit });
  const transactions = transactionsQuery.data;
  const overview = overviewQuery.data;

  function changePeriod(nextPeriod: Period): void {
    setChosenPeriod(isDeepEqual(nextPeriod, currentMonth) ? null : nextPeriod);
    setLimit(INITIAL_ROW_LIMIT);
  }

  function loadMoreTransactions(): void {
    // Doubling keeps the total cost of scrolling linear in the number of rows.
    if (transactions?.length === limit) setLimit(2 * limit);
  }

  function addTransaction(): void {
    navigation.navigate('TransactionEditor', {});
  }

  function openTransaction(transaction: TransactionListItem): void {
    if (transaction.reportId) navigation.navigate('VisitReport', { reportId: transaction.reportId });
    else if (transaction.isRetainedIncome) setRetainedIncome(transaction);
    else navigation.navigate('TransactionEditor', { transactionId: transaction.id });
  }

  const headerActions = (
    <>
      <IconButton icon="add" label="Add transaction" variant="primary" onPress={addTransaction} />
      <IconButton icon="share-outline" label="Export" onPress={() => setOpenSheet('export')} />
    </>
  );

  return (
    <TabScreen overline="Your practice" title="Finance" headerActions={headerActions}>
      <PeriodStepper period={period} onChange={changePeriod} onOpenPicker={() => setOpenSheet('period')} />
      {overview && transactions ? (
        <TransactionList
          transactions={transactions}
          onPressTransaction={openTransaction}
          onEndReached={loadMoreTransactions}
          header={
            <View style={styles.header}>
              <OverviewSections overview={overview} />
              {(transactions.length > 0 || type !== undefined) && (
                <TransactionTypeFilter type={type} onChange={setType} />
              )}
            </View>
          }
          emptyState={
            <EmptyState
              isCompact
              icon="wallet-outline"
              title={`${EMPTY_TITLES[type ?? 'all']} in this period`}
              message="Visit reports add their income here. Add expenses and other income yourself."
              secondaryAction={{ label: 'Add a transaction', icon: 'add', onPress: addTransaction }}
            />
          }
        />
      ) : (
        <QueryFallback queries={[overviewQuery, transactionsQuery]} />
      )}
      {openSheet === 'period' && (
        <PeriodSheet period={period} today={today} onChange={changePeriod} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'export' && <FinanceExportSheet period={period} onClose={() => setOpenSheet(null)} />}
      {retainedIncome && <RetainedIncomeSheet transaction={retainedIncome} onClose={() => setRetainedIncome(null)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
