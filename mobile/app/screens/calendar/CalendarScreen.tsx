import { useNavigation } from '@react-navigation/native';
import { addDays, addWeeks, isSameDay, startOfDay, startOfWeek } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppointmentEditorSheet } from '../../../components/appointments/AppointmentEditorSheet';
import { DayOverview } from '../../../components/calendar/DayOverview';
import { FollowUpChips } from '../../../components/calendar/FollowUpChips';
import { useGridMetrics } from '../../../components/calendar/gridMetrics';
import { MonthPickerSheet } from '../../../components/calendar/MonthPickerSheet';
import { Pager } from '../../../components/calendar/Pager';
import { TimeGrid } from '../../../components/calendar/TimeGrid';
import { TodayButton } from '../../../components/calendar/TodayButton';
import type { ScrollRequest } from '../../../components/calendar/useGridScroll';
import { WeekStrip } from '../../../components/calendar/WeekStrip';
import { TabScreen } from '../../../components/navigation/TabScreen';
import { ErrorState } from '../../../components/ui/ErrorState';
import { FloatingButton } from '../../../components/ui/FloatingButton';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useDeviceLocale } from '../../../contexts/DeviceLocaleContext';
import type { AppointmentPrefill } from '../../../hooks/useAppointmentForm';
import { usePager } from '../../../hooks/usePager';
import { useSurroundingSchedule } from '../../../hooks/useSchedule';
import { useStartOfToday } from '../../../hooks/useStartOfToday';
import { DAYS_PER_WEEK, formatCalendarHeading, listDays } from '../../../lib/domain/calendarDays';
import { updatePreferences, usePreferences, type Preferences } from '../../../lib/stores/preferencesStore';
import { TabPreloader } from '../../navigation/TabPreloader';

const VIEW_LABELS = { day: 'Day', week: 'Week' };
/** On a narrower screen, the header has no room for the longest month names. */
const MIN_FULL_HEADING_WIDTH = 385;

export function CalendarScreen(): ReactNode {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { weekStartsOn } = useDeviceLocale();
  const view = usePreferences((preferences) => preferences.calendarView);
  const isWeekView = view === 'week';
  const metrics = useGridMetrics(isWeekView);
  const today = useStartOfToday();
  // Null follows today, so a calendar that was left on today shows the new day after midnight.
  const [chosenDay, setChosenDay] = useState<Date | null>(null);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>({});
  const [bookingPrefill, setBookingPrefill] = useState<AppointmentPrefill | null>(null);
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);

  const selectedDay = chosenDay ?? today;
  const scheduleQuery = useSurroundingSchedule(selectedDay);
  const weekStart = isWeekView ? startOfWeek(selectedDay, { weekStartsOn }) : null;
  const firstDay = weekStart ?? selectedDay;
  const isTodayVisible = listDays(firstDay, metrics.dayCount).some((day) => isSameDay(day, today));
  const isAbbreviated = width / metrics.fontScale < MIN_FULL_HEADING_WIDTH;
  const heading = formatCalendarHeading({ selectedDay, today, weekStart, isAbbreviated });

  const convertToChosenDay = (day: Date): Date | null => (isSameDay(day, today) ? null : startOfDay(day));
  const shiftDays = (dayCount: number): void =>
    setChosenDay((day) => convertToChosenDay(addDays(day ?? today, dayCount)));
  const dayPager = usePager(shiftDays);
  const weekPager = usePager((weekOffset) => shiftDays(weekOffset * DAYS_PER_WEEK));

  function goToDay(day: Date, request: ScrollRequest = {}): void {
    setChosenDay(convertToChosenDay(day));
    setScrollRequest(request);
  }

  function changeView(calendarView: Preferences['calendarView']): void {
    updatePreferences({ calendarView });
    setScrollRequest({});
  }

  function openDay(day: Date): void {
    if (isWeekView) changeView('day');
    goToDay(day);
  }

  // Inside the conditional below, the compiler would recreate them, and so render every slot and block again.
  const bookSlot = (start: Date): void => setBookingPrefill({ start });
  const openAppointment = (appointmentId: string): void => navigation.navigate('AppointmentDetail', { appointmentId });

  return (
    <TabScreen
      {...heading}
      titleAction={{ label: `${heading.title}, go to date`, onPress: () => setIsMonthPickerOpen(true) }}
      headerActions={
        <SegmentedControl label="Calendar view" options={VIEW_LABELS} value={view} onChange={changeView} />
      }
    >
      <FollowUpChips />
      <View style={isWeekView && { marginLeft: metrics.timeAxisWidth }}>
        <Pager
          controller={weekPager}
          width={isWeekView ? metrics.pageWidth : width}
          renderPage={(weekOffset) => (
            <WeekStrip
              selectedDay={addWeeks(selectedDay, weekOffset)}
              today={today}
              isWeekView={isWeekView}
              onSelectDay={openDay}
            />
          )}
        />
      </View>
      {scheduleQuery.isError ? (
        <ErrorState onRetry={scheduleQuery.refetch} />
      ) : (
        <>
          {!isWeekView && <DayOverview day={selectedDay} schedule={scheduleQuery.data} />}
          <TimeGrid
            firstDay={firstDay}
            isTodayVisible={isTodayVisible}
            metrics={metrics}
            pager={isWeekView ? weekPager : dayPager}
            scrollRequest={scrollRequest}
            onPressSlot={bookSlot}
            onPressAppointment={openAppointment}
          />
        </>
      )}
      {!isTodayVisible && <TodayButton onPress={() => goToDay(today)} />}
      <FloatingButton label="New appointment" onPress={() => setBookingPrefill({ day: firstDay })} />
      {isMonthPickerOpen && (
        <MonthPickerSheet
          initialDay={selectedDay}
          today={today}
          onSelectDay={goToDay}
          onClose={() => setIsMonthPickerOpen(false)}
        />
      )}
      {bookingPrefill && (
        <AppointmentEditorSheet
          prefill={bookingPrefill}
          onSaved={(start) => goToDay(start, { revealedStart: start })}
          onClose={() => setBookingPrefill(null)}
        />
      )}
      <TabPreloader />
    </TabScreen>
  );
}
