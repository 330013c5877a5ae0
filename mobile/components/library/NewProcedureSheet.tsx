import type { ReactNode } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSheet } from '../../hooks/useSheet';
import { EMPTY_PROCEDURE_INPUT, procedureFormSchema } from '../../lib/forms/procedureForm';
import { createCatalogItem } from '../../lib/repositories/catalog';
import type { Procedure } from '../../types/records';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ProcedureBasicFields } from './ProcedureBasicFields';

interface NewProcedureSheetProps {
  initialName?: string;
  onCreated(procedure: Procedure): void;
  onClose(): void;
}

/** Adds a procedure to the Library without leaving the form that needs it. */
export function NewProcedureSheet({ initialName = '', onCreated, onClose }: NewProcedureSheetProps): ReactNode {
  const { database } = useSession();
  const sheet = useSheet(onClose);
  const { form, hasUnsavedChanges, isSaving, submitForm } = useEditorForm({
    schema: procedureFormSchema,
    defaultValues: { ...EMPTY_PROCEDURE_INPUT, name: initialName },
    saveValues: (values) => createCatalogItem(database, 'procedure', values),
    onSaved(procedure) {
      onCreated(procedure);
      sheet.closeSheet();
    },
  });

  return (
    <Sheet
      controller={sheet}
      title="New procedure"
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<Button label="Save procedure" isLoading={isSaving} onPress={submitForm} />}
    >
      <ProcedureBasicFields form={form} />
    </Sheet>
  );
}
