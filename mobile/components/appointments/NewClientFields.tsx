import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { AppointmentForm } from '../../hooks/useAppointmentForm';
import { DuplicateClientNotice } from '../clients/DuplicateClientNotice';
import { FormTextField } from '../ui/FormTextField';
import { SectionHeader } from '../ui/SectionHeader';

interface NewClientFieldsProps {
  form: AppointmentForm;
  /** Called when the user picks the existing client that the input duplicates. */
  onSelectClient(clientId: string): void;
  onCancel(): void;
}

export function NewClientFields({ form, onSelectClient, onCancel }: NewClientFieldsProps): ReactNode {
  const { control } = form;
  const [name, phone] = useWatch({ control, name: ['client.name', 'client.phone'] });
  return (
    <>
      <SectionHeader title="New client" action={{ label: 'Choose existing', onPress: onCancel }} />
      <FormTextField
        control={control}
        name="client.name"
        label="Client name"
        icon="person-outline"
        autoFocus={name === ''}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('client.phone')}
      />
      <FormTextField
        control={control}
        name="client.phone"
        label="Phone"
        icon="call-outline"
        placeholder="Optional"
        inputMode="tel"
        autoComplete="off"
      />
      <DuplicateClientNotice name={name} phone={phone} actionLabel="Choose" onSelect={onSelectClient} />
    </>
  );
}
