import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorState } from '../components/ui/ErrorState';
import { Screen } from '../components/ui/Screen';
import { SheetHost } from '../components/ui/SheetHost';
import { SettingsProvider } from '../contexts/SettingsContext';
import { useAccountSetup } from '../hooks/useAccountSetup';
import { useTheme } from '../lib/theme/useTheme';
import { RootNavigator } from './navigation/RootNavigator';
import { FirstRunScreen } from './screens/auth/FirstRunScreen';
import { FirstSyncScreen } from './screens/auth/FirstSyncScreen';

/** Chooses between the first sync, the first-run prompt and the app's screens. */
export function AccountRouter({ initialState }: { initialState?: InitialState }): ReactNode {
  const { name: themeName, colors } = useTheme();
  const { data: setup, isError, refetch } = useAccountSetup();

  if (!setup) return <Screen>{isError && <ErrorState onRetry={refetch} />}</Screen>;
  if (setup.stage === 'awaitingFirstPage') return <FirstSyncScreen />;

  const navigationColors = { ...DefaultTheme.colors, background: colors.background };
  return (
    <SettingsProvider settings={setup.settings}>
      <NavigationContainer
        initialState={initialState}
        theme={{ ...DefaultTheme, dark: themeName === 'dark', colors: navigationColors }}
      >
        <SheetHost>{setup.stage === 'firstRun' ? <FirstRunScreen /> : <RootNavigator />}</SheetHost>
      </NavigationContainer>
    </SettingsProvider>
  );
}
