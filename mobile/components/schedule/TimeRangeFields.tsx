import type { ReactNode } from 'react';
import type { TimeRange } from '../../lib/forms/workingHoursForm';
import { FieldRow } from '../ui/FieldRow';
import { TimeField } from '../ui/TimeField';

interface TimeRangeFieldsProps {
  /** The first word of both labels, such as "Break". */
  subject: string;
  value: TimeRange;
  error?: string;
  onChange(range: TimeRange): void;
}

export function TimeRangeFields({ subject, value, error, onChange }: TimeRangeFieldsProps): ReactNode {
  return (
    <FieldRow>
      <TimeField label={`${subject} starts`} value={value.start} onChange={(start) => onChange({ ...value, start })} />
      <TimeField
        label={`${subject} ends`}
        value={value.end}
        error={error}
        onChange={(end) => onChange({ ...value, end })}
      />
    </FieldRow>
  );
}
