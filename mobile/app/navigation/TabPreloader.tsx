import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useOpenSheets } from '../../lib/stores/sheetStore';
import type { TabParamList } from './stack';

const PRELOADED_TAB_NAMES = ['Clients', 'Finance'] as const;
const PRELOAD_INTERVAL_MS = 1000;

/**
 * Mounts the slowest tabs in the background, one at a time. It pauses while another screen or a sheet covers the tab
 * that renders it, so that it does not delay an open form.
 */
export function TabPreloader(): ReactNode {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const isFocused = useIsFocused();
  const hasOpenSheet = useOpenSheets((state) => state.sheetCount > 0);
  const [tabIndex, setTabIndex] = useState(0);

  useEffect(() => {
    const tabName = PRELOADED_TAB_NAMES[tabIndex];
    if (!tabName || !isFocused || hasOpenSheet) return;
    const timer = setTimeout(() => {
      navigation.preload(tabName);
      setTabIndex(tabIndex + 1);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [navigation, tabIndex, isFocused, hasOpenSheet]);

  return null;
}
