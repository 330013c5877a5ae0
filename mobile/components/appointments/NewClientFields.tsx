import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { AppointmentForm } from '../../hooks/useAppointmentForm';
import { DuplicateClientNotice } from '../clients/DuplicateClientNotice';
import { NameAndPhoneFields } from '../clients/NameAndPhoneFields';
import { SectionHeader } from '../ui/SectionHeader';

interface NewClientFieldsProps {
  form: AppointmentForm;
  /** Called when the user picks the existing client that the input duplicates. */
  onSelectClient(clientId: string): void;
  onCancel(): void;
}

export function NewClientFields({ form, onSelectClient, onCancel }: NewClientFieldsProps): ReactNode {
  const [name, phone] = useWatch({ control: form.control, name: ['client.name', 'client.phone'] });
  return (
    <>
      <SectionHeader title="New client" action={{ label: 'Choose existing', onPress: onCancel }} />
      <NameAndPhoneFields
        form={form}
        namePath="client.name"
        phonePath="client.phone"
        nameLabel="Client name"
        autoFocus={name === ''}
      />
      <DuplicateClientNotice name={name} phone={phone} actionLabel="Choose" onSelect={onSelectClient} />
    </>
  );
}
