import type { ReactNode } from 'react';
import { parseCalendarDate } from '../../lib/domain/dates';
import type { TimeOffPeriod } from '../../lib/forms/timeOffForm';
import { DateField } from '../ui/DateField';
import { FieldRow } from '../ui/FieldRow';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { TimeField } from '../ui/TimeField';
import { AffectedAppointmentsBanner } from './AffectedAppointmentsBanner';

interface TimeOffPeriodFieldsProps {
  value: TimeOffPeriod;
  error?: string;
  onChange(period: TimeOffPeriod): void;
}

export function TimeOffPeriodFields({ value: period, error, onChange }: TimeOffPeriodFieldsProps): ReactNode {
  const changePeriod = (changes: Partial<TimeOffPeriod>): void => onChange({ ...period, ...changes });

  function changeStartDate(startDate: string): void {
    const keepsEndDate = period.endDate !== period.startDate && period.endDate >= startDate;
    changePeriod({ startDate, endDate: keepsEndDate ? period.endDate : startDate });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="sunny-outline"
          title="All day"
          isOn={period.isAllDay}
          onChange={(isAllDay) => changePeriod({ isAllDay })}
        />
      </RowGroup>
      <FieldRow>
        <DateField label="First day" value={period.startDate} onChange={changeStartDate} />
        <DateField
          label="Last day"
          value={period.endDate}
          minimumDate={parseCalendarDate(period.startDate)}
          error={period.isAllDay ? error : undefined}
          onChange={(endDate) => changePeriod({ endDate })}
        />
      </FieldRow>
      {!period.isAllDay && (
        <FieldRow>
          <TimeField label="From" value={period.startTime} onChange={(startTime) => changePeriod({ startTime })} />
          <TimeField
            label="Until"
            value={period.endTime}
            error={error}
            onChange={(endTime) => changePeriod({ endTime })}
          />
        </FieldRow>
      )}
      <AffectedAppointmentsBanner period={period} />
    </>
  );
}
