import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext';
import { useAsyncHandler } from '../hooks/useAsyncHandler';
import { registerLockTriggers, unlockApp } from '../lib/auth/appLock';
import { useAppLock, useIsAppLocked } from '../lib/stores/appLockStore';
import { usePreferences } from '../lib/stores/preferencesStore';
import { LockScreen } from './screens/auth/LockScreen';

function logLockFailure(error: unknown): void {
  console.error('Device authentication call failed', error);
}

/** Covers `children` while the app is locked. They stay mounted, so an open form keeps its input. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { deviceAuthentication } = useAdapters();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const isLocked = useIsAppLocked();
  const [requestUnlock] = useAsyncHandler(() => unlockApp(deviceAuthentication), logLockFailure);

  const requestUnlockIfLocked = useEffectEvent(() => {
    if (!useAppLock.getState().isAuthenticated) requestUnlock();
  });

  useEffect(() => {
    if (!isEnabled) return;
    requestUnlockIfLocked();
    return registerLockTriggers(() => requestUnlockIfLocked());
  }, [isEnabled]);

  useEffect(() => {
    deviceAuthentication.setAppSwitcherProtection(isEnabled).catch(logLockFailure);
  }, [deviceAuthentication, isEnabled]);

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={requestUnlock} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
