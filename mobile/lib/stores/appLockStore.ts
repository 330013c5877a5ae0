import { create } from 'zustand';
import { usePreferences } from './preferencesStore';

/** Whether the user has passed the device's authentication since the app last came to the foreground. */
export const useAppLock = create<{ isAuthenticated: boolean }>(() => ({ isAuthenticated: false }));

export function useIsAppLocked(): boolean {
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const isAuthenticated = useAppLock((state) => state.isAuthenticated);
  return isEnabled && !isAuthenticated;
}
