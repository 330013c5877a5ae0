import type { ReactNode } from 'react';
import { ErrorBoundary } from '../../components/ui/ErrorBoundary';
import { StackHeader } from '../../components/ui/StackHeader';
import { usePhotoMaintenance } from '../../hooks/usePhotoMaintenance';
import { calendarRoutes } from '../screens/calendar/routes';
import { clientRoutes } from '../screens/clients/routes';
import { financeRoutes } from '../screens/finance/routes';
import { libraryRoutes } from '../screens/library/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { transferRoutes } from '../screens/transfer/routes';
import { visitRoutes } from '../screens/visits/routes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** Every route uses the card presentation: a native modal would cover the sheets and toasts of the root. */
export function RootNavigator(): ReactNode {
  usePhotoMaintenance();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ErrorBoundary header={route.name !== 'Tabs' && <StackHeader />}>{children}</ErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {calendarRoutes}
      {clientRoutes}
      {visitRoutes}
      {libraryRoutes}
      {financeRoutes}
      {settingsRoutes}
      {transferRoutes}
    </Stack.Navigator>
  );
}
