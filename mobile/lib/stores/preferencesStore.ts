import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'dark' | 'light' | 'system';

/** Settings of this device; they are not synced. */
export interface Preferences {
  appearance: Appearance;
  isAppLockEnabled: boolean;
  calendarView: 'day' | 'week';
  clientSortOrder: 'name' | 'lastVisit';
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'dark',
  isAppLockEnabled: false,
  calendarView: 'day',
  clientSortOrder: 'name',
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Resolves, keeping the defaults, when the storage is unreadable. */
export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
