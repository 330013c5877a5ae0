import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ClientFields } from '../../../components/clients/ClientFields';
import { DeleteClientDialog } from '../../../components/clients/DeleteClientDialog';
import { DuplicateClientNotice } from '../../../components/clients/DuplicateClientNotice';
import { InitialRecordLoader } from '../../../components/editor/InitialRecordLoader';
import { RecordEditorLayout } from '../../../components/editor/RecordEditorLayout';
import { useRecordEditor } from '../../../hooks/useRecordEditor';
import { buildClientInput, clientFormSchema } from '../../../lib/forms/clientForm';
import type { Client } from '../../../types/records';
import type { ScreenProps } from '../../navigation/stack';

interface ClientEditorProps extends Pick<ScreenProps<'ClientEditor'>, 'navigation'> {
  client: Client | null;
}

function ClientEditor({ client, navigation }: ClientEditorProps): ReactNode {
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const editor = useRecordEditor({
    recordType: 'client',
    initialRecord: client,
    schema: clientFormSchema,
    defaultValues: buildClientInput(client),
    onSaved: (clientId) => (client ? navigation.goBack() : navigation.replace('ClientCard', { clientId })),
    // The screens below the editor show the deleted client, or one of the deleted appointments or reports.
    onDeleted: () => navigation.popToTop(),
  });
  const [name, phone] = useWatch({ control: editor.form.control, name: ['name', 'phone'] });

  function deleteClient(isIncomeRetained: boolean): void {
    setIsDeleteDialogOpen(false);
    editor.deleteRecord({ message: 'Client deleted', isIncomeRetained });
  }

  // After the save, the new client would match itself.
  const duplicateNotice = !client && editor.hasUnsavedChanges && (
    <DuplicateClientNotice
      name={name}
      phone={phone}
      actionLabel="Open"
      onSelect={(clientId) => navigation.navigate('ClientCard', { clientId })}
    />
  );

  return (
    <RecordEditorLayout noun="client" isNew={!client} editor={editor} onDelete={() => setIsDeleteDialogOpen(true)}>
      <ClientFields form={editor.form} duplicateNotice={duplicateNotice} />
      {client && isDeleteDialogOpen && (
        <DeleteClientDialog client={client} onConfirm={deleteClient} onDismiss={() => setIsDeleteDialogOpen(false)} />
      )}
    </RecordEditorLayout>
  );
}

export function ClientEditorScreen({ route, navigation }: ScreenProps<'ClientEditor'>): ReactNode {
  return (
    <InitialRecordLoader recordType="client" id={route.params.clientId}>
      {(client) => <ClientEditor client={client} navigation={navigation} />}
    </InitialRecordLoader>
  );
}
