import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { usePullToRefresh } from '../../hooks/useSync';
import { formatWeekdayDate, parseCalendarDate } from '../../lib/domain/dates';
import type { TransactionListItem } from '../../lib/domain/finance';
import { spacing } from '../../lib/theme/tokens';
import { CardSegment } from '../ui/CardSegment';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';
import { TransactionRow } from './TransactionRow';

/** The header usually fills the screen, so it paints before the rows render. */
const ROW_DELAY_MS = 50;

interface TransactionListProps {
  /** Sorted by date. */
  transactions: TransactionListItem[];
  header: ReactElement;
  emptyState: ReactElement;
  onPressTransaction(transaction: TransactionListItem): void;
  onEndReached(): void;
}

/** Each day's transactions form one card below that day's heading. */
export function TransactionList({
  transactions,
  header,
  emptyState,
  onPressTransaction,
  onEndReached,
}: TransactionListProps): ReactNode {
  const pullToRefresh = usePullToRefresh();
  // Not `useDeferredValue`: FlashList crashes when a render is interrupted. One row prevents `emptyState`.
  const rows = useHasElapsed(ROW_DELAY_MS) ? transactions : transactions.slice(0, 1);

  function renderItem({ item, index }: { item: TransactionListItem; index: number }): ReactElement {
    const isFirstOfDay = rows[index - 1]?.date !== item.date;
    return (
      <>
        {isFirstOfDay && (
          <Text role="heading" variant="captionBold" color="secondaryText" style={styles.dayHeading}>
            {formatWeekdayDate(parseCalendarDate(item.date))}
          </Text>
        )}
        <CardSegment isFirst={isFirstOfDay} isLast={rows[index + 1]?.date !== item.date}>
          <TransactionRow transaction={item} onPress={() => onPressTransaction(item)} />
        </CardSegment>
      </>
    );
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={(transaction) => transaction.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xxs },
});
