import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useSession } from '../contexts/SessionContext';
import { createRecord, updateRecord } from '../lib/database/writeRecords';
import type { RecordFields, RecordType } from '../types/records';
import { useAsyncHandler } from './useAsyncHandler';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useEditorForm } from './useEditorForm';
import { useDeleteWithUndo, useRecord } from './useRecords';

interface RecordEditorOptions<Type extends RecordType, Input, Output> {
  recordType: Type;
  /** The record as it was when the editor opened; null for a new one. */
  initialRecord: (RecordFields<Type> & { id: string }) | null;
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  onSaved(id: string): void;
  onDeleted(): void;
}

interface DeletionOptions {
  /** The text of the undo toast. */
  message: string;
  isIncomeRetained?: boolean;
}

export interface RecordEditorControls {
  isSaving: boolean;
  /** Whether sync has deleted the record since the editor opened. */
  isDeletedRemotely: boolean;
  submitForm(): void;
  deleteRecord(options: DeletionOptions): void;
}

interface RecordEditor<Input extends FieldValues, Output> extends RecordEditorControls {
  form: UseFormReturn<Input, unknown, Output>;
  hasUnsavedChanges: boolean;
}

/** The state of a screen that creates, edits or deletes one record. Leaving it with unsaved changes asks first. */
export function useRecordEditor<
  Type extends RecordType,
  Input extends FieldValues,
  Output extends RecordFields<Type> & FieldValues,
>(options: RecordEditorOptions<Type, Input, Output>): RecordEditor<Input, Output> {
  const { recordType, initialRecord, schema, defaultValues, onSaved, onDeleted } = options;
  const { database } = useSession();
  const deleteWithUndo = useDeleteWithUndo();
  const { data: storedRecord } = useRecord(recordType, initialRecord?.id);
  const [isDeletedLocally, setIsDeletedLocally] = useState(false);

  async function saveValues(values: Output): Promise<string> {
    if (!initialRecord) return createRecord<Type>(database, recordType, values);
    await updateRecord<Type>(database, recordType, initialRecord.id, values, initialRecord);
    return initialRecord.id;
  }

  const { form, hasUnsavedChanges, isSaving, submitForm } = useEditorForm({
    schema,
    defaultValues,
    saveValues,
    onSaved,
  });
  useDiscardConfirmation(hasUnsavedChanges && !isDeletedLocally);

  const [deleteRecord] = useAsyncHandler(async (deletionOptions: DeletionOptions) => {
    if (!initialRecord) return;
    await deleteWithUndo({ recordType, ids: [initialRecord.id], ...deletionOptions });
    setIsDeletedLocally(true);
  });

  // An effect, so that the discard confirmation is disabled before `onDeleted` leaves the screen.
  const notifyDeleted = useEffectEvent(onDeleted);
  useEffect(() => {
    if (isDeletedLocally) notifyDeleted();
  }, [isDeletedLocally]);

  const isDeletedRemotely = Boolean(storedRecord?.deletedAt) && !isDeletedLocally;
  return { form, hasUnsavedChanges, isSaving, isDeletedRemotely, submitForm, deleteRecord };
}
