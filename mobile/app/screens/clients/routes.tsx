import type { ReactNode } from 'react';

export type ClientParamList = {
  /** `savedReportId` is set when the card opens after that report was saved. */
  ClientCard: { clientId: string; savedReportId?: string };
  ClientEditor: { clientId?: string };
};

export const clientRoutes: ReactNode = <></>;
