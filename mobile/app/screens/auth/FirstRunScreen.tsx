import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { CurrencyField } from '../../../components/settings/CurrencyField';
import { Button } from '../../../components/ui/Button';
import { FieldRow } from '../../../components/ui/FieldRow';
import { FormControl } from '../../../components/ui/FormControl';
import { TimeField } from '../../../components/ui/TimeField';
import { useDatabaseAction } from '../../../hooks/useDatabaseAction';
import { useEditorForm } from '../../../hooks/useEditorForm';
import { suggestCurrency } from '../../../lib/domain/currencies';
import { firstRunFormSchema } from '../../../lib/forms/settingsForms';
import { createSettings, DEFAULT_SETTINGS } from '../../../lib/repositories/settings';

export function FirstRunScreen(): ReactNode {
  const { workStart, workEnd } = DEFAULT_SETTINGS;
  const { form, isSaving, submitForm } = useEditorForm({
    schema: firstRunFormSchema,
    defaultValues: { currency: suggestCurrency(getLocales()[0]), workStart, workEnd },
    saveValues: useDatabaseAction(createSettings),
  });

  return (
    <AuthLayout
      title="Set up your practice"
      message="Your currency and usual working hours. You can change both in Settings."
    >
      <FormControl control={form.control} name="currency">
        {(field) => <CurrencyField {...field} />}
      </FormControl>
      <FieldRow>
        <FormControl control={form.control} name="workStart">
          {(field) => <TimeField label="Day starts" {...field} />}
        </FormControl>
        <FormControl control={form.control} name="workEnd">
          {(field) => <TimeField label="Day ends" {...field} />}
        </FormControl>
      </FieldRow>
      <Button label="Get started" isLoading={isSaving} onPress={submitForm} />
    </AuthLayout>
  );
}
