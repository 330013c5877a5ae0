import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { SKIN_TYPE_LABELS } from '../../lib/domain/clientLabels';
import type { ClientFormInput, ClientFormOutput } from '../../lib/forms/clientForm';
import { FormControl } from '../ui/FormControl';
import { FormTextField } from '../ui/FormTextField';
import { SectionHeader } from '../ui/SectionHeader';
import { SelectField } from '../ui/SelectField';
import { BirthDateField } from './BirthDateField';
import { NameAndPhoneFields } from './NameAndPhoneFields';

const SKIN_TYPE_OPTIONS = { unset: 'Not set', ...SKIN_TYPE_LABELS };

interface ClientFieldsProps {
  form: UseFormReturn<ClientFormInput, unknown, ClientFormOutput>;
  /** Shown below the name and the phone number. */
  duplicateNotice: ReactNode;
}

export function ClientFields({ form, duplicateNotice }: ClientFieldsProps): ReactNode {
  const { control } = form;
  return (
    <>
      <NameAndPhoneFields form={form} namePath="name" phonePath="phone" nameLabel="Name" />
      {duplicateNotice}
      <FormControl control={control} name="birthDate">
        {(field) => <BirthDateField {...field} />}
      </FormControl>
      <SectionHeader title="Skin and health" />
      <FormControl control={control} name="skinType">
        {(field) => <SelectField label="Skin type" options={SKIN_TYPE_OPTIONS} {...field} />}
      </FormControl>
      <FormTextField control={control} name="allergies" label="Allergies" placeholder="One per line" multiline />
      <FormTextField
        control={control}
        name="contraindications"
        label="Contraindications"
        placeholder="One per line"
        hint="Both show as a warning when you book or write a report."
        multiline
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Preferences, home care, anything to remember"
        multiline
      />
    </>
  );
}
