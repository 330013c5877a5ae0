import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPeriod, isSingleMonth, parsePeriod, type Period } from '../../lib/domain/period';
import type { ProfitChange } from '../../lib/repositories/financeSummary';
import { Badge } from '../ui/Badge';

const MAX_DISPLAYED_PERCENTAGE = 999;

function formatBaseline(period: Period, previousPeriod: Period): string {
  if (!isSingleMonth(period)) return 'previous';
  const { end } = parsePeriod(previousPeriod);
  return isSingleMonth(previousPeriod) ? format(end, 'MMM') : `1–${format(end, 'd MMM')}`;
}

export function ProfitChangeBadge({ period, change }: { period: Period; change: ProfitChange }): ReactNode {
  const isDecrease = change.percentage < 0;
  const magnitude = Math.abs(change.percentage);
  const percentageText = magnitude > MAX_DISPLAYED_PERCENTAGE ? `${MAX_DISPLAYED_PERCENTAGE}%+` : `${magnitude}%`;
  const description = `${isDecrease ? 'Down' : 'Up'} ${percentageText} against ${formatPeriod(change.previousPeriod)}`;
  return (
    <View accessible role="group" aria-label={description}>
      <Badge
        label={`${percentageText} vs ${formatBaseline(period, change.previousPeriod)}`}
        icon={isDecrease ? 'trending-down' : 'trending-up'}
        color={isDecrease ? 'danger' : 'success'}
      />
    </View>
  );
}
