import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationHost } from '../components/ui/ConfirmationHost';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { ToastHost } from '../components/ui/ToastHost';
import { AdaptersContext } from '../contexts/AdaptersContext';
import { DeviceLocaleProvider } from '../contexts/DeviceLocaleContext';
import { ThemeProvider } from '../contexts/ThemeProvider';
import type { Adapters } from '../lib/adapters/adapters';
import { AppLockGate } from './AppLockGate';

/** The providers and overlays that do not depend on an account. */
export function AppProviders({ adapters, children }: { adapters: Adapters; children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <DeviceLocaleProvider>
              <ThemeProvider>
                <AppLockGate>
                  <ErrorBoundary>{children}</ErrorBoundary>
                  <ToastHost />
                  <ConfirmationHost />
                </AppLockGate>
              </ThemeProvider>
            </DeviceLocaleProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
