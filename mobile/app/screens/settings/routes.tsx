import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { BackupScreen } from './BackupScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  Backup: undefined;
};

export const settingsRoutes: ReactNode = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
  </>
);
