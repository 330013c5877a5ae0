import type { ReactNode } from 'react';
import { useFormatters } from '../../contexts/SettingsContext';
import { useProcedureCatalog } from '../../hooks/useCatalog';
import { getProcedureSearchFields } from '../../lib/domain/catalog';
import { joinDetails } from '../../lib/domain/labels';
import type { Procedure } from '../../types/records';
import { CatalogPickerSheet, type CatalogSelectionProps } from './CatalogPickerSheet';
import { NewProcedureSheet } from './NewProcedureSheet';

export function ProcedurePickerSheet(props: CatalogSelectionProps<Procedure>): ReactNode {
  const { formatMoney } = useFormatters();
  const { data: catalog } = useProcedureCatalog();
  if (!catalog) return null;
  return (
    <CatalogPickerSheet
      {...props}
      title="Procedures"
      searchPlaceholder="Search procedures"
      createLabel="New procedure"
      catalog={catalog}
      getSearchFields={getProcedureSearchFields}
      getSubtitle={({ durationMin, price }) => joinDetails(`${durationMin} min`, formatMoney(price))}
      NewItemSheet={NewProcedureSheet}
    />
  );
}
