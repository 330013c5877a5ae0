import type { ReactNode } from 'react';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsRoutes: ReactNode = <></>;
