import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { AppointmentForm, DerivedField } from '../../hooks/useAppointmentForm';
import { DateField } from '../ui/DateField';
import { FieldRow } from '../ui/FieldRow';
import { FormAmountField } from '../ui/FormAmountField';
import { FormTextField } from '../ui/FormTextField';
import { TimeField } from '../ui/TimeField';

interface BookingTimeFieldsProps {
  form: AppointmentForm;
  onEditField(field: DerivedField): void;
}

export function BookingTimeFields({ form, onEditField }: BookingTimeFieldsProps): ReactNode {
  const { control } = form;
  const { field: startField } = useController({ control, name: 'start' });

  function changeStart(changes: { date: string } | { time: string }): void {
    startField.onChange({ ...startField.value, ...changes });
    onEditField('start');
  }

  return (
    <>
      <FieldRow>
        <DateField label="Date" value={startField.value.date} onChange={(date) => changeStart({ date })} />
        <TimeField label="Start" value={startField.value.time} onChange={(time) => changeStart({ time })} />
      </FieldRow>
      <FieldRow>
        <FormTextField
          control={control}
          name="durationMin"
          label="Duration"
          icon="hourglass-outline"
          suffix="min"
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={() => onEditField('durationMin')}
        />
        <FormAmountField
          control={control}
          name="price"
          label="Price"
          icon="pricetag-outline"
          onChangeText={() => onEditField('price')}
        />
      </FieldRow>
    </>
  );
}
