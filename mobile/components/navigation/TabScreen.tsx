import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SyncBanner } from '../sync/SyncBanner';
import { IconButton } from '../ui/IconButton';
import { LargeHeader, type LargeHeaderProps } from '../ui/LargeHeader';
import { Screen } from '../ui/Screen';

interface TabScreenProps extends LargeHeaderProps {
  /** The controls before the Settings button. */
  headerActions?: ReactNode;
}

/** The frame of each tab: its header with the Settings button, and the offline banner. */
export function TabScreen({ headerActions, children, ...headerProps }: TabScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <LargeHeader {...headerProps}>
        {headerActions}
        <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </LargeHeader>
      <SyncBanner />
      {children}
    </Screen>
  );
}
