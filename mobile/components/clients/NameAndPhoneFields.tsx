import type { ReactNode } from 'react';
import type { FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../ui/FormTextField';

interface NameAndPhoneFieldsProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  namePath: FieldPathByValue<Values, string>;
  phonePath: FieldPathByValue<Values, string>;
  nameLabel: string;
  autoFocus?: boolean;
}

export function NameAndPhoneFields<Values extends FieldValues, Output>(
  props: NameAndPhoneFieldsProps<Values, Output>,
): ReactNode {
  const { form, namePath, phonePath, nameLabel, autoFocus } = props;
  return (
    <>
      <FormTextField
        control={form.control}
        name={namePath}
        label={nameLabel}
        icon="person-outline"
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(phonePath)}
      />
      <FormTextField
        control={form.control}
        name={phonePath}
        label="Phone"
        icon="call-outline"
        placeholder="Optional"
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}
