import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ReminderPreview } from '../../../components/appointments/ReminderPreview';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { FormLayout } from '../../../components/ui/FormLayout';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { StackHeader } from '../../../components/ui/StackHeader';
import { TextButton } from '../../../components/ui/TextButton';
import { useSettings } from '../../../contexts/SettingsContext';
import { useDatabaseAction } from '../../../hooks/useDatabaseAction';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useEditorForm } from '../../../hooks/useEditorForm';
import { DEFAULT_REMINDER_TEMPLATE, insertPlaceholder, REMINDER_PLACEHOLDERS } from '../../../lib/domain/reminders';
import { reminderTemplateFormSchema } from '../../../lib/forms/reminderTemplateForm';
import { updateSettings } from '../../../lib/repositories/settings';
import type { ScreenProps } from '../../navigation/stack';

export function ReminderTemplateScreen({ navigation }: ScreenProps<'ReminderTemplate'>): ReactNode {
  const { form, hasUnsavedChanges, isSaving, submitForm } = useEditorForm({
    schema: reminderTemplateFormSchema,
    defaultValues: { reminderTemplate: useSettings().reminderTemplate || DEFAULT_REMINDER_TEMPLATE },
    saveValues: useDatabaseAction(updateSettings),
    onSaved: () => navigation.goBack(),
  });
  const template = useWatch({ control: form.control, name: 'reminderTemplate' });
  const cursorIndexRef = useRef(template.length);
  useDiscardConfirmation(hasUnsavedChanges);

  function changeTemplate(text: string, cursorIndex?: number): void {
    form.setValue('reminderTemplate', text, { shouldDirty: true, shouldValidate: true });
    cursorIndexRef.current = cursorIndex ?? text.length;
  }

  function addPlaceholder(placeholder: string): void {
    const { text, cursorIndex } = insertPlaceholder(template, cursorIndexRef.current, placeholder);
    changeTemplate(text, cursorIndex);
  }

  return (
    <Screen>
      <StackHeader title="Reminder message" />
      <FormLayout footer={<Button label="Save message" isLoading={isSaving} onPress={submitForm} />}>
        <FormTextField
          control={form.control}
          name="reminderTemplate"
          label="Message"
          hint="Tap a detail to insert it. It’s filled in for each client."
          multiline
          numberOfLines={5}
          onSelectionChange={({ nativeEvent }) => {
            cursorIndexRef.current = nativeEvent.selection.end;
          }}
        />
        <ChipGroup>
          {REMINDER_PLACEHOLDERS.map((placeholder) => (
            <Chip
              key={placeholder}
              icon="add"
              label={placeholder.slice(1, -1)}
              accessibilityLabel={`Insert ${placeholder.slice(1, -1)}`}
              onPress={() => addPlaceholder(placeholder)}
            />
          ))}
        </ChipGroup>
        <SectionHeader title="Example" />
        <ReminderPreview template={template.trim()} />
        {template !== DEFAULT_REMINDER_TEMPLATE && (
          <TextButton label="Use the standard message" onPress={() => changeTemplate(DEFAULT_REMINDER_TEMPLATE)} />
        )}
      </FormLayout>
    </Screen>
  );
}
