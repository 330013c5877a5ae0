import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { AuthContext } from '../contexts/AuthContext';
import type { Adapters } from '../lib/adapters/adapters';
import { createAuthService } from '../lib/auth/authService';
import { loadPreferences } from '../lib/stores/preferencesStore';
import { configureReachabilityProbe } from '../lib/sync/syncTriggers';
import { AppProviders } from './AppProviders';
import { AuthRouter } from './AuthRouter';

const FONTS = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  adapters: Adapters;
}

export function App({ apiUrl, adapters }: AppProps): ReactNode {
  const [authService] = useState(() => createAuthService(apiUrl, adapters));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    configureReachabilityProbe(apiUrl);
    // A font that fails to load falls back to the system's, which must not block the app.
    void Promise.allSettled([loadFonts(FONTS), loadPreferences(), authService.restoreSession()]).then(() => {
      setIsLoaded(true);
      SplashScreen.hide();
    });
  }, [apiUrl, authService]);

  if (!isLoaded) return null;
  return (
    <AppProviders adapters={adapters}>
      <AuthContext value={authService}>
        <AuthRouter />
      </AuthContext>
    </AppProviders>
  );
}
