import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSheet } from '../../hooks/useSheet';
import { weekdayFormSchema, type WeekdayFormValues } from '../../lib/forms/workingHoursForm';
import { Button } from '../ui/Button';
import { FormControl } from '../ui/FormControl';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { TimeRangeFields } from './TimeRangeFields';

const MODE_LABELS = { usual: 'Usual', custom: 'Own hours', dayOff: 'Day off' };

interface WeekdayHoursSheetProps {
  weekdayName: string;
  initialValues: WeekdayFormValues;
  onApply(values: WeekdayFormValues): void;
  onClose(): void;
}

export function WeekdayHoursSheet({ weekdayName, initialValues, onApply, onClose }: WeekdayHoursSheetProps): ReactNode {
  const sheet = useSheet(onClose);
  const { form, hasUnsavedChanges, submitForm } = useEditorForm({
    schema: weekdayFormSchema,
    defaultValues: initialValues,
    saveValues: async (values) => onApply(values),
    onSaved: sheet.closeSheet,
  });
  const { field: modeField } = useController({ control: form.control, name: 'mode' });

  return (
    <Sheet
      controller={sheet}
      title={`${weekdayName}s`}
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<Button label="Done" onPress={submitForm} />}
    >
      <SegmentedControl label="Hours" options={MODE_LABELS} value={modeField.value} onChange={modeField.onChange} />
      {modeField.value === 'custom' && (
        <FormControl control={form.control} name="hours">
          {(field) => <TimeRangeFields subject={weekdayName} {...field} />}
        </FormControl>
      )}
    </Sheet>
  );
}
