import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { ProcedureFormInput, ProcedureFormOutput } from '../../lib/forms/procedureForm';
import { FieldRow } from '../ui/FieldRow';
import { FormAmountField } from '../ui/FormAmountField';
import { FormTextField } from '../ui/FormTextField';

interface ProcedureBasicFieldsProps {
  form: UseFormReturn<ProcedureFormInput, unknown, ProcedureFormOutput>;
}

export function ProcedureBasicFields({ form }: ProcedureBasicFieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Procedure name"
        autoCapitalize="sentences"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('durationMin')}
      />
      <FieldRow>
        <FormTextField
          control={form.control}
          name="durationMin"
          label="Default duration"
          inputMode="numeric"
          suffix="min"
          selectTextOnFocus
        />
        <FormAmountField control={form.control} name="price" label="Default price" placeholder="" />
      </FieldRow>
    </>
  );
}
