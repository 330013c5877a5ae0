import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceLocale } from '../../contexts/DeviceLocaleContext';
import { useFormatters } from '../../contexts/SettingsContext';
import { buildIncomeBars, listGranularities, type DailyIncome, type Granularity } from '../../lib/domain/incomeChart';
import { containsDate, formatPeriod, type Period } from '../../lib/domain/period';
import { spacing } from '../../lib/theme/tokens';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { IncomeBars } from './IncomeBars';

const GRANULARITY_LABELS: Record<Granularity, string> = { day: 'Day', week: 'Week', month: 'Month', year: 'Year' };

interface IncomeChartProps {
  period: Period;
  /** In date order. */
  dailyIncome: DailyIncome[];
}

export function IncomeChart({ period, dailyIncome }: IncomeChartProps): ReactNode {
  const { formatMoney } = useFormatters();
  const { weekStartsOn } = useDeviceLocale();
  const [preferredGranularity, setPreferredGranularity] = useState<string>('day');
  const [pressedDate, setPressedDate] = useState('');

  const granularities = listGranularities(period);
  const granularity = granularities.find((candidate) => candidate === preferredGranularity) ?? granularities[0];
  const bars = buildIncomeBars(period, dailyIncome, granularity, weekStartsOn);
  const selectedDate = containsDate(period, pressedDate) ? pressedDate : (dailyIncome.at(-1)?.date ?? period.endDate);
  const selectedBar = bars.find((bar) => containsDate(bar.period, selectedDate));
  if (!selectedBar) return null;

  return (
    <>
      <IncomeBars bars={bars} selectedBar={selectedBar} onSelect={(bar) => setPressedDate(bar.period.startDate)} />
      <View style={styles.footer}>
        <View accessible role="status" style={styles.selection}>
          <Text variant="caption" color="secondaryText">
            {formatPeriod(selectedBar.period)}
          </Text>
          <Text variant="bodyBold" color="accent" isTabular>
            {formatMoney(selectedBar.amount)}
          </Text>
        </View>
        {granularities.length > 1 && (
          <SegmentedControl
            label="Income by"
            options={Object.fromEntries(granularities.map((option) => [option, GRANULARITY_LABELS[option]]))}
            value={granularity}
            onChange={setPreferredGranularity}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  selection: { flexGrow: 1 },
});
