import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '../../components/navigation/TabBar';
import { ErrorBoundary } from '../../components/ui/ErrorBoundary';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { FinanceScreen } from '../screens/finance/FinanceScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { ClientListPreloader } from './ClientListPreloader';
import type { TabParamList } from './stack';

const Tab = createBottomTabNavigator<TabParamList>();

/** Lets the calendar's queries run first. */
const PRELOAD_DELAY_MS = 500;

export function TabNavigator(): ReactNode {
  const isPreloadDue = useHasElapsed(PRELOAD_DELAY_MS);

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="Clients" component={ClientsScreen} />
        <Tab.Screen name="Library" component={LibraryScreen} />
        <Tab.Screen name="Finance" component={FinanceScreen} />
      </Tab.Navigator>
      {isPreloadDue && <ClientListPreloader />}
    </>
  );
}
