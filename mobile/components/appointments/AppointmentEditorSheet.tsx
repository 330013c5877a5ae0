import { max, startOfDay } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useSettings } from '../../contexts/SettingsContext';
import type { AppointmentPrefill } from '../../hooks/useAppointmentForm';
import { useRankedProcedureIds, useRecentClients } from '../../hooks/useBookingSuggestions';
import { useProcedureCatalog } from '../../hooks/useCatalog';
import { useRecord } from '../../hooks/useRecords';
import { useSchedule } from '../../hooks/useSchedule';
import { useSheet } from '../../hooks/useSheet';
import { findNextFreeStart, FREE_TIME_SEARCH_DAY_COUNT } from '../../lib/domain/freeTime';
import { getDaysInterval } from '../../lib/domain/intervals';
import { QueryFallback } from '../ui/QueryFallback';
import { Sheet } from '../ui/Sheet';
import { AppointmentFormSheet } from './AppointmentFormSheet';

interface AppointmentEditorSheetProps {
  /** Omitted for a new appointment. */
  appointmentId?: string;
  prefill?: AppointmentPrefill;
  onSaved?(start: Date): void;
  onClose(): void;
}

/** Loads what the form's initial values depend on, then opens the form. */
export function AppointmentEditorSheet(props: AppointmentEditorSheetProps): ReactNode {
  const { appointmentId, prefill = {}, onSaved, onClose } = props;
  const sheet = useSheet(onClose);
  const settings = useSettings();
  const [earliestStart] = useState(() => max([new Date(), startOfDay(prefill.day ?? new Date())]));
  // Queued first, so that the form mounts with its suggestions instead of rendering again during its animation.
  useRecentClients();
  useRankedProcedureIds(prefill.clientId ?? '');
  const appointmentQuery = useRecord('appointment', appointmentId);
  const catalogQuery = useProcedureCatalog();
  const scheduleQuery = useSchedule(getDaysInterval(earliestStart, FREE_TIME_SEARCH_DAY_COUNT));
  const schedule = scheduleQuery.data;

  function handleSaved(start: Date): void {
    onSaved?.(start);
    sheet.closeSheet();
  }

  if (appointmentQuery.data === undefined || !catalogQuery.data || !schedule) {
    const queries = [appointmentQuery, catalogQuery, scheduleQuery];
    if (!queries.some((query) => query.isError)) return null;
    return (
      <Sheet controller={sheet} title="Appointment">
        <QueryFallback isCompact queries={queries} />
      </Sheet>
    );
  }

  return (
    <AppointmentFormSheet
      sheet={sheet}
      appointment={appointmentQuery.data}
      prefill={prefill}
      catalog={catalogQuery.data}
      findFreeStart={(durationMin) => findNextFreeStart({ earliestStart, durationMin, schedule, settings })}
      onSaved={handleSaved}
    />
  );
}
