import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarParamList } from '../screens/calendar/routes';
import type { ClientParamList } from '../screens/clients/routes';
import type { FinanceParamList } from '../screens/finance/routes';
import type { LibraryParamList } from '../screens/library/routes';
import type { SettingsParamList } from '../screens/settings/routes';
import type { TransferParamList } from '../screens/transfer/routes';
import type { VisitParamList } from '../screens/visits/routes';

export type TabParamList = {
  Calendar: undefined;
  Clients: undefined;
  Library: undefined;
  Finance: undefined;
};

/** Each feature declares its own routes in `app/screens/<feature>/routes.tsx`. */
type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & CalendarParamList &
  ClientParamList &
  VisitParamList &
  LibraryParamList &
  FinanceParamList &
  SettingsParamList &
  TransferParamList;

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}

export const Stack = createNativeStackNavigator<RootStackParamList>();
