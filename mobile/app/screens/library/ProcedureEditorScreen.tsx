import type { ReactNode } from 'react';
import { InitialRecordLoader } from '../../../components/editor/InitialRecordLoader';
import { RecordEditorLayout } from '../../../components/editor/RecordEditorLayout';
import { ProcedureBasicFields } from '../../../components/library/ProcedureBasicFields';
import { ProcedureTotals } from '../../../components/library/ProcedureTotals';
import { RepeatIntervalField } from '../../../components/library/RepeatIntervalField';
import { TypicalProductsField } from '../../../components/library/TypicalProductsField';
import { FormControl } from '../../../components/ui/FormControl';
import { FormTextField } from '../../../components/ui/FormTextField';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useRecordEditor } from '../../../hooks/useRecordEditor';
import { buildProcedureInput, EMPTY_PROCEDURE_INPUT, procedureFormSchema } from '../../../lib/forms/procedureForm';
import type { Procedure } from '../../../types/records';
import type { ScreenProps } from '../../navigation/stack';

function ProcedureEditor({ procedure, onClose }: { procedure: Procedure | null; onClose(): void }): ReactNode {
  const formatters = useFormatters();
  const editor = useRecordEditor({
    recordType: 'procedure',
    initialRecord: procedure,
    schema: procedureFormSchema,
    defaultValues: procedure ? buildProcedureInput(procedure, formatters) : EMPTY_PROCEDURE_INPUT,
    onSaved: onClose,
    onDeleted: onClose,
  });
  const { control } = editor.form;

  return (
    <RecordEditorLayout
      noun="procedure"
      isNew={!procedure}
      editor={editor}
      onDelete={() => editor.deleteRecord({ message: 'Procedure deleted' })}
    >
      {procedure && <ProcedureTotals procedureId={procedure.id} />}
      <ProcedureBasicFields form={editor.form} />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Steps, settings, who it suits"
        multiline
      />
      <FormControl control={control} name="productIds">
        {(field) => <TypicalProductsField {...field} />}
      </FormControl>
      <SectionHeader title="After the visit" />
      <RepeatIntervalField control={control} />
      <FormTextField
        control={control}
        name="aftercare"
        label="Aftercare"
        placeholder="Advice to send to the client"
        multiline
      />
    </RecordEditorLayout>
  );
}

export function ProcedureEditorScreen({ route, navigation }: ScreenProps<'ProcedureEditor'>): ReactNode {
  return (
    <InitialRecordLoader recordType="procedure" id={route.params.procedureId}>
      {(procedure) => <ProcedureEditor procedure={procedure} onClose={() => navigation.goBack()} />}
    </InitialRecordLoader>
  );
}
