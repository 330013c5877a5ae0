import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { changeAppLock } from '../../lib/auth/appLock';
import { updatePreferences, usePreferences, type Appearance } from '../../lib/stores/preferencesStore';
import { showErrorToast } from '../../lib/stores/toastStore';
import { OptionSheet } from '../ui/OptionSheet';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';

const APPEARANCE_LABELS: Record<Appearance, string> = { dark: 'Dark', light: 'Light', system: 'Same as phone' };

const APP_LOCK_DESCRIPTION = Platform.select({
  android: 'Fingerprint or PIN. Also blocks screenshots.',
  default: 'Face ID, Touch ID or passcode',
});

export function DeviceSection(): ReactNode {
  const { deviceAuthentication } = useAdapters();
  const { appearance, isAppLockEnabled } = usePreferences();
  const [isAppearanceSheetOpen, setIsAppearanceSheetOpen] = useState(false);

  const [toggleAppLock] = useAsyncHandler(async (isEnabled: boolean) => {
    if (isEnabled && !(await deviceAuthentication.isAvailable())) {
      return showErrorToast('Set a passcode in your phone’s settings first.');
    }
    await changeAppLock(deviceAuthentication, isEnabled);
  });

  return (
    <>
      <SectionHeader title="This phone" />
      <RowGroup>
        <Row
          icon="contrast-outline"
          title="Appearance"
          value={APPEARANCE_LABELS[appearance]}
          hasChevron
          onPress={() => setIsAppearanceSheetOpen(true)}
        />
        <SwitchRow
          icon="lock-closed-outline"
          title="App lock"
          subtitle={APP_LOCK_DESCRIPTION}
          isOn={isAppLockEnabled}
          onChange={toggleAppLock}
        />
      </RowGroup>
      {isAppearanceSheetOpen && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_LABELS}
          value={appearance}
          onChange={(nextAppearance) => updatePreferences({ appearance: nextAppearance })}
          onClose={() => setIsAppearanceSheetOpen(false)}
        />
      )}
    </>
  );
}
