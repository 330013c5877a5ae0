import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../lib/stores/preferencesStore';
import { THEMES } from '../lib/theme/themes';
import { ThemeContext } from '../lib/theme/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[appearance === 'system' ? systemThemeName : appearance];
  const systemBarStyle = theme.name === 'dark' ? 'light' : 'dark';

  // The root view is visible during screen and keyboard transitions.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      {children}
    </ThemeContext>
  );
}
