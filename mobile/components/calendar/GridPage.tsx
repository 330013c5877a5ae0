import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useProcedureCatalog } from '../../hooks/useCatalog';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSurroundingSchedule } from '../../hooks/useSchedule';
import { isReportOverdue } from '../../lib/domain/appointmentStatus';
import { listDays } from '../../lib/domain/calendarDays';
import { formatItemNames } from '../../lib/domain/catalog';
import { parseCalendarDate } from '../../lib/domain/dates';
import type { Schedule } from '../../lib/domain/schedule';
import { AppointmentBlock } from './AppointmentBlock';
import { CurrentTimeLine } from './CurrentTimeLine';
import { DraggedBlock } from './DraggedBlock';
import { GridBackground } from './GridBackground';
import { listBlocks, type GridMetrics } from './gridMetrics';
import { SlotColumn } from './SlotColumn';
import { useBlockDrag } from './useBlockDrag';
import type { GridScroll } from './useGridScroll';

const EMPTY_SCHEDULE: Schedule = { appointments: [], timeOff: [] };

interface GridPageProps {
  /** A calendar date. Unlike a `Date` it compares by value, so a swipe does not render the mounted pages again. */
  firstDate: string;
  metrics: GridMetrics;
  scroll: GridScroll;
  onPressSlot(start: Date): void;
  onPressAppointment(appointmentId: string): void;
  onDraggingChange(isDragging: boolean): void;
}

export function GridPage(props: GridPageProps): ReactNode {
  const { firstDate, metrics, scroll, onPressSlot, onPressAppointment, onDraggingChange } = props;
  const schedule = useSurroundingSchedule(parseCalendarDate(firstDate)).data ?? EMPTY_SCHEDULE;
  const { data: catalog } = useProcedureCatalog();
  const currentTime = useCurrentTime();
  // The compiler memoizes neither, so every slot and block would render again with the page.
  const days = useMemo(() => listDays(parseCalendarDate(firstDate), metrics.dayCount), [firstDate, metrics.dayCount]);
  const blocks = useMemo(() => listBlocks(schedule, days, metrics), [schedule, days, metrics]);
  const { gesture, draggedBlock, drag } = useBlockDrag({ days, blocks, metrics, onDraggingChange });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={[styles.page, { height: metrics.dayHeight }]}>
        <GridBackground days={days} timeOff={schedule.timeOff} metrics={metrics} />
        {days.map((day, dayIndex) => (
          <SlotColumn key={dayIndex} day={day} metrics={metrics} onPressSlot={onPressSlot} />
        ))}
        {/* Behind the blocks: across a name it would read as a cancellation. */}
        <CurrentTimeLine days={days} metrics={metrics} />
        {blocks.map(({ appointment, position, frame }) => (
          <AppointmentBlock
            key={`${position.dayIndex}:${appointment.id}`}
            appointment={appointment}
            procedureNames={catalog ? formatItemNames(catalog, appointment.procedureIds) : ''}
            frame={frame}
            fontScale={metrics.fontScale}
            isOverdue={isReportOverdue(appointment, currentTime)}
            isDragged={appointment.id === draggedBlock?.appointment.id}
            onPress={onPressAppointment}
          />
        ))}
        {draggedBlock && <DraggedBlock block={draggedBlock} drag={drag} metrics={metrics} scroll={scroll} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row' },
});
