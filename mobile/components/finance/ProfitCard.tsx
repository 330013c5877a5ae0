import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FinanceOverview } from '../../hooks/useFinance';
import { spacing } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { Figure } from './Figure';
import { IncomeChart } from './IncomeChart';
import { ProfitChangeBadge } from './ProfitChangeBadge';

export function ProfitCard({ overview }: { overview: FinanceOverview }): ReactNode {
  const { summary, profitChange } = overview;
  return (
    <Card style={styles.card}>
      <View style={[styles.figures, styles.headline]}>
        <Figure isHeadline label="Profit" amount={summary.profit} color={summary.profit < 0 ? 'danger' : 'text'} />
        {profitChange && <ProfitChangeBadge period={summary.period} change={profitChange} />}
      </View>
      <View style={styles.figures}>
        <Figure label="Income" amount={summary.income} color="success" />
        <Figure label="Expenses" amount={summary.expenses} color="danger" />
        <Figure label="Products used" amount={summary.productCost} color="secondaryText" />
      </View>
      {summary.income > 0 && <IncomeChart period={summary.period} dailyIncome={summary.dailyIncome} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  headline: { alignItems: 'flex-start' },
});
