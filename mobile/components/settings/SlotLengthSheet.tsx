import type { ReactNode } from 'react';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSheet } from '../../hooks/useSheet';
import { slotLengthFormSchema } from '../../lib/forms/settingsForms';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FormControl } from '../ui/FormControl';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const COMMON_SLOT_LENGTHS = ['10', '15', '30', '60'];

interface SlotLengthSheetProps {
  slotMinutes: number;
  onSave(values: { slotMinutes: number }): Promise<void>;
  onClose(): void;
}

export function SlotLengthSheet({ slotMinutes, onSave, onClose }: SlotLengthSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const { form, hasUnsavedChanges, isSaving, submitForm } = useEditorForm({
    schema: slotLengthFormSchema,
    defaultValues: { slotMinutes: String(slotMinutes) },
    saveValues: onSave,
    onSaved: sheet.closeSheet,
  });

  return (
    <Sheet
      controller={sheet}
      title="Slot length"
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<Button label="Save" isLoading={isSaving} onPress={submitForm} />}
    >
      <Text color="secondaryText">When you tap the calendar to book, the start time snaps to this step.</Text>
      <FormControl control={form.control} name="slotMinutes">
        {({ value, onChange }) => (
          <ChipGroup role="radiogroup" aria-label="Common slot lengths">
            {COMMON_SLOT_LENGTHS.map((minutes) => (
              <Chip
                key={minutes}
                role="radio"
                label={`${minutes} min`}
                isSelected={minutes === value}
                onPress={() => onChange(minutes)}
              />
            ))}
          </ChipGroup>
        )}
      </FormControl>
      <FormTextField
        control={form.control}
        name="slotMinutes"
        label="Minutes"
        inputMode="numeric"
        suffix="min"
        selectTextOnFocus
      />
    </Sheet>
  );
}
