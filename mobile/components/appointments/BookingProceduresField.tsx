import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { AppointmentForm } from '../../hooks/useAppointmentForm';
import { useRankedProcedureIds } from '../../hooks/useBookingSuggestions';
import { listSuggestedProcedureIds } from '../../lib/domain/booking';
import { formatItemName, type Catalog } from '../../lib/domain/catalog';
import type { Procedure } from '../../types/records';
import { toggleItem } from '../../utils/collections';
import { NewProcedureSheet } from '../library/NewProcedureSheet';
import { ProcedurePickerSheet } from '../library/ProcedurePickerSheet';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { SectionHeader } from '../ui/SectionHeader';

interface BookingProceduresFieldProps {
  form: AppointmentForm;
  catalog: Catalog<Procedure>;
  onChange(procedureIds: string[], createdProcedure?: Procedure): void;
}

export function BookingProceduresField({ form, catalog, onChange }: BookingProceduresFieldProps): ReactNode {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'procedureIds' });
  const { data: rankedIds } = useRankedProcedureIds(useWatch({ control, name: 'client.id' }));
  const [openSheet, setOpenSheet] = useState<'picker' | 'new' | null>(null);
  const selectedIds = field.value;
  const isLibraryEmpty = catalog.items.length === 0;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SectionHeader
        title="Procedures"
        action={isLibraryEmpty ? undefined : { label: 'Browse all', onPress: () => setOpenSheet('picker') }}
      />
      <Field
        label="Procedures"
        isLabelHidden
        hint={isLibraryEmpty ? 'Add your first procedure here. It’s kept in your Library.' : undefined}
        error={fieldState.error?.message}
      >
        <ChipGroup>
          {listSuggestedProcedureIds(catalog, rankedIds ?? [], selectedIds).map((id) => (
            <Chip
              key={id}
              role="checkbox"
              label={formatItemName(catalog.itemsById[id])}
              isSelected={selectedIds.includes(id)}
              onPress={() => onChange(toggleItem(selectedIds, id))}
            />
          ))}
          <Chip icon="add" label="New" accessibilityLabel="New procedure" onPress={() => setOpenSheet('new')} />
        </ChipGroup>
      </Field>
      {openSheet === 'picker' && (
        <ProcedurePickerSheet selectedIds={selectedIds} onChange={onChange} onClose={closeSheet} />
      )}
      {openSheet === 'new' && (
        <NewProcedureSheet
          onCreated={(procedure) => onChange([...selectedIds, procedure.id], procedure)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
