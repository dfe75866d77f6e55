import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LockHost } from '@/features/lock/lock-host';
import { FeedbackHost } from '@/shared/feedback/feedback-host';
import { PortalHost } from '@/shared/overlay/portal';
import { useTheme } from '@/shared/theme/theme-provider';

export function RootLayout(): ReactElement {
  const { isDark, colors } = useTheme();
  // The navigators draw this background behind a screen during its transition.
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <SafeAreaProvider>
        <PortalHost>
          <Stack screenOptions={{ headerShown: false }} />
          <FeedbackHost />
          <LockHost />
        </PortalHost>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
