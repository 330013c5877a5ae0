import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { OverdueReportsScreen } from './OverdueReportsScreen';
import { RemindersScreen } from './RemindersScreen';
import { ReminderTemplateScreen } from './ReminderTemplateScreen';
import { TimeOffScreen } from './TimeOffScreen';
import { WorkingHoursScreen } from './WorkingHoursScreen';

export type CalendarParamList = {
  AppointmentDetail: { appointmentId: string };
  OverdueReports: undefined;
  Reminders: undefined;
  ReminderTemplate: undefined;
  TimeOff: undefined;
  WorkingHours: undefined;
};

export const calendarRoutes: ReactNode = (
  <>
    <Stack.Screen name="AppointmentDetail" component={AppointmentDetailScreen} />
    <Stack.Screen name="OverdueReports" component={OverdueReportsScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
    <Stack.Screen name="ReminderTemplate" component={ReminderTemplateScreen} />
    <Stack.Screen name="TimeOff" component={TimeOffScreen} />
    <Stack.Screen name="WorkingHours" component={WorkingHoursScreen} />
  </>
);
