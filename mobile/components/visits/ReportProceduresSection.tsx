import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext';
import { useFormatters } from '../../contexts/SettingsContext';
import type { ReportForm } from '../../hooks/useReportForm';
import { sumProcedures } from '../../lib/domain/booking';
import { formatItemName, type Catalog } from '../../lib/domain/catalog';
import { applyProcedureChange } from '../../lib/domain/reportDraft';
import type { Procedure, Product } from '../../types/records';
import { ProcedurePickerSheet } from '../library/ProcedurePickerSheet';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface ReportProceduresSectionProps {
  form: ReportForm;
  catalog: Catalog<Procedure>;
  products: Catalog<Product>;
  isNewReport: boolean;
}

export function ReportProceduresSection(props: ReportProceduresSectionProps): ReactNode {
  const { form, catalog, products, isNewReport } = props;
  const { createId } = useSession().database;
  const { formatAmountInput } = useFormatters();
  const procedureIds = useWatch({ control: form.control, name: 'procedureIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function formatTotal(procedures: Procedure[]): string {
    return formatAmountInput(sumProcedures(procedures).price);
  }

  function changeProcedures(nextIds: string[], createdProcedure?: Procedure): void {
    const findProcedure = (id: string): Procedure | [] =>
      id === createdProcedure?.id ? createdProcedure : (catalog.itemsById[id] ?? []);
    const previousProcedures = procedureIds.flatMap(findProcedure);
    const procedures = nextIds.flatMap(findProcedure);
    const { usages, amountPaid } = form.getValues();

    form.setValue('procedureIds', nextIds);
    form.setValue('usages', applyProcedureChange(usages, { previousProcedures, procedures, products, createId }));
    // A price that was typed, agreed at booking or already paid does not follow the procedures.
    if (isNewReport && amountPaid === formatTotal(previousProcedures)) {
      form.setValue('amountPaid', formatTotal(procedures));
    }
  }

  const isEmpty = procedureIds.length === 0;
  const editAction = { label: 'Edit', accessibilityLabel: 'Edit procedures', onPress: openPicker };
  return (
    <>
      <SectionHeader title="Procedures" action={isEmpty ? undefined : editAction} />
      <ChipGroup>
        {procedureIds.map((id) => (
          <Chip key={id} label={formatItemName(catalog.itemsById[id])} isSelected onPress={openPicker} />
        ))}
        {isEmpty && <Chip icon="add" label="Add procedure" onPress={openPicker} />}
      </ChipGroup>
      {isPickerOpen && (
        <ProcedurePickerSheet
          selectedIds={procedureIds}
          onChange={changeProcedures}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
