import type { ReactNode } from 'react';

export type VisitParamList = {
  VisitReport: { reportId: string };
  /** Edits `reportId`, or starts a report for `appointmentId`, or with neither a report without an appointment. */
  VisitReportEditor: { clientId: string; appointmentId?: string; reportId?: string };
  PhotoViewer: { clientId: string; photoId: string };
  PhotoComparison: { clientId: string };
};

export const visitRoutes: ReactNode = <></>;
