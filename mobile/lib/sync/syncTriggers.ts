import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { SyncEngine } from './syncEngine';

/** Call before any subscription. By default, iOS probes a Google host for reachability. */
export function configureReachabilityProbe(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
  });
}

/** Runs the schedule while the app is in the foreground, and syncs when connectivity changes. Returns the cleanup. */
export function registerSyncTriggers(syncEngine: SyncEngine): () => void {
  let stopSchedule: (() => void) | null = syncEngine.startSchedule();
  let wasOnline = true;

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      stopSchedule ??= syncEngine.startSchedule();
      // iOS reports no connectivity change that happened in the background.
      void NetInfo.refresh();
    } else if (appState === 'background' && stopSchedule) {
      stopSchedule();
      stopSchedule = null;
      // The system grants a few seconds, which is usually enough to push the last edit.
      void syncEngine.requestSync();
    }
  });

  // A disconnect also triggers a cycle: its failure is what sets the offline status.
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) void syncEngine.requestSync();
    wasOnline = isOnline;
  });

  return () => {
    stopSchedule?.();
    appStateSubscription.remove();
    unsubscribeFromNetInfo();
  };
}
