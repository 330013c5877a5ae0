import type { ReactNode } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useDeleteWithUndo } from '../../hooks/useRecords';
import { useSheet } from '../../hooks/useSheet';
import { getTimeOffInterval, type TimeInterval } from '../../lib/domain/intervals';
import { buildTimeOffInput, timeOffFormSchema } from '../../lib/forms/timeOffForm';
import { saveTimeOff } from '../../lib/repositories/timeOff';
import type { TimeOff } from '../../types/records';
import { Button } from '../ui/Button';
import { FormControl } from '../ui/FormControl';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { SheetScrollView } from '../ui/SheetScrollView';
import { TextButton } from '../ui/TextButton';
import { TimeOffPeriodFields } from './TimeOffPeriodFields';

interface TimeOffEditorSheetProps {
  /** Omitted for new time off. */
  timeOff?: TimeOff;
  /** The period of new time off. Defaults to the whole of today. */
  initialInterval?: TimeInterval;
  onSaved?(): void;
  onClose(): void;
}

export function TimeOffEditorSheet({ timeOff, initialInterval, onSaved, onClose }: TimeOffEditorSheetProps): ReactNode {
  const { database } = useSession();
  const sheet = useSheet(onClose);
  const deleteWithUndo = useDeleteWithUndo();
  const { form, hasUnsavedChanges, isSaving, submitForm } = useEditorForm({
    schema: timeOffFormSchema,
    defaultValues: buildTimeOffInput(timeOff ? getTimeOffInterval(timeOff) : initialInterval, timeOff?.note),
    saveValues: (values) => saveTimeOff(database, values, timeOff),
    onSaved() {
      sheet.closeSheet();
      onSaved?.();
    },
  });
  const [deleteTimeOff] = useAsyncHandler(async (id: string) => {
    await deleteWithUndo({ recordType: 'timeOff', ids: [id], message: 'Time off deleted' });
    sheet.closeSheet();
  });

  return (
    <Sheet
      controller={sheet}
      title={timeOff ? 'Edit time off' : 'New time off'}
      size="full"
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<Button label="Save time off" isLoading={isSaving} onPress={submitForm} />}
    >
      <SheetScrollView>
        <FormControl control={form.control} name="period">
          {(field) => <TimeOffPeriodFields {...field} />}
        </FormControl>
        <FormTextField control={form.control} name="note" label="Reason" placeholder="Holiday, training, dentist…" />
        {timeOff && <TextButton label="Delete time off" color="danger" onPress={() => deleteTimeOff(timeOff.id)} />}
      </SheetScrollView>
    </Sheet>
  );
}
