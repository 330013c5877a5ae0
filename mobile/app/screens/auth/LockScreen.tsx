import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { Button } from '../../../components/ui/Button';
import { useBackHandler } from '../../../hooks/useBackHandler';

export function LockScreen({ onUnlock }: { onUnlock(): void }): ReactNode {
  // Neither Back nor the keyboard may act on the covered screen.
  useBackHandler(BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <AuthLayout title="Your practice is locked" message="Confirm that it’s you to continue.">
        <Button label="Unlock" icon="lock-open-outline" onPress={onUnlock} />
      </AuthLayout>
    </View>
  );
}
