import { format } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useDeviceLocale } from '../../contexts/DeviceLocaleContext';
import { useFormatters } from '../../contexts/SettingsContext';
import { listWeekDays } from '../../lib/domain/calendarDays';
import type { WeekdayHours } from '../../lib/domain/workingHours';
import {
  applyWeekdayInput,
  buildWeekdayInput,
  type TimeRange,
  type WeekdayFormValues,
} from '../../lib/forms/workingHoursForm';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { WeekdayHoursSheet } from './WeekdayHoursSheet';

interface WeekdayHoursListProps {
  value: WeekdayHours[];
  usualHours: TimeRange;
  onChange(weekdayHours: WeekdayHours[]): void;
}

export function WeekdayHoursList({ value, usualHours, onChange }: WeekdayHoursListProps): ReactNode {
  const { weekStartsOn } = useDeviceLocale();
  const { formatTimeOfDay } = useFormatters();
  const [editedDay, setEditedDay] = useState<Date | null>(null);

  function getInput(day: Date): WeekdayFormValues {
    const override = value.find(({ weekday }) => weekday === day.getDay());
    return buildWeekdayInput(override, usualHours);
  }

  function renderHours({ mode, hours }: WeekdayFormValues): ReactNode {
    if (mode === 'dayOff') return <Badge label="Day off" color="accent" />;
    const isCustom = mode === 'custom';
    return (
      <Text variant={isCustom ? 'captionBold' : 'caption'} color={isCustom ? 'link' : 'secondaryText'} isTabular>
        {`${formatTimeOfDay(hours.start)} – ${formatTimeOfDay(hours.end)}`}
      </Text>
    );
  }

  return (
    <>
      <RowGroup>
        {listWeekDays(new Date(), weekStartsOn).map((day) => (
          <Row
            key={day.getDay()}
            title={format(day, 'EEEE')}
            trailing={renderHours(getInput(day))}
            hasChevron
            onPress={() => setEditedDay(day)}
          />
        ))}
      </RowGroup>
      {editedDay && (
        <WeekdayHoursSheet
          weekdayName={format(editedDay, 'EEEE')}
          initialValues={getInput(editedDay)}
          onApply={(values) => onChange(applyWeekdayInput(value, editedDay.getDay(), values))}
          onClose={() => setEditedDay(null)}
        />
      )}
    </>
  );
}
