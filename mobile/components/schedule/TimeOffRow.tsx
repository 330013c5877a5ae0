import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { getTimeOffInterval } from '../../lib/domain/intervals';
import { formatTimeOffPeriod, getTimeOffTitle, isAllDayInterval } from '../../lib/domain/timeOff';
import type { TimeOff } from '../../types/records';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

interface TimeOffRowProps {
  timeOff: TimeOff;
  currentTime: Date;
  onPress(): void;
}

export function TimeOffRow({ timeOff, currentTime, onPress }: TimeOffRowProps): ReactNode {
  const formatters = useFormatters();
  const interval = getTimeOffInterval(timeOff);
  const isPast = interval.end <= currentTime;
  const icon = isAllDayInterval(interval) ? 'sunny-outline' : 'time-outline';
  return (
    <Row
      leading={<IconTile icon={icon} color={isPast ? 'secondaryText' : 'info'} />}
      title={getTimeOffTitle(timeOff)}
      subtitle={formatTimeOffPeriod(interval, formatters)}
      trailing={isPast && <Badge label="Past" color="secondaryText" />}
      hasChevron
      onPress={onPress}
    />
  );
}
