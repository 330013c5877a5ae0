import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { AppointmentForm } from '../../hooks/useAppointmentForm';
import type { AppointmentFormValues } from '../../lib/forms/appointmentForm';
import { ClientSearch } from './ClientSearch';
import { NewClientFields } from './NewClientFields';
import { SelectedClient } from './SelectedClient';

export function BookingClientField({ form }: { form: AppointmentForm }): ReactNode {
  const { control } = form;
  const isNew = useWatch({ control, name: 'client.isNew' });
  const { field, fieldState } = useController({ control, name: 'client.id' });

  function setClient(client: AppointmentFormValues['client']): void {
    form.setValue('client', client, { shouldDirty: true });
    form.clearErrors('client');
  }

  function selectClient(id: string): void {
    Keyboard.dismiss();
    setClient({ isNew: false, id, name: '', phone: '' });
  }

  function startNewClient(query: string): void {
    const isName = /\p{L}/u.test(query);
    setClient({ isNew: true, id: '', name: isName ? query : '', phone: isName ? '' : query });
  }

  if (isNew) return <NewClientFields form={form} onSelectClient={selectClient} onCancel={() => selectClient('')} />;
  if (field.value !== '') return <SelectedClient clientId={field.value} onClear={() => selectClient('')} />;
  return <ClientSearch error={fieldState.error?.message} onSelect={selectClient} onCreate={startNewClient} />;
}
