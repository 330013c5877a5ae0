import type { ReactNode } from 'react';

export type CalendarParamList = {
  AppointmentDetail: { appointmentId: string };
  WorkingHours: undefined;
  TimeOff: undefined;
  ReminderTemplate: undefined;
};

export const calendarRoutes: ReactNode = <></>;
