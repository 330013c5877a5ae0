import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import type { FinanceOverview } from '../../hooks/useFinance';
import { formatInteger } from '../../lib/domain/labels';
import { SummaryStrip } from '../ui/SummaryStrip';
import { BreakdownSection } from './BreakdownSection';
import { ProfitCard } from './ProfitCard';

export function OverviewSections({ overview }: { overview: FinanceOverview }): ReactNode {
  const { formatMoney } = useFormatters();
  const { summary } = overview;
  const visitFigures = [
    { label: 'Paid visits', value: formatInteger(summary.paidVisitCount) },
    { label: 'Average visit', value: formatMoney(summary.averageVisitIncome) },
  ];
  return (
    <>
      <ProfitCard overview={overview} />
      {summary.paidVisitCount > 0 && <SummaryStrip items={visitFigures} />}
      <BreakdownSection title="By procedure" entries={summary.incomeByProcedure} total={summary.income} color="link" />
      <BreakdownSection
        title="By payment method"
        entries={summary.incomeByMethod}
        total={summary.income}
        color="success"
      />
      <BreakdownSection
        title="Expenses by category"
        entries={summary.expensesByCategory}
        total={summary.expenses}
        color="danger"
      />
    </>
  );
}
