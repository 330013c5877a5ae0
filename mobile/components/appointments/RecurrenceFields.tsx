import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { AppointmentForm } from '../../hooks/useAppointmentForm';
import { FieldRow } from '../ui/FieldRow';
import { FormTextField } from '../ui/FormTextField';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { SeriesPreview } from './SeriesPreview';

export function RecurrenceFields({ form }: { form: AppointmentForm }): ReactNode {
  const { control } = form;
  const { field } = useController({ control, name: 'recurrence.isEnabled' });
  return (
    <>
      <RowGroup>
        <SwitchRow icon="repeat" title="Repeat" isOn={field.value} onChange={field.onChange} />
      </RowGroup>
      {field.value && (
        <>
          <FieldRow>
            <FormTextField
              control={control}
              name="recurrence.intervalWeeks"
              label="Every"
              suffix="weeks"
              inputMode="numeric"
              selectTextOnFocus
            />
            <FormTextField
              control={control}
              name="recurrence.occurrenceCount"
              label="In total"
              suffix="times"
              inputMode="numeric"
              selectTextOnFocus
            />
          </FieldRow>
          <SeriesPreview form={form} />
        </>
      )}
    </>
  );
}
