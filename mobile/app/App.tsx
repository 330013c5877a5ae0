import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { AuthContext } from '../contexts/AuthContext';
import { abandonExternalActivities } from '../lib/adapters/externalActivity';
import { AppProviders } from './AppProviders';
import { AuthRouter } from './AuthRouter';
import type { AppRuntime } from './startApp';

export function App({ adapters, authService, startup }: AppRuntime): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    abandonExternalActivities();
    void startup.then(() => {
      setIsLoaded(true);
      SplashScreen.hide();
    });
  }, [startup]);

  if (!isLoaded) return null;
  return (
    <AppProviders adapters={adapters}>
      <AuthContext value={authService}>
        <AuthRouter />
      </AuthContext>
    </AppProviders>
  );
}
