import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { playImpactHaptic } from '../utils/haptics';
import { useAsyncHandler } from './useAsyncHandler';

interface EditorFormOptions<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Runs after validation. Returning false cancels the save and keeps the form open. */
  confirmSave?(values: Output): Promise<boolean>;
  saveValues(values: Output): Promise<Result>;
  /** Runs after `hasUnsavedChanges` has become false, so it can leave the editor without a confirmation. */
  onSaved?(result: Result): void;
}

export interface EditorForm<Input extends FieldValues, Output> {
  /** Read values with `useWatch`: under React Compiler, `form.watch` and `form.formState` go stale. */
  form: UseFormReturn<Input, unknown, Output>;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  submitForm(): void;
}

/** The life cycle of every editor: validate, save once, and on failure report it and keep the input. */
export function useEditorForm<Input extends FieldValues, Output extends FieldValues, Result>(
  options: EditorFormOptions<Input, Output, Result>,
): EditorForm<Input, Output> {
  const { schema, defaultValues, confirmSave, saveValues, onSaved } = options;
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const [completedSave, setCompletedSave] = useState<{ result: Result } | null>(null);

  async function saveValidValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    if (confirmSave && !(await confirmSave(values))) return;
    setCompletedSave({ result: await saveValues(values) });
    playImpactHaptic();
  }

  const [submitForm, isSaving] = useAsyncHandler(async () => {
    if (!completedSave) await form.handleSubmit(saveValidValues)();
  });

  const notifySaved = useEffectEvent((result: Result) => onSaved?.(result));
  useEffect(() => {
    if (completedSave) notifySaved(completedSave.result);
  }, [completedSave]);

  return { form, hasUnsavedChanges: isDirty && !completedSave, isSaving, submitForm };
}
