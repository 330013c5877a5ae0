import type { ReactNode } from 'react';
import type { ImportType } from '../../../lib/import/importTypes';
import { Stack } from '../../navigation/stack';
import { ImportContactsScreen } from './ImportContactsScreen';
import { ImportScreen } from './ImportScreen';

export type TransferParamList = {
  Import: { recordType: ImportType };
  ImportContacts: undefined;
};

export const transferRoutes: ReactNode = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportContacts" component={ImportContactsScreen} />
  </>
);
