import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TimeRangeFields } from '../../../components/schedule/TimeRangeFields';
import { WeekdayHoursList } from '../../../components/schedule/WeekdayHoursList';
import { Button } from '../../../components/ui/Button';
import { FormControl } from '../../../components/ui/FormControl';
import { FormLayout } from '../../../components/ui/FormLayout';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { StackHeader } from '../../../components/ui/StackHeader';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useSettings } from '../../../contexts/SettingsContext';
import { useDatabaseAction } from '../../../hooks/useDatabaseAction';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useEditorForm } from '../../../hooks/useEditorForm';
import { buildWorkingHoursInput, workingHoursFormSchema } from '../../../lib/forms/workingHoursForm';
import { updateSettings } from '../../../lib/repositories/settings';
import type { ScreenProps } from '../../navigation/stack';

export function WorkingHoursScreen({ navigation }: ScreenProps<'WorkingHours'>): ReactNode {
  const [initialSettings] = useState(useSettings());
  const saveSettings = useDatabaseAction(updateSettings);
  const { form, hasUnsavedChanges, isSaving, submitForm } = useEditorForm({
    schema: workingHoursFormSchema,
    defaultValues: buildWorkingHoursInput(initialSettings),
    saveValues: (values) => saveSettings(values, initialSettings),
    onSaved: () => navigation.goBack(),
  });
  const { control } = form;
  const [usualHours, hasBreak] = useWatch({ control, name: ['usualHours', 'hasBreak'] });
  useDiscardConfirmation(hasUnsavedChanges);

  return (
    <Screen>
      <StackHeader title="Working hours" />
      <FormLayout footer={<Button label="Save hours" isLoading={isSaving} onPress={submitForm} />}>
        <SectionHeader title="Usual hours" />
        <FormControl control={control} name="usualHours">
          {(field) => <TimeRangeFields subject="Day" {...field} />}
        </FormControl>
        <RowGroup>
          <FormControl control={control} name="hasBreak">
            {({ value, onChange }) => (
              <SwitchRow icon="cafe-outline" title="Daily break" isOn={value} onChange={onChange} />
            )}
          </FormControl>
        </RowGroup>
        {hasBreak && (
          <FormControl control={control} name="breakHours">
            {(field) => <TimeRangeFields subject="Break" {...field} />}
          </FormControl>
        )}
        <SectionHeader title="Your week" />
        <FormControl control={control} name="weekdayHours">
          {({ value, onChange }) => <WeekdayHoursList value={value} usualHours={usualHours} onChange={onChange} />}
        </FormControl>
      </FormLayout>
    </Screen>
  );
}
