import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useTheme } from '@/shared/theme/theme-provider';

/** Matches the status bar and the window to the theme, and hides the splash screen on mount. */
export function AppChrome(): ReactElement {
  const { isDark, colors } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
