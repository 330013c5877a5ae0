import { AppState } from 'react-native';
import type { DeviceAuthentication } from '../adapters/deviceAuthentication';
import { isExternalActivityRunning } from '../adapters/externalActivity';
import { useAppLock } from '../stores/appLockStore';
import { updatePreferences } from '../stores/preferencesStore';

/** After this long, the user is assumed to have left the camera, picker or share sheet for another app. */
const EXTERNAL_ACTIVITY_TIMEOUT_MS = 10 * 60_000;

/** Passes on a device without a passcode: removing it required authentication, and the data must stay reachable. */
async function verifyUser(authentication: DeviceAuthentication, promptMessage: string): Promise<boolean> {
  const isVerified = !(await authentication.isAvailable()) || (await authentication.authenticateUser(promptMessage));
  if (isVerified) useAppLock.setState({ isAuthenticated: true });
  return isVerified;
}

export async function unlockApp(authentication: DeviceAuthentication): Promise<void> {
  await verifyUser(authentication, 'Unlock Dermafolio');
}

export async function changeAppLock(authentication: DeviceAuthentication, isAppLockEnabled: boolean): Promise<void> {
  const promptMessage = isAppLockEnabled ? 'Turn on app lock' : 'Turn off app lock';
  if (await verifyUser(authentication, promptMessage)) updatePreferences({ isAppLockEnabled });
}

/**
 * Locks the app when it enters the background, except for system UI that the app itself opened. Calls
 * `onLockedResume` when the app returns from such a lock. Returns the function that unsubscribes.
 */
export function registerLockTriggers(onLockedResume: () => void): () => void {
  /** While the app is in the background, the time from which it counts as locked. */
  let lockTime: number | null = null;

  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background')
      lockTime = isExternalActivityRunning() ? Date.now() + EXTERNAL_ACTIVITY_TIMEOUT_MS : 0;
    const isLockDue = lockTime !== null && Date.now() >= lockTime;
    if (isLockDue) useAppLock.setState({ isAuthenticated: false });
    if (appState !== 'active') return;

    lockTime = null;
    if (isLockDue) onLockedResume();
  });
  return () => {
    subscription.remove();
    // Android destroyed the Activity in the background, and the next subscription will not know `lockTime`.
    if (lockTime !== null) useAppLock.setState({ isAuthenticated: false });
  };
}
