import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { Adapters } from '../lib/adapters/adapters';
import { createAuthService, type AuthService } from '../lib/auth/authService';
import { loadPreferences } from '../lib/stores/preferencesStore';
import { configureReachabilityProbe } from '../lib/sync/syncTriggers';

const FONTS = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold, ...Ionicons.font };

export interface AppRuntime {
  adapters: Adapters;
  authService: AuthService;
  /** Resolves when the fonts, the preferences and the stored session have loaded or failed. */
  startup: Promise<unknown>;
}

/**
 * Call once per process, outside React. Android mounts `App` again when it recreates the Activity, and a second
 * `AuthService` would share the first one's native database handle, which closes when either is garbage-collected.
 */
export function startApp(apiUrl: string, adapters: Adapters): AppRuntime {
  void SplashScreen.preventAutoHideAsync();
  configureReachabilityProbe(apiUrl);
  const authService = createAuthService(apiUrl, adapters);
  // A font that fails to load falls back to the system's, which must not block the app.
  const startup = Promise.allSettled([loadFonts(FONTS), loadPreferences(), authService.restoreSession()]);
  return { adapters, authService, startup };
}
